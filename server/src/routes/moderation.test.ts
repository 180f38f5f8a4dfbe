import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/startTestServer.js';

const server = await startTestServer();
afterAll(() => server.stop());

function createUsers(userCount) {
  return Promise.all(Array.from({ length: userCount }, () => server.createUser()));
}

async function createRoom({ tier = 'free', ...settings } = {}) {
  const [host, member] = await Promise.all([server.createUser({ tier }), server.createUser()]);
  const { id: roomId } = await host.createRoom({ members: [member], ...settings });
  const { code } = await host.createInvite(roomId, { maxUses: 1 });
  return {
    host,
    member,
    roomId,
    joinRoom: async user => (await user.post(`/invites/${code}/accept`)).body,
    getLog: async () => (await host.get(`/rooms/${roomId}/moderation`)).body.items,
  };
}

describe('the waiting room', () => {
  it('lets a joiner in when a host admits them, and logs it', async () => {
    const { host, member, roomId, getLog } = await createRoom({ waitingRoom: true });
    const socket = await member.connect();

    await host.moderateMember(roomId, 'admit', member);

    expect((await socket.waitForEvent('membership.updated')).membership.status).toBe('active');
    expect(await getLog()).toMatchObject([
      { action: 'admit', actorId: host.id, targetId: member.id },
    ]);
  });

  it('logs simultaneous admissions of one person once', async () => {
    const { host, member, roomId, getLog } = await createRoom({ waitingRoom: true });

    await Promise.all(
      [1, 2, 3].map(() => host.moderateMember(roomId, 'admit', member).expect(200)),
    );

    expect(await getLog()).toHaveLength(1);
  });

  it("returns a denied person's use to the invite", async () => {
    const { host, roomId, joinRoom } = await createRoom({ waitingRoom: true });
    const [deniedUser, nextUser] = await createUsers(2);
    await joinRoom(deniedUser);

    await host.moderateMember(roomId, 'deny', deniedUser);

    expect(await joinRoom(nextUser)).toMatchObject({ status: 'waiting' });
  });

  describe('after a denial', () => {
    async function denyMember() {
      const room = await createRoom({ waitingRoom: true });
      await room.host.moderateMember(room.roomId, 'deny', room.member).expect(200);
      return room;
    }

    it('refuses another request', async () => {
      const { member, joinRoom } = await denyMember();

      expect((await joinRoom(member)).error.code).toBe('recently_denied');
    });

    it('accepts a request 24 hours later', async () => {
      const { member, joinRoom } = await denyMember();

      server.clock.advance(24 * 3_600_000);

      expect(await joinRoom(member)).toMatchObject({ status: 'waiting' });
    });

    it('accepts a request with a new invite', async () => {
      const { host, member, roomId } = await denyMember();
      server.clock.advance(1000);

      const { code } = await host.createInvite(roomId);

      expect((await member.post(`/invites/${code}/accept`)).body.status).toBe('waiting');
    });
  });

  it('admits those who wait when it is turned off', async () => {
    const { host, member, roomId } = await createRoom({ waitingRoom: true });
    const socket = await member.connect();

    await host.patch(`/rooms/${roomId}`, { waitingRoom: false });

    expect((await socket.waitForEvent('membership.updated')).membership.status).toBe('active');
  });

  it('never exceeds capacity with simultaneous admissions', async () => {
    const members = await createUsers(17);
    const { host, roomId } = await createRoom({ waitingRoom: true, members });

    await Promise.all(members.map(member => host.moderateMember(roomId, 'admit', member)));

    expect((await host.get(`/rooms/${roomId}`)).body.memberCount).toBe(15);
  });

  it('admits all in order of arrival until the room is full', async () => {
    const members = await createUsers(15);
    const { host, roomId } = await createRoom({ waitingRoom: true, members });

    const response = await host.post(`/rooms/${roomId}/moderation/admit-all`);

    expect(response.body).toEqual({ admittedCount: 14, waitingCount: 1 });
    expect((await members[14].get(`/rooms/${roomId}`)).body.membership.status).toBe('waiting');
  });
});

describe('mute, remove and ban', () => {
  it('keeps a mute when the member leaves and rejoins', async () => {
    const { host, member, roomId, joinRoom } = await createRoom();
    await host.moderateMember(roomId, 'mute', member);

    await member.post(`/rooms/${roomId}/leave`).expect(204);

    expect(await joinRoom(member)).toMatchObject({ status: 'active', mutedByHost: true });
  });

  it('lets a co-host who has left rejoin, as a member', async () => {
    const { host, member, roomId, joinRoom } = await createRoom();
    await host.moderateMember(roomId, 'role', member, 'cohost').expect(200);

    await member.post(`/rooms/${roomId}/leave`).expect(204);

    expect(await joinRoom(member)).toMatchObject({ status: 'active', role: 'member' });
  });

  it.each(['remove', 'ban'])("stops the room's events at once on %s", async action => {
    const { host, member, roomId } = await createRoom();
    const socket = await member.connect();

    await host.moderateMember(roomId, action, member);
    await host.patch(`/rooms/${roomId}`, { name: 'Road Trip' }).expect(200);

    expect(await socket.listEvents('room.updated')).toEqual([]);
  });

  it('bans a member who has already left', async () => {
    const { host, member, roomId, joinRoom } = await createRoom();
    await member.post(`/rooms/${roomId}/leave`);

    await host.moderateMember(roomId, 'ban', member);

    expect((await joinRoom(member)).error.code).toBe('banned');
  });

  it.each(['remove', 'deny', 'admit'])('does not lift a ban on %s', async action => {
    const { host, member, roomId, joinRoom } = await createRoom();
    await host.moderateMember(roomId, 'ban', member);

    await host.moderateMember(roomId, action, member);

    expect((await joinRoom(member)).error.code).toBe('banned');
  });

  it('lets an unbanned user rejoin', async () => {
    const { host, member, roomId, joinRoom } = await createRoom();
    await host.moderateMember(roomId, 'ban', member).expect(200);

    await host.moderateMember(roomId, 'unban', member);

    expect(await joinRoom(member)).toMatchObject({ status: 'active' });
  });

  it('does not let a muted co-host unmute themselves', async () => {
    const { host, member, roomId } = await createRoom();
    await host.moderateMember(roomId, 'role', member, 'cohost').expect(200);
    await host.moderateMember(roomId, 'mute', member);

    expect((await member.moderateMember(roomId, 'unmute', member)).body.error.code).toBe(
      'forbidden',
    );
  });
});

describe('roles and ownership', () => {
  it.each(['host', undefined])('refuses the role %s', async role => {
    const { host, member, roomId } = await createRoom();

    expect((await host.moderateMember(roomId, 'role', member, role)).body.error.code).toBe(
      'invalid_request',
    );
  });

  it('makes listeners members when a podium becomes a walkie room', async () => {
    const { host, member, roomId } = await createRoom({ tier: 'pro', mode: 'podium' });

    await host.patch(`/rooms/${roomId}`, { mode: 'walkie' });

    expect((await member.get(`/rooms/${roomId}`)).body.membership.role).toBe('member');
  });

  it('keeps the former owner as a co-host after a transfer', async () => {
    const { host, member, roomId } = await createRoom();

    const response = await host.post(`/rooms/${roomId}/transfer`, { targetId: member.id });

    expect(response.body).toMatchObject({ ownerId: member.id, membership: { role: 'cohost' } });
  });

  it("passes a deleted account's room to a co-host before a longer-standing member", async () => {
    const { host, roomId, joinRoom } = await createRoom();
    const cohost = await server.createUser();
    await joinRoom(cohost);
    await host.moderateMember(roomId, 'role', cohost, 'cohost');

    await host.delete('/me');

    expect((await cohost.get(`/rooms/${roomId}`)).body.ownerId).toBe(cohost.id);
  });

  it('unmutes a new owner', async () => {
    const { host, member, roomId } = await createRoom();
    await host.moderateMember(roomId, 'mute', member).expect(200);

    await host.post(`/rooms/${roomId}/transfer`, { targetId: member.id });

    expect((await member.get(`/rooms/${roomId}`)).body.permissions).toContain('speak');
  });
});
