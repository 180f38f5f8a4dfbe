import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { buildTickPath, RING_VIEW_SIZE, TICK_COUNT } from '../../../components/tickRing';
import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import type { Turn } from '../talkSlice';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const TRACK_PATH = buildTickPath(TICK_COUNT);
const TICK_STROKE = { strokeWidth: 2.6, strokeLinecap: 'round' } as const;
/** Each step redraws the whole ring, and shortens its last tick by under 2 points. */
const STEPS_PER_TICK = 8;

type Countdown = Pick<Turn, 'turnId' | 'endsAtMs' | 'limitMs'>;

function RemainingTicks({
  turn: { endsAtMs, limitMs },
  color,
}: {
  turn: Countdown;
  color: string;
}) {
  const tickCount = useSharedValue((TICK_COUNT * (endsAtMs - Date.now())) / limitMs);

  useEffect(() => {
    const duration = Math.max(0, endsAtMs - Date.now());
    // The ring is a timer, not a decoration, so it also runs with reduced motion.
    tickCount.set(
      withTiming(0, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [endsAtMs, tickCount]);

  const drawnTickCount = useDerivedValue(
    () => Math.ceil(tickCount.get() * STEPS_PER_TICK) / STEPS_PER_TICK,
  );
  const pathProps = useAnimatedProps(() => ({ d: buildTickPath(drawnTickCount.get()) }));
  return <AnimatedPath animatedProps={pathProps} stroke={color} {...TICK_STROKE} />;
}

interface Props {
  size: number;
  turn: Countdown | undefined;
  color: ColorName;
}

export function CountdownRing({ size, turn, color }: Props) {
  const { colors } = useTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${RING_VIEW_SIZE} ${RING_VIEW_SIZE}`}
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Path d={TRACK_PATH} stroke={colors.outline} {...TICK_STROKE} />
      {turn && <RemainingTicks key={turn.turnId} turn={turn} color={colors[color]} />}
    </Svg>
  );
}
