import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { RecordingList } from '../../features/recordings/components/RecordingList';
import { RoomRecordingBar } from '../../features/recordings/components/RoomRecordingBar';
import { useRoom } from '../../features/rooms/RoomContext';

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
