import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { RelayClient } from '../../../dev/RelayClient.js';
import { createOfferSdp } from '../../../test/createOfferSdp.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { TestChatMember } from '../../../test/TestChatMember.js';
import { deliverDueNotifications } from '../notifications/outbox.js';

const server = await startTestServer();
afterAll(() => server.stop());

/** Each user's push token is their id. */
function createUser(displayName) {
  const id = randomUUID();
  return server.createUser({ id, displayName, pushToken: id });
}

async function createContacts() {
  const [maya, ben] = [await createUser('Maya'), await createUser('Ben')];
  await maya.createRoom({ members: [ben] });
  return { maya, ben };
}

async function requestDirectTalk() {
  const { maya, ben } = await createContacts();
  return { maya, ben, roomId: (await maya.openDirectRoom(ben)).id };
}

async function acceptRequest(user) {
  const [{ code }] = await user.listReceivedInvites();
  await user.post(`/invites/${code}/accept`, {}).expect(200);
}

async function startDirectTalk() {
  const fixture = await requestDirectTalk();
  await acceptRequest(fixture.ben);
  return fixture;
}

const getErrorCode = async request => (await request).body.error?.code;
const listNotifications = async user => (await user.get('/notifications')).body.items;

describe('a direct room', () => {
  test("has the other person's name for each of the two", async () => {
    const { maya, ben, roomId } = await startDirectTalk();

    expect((await maya.get(`/rooms/${roomId}`)).body).toMatchObject({
      name: 'Ben',
      peer: { id: ben.id },
    });
    expect((await ben.get(`/rooms/${roomId}`)).body).toMatchObject({
      name: 'Maya',
      peer: { id: maya.id },
    });
  });

  test('gives neither person a host tool or an invite', async () => {
    const { maya, ben, roomId } = await startDirectTalk();

    for (const user of [maya, ben]) {
      const { permissions } = (await user.get(`/rooms/${roomId}`)).body;
      expect(permissions).toEqual([
        'view',
        'speak',
        'replay',
        'chat',
        'pinMessage',
        'useMap',
        'alert',
      ]);
    }
  });

  test('needs a shared room', async () => {
    const [maya, stranger] = [await createUser('Maya'), await createUser('Omar')];

    expect(await getErrorCode(maya.put(`/me/direct-rooms/${stranger.id}`))).toBe('no_shared_room');
  });

  test('is one room for two people who open it at once', async () => {
    const { maya, ben } = await createContacts();

    const rooms = await Promise.all([maya.openDirectRoom(ben), ben.openDirectRoom(maya)]);

    expect(rooms[0].id).toBe(rooms[1].id);
    expect([...(await maya.listReceivedInvites()), ...(await ben.listReceivedInvites())]).toEqual(
      [],
    );
  });

  test('delivers a turn', async () => {
    const { maya, ben, roomId } = await startDirectTalk();
    const benSocket = await ben.connect();

    await (await maya.connect()).request({ type: 'turn.request', roomId });

    expect(await benSocket.listEvents('turn.granted')).toMatchObject([{ roomId }]);
  });

  test("titles a message's notification with its author", async () => {
    const { maya, ben, roomId } = await startDirectTalk();

    await (await TestChatMember.connect(maya, roomId)).sendMessage('Gate B');

    expect(await listNotifications(ben)).toMatchObject([{ title: 'Maya', body: 'Gate B' }]);
  });

  test('needs a new acceptance from a person who has left it', async () => {
    const { maya, ben, roomId } = await startDirectTalk();
    await maya.post(`/rooms/${roomId}/leave`).expect(204);

    expect(await ben.openDirectRoom(maya)).toMatchObject({ id: roomId, memberCount: 1 });
    expect(await maya.listReceivedInvites()).toMatchObject([{ isDirect: true }]);
  });

  test.each([
    ['maya', 'ben'],
    ['ben', 'maya'],
  ])("is deleted with %s's account", async (deletedName, otherName) => {
    const fixture = await startDirectTalk();

    await fixture[deletedName].delete('/me').query({ deleteMessages: false }).expect(204);

    await fixture[otherName].get(`/rooms/${fixture.roomId}`).expect(404);
  });
});

describe('a person who has not accepted', () => {
  test('gets no turn', async () => {
    const { maya, ben, roomId } = await requestDirectTalk();
    const benSocket = await ben.connect();

    await (await maya.connect()).request({ type: 'turn.request', roomId });

    expect(await benSocket.listEvents('turn.granted')).toEqual([]);
  });

  test("cannot be connected to the room's audio", async () => {
    const { ben, roomId } = await requestDirectTalk();

    const reply = await (
      await ben.connect()
    ).request({
      type: 'media.join',
      roomId,
      offerId: randomUUID(),
      offerSdp: createOfferSdp(new RelayClient()),
    });

    expect(reply.error.code).toBe('room_not_found');
  });

  test('cannot be alerted', async () => {
    const { maya, roomId } = await requestDirectTalk();

    expect(await getErrorCode(maya.put(`/rooms/${roomId}/alert`))).toBe('not_accepted');
  });

  test('reads a message only after accepting', async () => {
    const { maya, ben, roomId } = await requestDirectTalk();
    await (await TestChatMember.connect(maya, roomId)).sendMessage('Gate B');
    await ben.get(`/rooms/${roomId}/messages`).expect(404);

    await acceptRequest(ben);

    expect((await ben.get(`/rooms/${roomId}/messages`)).body.items).toMatchObject([
      { body: 'Gate B' },
    ]);
  });
});

describe('an alert', () => {
  async function startAlert() {
    const fixture = await startDirectTalk();
    await fixture.maya.put(`/rooms/${fixture.roomId}/alert`).expect(204);
    const [alert] = await listNotifications(fixture.ben);

    async function advanceAndCountPushes() {
      await server.clock.advance(10_000);
      await deliverDueNotifications(server.context);
      return server.pushSender.alerts.filter(push => push.id === alert.id && push.isRinging).length;
    }
    return { ...fixture, alert, advanceAndCountPushes };
  }

  test('is pushed repeatedly while it is unseen', async () => {
    const { advanceAndCountPushes } = await startAlert();

    await expect.poll(advanceAndCountPushes, { timeout: 10_000 }).toBeGreaterThan(2);
  });

  test('ends when it is seen', async () => {
    const { ben, alert, advanceAndCountPushes } = await startAlert();

    await ben.delete(`/me/alerts/${alert.id}`).expect(204);

    expect(await listNotifications(ben)).toEqual([]);
    await advanceAndCountPushes();
    expect(await advanceAndCountPushes()).toBeLessThan(2);
  });

  test('is marked seen by its recipient only', async () => {
    const { maya, ben, alert } = await startAlert();

    await maya.delete(`/me/alerts/${alert.id}`);

    expect(await listNotifications(ben)).toMatchObject([{ kind: 'alert', title: 'Maya' }]);
  });

  test('is limited to three in five minutes', async () => {
    const { maya, roomId } = await startAlert();
    await maya.put(`/rooms/${roomId}/alert`).expect(204);
    await maya.put(`/rooms/${roomId}/alert`).expect(204);

    expect(await getErrorCode(maya.put(`/rooms/${roomId}/alert`))).toBe('rate_limited');
  });
});

describe('a block', () => {
  async function blockMaya() {
    const fixture = await startDirectTalk();
    await fixture.maya.put(`/rooms/${fixture.roomId}/alert`).expect(204);
    await fixture.ben.put(`/me/blocks/${fixture.maya.id}`).expect(204);
    return fixture;
  }

  test('takes the blocker out of the direct room', async () => {
    const { ben, roomId } = await blockMaya();

    await ben.get(`/rooms/${roomId}`).expect(404);
  });

  test('ends alerts', async () => {
    const { maya, ben, roomId } = await blockMaya();

    expect(await listNotifications(ben)).toEqual([]);
    expect(await getErrorCode(maya.put(`/rooms/${roomId}/alert`))).toBe('not_accepted');
  });

  test('hides a new request without an error for its sender', async () => {
    const { maya, ben } = await blockMaya();

    await maya.openDirectRoom(ben);

    expect([...(await ben.listReceivedInvites()), ...(await listNotifications(ben))]).toEqual([]);
  });

  test('keeps the blocker from reopening the room', async () => {
    const { maya, ben } = await blockMaya();

    expect(await getErrorCode(ben.put(`/me/direct-rooms/${maya.id}`))).toBe('no_shared_room');
  });
});
