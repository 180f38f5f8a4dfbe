import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { PagePoint } from '../../../../api/generated';
import type { Size } from '../../../../components/useMeasuredSize';
import { POINTER_COLORS } from '../../../../theme/podiumColors';

const HALO_SIZE = 30;
const DOT_SIZE = 12;
/** Keeps a tap visible for long enough to be seen. */
const RELEASE_DELAY_MS = 1200;
/** Hides the pointer of a presenter who lost the connection while pointing. */
const IDLE_TIMEOUT_MS = 30_000;

interface Props {
  point: DerivedValue<PagePoint | null>;
  size: Size;
  /** How long a move takes. It smooths the steps between network updates. */
  moveDurationMs: number;
  testID?: string;
}

export function LaserPointer({ point, size: { width, height }, moveDurationMs, testID }: Props) {
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const opacity = useSharedValue(0);

  useAnimatedReaction(
    () => point.get(),
    (current, previous) => {
      if (current) {
        const duration = previous ? moveDurationMs : 0;
        x.set(withTiming(current.x, { duration }));
        y.set(withTiming(current.y, { duration }));
        opacity.set(1);
      }
      const delayMs = current ? IDLE_TIMEOUT_MS : RELEASE_DELAY_MS;
      opacity.set(withDelay(delayMs, withTiming(0), ReduceMotion.Never));
    },
  );

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: x.get() * width }, { translateY: y.get() * height }],
  }));

  return (
    <Animated.View testID={testID} style={[styles.halo, animatedStyle]}>
      <View style={styles.dot} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    top: -HALO_SIZE / 2,
    left: -HALO_SIZE / 2,
    padding: (HALO_SIZE - DOT_SIZE) / 2,
    borderRadius: HALO_SIZE / 2,
    backgroundColor: POINTER_COLORS.halo,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: POINTER_COLORS.dot,
  },
});
