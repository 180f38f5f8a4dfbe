import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { BannedList } from '../../features/members/components/BannedList';

export function BannedPeopleScreen() {
  const room = useRoom();

  return (
    <Screen>
      <Header title="Banned people" subtitle={room.name} />
      <BannedList />
    </Screen>
  );
}
