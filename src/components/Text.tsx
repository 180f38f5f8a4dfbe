import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import type { TextVariant } from '../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for timers and counters. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  align,
  isTabular,
  style,
  ...props
}: Props) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
