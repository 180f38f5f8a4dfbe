import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { MAX_FONT_SCALE, REDUCED_MAX_FONT_SCALES, type TextVariant } from '../theme/typography';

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
  maxFontSizeMultiplier = REDUCED_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  ...props
}: Props) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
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
