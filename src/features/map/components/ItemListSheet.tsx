import Flag from 'lucide-react-native/icons/flag';
import MapPinned from 'lucide-react-native/icons/map-pinned';

import type { Profile } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useSheetSelection } from '../../../components/useSheetSelection';
import { formatAge } from '../../../utils/format';
import { PersonActions } from '../../direct/components/PersonActions';
import { describeSurroundings } from '../lib/baseMap';
import { getDistanceM } from '../lib/distance';
import { describeDistance, isApproximateItem, type MapItem } from '../lib/mapItems';
import type { Coordinates } from '../lib/projection';

const LEADING_SIZE = 40;

interface RowProps {
  item: MapItem;
  origin?: Coordinates;
  onPress: () => void;
}

function ItemRow({ item, origin, onPress }: RowProps) {
  const isSelf = item.type === 'member' && item.isSelf;
  const describePosition = () =>
    isApproximateItem(item) ? 'Approximate location' : describeSurroundings(item);
  const rowProps = {
    title: item.name,
    subtitle: origin && !isSelf ? describeDistance(origin, item) : describePosition(),
    onPress,
  };

  if (item.type === 'pin') {
    return (
      <ListRow
        {...rowProps}
        leading={<IconTile icon={Flag} size={LEADING_SIZE} tone="transmit" shape="circle" />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar profile={item.profile} size={LEADING_SIZE} />}
      trailing={
        isSelf ? null : (
          <Badge label={formatAge(item.ageMs)} tone={item.isStale ? 'neutral' : 'receive'} />
        )
      }
    />
  );
}

interface Props {
  /** The sheet is open while this is set. */
  items?: MapItem[];
  lockedUsers: Profile[];
  origin?: Coordinates;
  onSelect: (item: MapItem) => void;
  onClose: () => void;
}

/** Lists members and pins, nearest first. */
export function ItemListSheet({ items, lockedUsers, origin, onSelect, onClose }: Props) {
  const { selectAction, sheetProps } = useSheetSelection({ isOpen: items !== undefined, onClose });
  const sortedItems = [...(items ?? [])].sort((first, second) =>
    origin
      ? getDistanceM(origin, first) - getDistanceM(origin, second)
      : first.name.localeCompare(second.name),
  );
  const [firstItem] = sortedItems;

  return (
    <Sheet {...sheetProps} title="On the map">
      {sortedItems.length === 1 && firstItem?.type === 'member' && (
        <PersonActions user={firstItem.profile} selectAction={selectAction} />
      )}
      {sortedItems.length + lockedUsers.length === 0 ? (
        <EmptyState
          icon={MapPinned}
          title="Nobody is here yet"
          message="Choose Approximate or Exact below the map to be the first."
        />
      ) : (
        <ListCard>
          {sortedItems.map(item => (
            <ItemRow
              key={item.id}
              item={item}
              origin={origin}
              onPress={() => selectAction(() => onSelect(item))}
            />
          ))}
          {lockedUsers.map(user => (
            <ListRow
              key={user.id}
              title={user.displayName}
              subtitle="Appears with their next update"
              leading={<Avatar profile={user} size={LEADING_SIZE} />}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
