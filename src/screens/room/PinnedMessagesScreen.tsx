import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { PinnedMessageList } from '../../features/chat/components/PinnedMessageList';
import { useRoom } from '../../features/rooms/RoomContext';

export function PinnedMessagesScreen() {
  const room = useRoom();
  return (
    <Screen>
      <Header title="Pinned messages" subtitle={room.name} />
      <PinnedMessageList />
    </Screen>
  );
}
