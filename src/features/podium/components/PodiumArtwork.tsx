import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { ARTWORK_COLORS } from '../../../theme/podiumColors';
import { useTheme } from '../../../theme/theme';

const SIZE = 400;
const RING_RADII = [110, 165, 225, 290, 360];
const BAR_COUNT = 41;

/** Vertical bars that rise from the bottom edge, tallest in the middle. */
const WAVEFORM_PATH = Array.from({ length: BAR_COUNT }, (_, index) => {
  const position = index / (BAR_COUNT - 1);
  const height =
    6 + 46 * Math.sin(Math.PI * position) ** 2 * (0.35 + 0.65 * Math.cos(index * 1.1) ** 2);
  return `M${position * SIZE} ${SIZE}v-${height.toFixed(1)}`;
}).join('');

/** A signal that spreads from the horizon. Fills its parent. */
export function PodiumArtwork({ variant }: { variant: keyof typeof ARTWORK_COLORS }) {
  const { onMedia } = useTheme().colors;
  const { top, bottom, glow } = ARTWORK_COLORS[variant];
  const id = useId();

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${SIZE} ${SIZE}`}
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={top} />
          <Stop offset="1" stopColor={bottom} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset="0" stopColor={glow} stopOpacity={0.95} />
          <Stop offset="0.4" stopColor={glow} stopOpacity={0.3} />
          <Stop offset="1" stopColor={glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={SIZE} height={SIZE} fill={`url(#${id}sky)`} />
      <Circle cx={SIZE / 2} cy={SIZE} r={210} fill={`url(#${id}glow)`} />
      {RING_RADII.map(radius => (
        <Circle
          key={radius}
          cx={SIZE / 2}
          cy={SIZE}
          r={radius}
          fill="none"
          stroke={onMedia}
          strokeOpacity={18 / radius}
        />
      ))}
      {variant !== 'live' && (
        <Path
          d={WAVEFORM_PATH}
          stroke={onMedia}
          strokeOpacity={0.55}
          strokeWidth={4}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
