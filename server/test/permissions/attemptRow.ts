import { and, eq } from 'drizzle-orm';

import { memberships } from '../../src/db/tables/rooms.js';
import type { ErrorCode } from '../../src/errors.js';
import { updateMembership, upsertMembership } from '../../src/repositories/memberships.js';
import { insertRoom } from '../../src/repositories/rooms.js';
import { publishMembershipChange } from '../../src/services/rooms/members.js';
import { findOperation, sendRequest } from '../requests/sendRequest.js';
import type { TestUser } from '../TestUser.js';
import type { ActorName, RoomFixture, RoomRow } from './permissionRow.js';

type Participants = Omit<RoomFixture, 'roomId'>;
type Outcome = ErrorCode | 'allowed';

async function createFixture(participants: Participants, row: RoomRow): Promise<RoomFixture> {
  const { server, host, otherMember, actor } = participants;
  const createdAt = server.clock.now();
  const { id: roomId } = await insertRoom(server.db, {
    name: 'Main Stage Crew',
    mode: 'walkie',
    turnLimitSec: 30,
    ...row.room,
    ownerId: host.id,
    createdAt,
  });
  for (const user of new Set([host, otherMember, actor])) {
    const role = user === host ? 'host' : 'member';
    await upsertMembership(server.db, {
      roomId,
      userId: user.id,
      role,
      status: 'active',
      joinedAt: createdAt,
    });
  }
  return { ...participants, roomId };
}

async function assignMembership(
  { server, roomId, actor }: RoomFixture,
  actorName: ActorName,
): Promise<void> {
  if (actorName === 'neverJoined') {
    await server.db
      .delete(memberships)
      .where(and(eq(memberships.roomId, roomId), eq(memberships.userId, actor.id)));
    return;
  }
  // An inactive actor gets a moderator's role, so that a check of the role alone fails the test.
  const changes =
    actorName === 'waiting' || actorName === 'removed' || actorName === 'banned'
      ? { status: actorName, role: 'cohost' as const }
      : { role: actorName };
  publishMembershipChange(
    server.context,
    await updateMembership(server.db, roomId, actor.id, changes),
  );
}

async function sendEvent(actor: TestUser, row: RoomRow, input: object): Promise<Outcome> {
  const socket = await actor.connect();
  const reply = await socket.request({ type: row.name, ...input });
  socket.close();
  if (reply.type === 'error') {
    return reply.error.code;
  }
  return socket.events.some(event => event.type === row.denialEvent) ? 'forbidden' : 'allowed';
}

/** Tries the operation or event of `row` in a new room, through the server's public interfaces. */
export async function attemptRow(
  participants: Participants,
  row: RoomRow,
  actorName: ActorName,
): Promise<Outcome> {
  const fixture = await createFixture(participants, row);
  const input = { roomId: fixture.roomId, ...row.input, ...(await row.prepare?.(fixture)) };
  await assignMembership(fixture, actorName);
  const operation = findOperation(row.name);
  return operation
    ? ((await sendRequest(fixture.actor, operation, input)).errorCode ?? 'allowed')
    : sendEvent(fixture.actor, row, input);
}
