import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';

import type { Member, Profile } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { MenuSheet } from '../../../components/MenuSheet';
import type { SheetProps } from '../../../components/Sheet';
import { useMainNavigation } from '../../../navigation/types';
import { selectIsBlocked } from '../../base/blocks/blocksSlice';
import { unblockUser } from '../../base/blocks/blockThunks';
import { useRoom } from '../../base/rooms/RoomContext';
import { ROLE_LABELS } from '../../base/rooms/roomLabels';
import { PersonActions } from '../../direct/components/PersonActions';
import { canBanUser } from '../lib/canBanUser';
import { useModeration } from '../useModeration';
import { BanSheet } from './BanSheet';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';
import { RoleSheet } from './RoleSheet';

type SheetName = 'role' | 'remove' | 'ban' | 'report' | 'block';

interface Props extends SheetProps {
  user: Profile;
  /** Unknown for someone who has left, and for most listeners of a large broadcast. */
  member: Member | undefined;
}

/** What the user can do about another person in the room. */
export function MemberMenu({ user, member, ...props }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const room = useRoom();
  const { moderateMember } = useModeration();
  const { status, mutedByHost } = member ?? {};
  const isBlocked = useAppSelector(state => selectIsBlocked(state, user.id));
  const [openSheet, setOpenSheet] = useState<SheetName>();

  const canBan = canBanUser(room, user.id) && status !== 'banned';
  const canModerate = canBan && status === 'active';
  const isAbsent = member !== undefined && status !== 'active';
  const roleLabel = member && !room.peer ? ROLE_LABELS[member.role] : undefined;
  const getSheetProps = (name: SheetName) => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(undefined),
  });

  return (
    <>
      <MenuSheet
        {...props}
        title={user.displayName}
        message={isAbsent ? 'Not in this room' : roleLabel}
        renderHeader={selectAction =>
          !isAbsent && <PersonActions user={user} role={member?.role} selectAction={selectAction} />
        }
        items={[
          canModerate && {
            title: mutedByHost ? 'Unmute' : 'Mute',
            icon: mutedByHost ? Mic : MicOff,
            onPress: () => moderateMember(mutedByHost ? 'unmute' : 'mute', user),
          },
          canModerate && {
            title: 'Change role',
            icon: UserCog,
            onPress: () => setOpenSheet('role'),
          },
          room.encrypted &&
            status === 'active' && {
              title: 'Safety number',
              icon: ShieldCheck,
              onPress: () => navigation.navigate('SafetyNumber', { roomId: room.id, user }),
            },
          { title: 'Report', icon: Flag, onPress: () => setOpenSheet('report') },
          isBlocked
            ? { title: 'Unblock', icon: Hand, onPress: () => void dispatch(unblockUser(user)) }
            : { title: 'Block', icon: Hand, onPress: () => setOpenSheet('block') },
          canModerate && {
            title: 'Remove from room',
            icon: UserMinus,
            isDestructive: true,
            onPress: () => setOpenSheet('remove'),
          },
          canBan && {
            title: 'Ban from room',
            icon: Ban,
            isDestructive: true,
            onPress: () => setOpenSheet('ban'),
          },
        ]}
      />
      {member && <RoleSheet {...getSheetProps('role')} member={member} />}
      <ReportSheet {...getSheetProps('report')} subject={{ user }} />
      <BlockSheet {...getSheetProps('block')} user={user} />
      <ConfirmSheet
        {...getSheetProps('remove')}
        title={`Remove ${user.displayName}?`}
        message="They’re taken out of the room now, but can join again."
        confirmLabel="Remove"
        onConfirm={() => moderateMember('remove', user)}
      />
      <BanSheet {...getSheetProps('ban')} user={user} />
    </>
  );
}
