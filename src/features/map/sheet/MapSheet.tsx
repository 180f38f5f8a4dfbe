import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import type { UnplacedPoint } from '../components/PointPlacement';
import { getDistanceM } from '../lib/distance';
import type { MapItem } from '../lib/mapItems';
import type { Coordinates } from '../lib/projection';
import type { SharedItems } from '../useSharedItems';
import { DraggableSheet, type DraggableSheetProps } from './DraggableSheet';
import { ItemDetails, ItemTitle } from './ItemDetails';
import { ItemRow, ROW_ICON_SIZE } from './ItemRow';
import { MeetPinSummary } from './MeetPinSummary';
import { OverviewHeader } from './OverviewHeader';

/** With less room, the newest pin moves from the header into the list. */
const MIN_REGULAR_HEIGHT = 400;

interface ListProps {
  items: MapItem[];
  origin?: Coordinates;
  /** No ids clear the selection. */
  onSelect: (itemIds: string[]) => void;
}

interface OverviewProps extends ListProps {
  shared: SharedItems;
  sitePlanRow: ReactNode;
  onPlace: (point: UnplacedPoint) => void;
}

/** Nearest first, or by name without `origin`. */
function ItemList({ items, origin, onSelect }: ListProps) {
  return [...items]
    .sort((first, second) =>
      origin
        ? getDistanceM(origin, first) - getDistanceM(origin, second)
        : first.name.localeCompare(second.name),
    )
    .map(item => <ItemRow key={item.id} item={item} origin={origin} onSelect={onSelect} />);
}

function Overview({
  shared,
  items,
  pinSummary,
  sitePlanRow,
  onPlace,
  origin,
  onSelect,
}: OverviewProps & { pinSummary: ReactNode }) {
  const canEditSite = useRoom().permissions.includes('editRoom');
  const members = items.filter(item => item.type === 'member');
  const pins = items.filter(item => item.type === 'pin');
  const points = items.filter(item => item.type === 'point');
  const hasSite = shared.plan !== undefined || shared.hasLockedSite || points.length > 0;

  return (
    <>
      <ItemList items={members} origin={origin} onSelect={onSelect} />
      {shared.lockedUsers.map(user => (
        <ListRow
          key={user.id}
          title={user.displayName}
          subtitle="Appears with their next update"
          leading={<Avatar profile={user} size={ROW_ICON_SIZE} />}
        />
      ))}
      {members.length + shared.lockedUsers.length === 0 && (
        <ListRow
          icon={Users}
          title={shared.isLoaded ? 'Nobody is here yet' : 'No locations yet'}
          subtitle={
            shared.isLoaded
              ? 'Share your location to be the first'
              : 'They appear once you’re connected'
          }
        />
      )}
      {(pins.length > 0 || pinSummary) && <SectionHeader title="Meeting points" />}
      {pinSummary}
      <ItemList items={pins.slice(1)} origin={origin} onSelect={onSelect} />
      {pins.length > 0 && (
        <ListRow
          icon={Plus}
          title="Set a new meeting point"
          subtitle="Or touch and hold the map"
          onPress={() => onPlace({ type: 'pin' })}
        />
      )}
      {(hasSite || canEditSite) && <SectionHeader title="Site" />}
      {sitePlanRow}
      <ItemList items={points} origin={origin} onSelect={onSelect} />
      {canEditSite && (
        <ListRow
          icon={Plus}
          title="Add a site point"
          subtitle="Name a gate, a hut or a first aid post"
          onPress={() => onPlace({ type: 'point' })}
        />
      )}
    </>
  );
}

/** Lists the people and the site, or shows the selection. */
export function MapSheet({
  selectedIds,
  shared,
  items,
  origin,
  sitePlanRow,
  onSelect,
  onPlace,
  ...sheetProps
}: OverviewProps & DraggableSheetProps & { selectedIds: string[] }) {
  const styles = useStyles();
  const selectedItems = items.filter(({ id }) => selectedIds.includes(id));
  const [selectedItem] = selectedItems;

  if (!selectedItem) {
    const isExpanded = sheetProps.position !== 'collapsed';
    const pin = items.find(item => item.type === 'pin');
    const isCompact = sheetProps.maxHeight < MIN_REGULAR_HEIGHT;
    const pinSummary = (
      <MeetPinSummary
        pin={pin}
        hasLockedPin={shared.hasLockedPin}
        origin={origin}
        onPress={() => (pin ? onSelect([pin.id]) : onPlace({ type: 'pin' }))}
      />
    );
    const header = (
      <OverviewHeader
        shared={shared}
        isExpanded={isExpanded}
        onToggle={() => sheetProps.onPositionChange(isExpanded ? 'collapsed' : 'half')}
      >
        {!isCompact && pinSummary}
      </OverviewHeader>
    );
    return (
      <DraggableSheet {...sheetProps} header={header}>
        <Overview
          shared={shared}
          items={items}
          origin={origin}
          pinSummary={isCompact && <View style={styles.pinRow}>{pinSummary}</View>}
          sitePlanRow={sitePlanRow}
          onSelect={onSelect}
          onPlace={onPlace}
        />
      </DraggableSheet>
    );
  }

  const isCluster = selectedItems.length > 1;
  const header = (
    <View style={styles.titleRow}>
      {isCluster ? (
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.title}>
          {selectedItems.length} {selectedItem.type === 'member' ? 'people' : 'points'} here
        </Text>
      ) : (
        <ItemTitle item={selectedItem} origin={origin} />
      )}
      <IconButton icon={X} label="Close" variant="secondary" onPress={() => onSelect([])} />
    </View>
  );
  return (
    <DraggableSheet {...sheetProps} header={header}>
      {isCluster ? (
        <ItemList items={selectedItems} origin={origin} onSelect={onSelect} />
      ) : (
        <ItemDetails
          item={selectedItem}
          origin={origin}
          onEdit={replacedPoint => onPlace({ type: replacedPoint.type, replacedPoint })}
        />
      )}
    </DraggableSheet>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pinRow: { paddingVertical: spacing.sm },
  title: { flex: 1, paddingHorizontal: spacing.xs },
}));
