import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/layout';
import { formatDuration } from '../../../utils/format';
import type { QueuedFile } from '../../base/files/toStoredFile';
import { PlayButton, SeekBar } from '../playback/PlaybackControls';
import { useAttachmentPlayback } from '../playback/useAttachmentPlayback';
import { VoiceBar } from './VoiceBar';

interface Props {
  file: QueuedFile;
  onDiscard: () => void;
  sendButton: ReactNode;
}

export function VoiceReview({ file, ...props }: Props) {
  const playback = useAttachmentPlayback(file);
  return (
    <VoiceBar {...props}>
      <PlayButton playback={playback} variant="plain" />
      <View style={styles.seekBar}>
        <SeekBar playback={playback} />
      </View>
      <Text variant="label" isTabular maxFontSizeMultiplier={1.4} style={styles.time}>
        {formatDuration(playback.positionSec || Math.max(1, playback.durationSec))}
      </Text>
    </VoiceBar>
  );
}

const styles = StyleSheet.create({
  seekBar: { flex: 1 },
  time: { paddingLeft: spacing.sm, paddingRight: spacing.md },
});
