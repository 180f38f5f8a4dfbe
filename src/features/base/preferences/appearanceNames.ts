import type { Appearance } from '../../../theme/ThemeProvider';

export const APPEARANCE_NAMES: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};
