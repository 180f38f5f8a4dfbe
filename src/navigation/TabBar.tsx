import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { CountBadge } from '../components/CountBadge';
import { IconTile } from '../components/IconTile';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useContentInsets } from '../components/useContentInsets';
import { makeStyles, useTheme } from '../theme/theme';

/** The `tabBarStyle` of a tab that draws under the bar and keeps its own controls clear of it. */
export const OVERLAY_TAB_BAR_STYLE = {
  position: 'absolute',
  left: 0,
  right: 0,
  bottom: 0,
} as const;

function describeBadge(badge: number | 'warning'): string {
  return badge === 'warning' ? 'needs attention' : `${badge} new`;
}

function TabBadge({ badge }: { badge: BottomTabNavigationOptions['tabBarBadge'] }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {typeof badge === 'number' && <CountBadge count={badge} />}
      {badge === 'warning' && (
        <IconTile icon={TriangleAlert} tone="warning" size={24} shape="circle" />
      )}
    </View>
  );
}

export function createTabOptions(
  title: string,
  Glyph: LucideIcon,
  badge: number | 'warning' = 0,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarBadge: badge,
    tabBarAccessibilityLabel: badge ? `${title}, ${describeBadge(badge)}` : title,
    tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} />,
  };
}

export function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

/** Looks floating, but takes its own space in the layout, so that it never covers content. */
function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useContentInsets();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const focusedOptions = descriptors[state.routes[state.index]?.key ?? '']?.options;

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
        focusedOptions?.tabBarStyle as StyleProp<ViewStyle>,
      ]}
    >
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { title, tabBarAccessibilityLabel, tabBarIcon, tabBarBadge } =
            descriptors[route.key]?.options ?? {};
          const isFocused = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={tabBarAccessibilityLabel}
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
                {!isFocused && <TabBadge badge={tabBarBadge} />}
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
