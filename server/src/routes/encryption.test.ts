import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import {
  buildDistribution,
  getRoomKeys,
  publishIdentityKey,
  rotateRoomKey,
} from '../../test/roomKeys.js';
import { startTestServer } from '../../test/startTestServer.js';
import { ENCRYPTED_FILE_MIME } from '../schemas/encryption.js';

const POSITION = { lat: 43.77, lng: 11.25 };

const server = await startTestServer();
afterAll(() => server.stop());

async function createRoom(settings = {}) {
  const host = await server.createUser({ tier: 'premium' });
  const member = await server.createUser();
  const { id: roomId } = await host.createRoom({ encrypted: true, members: [member], ...settings });
  await Promise.all([host, member].map(publishIdentityKey));
  return { host, member, roomId, content: await rotateRoomKey(host, roomId) };
}

async function addMember({ host, roomId }) {
  const newMember = await server.createUser();
  await publishIdentityKey(newMember);
  await newMember.post(`/invites/${(await host.createInvite(roomId)).code}/accept`, {}).expect(200);
  return newMember;
}

async function sendMessage(user, roomId, { envelope: body, keyEpoch }) {
  const socket = await user.connect();
  return socket.request({
    type: 'chat.send',
    roomId,
    clientMessageId: randomUUID(),
    body,
    keyEpoch,
  });
}

async function createMeetPin({ host, roomId, content }) {
  return (await host.post(`/rooms/${roomId}/encrypted-meet-pins`, content).expect(201)).body.id;
}

describe('identity keys', () => {
  it('returns the published key with the user', async () => {
    const user = await server.createUser();

    const identityKey = await publishIdentityKey(user);

    expect((await user.get('/me')).body.identityKey).toBe(identityKey);
  });

  it.each([
    ['of the wrong length', Buffer.alloc(32, 1)],
    ['with an X25519 point of small order', Buffer.alloc(64)],
  ])('refuses a key %s', async (_description, bytes) => {
    const user = await server.createUser();

    const response = await user.put('/me/identity-key', { identityKey: bytes.toString('base64') });

    expect(response.body.error.code).toBe('invalid_request');
  });

  it("tells the room about a member's new key", async () => {
    const { host, member, roomId } = await createRoom();
    const socket = await host.connect();

    await publishIdentityKey(member);

    expect(await socket.waitForEvent('keys.changed')).toMatchObject({ roomId });
  });

  it('needs no rotation when a phone publishes the same key again', async () => {
    const { host, roomId } = await createRoom();
    const { distributorKey } = await buildDistribution(host, roomId);

    await host.put('/me/identity-key', { identityKey: distributorKey }).expect(204);

    expect((await getRoomKeys(host, roomId)).needsRotation).toBe(false);
  });
});

describe('distribution', () => {
  it('accepts one of two simultaneous distributions', async () => {
    const { host, member, roomId } = await createRoom();
    const users = [host, member];
    const distributions = await Promise.all(users.map(user => buildDistribution(user, roomId)));

    const responses = await Promise.all(
      users.map((user, index) => user.post(`/rooms/${roomId}/keys`, distributions[index])),
    );

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  it.each([
    ['omits a member', ([first]) => [first]],
    ['repeats a member', ([first]) => [first, first]],
    [
      'adds a non-member',
      recipients => [...recipients, { ...recipients[0], userId: randomUUID() }],
    ],
  ])('refuses a distribution that %s', async (_description, changeRecipients) => {
    const { host, roomId } = await createRoom();
    const distribution = await buildDistribution(host, roomId);
    const recipients = changeRecipients(distribution.recipients);

    const response = await host.post(`/rooms/${roomId}/keys`, { ...distribution, recipients });

    expect(response.body.error.code).toBe('stale_room_key');
  });

  it("refuses a distribution in another member's name", async () => {
    const { host, member, roomId } = await createRoom();

    const response = await member.post(
      `/rooms/${roomId}/keys`,
      await buildDistribution(host, roomId),
    );

    expect(response.body.error.code).toBe('invalid_request');
  });

  it('gives a new member no share of an earlier epoch', async () => {
    const room = await createRoom();
    const newMember = await addMember(room);
    await rotateRoomKey(newMember, room.roomId);

    expect((await getRoomKeys(newMember, room.roomId)).shares).toMatchObject([{ epoch: 2 }]);
  });

  it('returns only the shares after afterEpoch', async () => {
    const { host, member, roomId } = await createRoom();
    await rotateRoomKey(host, roomId);

    expect((await getRoomKeys(member, roomId, 1)).shares).toMatchObject([{ epoch: 2 }]);
  });
});

describe('content', () => {
  it('accepts a message under the current key', async () => {
    const { host, roomId, content } = await createRoom();

    expect(await sendMessage(host, roomId, content)).toMatchObject({ type: 'ack' });
  });

  it.each([
    ['a join', addMember],
    ['a removal', ({ host, member, roomId }) => host.moderateMember(roomId, 'remove', member)],
    ['an account deletion', ({ member }) => member.delete('/me')],
    ['a new identity key', ({ member }) => publishIdentityKey(member)],
    ['a rotation', ({ member, roomId }) => rotateRoomKey(member, roomId)],
  ])('refuses a message under the key from before %s', async (_description, applyChange) => {
    const room = await createRoom();
    await applyChange(room);

    const reply = await sendMessage(room.host, room.roomId, room.content);

    expect(reply).toMatchObject({ error: { code: 'stale_room_key' } });
  });

  it('refuses a plaintext message', async () => {
    const { host, roomId } = await createRoom();

    const reply = await sendMessage(host, roomId, { envelope: 'Gate B' });

    expect(reply).toMatchObject({ error: { code: 'invalid_request' } });
  });

  it.each([
    ['stores a position of the current mode', 'approx', 1],
    ['ignores a position that was sealed under an earlier mode', 'exact', 0],
  ])('%s', async (_title, mode, expectedCount) => {
    const { host, roomId, content } = await createRoom();
    await host.put(`/rooms/${roomId}/location-mode`, { mode: 'approx' }).expect(200);
    const socket = await host.connect();

    await socket.request({ type: 'loc.updateEncrypted', roomId, mode, ...content });

    expect((await host.get(`/rooms/${roomId}/map`)).body.locations).toHaveLength(expectedCount);
  });

  it('refuses a plaintext position', async () => {
    const { host, roomId } = await createRoom();
    const socket = await host.connect();

    const reply = await socket.request({
      type: 'loc.update',
      roomId,
      ...POSITION,
      accuracyM: 5,
    });

    expect(reply).toMatchObject({ error: { code: 'invalid_request' } });
  });

  it('refuses a plaintext pin', async () => {
    const { host, roomId } = await createRoom();

    const response = await host.post(`/rooms/${roomId}/meet-pins`, {
      ...POSITION,
      label: 'Gate B',
    });

    expect(response.body.error.code).toBe('invalid_request');
  });

  it('stores ciphertext that begins like a JPEG unchanged', async () => {
    const user = await server.createUser();
    const ciphertext = Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.alloc(60, 7)]);

    const { body: file } = await user
      .request('post', '/media')
      .attach('file', ciphertext, { filename: 'encrypted', contentType: ENCRYPTED_FILE_MIME });

    expect((await user.get(file.url).responseType('blob')).body).toEqual(ciphertext);
  });
});

describe('grants', () => {
  it('keeps the first grant of an epoch', async () => {
    const room = await createRoom();
    const path = `/rooms/${room.roomId}/key-grants/${await createMeetPin(room)}`;
    const { keyEpoch } = await rotateRoomKey(room.host, room.roomId);

    await room.host.put(path, { envelope: 'first', keyEpoch }).expect(204);
    await room.member.put(path, { envelope: 'second', keyEpoch }).expect(204);

    const { grantableItems } = await getRoomKeys(room.host, room.roomId);
    expect(grantableItems).toMatchObject([{ grant: 'first' }]);
  });

  it("gives a podium's listener no envelope of a pin", async () => {
    const room = await createRoom({ mode: 'podium' });
    await createMeetPin(room);

    expect((await getRoomKeys(room.member, room.roomId)).grantableItems).toEqual([]);
  });
});
