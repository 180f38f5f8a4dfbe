import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { makeStyles } from '../../../theme/theme';
import { HOLD_DURATION_MS } from '../useEmergencyHold';

/** With reduced motion, the bar would be full before the hold is complete. */
const TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

export function HoldProgress({ isHolding }: { isHolding: boolean }) {
  const styles = useStyles();
  const percent = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));

  useEffect(() => {
    percent.set(isHolding ? withTiming(100, TIMING) : 0);
  }, [isHolding, percent]);

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.errorContainer },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.error },
}));
