import { afterAll, describe, expect, test } from 'vitest';

import { runAdmin } from '../../../test/runAdmin.js';
import { startTestServer } from '../../../test/startTestServer.js';

const DAY_MS = 86_400_000;

const server = await startTestServer();
afterAll(() => server.stop());

/** Maya shares the room `crew` with Ben and Zoë, and is alone in `room`. */
async function createCrew(settings) {
  const [host, ben, zoe] = await Promise.all(
    ['Maya', 'Ben', 'Zoë'].map(displayName =>
      server.createUser({ displayName, foldedName: displayName.toLowerCase() }),
    ),
  );
  const crew = await host.createRoom({ members: [ben, zoe] });
  const room = await host.createRoom({ name: 'Medics', ...settings });
  const listContacts = async query =>
    (await host.get(`/rooms/${room.id}/contacts`).query(query).expect(200)).body;
  const listNames = async query =>
    (await listContacts(query)).items.map(contact => contact.displayName);
  return { host, ben, zoe, crew, room, listContacts, listNames };
}

async function inviteBen(settings) {
  const fixture = await createCrew(settings);
  await fixture.host.inviteContacts(fixture.room.id, [fixture.ben]).expect(204);
  const [invite] = await fixture.ben.listReceivedInvites();
  const acceptInvite = async (user = fixture.ben) =>
    (await user.post(`/invites/${invite.code}/accept`, {})).body;
  return { ...fixture, invite, acceptInvite };
}

async function joinByLink(user, { host, room }) {
  await user.post(`/invites/${(await host.createInvite(room.id)).code}/accept`, {}).expect(200);
}

describe('the contact list', () => {
  test('is paged by name', async () => {
    const { listContacts, listNames } = await createCrew();

    const { items, nextCursor } = await listContacts({ limit: 1 });

    expect([items[0].displayName, ...(await listNames({ cursor: nextCursor }))]).toEqual([
      'Ben',
      'Zoë',
    ]);
  });

  test('marks the invited', async () => {
    const { listContacts } = await inviteBen();

    expect((await listContacts({})).items.map(contact => contact.isInvited)).toEqual([true, false]);
  });

  test('omits members', async () => {
    const { acceptInvite, listNames } = await inviteBen();

    await acceptInvite();

    expect(await listNames({})).toEqual(['Zoë']);
  });

  test('omits a blocked person, but not a blocker', async () => {
    const { host, ben, zoe, listNames } = await createCrew();

    await host.put(`/me/blocks/${ben.id}`);
    await zoe.put(`/me/blocks/${host.id}`);

    expect(await listNames({})).toEqual(['Zoë']);
  });

  test('is empty for a source room that the user is not in', async () => {
    const { ben, listNames } = await createCrew();

    expect(await listNames({ sourceRoomId: (await ben.createRoom()).id })).toEqual([]);
  });
});

describe('a listener of a broadcast', () => {
  async function createListener() {
    const fixture = await createCrew();
    const owner = await server.createUser({ tier: 'premium' });
    const listener = await server.createUser({ displayName: 'Lena', foldedName: 'lena' });
    await owner.createRoom({ mode: 'podium', members: [fixture.host, listener] });
    return fixture;
  }

  test('is not in the unfiltered contacts', async () => {
    const { listNames } = await createListener();

    expect(await listNames()).toEqual(['Alex', 'Ben', 'Zoë']);
  });

  test('is found by name', async () => {
    const { listNames } = await createListener();

    expect(await listNames({ query: 'lena' })).toEqual(['Lena']);
  });
});

describe('an addressed invite', () => {
  test('reaches each of several contacts', async () => {
    const { host, ben, zoe, room } = await createCrew();

    await host.inviteContacts(room.id, [ben, zoe]).expect(204);

    const expected = [
      { inviter: { displayName: 'Maya' }, room: { name: 'Medics' }, isDirect: false },
    ];
    expect(await ben.listReceivedInvites()).toMatchObject(expected);
    expect(await zoe.listReceivedInvites()).toMatchObject(expected);
  });

  test('does not reach someone who shares no room', async () => {
    const { host, room } = await createCrew();
    const unrelatedUser = await server.createUser();

    await host.inviteContacts(room.id, [unrelatedUser]).expect(204);

    expect(await unrelatedUser.listReceivedInvites()).toEqual([]);
  });

  test('is pushed to the invitee', async () => {
    const { host, ben, room } = await createCrew();
    await ben.patch('/me', { pushToken: 'a1b2' }).expect(200);

    await host.inviteContacts(room.id, [ben]);

    await expect
      .poll(() => server.pushSender.alerts, { timeout: 10_000 })
      .toMatchObject([
        { deviceToken: 'a1b2', title: 'Medics', body: 'Maya invited you. Tap to join.' },
      ]);
  });

  test('is listed as a notification for the invitee alone', async () => {
    const fixture = await createCrew();
    await joinByLink(fixture.zoe, fixture);

    await fixture.host.inviteContacts(fixture.room.id, [fixture.ben]);

    expect((await fixture.ben.get('/notifications')).body.items).toMatchObject([
      { kind: 'invite' },
    ]);
    expect((await fixture.zoe.get('/notifications')).body.items).toEqual([]);
  });

  test('keeps its code when it is sent again', async () => {
    const { host, ben, room, invite } = await inviteBen();

    await host.inviteContacts(room.id, [ben]).expect(204);

    expect(await ben.listReceivedInvites()).toEqual([invite]);
  });

  test('makes the invitee a member', async () => {
    const { acceptInvite } = await inviteBen();

    expect(await acceptInvite()).toMatchObject({ status: 'active' });
  });

  test('works for nobody else', async () => {
    const { zoe, acceptInvite } = await inviteBen();

    expect((await acceptInvite(zoe)).error.code).toBe('invite_not_found');
  });

  test('needs the password', async () => {
    const { acceptInvite } = await inviteBen({ password: 'north gate' });

    expect((await acceptInvite()).error.code).toBe('password_required');
  });

  test('leads to the waiting room', async () => {
    const { acceptInvite } = await inviteBen({ waitingRoom: true });

    expect(await acceptInvite()).toMatchObject({ status: 'waiting' });
  });

  test('does not return after a denial in the waiting room', async () => {
    const { host, ben, room, acceptInvite } = await inviteBen({ waitingRoom: true });
    await acceptInvite();

    await host.moderateMember(room.id, 'deny', ben).expect(200);

    expect(await ben.listReceivedInvites()).toEqual([]);
  });

  test('does not exceed the member limit', async () => {
    const fixture = await inviteBen();
    for (let memberCount = 1; memberCount < 15; memberCount++) {
      await joinByLink(await server.createUser(), fixture);
    }

    expect((await fixture.acceptInvite()).error.code).toBe('room_full');
  });

  test('does not reach a banned person', async () => {
    const fixture = await createCrew();
    const { host, ben, room } = fixture;
    await joinByLink(ben, fixture);
    await host.moderateMember(room.id, 'ban', ben).expect(200);

    await host.inviteContacts(room.id, [ben]).expect(204);

    expect(await ben.listReceivedInvites()).toEqual([]);
  });

  test.each([
    ['the invitee declines', ({ ben, invite }) => ben.post(`/invites/${invite.code}/decline`)],
    ['the invitee blocks the inviter', ({ host, ben }) => ben.put(`/me/blocks/${host.id}`)],
    ['the inviter blocks the invitee', ({ host, ben }) => host.put(`/me/blocks/${ben.id}`)],
    [
      'a host revokes it',
      ({ host, room, invite }) => host.delete(`/rooms/${room.id}/invites/${invite.id}`),
    ],
    ['8 days have passed', () => server.clock.advance(8 * DAY_MS)],
  ])('ends when %s', async (_name, endInvite) => {
    const fixture = await inviteBen();

    await endInvite(fixture);

    expect(await fixture.ben.listReceivedInvites()).toEqual([]);
    expect((await fixture.acceptInvite()).error.code).toBe('invite_expired');
  });
});

test.each([
  ['the room', ({ room }) => `/rooms/${room.id}`],
  ["its only member's account", () => '/me'],
])('an invitee is told when %s is deleted', async (_subject, getPath) => {
  const fixture = await inviteBen();
  const socket = await fixture.ben.connect();

  await fixture.host.delete(getPath(fixture)).expect(204);

  expect(await socket.listEvents('invites.changed')).toHaveLength(1);
});

test.each([
  ['leaves', ({ zoe, room }) => zoe.post(`/rooms/${room.id}/leave`).expect(204)],
  ['is removed', ({ host, zoe, room }) => host.moderateMember(room.id, 'remove', zoe).expect(200)],
  ['deletes their account', ({ zoe }) => zoe.delete('/me').expect(204)],
  ['is suspended', ({ zoe }) => runAdmin(server.db, ['suspend', zoe.id], server.clock)],
])('an invitee is told when the inviter %s', async (_title, removeInviter) => {
  const fixture = await createCrew();
  const { ben, zoe, room } = fixture;
  await joinByLink(zoe, fixture);
  await zoe.inviteContacts(room.id, [ben]).expect(204);
  const socket = await ben.connect();

  await removeInviter(fixture);

  expect(await socket.listEvents('invites.changed')).toHaveLength(1);
});
