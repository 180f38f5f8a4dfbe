import { type NewRoom, useCreateRoomMutation } from '../../api/generated';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { RoomForm } from '../../features/rooms/components/RoomForm';
import type { MainScreenProps } from '../../navigation/types';

export function CreateRoomScreen({ navigation }: MainScreenProps<'CreateRoom'>) {
  const [createRoom] = useCreateRoomMutation();

  async function submitRoom(newRoom: NewRoom) {
    const room = await createRoom({ newRoom }).unwrap();
    navigation.replace('Room', { roomId: room.id });
  }

  return (
    <Screen>
      <Header title="New room" />
      <RoomForm submitLabel="Create room" onSubmit={submitRoom} />
    </Screen>
  );
}
