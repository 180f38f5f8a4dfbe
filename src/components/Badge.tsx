import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type Tone, TONES } from '../theme/colors';
import { makeStyles, useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { StatusDot } from './StatusDot';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  hasDot?: boolean;
}

export function Badge({ label, tone = 'primary', icon, hasDot }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {hasDot && <StatusDot color={foreground} />}
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text
        variant="micro"
        color={foreground}
        numberOfLines={1}
        isTabular
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 24,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
}));
