import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { ContactPicker } from '../../features/invites/components/ContactPicker';
import type { MainScreenProps } from '../../navigation/types';

export function AddPeopleScreen({ navigation }: MainScreenProps<'AddPeople'>) {
  const room = useRoom();
  return (
    <Screen>
      <Header title="Add people" subtitle={room.name} />
      <ContactPicker onInvited={() => navigation.goBack()} />
    </Screen>
  );
}
