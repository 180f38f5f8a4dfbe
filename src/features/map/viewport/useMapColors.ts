import { MAP_COLORS, type MapColors, type MapScheme } from '../../../theme/mapColors';
import { useTheme } from '../../../theme/theme';

export function useMapScheme(): MapScheme {
  return useTheme().isDark ? 'dark' : 'light';
}

export function useMapColors(): MapColors {
  return MAP_COLORS[useMapScheme()];
}
