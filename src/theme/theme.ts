import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';
import { radius, spacing } from './layout';
import { ROOM_COLORS, type RoomColorName } from './roomColors';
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

const roomThemes = new Map<object, Theme>();

/** Returns the theme with a room's colour as its accent. Equal arguments give the same object. */
export function getRoomTheme(color: RoomColorName, isDark: boolean): Theme {
  const accent = ROOM_COLORS[color][isDark ? 'dark' : 'light'];
  const theme =
    roomThemes.get(accent) ??
    createTheme({ ...(isDark ? darkColors : lightColors), ...accent }, isDark);
  roomThemes.set(accent, theme);
  return theme;
}

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
