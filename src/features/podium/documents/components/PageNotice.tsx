import FileWarning from 'lucide-react-native/icons/file-x';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { IconTile } from '../../../../components/IconTile';
import { Text } from '../../../../components/Text';
import { makeStyles, useTheme } from '../../../../theme/theme';

/** Covers a page that is loading or cannot be shown. */
export function PageNotice({
  message,
  isError,
  children,
}: PropsWithChildren<{ message: string; isError?: boolean }>) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role={isError ? 'alert' : 'status'} style={styles.notice}>
      {isError ? (
        <IconTile icon={FileWarning} tone="warning" size={44} shape="circle" />
      ) : (
        <ActivityIndicator color={colors.primary} />
      )}
      <Text
        variant="caption"
        color={isError ? 'onSurface' : 'onSurfaceVariant'}
        align="center"
        isTabular
        maxFontSizeMultiplier={1.4}
      >
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  notice: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    backgroundColor: colors.surfaceVariant,
  },
}));
