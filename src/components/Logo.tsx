import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/theme';
import { LOGO_PARTS } from './logoParts';
import { RING_VIEW_SIZE } from './tickRing';

function Stroke({
  path,
  strokeWidth,
  color,
}: {
  path: string;
  strokeWidth: number;
  color: string;
}) {
  return <Path d={path} stroke={color} strokeWidth={strokeWidth} strokeLinecap="round" />;
}

/** The Squelch mark: a waveform inside the countdown ring. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${RING_VIEW_SIZE} ${RING_VIEW_SIZE}`} aria-hidden>
      <Stroke {...LOGO_PARTS.track} color={colors.outline} />
      <Stroke {...LOGO_PARTS.ticks} color={colors.primary} />
      <Path d={LOGO_PARTS.disc.path} fill={colors.primary} />
      <Stroke {...LOGO_PARTS.waveform} color={colors.onPrimary} />
    </Svg>
  );
}
