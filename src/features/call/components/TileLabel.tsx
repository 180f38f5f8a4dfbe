import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { darkTheme, makeStyles, ThemeContext } from '../../../theme/theme';

/** A name over video, in the bottom left corner of its parent. `children` are its icons. */
export function TileLabel({
  name,
  isCompact,
  children,
}: PropsWithChildren<{ name: string; isCompact?: boolean }>) {
  const styles = useStyles();
  return (
    <View style={[styles.bounds, isCompact && styles.compactBounds]}>
      <View style={[styles.label, isCompact && styles.compactLabel]}>
        {/* The label is dark in both themes. */}
        <ThemeContext value={darkTheme}>{children}</ThemeContext>
        <Text
          variant={isCompact ? 'micro' : 'label'}
          color="onMedia"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {name}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  bounds: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    padding: spacing.sm,
    pointerEvents: 'none',
  },
  compactBounds: { padding: 5 },
  label: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaOverlay,
  },
  compactLabel: { gap: 3, paddingHorizontal: 6 },
  name: { flexShrink: 1 },
}));
