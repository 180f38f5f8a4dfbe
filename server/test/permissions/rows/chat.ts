import { randomUUID } from 'node:crypto';

import type { TestUser } from '../../TestUser.js';
import { ALL_ROLES, MODERATORS, type PermissionRow, type RoomFixture } from '../permissionRow.js';

function buildMessage() {
  return { clientMessageId: randomUUID(), body: 'Doors open at six' };
}

async function postMessage(author: TestUser, roomId: string) {
  const socket = await author.connect();
  socket.send({ type: 'chat.send', roomId, ...buildMessage() });
  const { message } = await socket.waitForEvent('chat.ack');
  socket.close();
  return { messageId: message?.id };
}

const postOwnMessage = ({ actor, roomId }: RoomFixture) => postMessage(actor, roomId);
const postOtherMessage = ({ otherMember, roomId }: RoomFixture) => postMessage(otherMember, roomId);

export const rows: PermissionRow[] = [
  { name: 'syncChat', allowed: ALL_ROLES },
  { name: 'listMessages', allowed: ALL_ROLES },
  { name: 'getMessage', allowed: ALL_ROLES, prepare: postOtherMessage },
  { name: 'listReactions', allowed: ALL_ROLES, prepare: postOtherMessage },
  { name: 'listReaders', allowed: ALL_ROLES, prepare: postOtherMessage },
  { name: 'chat.send', allowed: ALL_ROLES, prepare: buildMessage },
  { name: 'chat.cancel', allowed: ALL_ROLES, input: { clientMessageId: 'unsent' } },
  { name: 'chat.typing', allowed: ALL_ROLES },
  { name: 'chat.read', allowed: ALL_ROLES, prepare: postOtherMessage },
  { name: 'chat.react', allowed: ALL_ROLES, input: { emoji: '👍' }, prepare: postOtherMessage },
  { name: 'chat.edit', allowed: ALL_ROLES, input: { body: 'Seven' }, prepare: postOwnMessage },
  {
    name: 'chat.edit',
    variant: 'of another author',
    allowed: [],
    input: { body: 'Seven' },
    prepare: postOtherMessage,
  },
  { name: 'chat.delete', allowed: ALL_ROLES, prepare: postOwnMessage },
  {
    name: 'chat.delete',
    variant: 'of another author',
    allowed: MODERATORS,
    prepare: postOtherMessage,
  },
  { name: 'chat.pin', allowed: ALL_ROLES, input: { pinned: true }, prepare: postOtherMessage },
  {
    name: 'chat.pin',
    variant: 'in a podium',
    room: { mode: 'podium' },
    allowed: MODERATORS,
    input: { pinned: true },
    prepare: postOtherMessage,
  },
];
