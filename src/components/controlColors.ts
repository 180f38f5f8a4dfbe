import type { ColorName } from '../theme/colors';

export type ControlVariant = 'primary' | 'secondary' | 'tonal' | 'danger' | 'text' | 'dangerText';

export const CONTROL_COLORS: Record<
  ControlVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'onSurface', background: 'surfaceVariant' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  danger: { foreground: 'onError', background: 'error' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'error' },
};
