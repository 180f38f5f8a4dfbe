import { onTestFinished } from 'vitest';

import type { UserRow } from '../src/db/tables/users.js';
import type { NewRoom } from '../src/schemas/rooms.js';
import type { TestServer } from './startTestServer.js';
import { TestParticipant } from './TestParticipant.js';
import type { TestUser } from './TestUser.js';

/** Joins the room's audio until the test has finished. */
export async function joinWalkieRoom(user: TestUser, roomId: string): Promise<TestParticipant> {
  const participant = await TestParticipant.join(user, roomId);
  onTestFinished(() => participant.close());
  return participant.waitUntilListed();
}

/** Creates a walkie room whose host and one member are both in its audio. */
export async function createWalkieRoom(
  server: Pick<TestServer, 'createUser'>,
  {
    hostFields,
    memberFields,
    ...settings
  }: Partial<NewRoom> & { hostFields?: Partial<UserRow>; memberFields?: Partial<UserRow> } = {},
) {
  const [hostUser, memberUser] = await Promise.all([
    server.createUser({ displayName: 'Maya', ...hostFields }),
    server.createUser(memberFields),
  ]);
  const { id: roomId } = await hostUser.createRoom({ ...settings, members: [memberUser] });
  const [host, member] = await Promise.all([
    joinWalkieRoom(hostUser, roomId),
    joinWalkieRoom(memberUser, roomId),
  ]);

  async function moderateMember(action: string, role?: string): Promise<void> {
    await hostUser
      .post(`/rooms/${roomId}/moderation`, { action, role, targetId: memberUser.id })
      .ok(response => response.ok);
  }

  return { roomId, host, member, moderateMember };
}

export function createRange(count: number, first = 0): number[] {
  return Array.from({ length: count }, (_, index) => first + index);
}
