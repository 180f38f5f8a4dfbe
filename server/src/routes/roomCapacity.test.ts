import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/startTestServer.js';
import { updateUser } from '../repositories/users.js';

const server = await startTestServer();
afterAll(() => server.stop());

/** Creates a Pro host's room that has `totalCount` memberships, the host's included. */
async function createFilledRoom(totalCount, settings) {
  const host = await server.createUser({ tier: 'pro' });
  const { id: roomId, mode } = await host.createRoom(settings);
  const role = mode === 'podium' ? 'listener' : 'member';
  await server.db.execute(sql`
    with members as (
      insert into users (email, created_at)
      select gen_random_uuid(), now() from generate_series(2, ${totalCount})
      returning id
    )
    insert into memberships (room_id, user_id, role, status, joined_at)
    select ${roomId}, id, ${role}, 'active', now() from members`);
  return { host, roomId };
}

async function joinAsNewUser({ host, roomId }) {
  const [{ code }, user] = await Promise.all([host.createInvite(roomId), server.createUser()]);
  return user.post(`/invites/${code}/accept`, {});
}

it('admits the 100th person to an encrypted podium, and not the 101st', async () => {
  const room = await createFilledRoom(99, { mode: 'podium', encrypted: true });

  expect((await joinAsNewUser(room)).status).toBe(200);
  expect((await joinAsNewUser(room)).body.error.code).toBe('room_full');
});

it('refuses a change of mode that would make the listeners exceed the member limit', async () => {
  const { host, roomId } = await createFilledRoom(101, { mode: 'podium' });

  const response = await host.patch(`/rooms/${roomId}`, { mode: 'walkie' });

  expect(response.body.error.code).toBe('room_full');
});

describe("a room above the limit of its owner's lapsed plan", async () => {
  const room = await createFilledRoom(20);
  await updateUser(server.db, room.host.id, { tier: 'free' });

  it('keeps its members', async () => {
    const response = await room.host.get(`/rooms/${room.roomId}`);

    expect(response.body).toMatchObject({ memberCount: 20, maxMembers: 15 });
  });

  it('refuses a new member', async () => {
    expect((await joinAsNewUser(room)).body.error.code).toBe('room_full');
  });
});

it.each(['conference', 'podium'])('lets a lapsed %s of 16 become a walkie room', async mode => {
  const { host, roomId } = await createFilledRoom(16, { mode });
  await updateUser(server.db, host.id, { tier: 'free' });

  const response = await host.patch(`/rooms/${roomId}`, { mode: 'walkie' });

  expect(response.body).toMatchObject({ mode: 'walkie', memberCount: 16 });
});

describe('a public podium whose plan has lapsed', async () => {
  const room = await createFilledRoom(2, { mode: 'podium', hidden: false });
  const paidRoom = await createFilledRoom(2, { mode: 'podium', hidden: false });
  await updateUser(server.db, room.host.id, { tier: 'free' });

  it('tells a joiner the cause', async () => {
    expect((await joinAsNewUser(room)).body.error.code).toBe('broadcast_lapsed');
  });

  it('is not in Discover', async () => {
    const response = await paidRoom.host.get('/rooms/search').expect(200);

    expect(response.body.items).toMatchObject([{ id: paidRoom.roomId }]);
  });
});
