import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';

import type { Member } from '../../../api/generated';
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
import { useModeration } from '../useModeration';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';
import { RoleSheet } from './RoleSheet';

type SheetName = 'role' | 'remove' | 'ban' | 'report' | 'block';

/** What the user can do about another person in the room. */
export function MemberMenu({ member, ...props }: SheetProps & { member: Member }) {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const room = useRoom();
  const { moderateMember } = useModeration();
  const { user, status, mutedByHost } = member;
  const isBlocked = useAppSelector(state => selectIsBlocked(state, user.id));
  const [openSheet, setOpenSheet] = useState<SheetName>();

  const canBan =
    room.permissions.includes('moderate') && user.id !== room.ownerId && status !== 'banned';
  const canModerate = canBan && status === 'active';
  const roleLabel = room.peer ? undefined : ROLE_LABELS[member.role];
  const getSheetProps = (name: SheetName) => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(undefined),
  });

  return (
    <>
      <MenuSheet
        {...props}
        title={user.displayName}
        message={status === 'active' ? roleLabel : 'Not in this room'}
        renderHeader={selectAction =>
          status === 'active' && <PersonActions user={user} selectAction={selectAction} />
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
      <RoleSheet {...getSheetProps('role')} member={member} />
      <ReportSheet {...getSheetProps('report')} subject={{ user }} />
      <BlockSheet {...getSheetProps('block')} user={user} />
      <ConfirmSheet
        {...getSheetProps('remove')}
        title={`Remove ${user.displayName}?`}
        message="They’re taken out of the room now, but can join again."
        confirmLabel="Remove"
        onConfirm={() => moderateMember('remove', user)}
      />
      <ConfirmSheet
        {...getSheetProps('ban')}
        title={`Ban ${user.displayName}?`}
        message="They can’t come back until a host unbans them. Invites they made stop working."
        confirmLabel="Ban"
        onConfirm={() => moderateMember('ban', user)}
      />
    </>
  );
}
