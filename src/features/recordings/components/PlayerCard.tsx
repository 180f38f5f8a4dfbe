import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ActivityIndicator, View } from 'react-native';

import type { Recording } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { InlineError } from '../../../components/InlineError';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles, useTheme } from '../../../theme/theme';
import { findActiveIndex } from '../lib/timeline';
import type { Playback } from '../usePlayback';
import { Waveform } from './Waveform';

const SKIP_SEC = 15;

interface Props {
  recording: Recording;
  playback: Playback;
  isCompact: boolean;
}

export function PlayerCard({ recording, playback, isCompact }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { chapters, durationSec, waveform } = recording;
  const { isPlaying, positionSec, rate, seekTo, status } = playback;
  const chapterIndex = findActiveIndex(chapters, positionSec);
  const chapter = chapters[chapterIndex];

  return (
    <Card style={isCompact && styles.compactCard}>
      {chapter && (
        <View>
          {!isCompact && (
            <Text variant="caption" color="onSurfaceVariant">
              Chapter {chapterIndex + 1} of {chapters.length}
            </Text>
          )}
          <Text
            variant={isCompact ? 'heading' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {chapter.title}
          </Text>
        </View>
      )}
      <Waveform
        levels={waveform}
        height={isCompact ? MIN_TOUCH_SIZE : 64}
        positionSec={positionSec}
        durationSec={durationSec}
        onSeek={seekTo}
      />
      <InlineError
        message={
          status === 'failed'
            ? 'The audio didn’t load. Check your connection and tap play.'
            : undefined
        }
      />
      <View style={styles.controls}>
        <Touchable
          aria-label={`Playback speed, ${rate} times`}
          onPress={playback.selectNextRate}
          style={[styles.sideSlot, styles.rateButton]}
        >
          <Text variant="label" maxFontSizeMultiplier={1.1}>
            {rate}×
          </Text>
        </Touchable>
        <IconButton
          icon={RotateCcw}
          label={`Back ${SKIP_SEC} seconds`}
          variant="plain"
          onPress={() => seekTo(positionSec - SKIP_SEC)}
        />
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause' : 'Play'}
          variant="primary"
          size={isCompact ? 52 : 64}
          onPress={playback.togglePlaying}
        />
        <IconButton
          icon={RotateCw}
          label={`Forward ${SKIP_SEC} seconds`}
          variant="plain"
          onPress={() => seekTo(positionSec + SKIP_SEC)}
        />
        <View style={styles.sideSlot}>
          {isPlaying && status === 'loading' && (
            <ActivityIndicator aria-label="Loading audio" color={colors.primary} />
          )}
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  compactCard: { gap: 2, paddingVertical: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  sideSlot: { width: 52, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  rateButton: { borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
}));
