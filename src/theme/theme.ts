import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';
import { radius, spacing } from './layout';
import { typography } from './typography';

function createTheme(colors: Colors, isDark: boolean) {
  /** The fill, hairline border and shadow of cards, bars and floating controls. */
  const raisedSurface = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  };
  return { colors, isDark, radius, raisedSurface, spacing, typography };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);

export type Theme = typeof lightTheme;

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
