import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { makeStyles, useTheme } from '../theme/theme';
import { MAX_FONT_SCALE } from '../theme/typography';
import { countCharacters } from '../utils/text';
import { Icon } from './Icon';
import { InlineError } from './InlineError';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Screen readers still read the label. */
  isLabelHidden?: boolean;
  value: string;
  icon?: LucideIcon;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  characterLimit,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(props.value);
  const counter = characterLimit !== undefined && (
    <Text
      variant="caption"
      color={characterCount > characterLimit ? 'error' : 'onSurfaceVariant'}
      align="right"
      isTabular
      maxFontSizeMultiplier={1.4}
    >
      {characterCount}/{characterLimit}
    </Text>
  );

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text variant="label" color="onSurfaceVariant" style={styles.label} aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon icon={icon} color="onSurfaceVariant" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {!props.multiline && counter}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {props.multiline && counter}
      {hint && !error ? (
        <Text variant="caption" color="onSurfaceVariant" style={styles.label}>
          {hint}
        </Text>
      ) : null}
      <InlineError message={error} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, typography }) => ({
  container: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
  },
  multiline: {
    minHeight: 92,
    maxHeight: 160,
    paddingVertical: spacing.lg,
    textAlignVertical: 'top',
  },
  trailing: { marginRight: -spacing.md },
}));
