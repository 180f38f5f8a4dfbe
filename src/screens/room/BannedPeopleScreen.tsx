import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { BannedList } from '../../features/moderation/components/BannedList';
import { useRoom } from '../../features/rooms/RoomContext';

export function BannedPeopleScreen() {
  const room = useRoom();

  return (
    <Screen>
      <Header title="Banned people" subtitle={room.name} />
      <BannedList />
    </Screen>
  );
}
