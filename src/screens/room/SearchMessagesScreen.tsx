import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { MessageSearch } from '../../features/chat/components/MessageSearch';

export function SearchMessagesScreen() {
  const room = useRoom();
  return (
    <Screen>
      <Header title="Search" subtitle={room.name} />
      <MessageSearch />
    </Screen>
  );
}
