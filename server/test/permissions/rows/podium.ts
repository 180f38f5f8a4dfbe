import { randomUUID } from 'node:crypto';

import { ALL_ROLES, MODERATORS, type PermissionRow, STAGE_ROLES } from '../permissionRow.js';

const room = { mode: 'podium' } as const;
const page = { documentId: randomUUID(), pageIndex: 0 };
const point = { x: 0.5, y: 0.5 };
const segment = { strokeId: randomUUID(), color: 'blue', offset: 0, points: [point] };

export const rows: PermissionRow[] = [
  { name: 'stage.sync', room, allowed: ALL_ROLES },
  { name: 'stage.start', room, allowed: MODERATORS },
  { name: 'stage.end', room, allowed: MODERATORS },
  { name: 'stage.skipSplash', room, allowed: MODERATORS },
  { name: 'stage.leave', room, allowed: ['presenter'] },
  {
    name: 'stage.leave',
    variant: 'of another member',
    room,
    allowed: MODERATORS,
    async prepare({ host, otherMember, roomId }) {
      await host.moderateMember(roomId, 'role', otherMember, 'presenter');
      return { targetId: otherMember.id };
    },
  },
  {
    name: 'hand.invite',
    room,
    allowed: MODERATORS,
    allowedCode: 'not_live',
    input: { targetId: randomUUID() },
  },
  { name: 'hand.raise', room, allowed: ['member', 'listener'], allowedCode: 'not_live' },
  { name: 'hand.lower', room, allowed: ALL_ROLES },
  {
    name: 'hand.lower',
    variant: 'of another member',
    room,
    allowed: MODERATORS,
    input: { targetId: randomUUID() },
  },
  { name: 'doc.sync', room, allowed: ALL_ROLES },
  {
    name: 'doc.open',
    room,
    allowed: STAGE_ROLES,
    allowedCode: 'file_unavailable',
    input: { fileUrl: `/media/${randomUUID()}`, pageCount: 1 },
  },
  ...['doc.close', 'doc.page', 'doc.ink', 'doc.undo', 'doc.clear'].map(name => ({
    name,
    room,
    allowed: STAGE_ROLES,
    allowedCode: 'not_found' as const,
    input: { ...page, segment },
  })),
  { name: 'doc.pointer', room, allowed: STAGE_ROLES, input: { ...page, point } },
];
