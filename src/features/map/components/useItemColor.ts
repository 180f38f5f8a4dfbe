import { getAccentColor } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import type { MapItem } from '../lib/mapItems';
import { useMapColors } from '../viewport/useMapColors';

export function useItemColor(item: MapItem): string {
  const { colors } = useTheme();
  const { staleMarker } = useMapColors();
  if (item.type === 'pin') {
    return colors.transmit;
  }
  return item.isStale ? staleMarker : getAccentColor(item.id);
}
