import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';

import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { OfflineBanner } from '../../features/base/connection/OfflineBanner';
import { EncryptionCard } from '../../features/base/encryption/components/EncryptionCard';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { KeyChangeBanner } from '../../features/chat/components/KeyChangeBanner';
import { InviteButton } from '../../features/invites/components/InviteButton';
import { MemberPreview } from '../../features/members/components/MemberPreview';
import { PeerSafetyCard } from '../../features/members/components/PeerSafetyCard';
import { NotificationLevelRow } from '../../features/notifications/components/NotificationLevelRow';
import { RoomDetails } from '../../features/rooms/components/RoomDetails';
import { RoomExitActions } from '../../features/rooms/components/RoomExitActions';
import { RoomSummary } from '../../features/rooms/components/RoomSummary';
import type { MainScreenProps } from '../../navigation/types';

export function RoomInfoScreen({ navigation }: MainScreenProps<'RoomInfo'>) {
  const room = useRoom();

  return (
    <Screen>
      <Header title="Room info">
        <InviteButton />
        {room.permissions.includes('editRoom') && (
          <IconButton
            icon={Pencil}
            label="Edit room"
            onPress={() => navigation.navigate('EditRoom', { roomId: room.id })}
          />
        )}
      </Header>
      <ScrollBody>
        <OfflineBanner />
        <KeyChangeBanner />
        <RoomSummary room={room} />
        <ListCard>
          <NotificationLevelRow roomId={room.id} />
          <ListRow
            icon={Images}
            title="Photos, files and links"
            onPress={() => navigation.navigate('RoomMedia', { roomId: room.id })}
          />
        </ListCard>
        <RoomDetails />
        {room.encrypted && <EncryptionCard />}
        {room.peer ? <PeerSafetyCard peer={room.peer} /> : <MemberPreview />}
        <RoomExitActions />
      </ScrollBody>
    </Screen>
  );
}
