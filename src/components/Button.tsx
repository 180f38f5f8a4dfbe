import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/layout';
import { makeStyles, useTheme } from '../theme/theme';
import { CONTROL_COLORS, type ControlVariant, getDisabledColors } from './controlColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  variant?: ControlVariant;
  size?: 'regular' | 'compact';
  isLoading?: boolean;
  /** For a row whose height is fixed. */
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading,
  maxFontSizeMultiplier,
  disabled,
  isReadOnly,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = disabled
    ? getDisabledColors(variant)
    : CONTROL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      isReadOnly={disabled || isReadOnly}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={foreground} />}
      <Text
        variant={size === 'compact' ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  regular: { minHeight: 50, paddingHorizontal: spacing.xl },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
}));
