import { useUpdateRoomMutation } from '../../api/generated';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { RoomForm, type RoomFormValues } from '../../features/rooms/components/RoomForm';
import { useRoom } from '../../features/rooms/RoomContext';
import type { MainScreenProps } from '../../navigation/types';

export function EditRoomScreen({ navigation }: MainScreenProps<'EditRoom'>) {
  const room = useRoom();
  const [updateRoom] = useUpdateRoomMutation();

  async function submitRoom(roomUpdate: RoomFormValues) {
    await updateRoom({ roomId: room.id, roomUpdate }).unwrap();
    navigation.goBack();
  }

  return (
    <Screen>
      <Header title="Edit room" subtitle={room.name} />
      <RoomForm room={room} submitLabel="Save changes" onSubmit={submitRoom} />
    </Screen>
  );
}
