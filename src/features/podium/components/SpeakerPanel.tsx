import { StyleSheet, View } from 'react-native';

import type { CallParticipant } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { useMeasuredSize } from '../../../components/useMeasuredSize';
import { radius, spacing } from '../../../theme/layout';
import { darkTheme, ThemeContext } from '../../../theme/theme';
import { LevelMeter } from '../../base/mediaSession/LevelMeter';
import { selectIsMicrophoneOn, selectParticipants } from '../../call/callSelectors';
import { PodiumArtwork } from './PodiumArtwork';
import { SpeakerList } from './SpeakerList';

/** For two large speakers, with a share of the level meter. */
const LARGE_ROW_HEIGHT = 230;

/** Fills the stage with its speakers while nothing is presented. It is dark in both themes. */
export function SpeakerPanel({ onSelect }: { onSelect: (speaker: CallParticipant) => void }) {
  const isMicrophoneOn = useAppSelector(selectIsMicrophoneOn);
  const speakerCount = useAppSelector(selectParticipants).length;
  const { size, onLayout } = useMeasuredSize();
  const fitsLargeAvatars = size.height >= Math.ceil(speakerCount / 2) * LARGE_ROW_HEIGHT;

  return (
    <ThemeContext value={darkTheme}>
      <View onLayout={onLayout} style={styles.frame}>
        <PodiumArtwork variant="live" />
        <SpeakerList layout="grid" avatarSize={fitsLargeAvatars ? 96 : 56} onSelect={onSelect} />
        {speakerCount > 0 && (
          <View style={styles.meter}>
            <LevelMeter direction={isMicrophoneOn ? 'outgoing' : 'incoming'} />
          </View>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...darkTheme.raisedSurface,
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  meter: { alignItems: 'center', paddingBottom: spacing.md },
});
