import type { ServerContext } from '../../src/context.js';
import { upsertMembership } from '../../src/repositories/memberships.js';
import { updateUser, upsertUser } from '../../src/repositories/users.js';
import { createRoom } from '../../src/services/rooms/rooms.js';

/** Adds a person who waits at a room that was just created, and who hosts a room for Discover. */
export async function seedAccess(context: ServerContext, roomId: string): Promise<void> {
  const { db, clock } = context;
  const { id: userId } = await upsertUser(db, 'omar@squelch.test', clock.now());
  await updateUser(db, userId, { displayName: 'Omar' });
  await upsertMembership(db, {
    roomId,
    userId,
    role: 'member',
    status: 'waiting',
    joinedAt: clock.now(),
  });
  await createRoom(context, userId, {
    name: 'Sunday Riders',
    color: 'pink',
    icon: 'bike',
    mode: 'walkie',
    hidden: false,
  });
}
