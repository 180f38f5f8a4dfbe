import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../theme/theme';
import { buildTickPath, RING_VIEW_SIZE, TICK_COUNT } from './tickRing';

const WAVEFORM_PATH = 'M72 95v10M86 83v34M100 73v54M114 86v28M128 94v12';

/** The Squelch mark: a waveform inside the countdown ring. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${RING_VIEW_SIZE} ${RING_VIEW_SIZE}`} aria-hidden>
      <Path
        d={buildTickPath(TICK_COUNT)}
        stroke={colors.outline}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
      <Path
        d={buildTickPath(TICK_COUNT * 0.75)}
        stroke={colors.primary}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
      <Circle cx="50%" cy="50%" r={79} fill={colors.primary} />
      <Path d={WAVEFORM_PATH} stroke={colors.onPrimary} strokeWidth={7} strokeLinecap="round" />
    </Svg>
  );
}
