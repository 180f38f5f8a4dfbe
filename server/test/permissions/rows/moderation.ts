import { insertReport } from '../../../src/repositories/reports.js';
import { ALL_ROLES, MODERATORS, type PermissionRow, type RoomFixture } from '../permissionRow.js';

function selectOtherMember({ otherMember }: RoomFixture) {
  return { targetId: otherMember.id };
}

async function createReport({ server, roomId, otherMember }: RoomFixture) {
  const { id } = await insertReport(server.db, {
    roomId,
    targetId: otherMember.id,
    reason: 'spam',
    details: '',
    createdAt: server.clock.now(),
  });
  return { reportId: id };
}

export const rows: PermissionRow[] = [
  {
    name: 'moderateMember',
    allowed: MODERATORS,
    input: { action: 'ban' },
    prepare: selectOtherMember,
  },
  {
    name: 'moderateMember',
    variant: 'on the owner',
    allowed: [],
    input: { action: 'mute' },
    prepare: ({ host }) => ({ targetId: host.id }),
  },
  { name: 'listModerationLog', allowed: MODERATORS },
  { name: 'admitAll', allowed: MODERATORS },
  {
    name: 'createReport',
    allowed: ALL_ROLES,
    input: { reason: 'spam' },
    prepare: selectOtherMember,
  },
  { name: 'listReports', allowed: MODERATORS },
  { name: 'resolveReport', allowed: MODERATORS, prepare: createReport },
  { name: 'listBlockedUsers', scope: 'account' },
  { name: 'blockUser', scope: 'account' },
  { name: 'unblockUser', scope: 'account' },
];
