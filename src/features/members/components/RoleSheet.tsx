import type { AssignableRole, Member } from '../../../api/generated';
import { MenuSheet } from '../../../components/MenuSheet';
import type { SheetProps } from '../../../components/Sheet';
import { useRoom } from '../../base/rooms/RoomContext';
import { ROLE_LABELS } from '../../base/rooms/roomLabels';
import { useModeration } from '../useModeration';

interface RoleOption {
  role: AssignableRole;
  description: string;
}

const COHOST_OPTION: RoleOption = { role: 'cohost', description: 'Moderates and edits the room' };

const PODIUM_OPTIONS: RoleOption[] = [
  COHOST_OPTION,
  { role: 'presenter', description: 'Speaks and shares on stage' },
  { role: 'member', description: 'Listens, chats and uses the map' },
  { role: 'listener', description: 'Listens, chats and votes' },
];

const DEFAULT_OPTIONS: RoleOption[] = [
  COHOST_OPTION,
  { role: 'member', description: 'Talks, chats and invites people' },
  { role: 'listener', description: 'Listens and chats, but can’t talk' },
];

export function RoleSheet({ member, ...props }: SheetProps & { member: Member }) {
  const { moderateMember } = useModeration();
  const options = useRoom().mode === 'podium' ? PODIUM_OPTIONS : DEFAULT_OPTIONS;

  return (
    <MenuSheet
      {...props}
      title={`Role for ${member.user.displayName}`}
      items={options.map(({ role, description }) => ({
        title: ROLE_LABELS[role],
        subtitle: description,
        isSelected: role === member.role,
        onPress: () => moderateMember('role', member.user, role),
      }))}
    />
  );
}
