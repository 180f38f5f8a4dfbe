import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { useContext } from 'react';
import { View } from 'react-native';

import { CountBadge } from '../components/CountBadge';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { makeStyles, useTheme } from '../theme/theme';

export function createTabOptions(
  title: string,
  Glyph: LucideIcon,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarBadge: badgeCount,
    tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} />,
  };
}

export function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

/** Looks floating, but takes its own space in the layout, so that it never covers content. */
function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={{
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: Math.max(insets.bottom, spacing.sm),
      }}
    >
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
          const isFocused = index === state.index;
          const badgeCount = Number(tabBarBadge ?? 0);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={badgeCount > 0 ? `${title}, ${badgeCount} new` : title}
              aria-selected={isFocused}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View style={[styles.pill, isFocused && styles.focusedPill]}>
                {tabBarIcon?.({
                  focused: isFocused,
                  size: 20,
                  color: isFocused ? colors.onPrimary : colors.onSurfaceVariant,
                })}
                {!isFocused && <CountBadge count={badgeCount} style={styles.badge} />}
              </View>
              <Text
                variant="micro"
                color={isFocused ? 'primary' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, raisedSurface, spacing }) => ({
  bar: {
    ...raisedSurface,
    flexDirection: 'row',
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
    borderRadius: 28,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pill: {
    width: 46,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.surface,
  },
  focusedPill: { backgroundColor: colors.primary },
  badge: { position: 'absolute', top: -spacing.xs, left: 26 },
}));
