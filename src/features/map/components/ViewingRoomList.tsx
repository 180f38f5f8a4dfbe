import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import type { Room } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useMainNavigation } from '../../../navigation/types';
import { RoomIcon } from '../../base/rooms/RoomIcon';
import { selectViewingRooms } from '../mapSelectors';
import { stopAllSharing } from '../mapThunks';
import { useSharingNotice } from '../useSharingNotice';

function ViewingRoomRow({ room }: { room: Room }) {
  const navigation = useMainNavigation();
  const notice = useSharingNotice(room.id);

  return (
    <ListRow
      leading={<RoomIcon room={room} />}
      title={room.name}
      subtitle={notice?.text}
      subtitleColor={notice?.isWarning ? 'warning' : undefined}
      accessibilityHint="Opens the room’s map"
      onPress={() => navigation.navigate('Room', { roomId: room.id, screen: 'Map' })}
    />
  );
}

/** Every room that sees the user's position. */
export function ViewingRoomList() {
  const dispatch = useAppDispatch();
  const rooms = useAppSelector(selectViewingRooms);
  const stopAction = { label: 'Stop all', onPress: () => dispatch(stopAllSharing()) };

  return (
    <>
      <SectionHeader title="Location sharing" action={rooms.length > 0 ? stopAction : undefined} />
      <ListCard>
        {rooms.map(room => (
          <ViewingRoomRow key={room.id} room={room} />
        ))}
        {rooms.length === 0 && (
          <ListRow
            title="No room sees you"
            subtitle="You can share your location on a room’s map, for as long as you choose."
            icon={MapPinOff}
          />
        )}
      </ListCard>
    </>
  );
}
