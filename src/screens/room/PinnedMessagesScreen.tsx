import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { PinnedMessageList } from '../../features/chat/components/PinnedMessageList';

export function PinnedMessagesScreen() {
  const room = useRoom();
  return (
    <Screen>
      <Header title="Pinned messages" subtitle={room.name} />
      <PinnedMessageList />
    </Screen>
  );
}
