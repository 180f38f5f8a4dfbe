import {
  ALL_ACTORS,
  MODERATORS,
  NON_LISTENERS,
  type PermissionRow,
  type RoomFixture,
} from '../permissionRow.js';

const UNLESS_BANNED = {
  allowed: ALL_ACTORS.filter(name => name !== 'banned'),
  denialCode: 'banned',
} as const;
const IN_HIDDEN_ROOM = {
  variant: 'in a hidden room',
  allowed: [],
  denialCode: 'room_not_found',
} as const;

async function createInvite({ host, roomId }: RoomFixture) {
  const { id, code } = await host.createInvite(roomId);
  return { inviteId: id, code };
}

export const rows: PermissionRow[] = [
  { name: 'createInvite', allowed: NON_LISTENERS },
  { name: 'ensurePersonalInvite', allowed: NON_LISTENERS },
  { name: 'listContacts', allowed: NON_LISTENERS },
  {
    name: 'inviteContacts',
    allowed: NON_LISTENERS,
    prepare: ({ otherMember }) => ({ userIds: [otherMember.id] }),
  },
  { name: 'listReceivedInvites', scope: 'account' },
  { name: 'declineInvite', scope: 'account' },
  { name: 'listInvites', allowed: MODERATORS },
  { name: 'revokeInvite', allowed: MODERATORS, prepare: createInvite },
  { name: 'previewInvite', ...UNLESS_BANNED, prepare: createInvite },
  { name: 'acceptInvite', ...UNLESS_BANNED, prepare: createInvite },
  { name: 'previewPublicRoom', ...UNLESS_BANNED, room: { hidden: false } },
  { name: 'joinPublicRoom', ...UNLESS_BANNED, room: { hidden: false } },
  { name: 'previewPublicRoom', ...IN_HIDDEN_ROOM },
  { name: 'joinPublicRoom', ...IN_HIDDEN_ROOM },
];
