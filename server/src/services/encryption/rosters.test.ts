import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import {
  buildDistribution,
  createRandomBase64,
  getRoomKeys,
  publishIdentityKey,
  rotateRoomKey,
} from '../../../test/roomKeys.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { startUpgradedServer } from '../../../test/startUpgradedServer.js';

const server = await startTestServer();
afterAll(() => server.stop());

async function createRoom(settings = {}) {
  const host = await server.createUser({ tier: 'premium' });
  const member = await server.createUser();
  const { id: roomId } = await host.createRoom({ encrypted: true, members: [member], ...settings });
  const [, identityKey] = await Promise.all([host, member].map(publishIdentityKey));
  return { host, member, roomId, identityKey, content: await rotateRoomKey(host, roomId) };
}

it("accepts a distribution from a podium's listener", async () => {
  const { host, member: listener, roomId } = await createRoom({ mode: 'podium' });

  const { keyEpoch } = await rotateRoomKey(listener, roomId);

  expect((await getRoomKeys(host, roomId)).latestEpoch).toBe(keyEpoch);
});

describe('rosters', () => {
  it('lists a recipient once, with each epoch', async () => {
    const { host, roomId } = await createRoom();
    await rotateRoomKey(host, roomId);

    const { recipients } = await getRoomKeys(host, roomId);

    expect(recipients).toMatchObject([{ epochs: [1, 2] }, { epochs: [1, 2] }]);
  });

  it('keeps the entry of a deleted account without the user', async () => {
    const { host, member, roomId } = await createRoom();
    const { recipients } = await getRoomKeys(host, roomId);
    const entry = recipients.find(({ user }) => user.id === member.id);

    await member.delete('/me').expect(204);

    expect((await getRoomKeys(host, roomId)).recipients).toContainEqual({ ...entry, user: null });
  });
});

describe('the map key', () => {
  it("is refused for a podium's listener", async () => {
    const { host, roomId } = await createRoom({ mode: 'podium' });
    const distribution = await buildDistribution(host, roomId);
    const recipients = distribution.recipients.map(entry => ({ ...entry, hasMapKey: true }));

    const response = await host.post(`/rooms/${roomId}/keys`, { ...distribution, recipients });

    expect(response.body.error.code).toBe('stale_room_key');
  });

  it('needs a rotation when a listener becomes a member', async () => {
    const { host, roomId } = await createRoom({ mode: 'podium' });

    await host.patch(`/rooms/${roomId}`, { mode: 'walkie' }).expect(200);

    expect((await getRoomKeys(host, roomId)).needsRotation).toBe(true);
  });
});

describe('a replaced identity key', () => {
  it('keeps the read position from the time of the change', async () => {
    const { host, member, roomId, identityKey, content } = await createRoom();
    const [hostSocket, memberSocket] = await Promise.all([host.connect(), member.connect()]);
    const message = {
      type: 'chat.send',
      roomId,
      body: content.envelope,
      keyEpoch: content.keyEpoch,
    };
    await hostSocket.request({ ...message, clientMessageId: randomUUID() });
    await hostSocket.request({ ...message, clientMessageId: randomUUID() });
    const [second, first] = (await host.get(`/rooms/${roomId}/messages`)).body.items;

    await memberSocket.request({ type: 'chat.read', roomId, messageId: first.id });
    await publishIdentityKey(member);
    await memberSocket.request({ type: 'chat.read', roomId, messageId: second.id });

    expect((await getRoomKeys(host, roomId)).replacedKeys).toEqual([
      { userId: member.id, identityKey, lastReadSequence: first.sequence },
    ]);
  });

  it('is not listed once the member returns to that phone', async () => {
    const { host, member, roomId, identityKey } = await createRoom();
    const secondKey = await publishIdentityKey(member);

    await member.put('/me/identity-key', { identityKey }).expect(204);

    expect((await getRoomKeys(host, roomId)).replacedKeys).toMatchObject([
      { identityKey: secondKey },
    ]);
  });
});

it('serves an epoch of release 1.0 as version 1, with its roster', async () => {
  const identityKey = createRandomBase64(64);
  const {
    server: upgradedServer,
    userId,
    roomId,
  } = await startUpgradedServer(async database => {
    const ownerId = await database.insertUser({ identity_key: identityKey });
    const epoch = {
      room_id: await database.insertRoom(ownerId, { encrypted: true, replay_enabled: false }),
      epoch: 1,
    };
    await database.insertRow('key_epochs', {
      ...epoch,
      distributor_key: identityKey,
      roster_hash: createRandomBase64(32),
      commitment: createRandomBase64(32),
      signature: createRandomBase64(64),
      recipient_count: 1,
    });
    await database.insertRow('key_shares', {
      ...epoch,
      user_id: ownerId,
      identity_key: identityKey,
      wrapped_key: createRandomBase64(72),
    });
    return { userId: ownerId, roomId: epoch.room_id };
  });

  expect(await getRoomKeys(await upgradedServer.signInUser(userId), roomId)).toMatchObject({
    shares: [{ epoch: 1, version: 1 }],
    recipients: [{ user: { id: userId }, identityKey, epochs: [1] }],
  });
});
