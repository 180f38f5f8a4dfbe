import { ALL_ROLES, MODERATORS, OWNER, type PermissionRow } from '../permissionRow.js';

export const rows: PermissionRow[] = [
  { name: 'listRooms', scope: 'account' },
  { name: 'createRoom', scope: 'account' },
  { name: 'searchRooms', scope: 'account' },
  { name: 'getRoom', allowed: [...ALL_ROLES, 'waiting'] },
  { name: 'updateRoom', allowed: MODERATORS, input: { name: 'Road Trip' } },
  { name: 'deleteRoom', allowed: OWNER },
  {
    name: 'transferOwnership',
    allowed: OWNER,
    prepare: ({ otherMember }) => ({ targetId: otherMember.id }),
  },
  { name: 'leaveRoom', allowed: ['cohost', 'presenter', 'member', 'listener', 'waiting'] },
  { name: 'listMembers', allowed: ALL_ROLES },
  { name: 'listMembers', variant: 'who wait', allowed: MODERATORS, input: { status: 'waiting' } },
  {
    name: 'listMembers',
    variant: 'who are banned',
    allowed: MODERATORS,
    input: { status: 'banned' },
  },
];
