import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type Tone, TONES } from '../theme/colors';
import { MIN_TOUCH_SIZE } from '../theme/layout';
import { makeStyles, useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, message, tone = 'primary', action, style }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon} size={18} color={foreground} />
      <View style={styles.content}>
        <Text variant="caption" color={foreground} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.lg,
  },
  // The action wraps to its own line when it would leave the message less than its flex basis.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: '55%', paddingVertical: spacing.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
