import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { useEnsurePersonalInviteMutation } from '../../../api/generated';
import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { useRoom } from '../../rooms/RoomContext';
import { InviteDetails } from './InviteDetails';

export function InviteButton() {
  const room = useRoom();
  const [isOpen, setIsOpen] = useState(false);
  const [ensureInvite, { data: invite, error, isLoading }] = useEnsurePersonalInviteMutation();

  // Asks on every opening, because a host can have revoked the invite since the last.
  function openSheet() {
    setIsOpen(true);
    void ensureInvite({ roomId: room.id });
  }

  if (!room.permissions.includes('invite')) {
    return null;
  }
  return (
    <>
      <IconButton icon={UserPlus} label="Invite people" onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Invite people"
        message={
          room.hasPassword
            ? 'They’ll also need the room’s password.'
            : 'Show the code, or share the link.'
        }
      >
        {isLoading && <Skeleton height={400} borderRadius={24} />}
        {error && <ErrorState error={error} onRetry={openSheet} />}
        {invite && <InviteDetails invite={invite} />}
      </Sheet>
    </>
  );
}
