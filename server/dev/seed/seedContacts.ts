import type { ServerContext } from '../../src/context.js';
import { inviteContacts } from '../../src/services/joining/addressedInvites.js';
import { openDirectRoom } from '../../src/services/joining/directRooms.js';
import { createRoom } from '../../src/services/rooms/rooms.js';

/** Gives the first login a direct room, a request for another and an invite, and the second an invite. */
export async function seedContacts(
  context: ServerContext,
  [first, second, third]: { id: string }[],
): Promise<void> {
  if (!first || !second || !third) {
    throw new Error('Expected three test logins');
  }
  await openDirectRoom(context, second.id, first.id);
  await openDirectRoom(context, first.id, second.id);
  await openDirectRoom(context, third.id, first.id);
  const room = await createRoom(context, third.id, {
    name: 'Catering',
    mode: 'walkie',
    color: 'blue',
    icon: 'food',
  });
  await inviteContacts(context, third.id, room.id, [first.id, second.id]);
}
