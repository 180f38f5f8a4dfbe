import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { makeStyles, useTheme } from '../theme/theme';

interface Props {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, color = 'primary', style }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
  fill: { height: '100%', borderRadius: radius.pill },
}));
