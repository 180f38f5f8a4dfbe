import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { MessageSearch } from '../../features/chat/components/MessageSearch';
import { useRoom } from '../../features/rooms/RoomContext';

export function SearchMessagesScreen() {
  const room = useRoom();
  return (
    <Screen>
      <Header title="Search" subtitle={room.name} />
      <MessageSearch />
    </Screen>
  );
}
