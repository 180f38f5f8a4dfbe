import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, useContext } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/theme';
import { type ContentWidth, useContentInsets } from './useContentInsets';

/** The root of every screen. Inside tabs, the tab bar takes the bottom inset. */
export function Screen({ width, children }: PropsWithChildren<{ width?: ContentWidth }>) {
  const { colors } = useTheme();
  const insets = useContentInsets(width);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
        backgroundColor: colors.background,
      }}
    >
      {children}
    </View>
  );
}
