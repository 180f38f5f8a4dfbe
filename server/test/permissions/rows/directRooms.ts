import { upsertMembership } from '../../../src/repositories/memberships.js';
import { updateRoom } from '../../../src/repositories/rooms.js';
import { ALL_ROLES, type PermissionRow, type RoomFixture } from '../permissionRow.js';

/** The peer is new, because two people have only one direct room. */
async function addPeer({ server, roomId }: RoomFixture) {
  const { id: userId } = await server.createUser();
  await upsertMembership(server.db, {
    roomId,
    userId,
    role: 'member',
    status: 'active',
    joinedAt: server.clock.now(),
  });
  await updateRoom(server.db, roomId, { peerId: userId });
  return {};
}

const NOT_IN_DIRECT_ROOM = { variant: 'in a direct room', allowed: [], prepare: addPeer } as const;

export const rows: PermissionRow[] = [
  { name: 'openDirectRoom', scope: 'account' },
  { name: 'markAlertSeen', scope: 'account' },
  { name: 'sendAlert', allowed: ALL_ROLES, prepare: addPeer },
  { name: 'sendAlert', variant: 'in a group room', allowed: [] },
  { name: 'createInvite', ...NOT_IN_DIRECT_ROOM },
  { name: 'listContacts', ...NOT_IN_DIRECT_ROOM },
  { name: 'deleteRoom', ...NOT_IN_DIRECT_ROOM },
];
