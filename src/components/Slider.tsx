import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE } from '../theme/layout';
import { makeStyles } from '../theme/theme';

const THUMB_SIZE = 24;

interface Props {
  label: string;
  /** The value as a screen reader says it. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider({ label, valueText, value, min, max, step, onChange }: Props) {
  const styles = useStyles();
  const [travel, setTravel] = useState(0);
  const thumbOffset = ((value - min) / (max - min)) * travel;

  function changeValue(nextValue: number) {
    onChange(clamp(Math.round(nextValue / step) * step, min, max));
  }

  function moveThumb({ x }: { x: number }) {
    changeValue(min + ((x - THUMB_SIZE / 2) / travel) * (max - min));
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).onStart(moveThumb),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
        }
        onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.container}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]} />
        </View>
        <View style={[styles.thumb, { left: thumbOffset }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  container: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  fill: { flex: 1, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 6,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
