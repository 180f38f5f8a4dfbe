import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { JoinForm } from '../../features/invites/components/JoinForm';
import type { MainScreenProps } from '../../navigation/types';

export function RoomPreviewScreen({
  navigation,
  route: { params },
}: MainScreenProps<'RoomPreview'>) {
  function openRoom(roomId: string) {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'Room', params: { roomId } }],
    });
  }

  return (
    <Screen>
      <Header title="Join a room" />
      <JoinForm
        key={'code' in params ? params.code : params.roomId}
        target={params}
        onJoined={openRoom}
      />
    </Screen>
  );
}
