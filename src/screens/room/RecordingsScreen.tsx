import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { RecordingList } from '../../features/recordings/components/RecordingList';
import { RoomRecordingBar } from '../../features/recordings/components/RoomRecordingBar';

export function RecordingsScreen() {
  const room = useRoom();

  return (
    <Screen>
      <Header title="Recordings" subtitle={room.name} />
      <RoomRecordingBar />
      <RecordingList />
    </Screen>
  );
}
