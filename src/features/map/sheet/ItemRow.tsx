import Flag from 'lucide-react-native/icons/flag';
import Signpost from 'lucide-react-native/icons/signpost';
import { memo } from 'react';

import { Avatar } from '../../../components/Avatar';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { formatAge } from '../../../utils/format';
import { describeSurroundings } from '../lib/baseMap';
import type { UnitSystem } from '../lib/distance';
import { describeDistance, isApproximateItem, isOwnItem, type MapItem } from '../lib/mapItems';
import type { Coordinates } from '../lib/projection';
import { useUnitSystem } from '../useUnitSystem';

export const ROW_ICON_SIZE = 36;

function describePosition(
  item: MapItem,
  origin: Coordinates | undefined,
  unitSystem: UnitSystem,
): string {
  if (origin && !isOwnItem(item)) {
    return describeDistance(origin, item, unitSystem);
  }
  return isApproximateItem(item) ? 'Approximate location' : describeSurroundings(item, unitSystem);
}

/** Formats as "350 m northeast · 2 min ago". Without `origin`, names the nearest town. */
export function useItemDescription(item: MapItem, origin: Coordinates | undefined): string {
  const position = describePosition(item, origin, useUnitSystem());
  return item.type === 'member' && !item.isSelf
    ? `${position} · ${formatAge(item.ageMs)}`
    : position;
}

export function ItemIcon({ item, size }: { item: MapItem; size: number }) {
  if (item.type === 'member') {
    return <Avatar profile={item.profile} size={size} />;
  }
  return item.type === 'pin' ? (
    <IconTile icon={Flag} size={size} isFilled />
  ) : (
    <IconTile icon={Signpost} size={size} tone="neutral" />
  );
}

interface Props {
  item: MapItem;
  origin?: Coordinates;
  onSelect: (itemIds: string[]) => void;
}

export const ItemRow = memo(function ItemRow({ item, origin, onSelect }: Props) {
  return (
    <ListRow
      title={item.name}
      subtitle={useItemDescription(item, origin)}
      leading={<ItemIcon item={item} size={ROW_ICON_SIZE} />}
      onPress={() => onSelect([item.id])}
    />
  );
});
