import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { useEnsurePersonalInviteMutation } from '../../api/generated';
import { useAppSelector } from '../../app/redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { useSheetSelection } from '../../components/useSheetSelection';
import { useMainNavigation } from '../../navigation/types';
import { radius } from '../../theme/layout';
import { useRoom } from '../base/rooms/RoomContext';
import { useCurrentUser } from '../base/session/useCurrentUser';
import { InviteDetails } from './components/InviteDetails';
import { getCapacityWarning } from './lib/getCapacityWarning';

/** The user's own invite to the current room. Render `inviteSheet` once beside the control that opens it. */
export function useInviteSheet() {
  const room = useRoom();
  const user = useCurrentUser();
  const navigation = useMainNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { selectAction, sheetProps } = useSheetSelection({
    isOpen,
    onClose: () => setIsOpen(false),
  });
  const [ensureInvite, { data: invite, error, isLoading }] = useEnsurePersonalInviteMutation();
  const capacityWarning = getCapacityWarning(room);
  const hasOtherRooms = useAppSelector(state => state.rooms.ids.length > 1);
  const canUpgrade = room.ownerId === user.id && user.tier === 'free';

  // Asks on every opening, because a host can have revoked the invite since the last.
  function openInviteSheet() {
    setIsOpen(true);
    void ensureInvite({ roomId: room.id });
  }

  function openPlans() {
    selectAction(() => navigation.navigate('Plans', { reason: 'members' }));
  }

  const inviteSheet = (
    <Sheet
      {...sheetProps}
      title="Invite people"
      message={
        room.hasPassword
          ? 'They’ll also need the room’s password.'
          : 'Show the code, or share the link.'
      }
    >
      {capacityWarning && (
        <Banner
          tone="warning"
          icon={Users}
          message={capacityWarning}
          action={canUpgrade ? { label: 'See plans', onPress: openPlans } : undefined}
        />
      )}
      {hasOtherRooms && (
        <Button
          label="Add from my other rooms"
          icon={UserPlus}
          variant="tonal"
          onPress={() => selectAction(() => navigation.navigate('AddPeople', { roomId: room.id }))}
        />
      )}
      {isLoading && (
        <>
          <Skeleton height={290} borderRadius={radius.card} />
          <Skeleton height={50} borderRadius={radius.pill} />
          <Skeleton height={50} borderRadius={radius.pill} />
        </>
      )}
      {error && <ErrorState error={error} onRetry={openInviteSheet} />}
      {invite && <InviteDetails invite={invite} />}
    </Sheet>
  );
  return { openInviteSheet, inviteSheet };
}
