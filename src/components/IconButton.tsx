import type { LucideIcon } from 'lucide-react-native';

import { MIN_TOUCH_SIZE } from '../theme/layout';
import { makeStyles, useTheme } from '../theme/theme';
import { CONTROL_COLORS } from './controlColors';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  ...CONTROL_COLORS,
  surface: { foreground: 'onSurface', background: 'surface' },
  inverse: { foreground: 'background', background: 'onSurface' },
  hangUp: { foreground: 'onAccent', background: 'hangUp' },
  overlay: { foreground: 'onMedia', background: 'mediaOverlay' },
  plain: { foreground: 'onSurface', background: undefined },
} as const;

interface Props extends TouchableProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  size = MIN_TOUCH_SIZE,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        variant === 'surface' && styles.outlined,
        { width: size, height: size, backgroundColor: background && colors[background] },
        style,
      ]}
      {...props}
    >
      <Icon icon={icon} size={Math.round(size * 0.45)} color={foreground} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  outlined: { borderWidth: 1, borderColor: colors.outline },
}));
