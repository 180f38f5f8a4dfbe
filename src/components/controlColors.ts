import type { ColorName } from '../theme/colors';

export type ControlVariant = 'primary' | 'secondary' | 'tonal' | 'danger' | 'text' | 'dangerText';

interface ControlColors {
  foreground: ColorName;
  background?: ColorName;
}

export const CONTROL_COLORS: Record<ControlVariant, ControlColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'onSurface', background: 'surfaceVariant' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  danger: { foreground: 'onError', background: 'error' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'error' },
};

/** Grey instead of translucent, so that a label keeps its contrast. */
export function getDisabledColors(variant: ControlVariant): ControlColors {
  return {
    foreground: 'onSurfaceVariant',
    background: CONTROL_COLORS[variant].background && 'surfaceVariant',
  };
}
