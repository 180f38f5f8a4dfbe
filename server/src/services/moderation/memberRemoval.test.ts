import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/startTestServer.js';
import { startUpgradedServer } from '../../../test/startUpgradedServer.js';
import { invites } from '../../db/tables/invites.js';
import { meetPins } from '../../db/tables/map.js';
import { listMeetPins } from '../../repositories/meetPins.js';

const MEET_PIN = { lat: 48.8584, lng: 2.2945, label: 'Gate C' };

const server = await startTestServer();
afterAll(() => server.stop());

async function acceptInvite(user, { code }) {
  return (await user.post(`/invites/${code}/accept`)).body;
}

async function createRoom(settings = {}) {
  const [host, member] = await Promise.all([
    server.createUser({ tier: 'premium' }),
    server.createUser(),
  ]);
  const { id: roomId } = await host.createRoom(settings);
  const getHostInvite = async () =>
    (await host.put(`/rooms/${roomId}/invites/personal`).expect(200)).body;
  const hostInvite = await getHostInvite();
  await acceptInvite(member, hostInvite);
  return { host, member, roomId, hostInvite, getHostInvite };
}

const leaveRoom = ({ member, roomId }) => member.post(`/rooms/${roomId}/leave`).expect(204);
const moderateMember = ({ host, member, roomId }, action, role) =>
  host.moderateMember(roomId, action, member, role).expect(200);
const removeMember = room => moderateMember(room, 'remove');
const getRole = async ({ member, roomId }) =>
  (await member.get(`/rooms/${roomId}`)).body.membership.role;

describe.each([
  ['a removal', removeMember],
  [
    'a removal of someone who has just left',
    room => leaveRoom(room).then(() => removeMember(room)),
  ],
  ['a ban', room => moderateMember(room, 'ban')],
  ['an account deletion', ({ member }) => member.delete('/me').expect(204)],
])('%s', (_title, endMembership) => {
  it("revokes the person's invites", async () => {
    const room = await createRoom();
    const invite = await room.member.createInvite(room.roomId);

    await endMembership(room);

    expect((await acceptInvite(await server.createUser(), invite)).error.code).toBe(
      'invite_expired',
    );
  });

  it("removes the person's meet pin", async () => {
    const room = await createRoom();
    const { body: pin } = await room.member
      .post(`/rooms/${room.roomId}/meet-pins`, MEET_PIN)
      .expect(201);
    const socket = await room.host.connect();

    await endMembership(room);

    expect(await socket.waitForEvent('pin.removed')).toMatchObject({ pinId: pin.id });
    expect(await listMeetPins(server.db, room.roomId)).toEqual([]);
  });
});

describe('a removed member', () => {
  it('cannot return with the link that they joined with', async () => {
    const room = await createRoom();

    await removeMember(room);

    expect((await acceptInvite(room.member, room.hostInvite)).error.code).toBe('invite_expired');
  });

  it('leaves that link working for others', async () => {
    const room = await createRoom();

    await removeMember(room);

    expect((await acceptInvite(await server.createUser(), room.hostInvite)).status).toBe('active');
  });

  it('returns with the link that the host shares afterwards', async () => {
    const room = await createRoom();

    await removeMember(room);

    expect((await acceptInvite(room.member, await room.getHostInvite())).status).toBe('active');
  });
});

describe('a demotion to listener', () => {
  it.each([
    ['leaving', leaveRoom],
    ['a removal', removeMember],
  ])('survives %s and a rejoin', async (_title, endMembership) => {
    const room = await createRoom();
    await moderateMember(room, 'role', 'listener');

    await endMembership(room);

    expect((await acceptInvite(room.member, await room.getHostInvite())).role).toBe('listener');
  });

  it.each([
    ['an admission', room => moderateMember(room, 'admit')],
    [
      'the admission of all',
      ({ host, roomId }) => host.post(`/rooms/${roomId}/moderation/admit-all`).expect(200),
    ],
  ])('survives %s from the waiting room', async (_title, admitMember) => {
    const room = await createRoom();
    await moderateMember(room, 'role', 'listener');
    await room.host.patch(`/rooms/${room.roomId}`, { waitingRoom: true }).expect(200);
    await leaveRoom(room);
    await acceptInvite(room.member, room.hostInvite);

    await admitMember(room);

    expect(await getRole(room)).toBe('listener');
  });

  it("does not apply to a podium's former listener once it is a walkie room", async () => {
    const room = await createRoom({ mode: 'podium' });
    await leaveRoom(room);

    await room.host.patch(`/rooms/${room.roomId}`, { mode: 'walkie' }).expect(200);

    expect((await acceptInvite(room.member, room.hostInvite)).role).toBe('member');
  });
});

describe('the upgrade from release 1.0', () => {
  async function insertFormerMembers(database) {
    const hostId = await database.insertUser();
    const removedId = await database.insertUser();
    const leaverId = await database.insertUser();
    const roomId = await database.insertRoom(hostId);
    const rowFields = { room_id: roomId, created_at: '2020-01-01T10:00:00Z' };
    const logFields = { room_id: roomId, at: '2020-01-02T10:00:00Z' };
    for (const userId of [removedId, leaverId]) {
      await database.insertMembership(roomId, userId, { status: 'removed' });
      await database.insertRow('meet_pins', {
        ...rowFields,
        creator_id: userId,
        content: MEET_PIN,
      });
    }
    const creatorIds = { HOST: hostId, REMOVED: removedId, LEAVER: leaverId, DELETED: null };
    for (const [code, creatorId] of Object.entries(creatorIds)) {
      await database.insertRow('invites', { ...rowFields, creator_id: creatorId, code });
    }
    await database.insertRow('moderation_log', {
      ...logFields,
      action: 'remove',
      target_id: removedId,
    });
    await database.insertRow('moderation_log', {
      ...logFields,
      action: 'role',
      role: 'listener',
      target_id: leaverId,
    });
    return { roomId, hostId, leaverId };
  }

  it('revokes the invites of removed members and deleted accounts', async () => {
    const upgrade = await startUpgradedServer(insertFormerMembers);

    const rows = await upgrade.server.db.select().from(invites).orderBy(invites.code);

    expect(rows.filter(row => row.revoked).map(row => row.code)).toEqual(['DELETED', 'REMOVED']);
  });

  it('deletes the meet pins of removed members', async () => {
    const upgrade = await startUpgradedServer(insertFormerMembers);

    const rows = await upgrade.server.db.select().from(meetPins);

    expect(rows).toMatchObject([{ creatorId: upgrade.leaverId }]);
  });

  it('restores the demotion of a former member', async () => {
    const upgrade = await startUpgradedServer(insertFormerMembers);
    const host = await upgrade.server.signInUser(upgrade.hostId);
    const leaver = await upgrade.server.signInUser(upgrade.leaverId);

    const membership = await acceptInvite(leaver, await host.createInvite(upgrade.roomId));

    expect(membership.role).toBe('listener');
  });
});
