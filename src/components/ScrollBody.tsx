import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { makeStyles } from '../theme/theme';

interface Props extends ScrollViewProps {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For a footer that starts with text, which would read as part of the content. */
  hasFooterDivider?: boolean;
}

/** The padded, scrolling content of a `Screen`. It must be the screen's direct child. */
export function ScrollBody({ footer, hasFooterDivider, contentContainerStyle, ...props }: Props) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentContainerStyle]}
        {...props}
      />
      {footer && <View style={[styles.footer, hasFooterDivider && styles.divider]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  container: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  divider: { borderTopWidth: 1, borderColor: colors.outline },
}));
