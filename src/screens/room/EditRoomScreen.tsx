import { useState } from 'react';

import { type Room, type RoomUpdate, useUpdateRoomMutation } from '../../api/generated';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { RoomForm, type RoomSubmission } from '../../features/rooms/components/RoomForm';
import type { MainScreenProps } from '../../navigation/types';

/** Sending only these keeps what another host saved while the form was open. */
function getChangedSettings(room: Room, settings: RoomSubmission): RoomUpdate {
  return Object.fromEntries(
    Object.entries(settings).filter(([name, value]) => value !== room[name as keyof Room]),
  );
}

export function EditRoomScreen({ navigation }: MainScreenProps<'EditRoom'>) {
  const room = useRoom();
  const [initialRoom] = useState(room);
  const [updateRoom] = useUpdateRoomMutation();

  async function submitRoom(settings: RoomSubmission) {
    const roomUpdate = getChangedSettings(initialRoom, settings);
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
