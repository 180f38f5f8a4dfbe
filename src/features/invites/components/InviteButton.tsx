import UserPlus from 'lucide-react-native/icons/user-plus';

import { IconButton } from '../../../components/IconButton';
import { useRoom } from '../../base/rooms/RoomContext';
import { useInviteSheet } from '../useInviteSheet';

export function InviteButton() {
  const { permissions } = useRoom();
  const { openInviteSheet, inviteSheet } = useInviteSheet();

  if (!permissions.includes('invite')) {
    return null;
  }
  return (
    <>
      <IconButton icon={UserPlus} label="Invite people" onPress={openInviteSheet} />
      {inviteSheet}
    </>
  );
}
