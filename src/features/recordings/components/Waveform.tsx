import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../../components/Text';
import { useMeasuredSize } from '../../../components/useMeasuredSize';
import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import { formatDuration } from '../../../utils/format';
import { resampleLevels } from '../lib/timeline';

const BAR_WIDTH = 3;
const BAR_SPACING = 6;
const ACCESSIBILITY_STEP_COUNT = 20;

interface Props {
  levels: number[];
  height: number;
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
  playedColor?: ColorName;
  remainingColor?: ColorName;
  hasTimes?: boolean;
}

function createBarPaths(levels: number[], width: number, height: number): string[] {
  const barCount = Math.floor(width / BAR_SPACING);
  return resampleLevels(levels, barCount).map((level, index) => {
    const x = BAR_WIDTH / 2 + (index * (width - BAR_WIDTH)) / Math.max(1, barCount - 1);
    const length = Math.max(1, (level / 100) * (height - 2 * BAR_WIDTH));
    return `M${x} ${(height - length) / 2}v${length}`;
  });
}

/** The seek bar, with the elapsed and the remaining time. A drag seeks when it ends. */
export function Waveform({
  levels,
  height,
  positionSec,
  durationSec,
  onSeek,
  playedColor = 'primary',
  remainingColor = 'onSurfaceVariant',
  hasTimes = true,
}: Props) {
  const { colors } = useTheme();
  const { size, onLayout } = useMeasuredSize();
  const [dragPositionSec, setDragPositionSec] = useState<number>();
  const shownSec = dragPositionSec ?? positionSec;
  const barPaths = useMemo(
    () => createBarPaths(levels, size.width, height),
    [levels, size.width, height],
  );
  const playedBarCount = Math.round((shownSec / durationSec) * barPaths.length);

  const toPositionSec = (x: number) => clamp(x / size.width, 0, 1) * durationSec;
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .onUpdate(({ x }) => setDragPositionSec(toPositionSec(x)))
      .onEnd(({ x }) => onSeek(toPositionSec(x)))
      .onFinalize(() => setDragPositionSec(undefined)),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x }) => onSeek(toPositionSec(x))),
  );
  const stepSec = durationSec / ACCESSIBILITY_STEP_COUNT;

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label="Playback position"
          aria-valuemin={0}
          aria-valuemax={Math.ceil(durationSec)}
          aria-valuenow={Math.floor(shownSec)}
          aria-valuetext={`${formatDuration(shownSec)} of ${formatDuration(durationSec)}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onSeek(positionSec + (nativeEvent.actionName === 'increment' ? stepSec : -stepSec))
          }
          onLayout={onLayout}
        >
          <Svg width="100%" height={height} strokeWidth={BAR_WIDTH} strokeLinecap="round">
            <Path d={barPaths.slice(0, playedBarCount).join('')} stroke={colors[playedColor]} />
            <Path
              d={barPaths.slice(playedBarCount).join('')}
              stroke={colors[remainingColor]}
              strokeOpacity={0.35}
            />
          </Svg>
        </View>
      </GestureDetector>
      {hasTimes && (
        <View aria-hidden style={styles.times}>
          <Text variant="caption" color="onSurfaceVariant" isTabular maxFontSizeMultiplier={1.4}>
            {formatDuration(shownSec)}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" isTabular maxFontSizeMultiplier={1.4}>
            −{formatDuration(durationSec - Math.floor(shownSec))}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
