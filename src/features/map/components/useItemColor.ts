import { getAccentColor } from '../../../theme/colors';
import type { MemberItem } from '../lib/mapItems';
import { useMapColors } from '../viewport/useMapColors';

export function useItemColor(item: MemberItem): string {
  const { staleMarker } = useMapColors();
  return item.isStale ? staleMarker : getAccentColor(item.id);
}
