import type { RoomPreview } from '../../../../api/generated';
import { useAppSelector } from '../../../../app/redux';
import { Badge } from '../../../../components/Badge';
import { ListRow } from '../../../../components/ListRow';
import { useMainNavigation } from '../../../../navigation/types';
import { RoomIcon } from '../../../base/rooms/RoomIcon';
import { describeAttendance, ROOM_MODES } from '../../../base/rooms/roomLabels';
import { selectRoom } from '../../../base/rooms/roomsSlice';

export function PublicRoomRow({ room, onOpenMenu }: { room: RoomPreview; onOpenMenu: () => void }) {
  const navigation = useMainNavigation();
  const status = useAppSelector(state => selectRoom(state, room.id)?.membership.status);
  const details = [
    ROOM_MODES[room.mode].label,
    describeAttendance(room),
    room.hasPassword && 'Password',
  ];

  function renderBadge() {
    if (status) {
      return <Badge label={status === 'waiting' ? 'Waiting' : 'Joined'} tone="neutral" />;
    }
    return room.state === 'live' ? <Badge label="Live" tone="receive" hasDot /> : undefined;
  }

  return (
    <ListRow
      leading={<RoomIcon room={room} />}
      title={room.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={renderBadge()}
      onPress={() => navigation.navigate(status ? 'Room' : 'RoomPreview', { roomId: room.id })}
      onLongPress={onOpenMenu}
      accessibilityActions={[{ name: 'longpress', label: 'Room options' }]}
      onAccessibilityAction={onOpenMenu}
    />
  );
}
