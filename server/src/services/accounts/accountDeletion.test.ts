import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { fakeAiClients } from '../../../dev/fakeAi.js';
import { createWalkieRoom } from '../../../test/createWalkieRoom.js';
import { findTablesContaining } from '../../../test/findTablesContaining.js';
import { createRecording, waitForRecording } from '../../../test/recordings.js';
import { publishIdentityKey, rotateRoomKey } from '../../../test/roomKeys.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { hashSha256 } from '../../lib/hash.js';
import { findUser } from '../../repositories/users.js';
import { getFileId } from '../../schemas/files.js';

const server = await startTestServer({ integrations: fakeAiClients });
const client = supertest(server.url);
afterAll(() => server.stop());

const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

async function createSharedRoom(userFields = {}) {
  const [user, member] = await Promise.all([server.createUser(userFields), server.createUser()]);
  const room = await user.createRoom({ members: [member] });
  return { user, member, roomId: room.id };
}

async function sendEvent(user, event) {
  const socket = await user.connect();
  expect(await socket.request(event)).toMatchObject({ type: 'ack' });
}

function sendMessage(user, roomId, body, fields = {}) {
  return sendEvent(user, {
    type: 'chat.send',
    roomId,
    clientMessageId: randomUUID(),
    body,
    ...fields,
  });
}

async function listMessages(user, roomId) {
  return (await user.get(`/rooms/${roomId}/messages`)).body.items;
}

/** The stand-in model names `user` in its summary, its translation and its answer. */
async function useAiFeatures(user) {
  const host = await server.createUser({ tier: 'premium' });
  const { id: roomId } = await host.createRoom({ members: [user] });
  const { path } = await createRecording(server, roomId, [user]);
  await user.put(`${path}/translations/es`).expect(204);
  await waitForRecording(user, path, ({ translations }) => translations.es.state === 'ready');
  await sendMessage(user, roomId, '@assistant Who am I?');
  await vi.waitFor(async () => expect(await listMessages(user, roomId)).toHaveLength(2), 10_000);
}

describe('stored data', () => {
  const personalData = {
    name: 'Wilhelmina',
    email: 'w.okonkwo@squelch.test',
    pushToken: 'push-token-of-deleted-user',
    pttToken: 'ptt-token-of-deleted-user',
    position: '52.520817',
    pinPosition: '48.137154',
  };
  const tableNamesBeforeDeletion = {};

  beforeAll(async () => {
    const { name, email, pushToken, pttToken, position, pinPosition } = personalData;
    const { user, member, roomId } = await createSharedRoom({ displayName: name, email });
    const avatarUrl = (await user.uploadFile(photo, 'avatar.jpg')).body.url;
    await user.patch('/me', { avatarUrl, pushToken, pttToken }).expect(200);
    await user.uploadFile(photo, `${name}.jpg`);
    await user.put(`/rooms/${roomId}/location-mode`, { mode: 'exact' });
    const lat = Number(position);
    await sendEvent(user, { type: 'loc.update', roomId, lat, lng: 13, accuracyM: 5 });
    await user.post(`/rooms/${roomId}/meet-pins`, {
      lat: Number(pinPosition),
      lng: 11,
      label: 'Gate',
    });
    await sendMessage(user, roomId, 'Gate C is open');
    await sendMessage(member, roomId, `Thanks @${name}`, { mentions: [user.id] });
    await user.post(`/rooms/${roomId}/questions`, { text: 'When do we start?' }).expect(201);
    await user.post(`/rooms/${roomId}/reports`, { targetId: member.id, reason: 'spam' });
    await useAiFeatures(user);
    const encryptedRoom = await user.createRoom({ encrypted: true, members: [member] });
    await Promise.all([user, member].map(publishIdentityKey));
    await rotateRoomKey(user, encryptedRoom.id);
    const receipt = `fake:${user.id}:pro:${Date.now() + 3_600_000}`;
    await user.post('/billing/verify', { store: 'app_store', receipt }).expect(200);
    await client.post('/auth/code').send({ email }).expect(204);

    Object.assign(personalData, {
      id: user.id,
      emailHash: hashSha256(email),
      sessionTokenHash: hashSha256(user.token),
      avatarId: getFileId(avatarUrl),
    });
    for (const [field, value] of Object.entries(personalData)) {
      tableNamesBeforeDeletion[field] = await findTablesContaining(server.db, value);
    }
    await user.delete('/me').expect(204);
  });

  it.each([...Object.keys(personalData), 'id', 'emailHash', 'sessionTokenHash', 'avatarId'])(
    "leaves the user's %s in no table",
    async field => {
      expect(tableNamesBeforeDeletion[field]).not.toEqual([]);
      await expect.poll(() => findTablesContaining(server.db, personalData[field])).toEqual([]);
    },
  );

  it('covers the wrapped room keys', () => {
    expect(tableNamesBeforeDeletion.id).toContain('key_shares');
  });

  it('deletes the avatar and its thumbnail from the disk', async () => {
    const listFiles = () => readdir(server.context.config.MEDIA_DIRECTORY, { recursive: true });

    await expect.poll(listFiles).not.toContainEqual(expect.stringContaining(personalData.avatarId));
  });

  it('has an ON DELETE rule on every reference to a user except a room’s owner and peer', async () => {
    const { rows } = await server.db.execute(sql`
      select conrelid::regclass::text as table_name from pg_constraint
      where confrelid = 'users'::regclass and confdeltype not in ('c', 'n')`);

    expect(rows).toEqual([{ table_name: 'rooms' }, { table_name: 'rooms' }]);
  });
});

describe('messages', () => {
  it('keeps messages without their author', async () => {
    const { user, member, roomId } = await createSharedRoom();
    await sendMessage(user, roomId, 'Gate C is open');

    await user.delete('/me').expect(204);

    expect(await listMessages(member, roomId)).toMatchObject([
      { body: 'Gate C is open', authorId: null, author: null },
    ]);
  });

  it('erases messages when deleteMessages is true', async () => {
    const { user, roomId } = await createSharedRoom();
    await sendMessage(user, roomId, 'Passphrase marmalade');

    await user.delete('/me?deleteMessages=true').expect(204);

    expect(await findTablesContaining(server.db, 'marmalade')).toEqual([]);
  });

  it.each([
    ['polls', { question: 'Lunch?', options: ['Yes', 'No'] }],
    ['questions', { text: 'Lunch?' }],
    [
      'events',
      { title: 'Lunch', startsAt: '2100-01-01T12:00:00Z', endsAt: '2100-01-01T13:00:00Z' },
    ],
  ])('removes %s when deleteMessages is true', async (collection, body) => {
    const { user, member, roomId } = await createSharedRoom();
    const path = `/rooms/${roomId}/${collection}`;
    await user.post(path, body).expect(201);
    const { body: otherItem } = await member.post(path, body).expect(201);

    await user.delete('/me?deleteMessages=true').expect(204);

    expect((await member.get(path)).body.items).toMatchObject([{ id: otherItem.id }]);
  });

  it('replaces a mention but not a longer name that starts the same', async () => {
    const { user, member, roomId } = await createSharedRoom({ displayName: 'Ann' });
    await sendMessage(member, roomId, '@Ann, ask @Anna', { mentions: [user.id] });

    await user.delete('/me').expect(204);

    expect(await listMessages(member, roomId)).toMatchObject([
      { body: '@Deleted user, ask @Anna' },
    ]);
  });

  it('replaces a mention of an earlier display name', async () => {
    const { user, member, roomId } = await createSharedRoom({ displayName: 'Ann Berg' });
    await sendMessage(member, roomId, 'Thanks, @Ann Berg', { mentions: [user.id] });
    await user.patch('/me', { displayName: 'Ann' }).expect(200);

    await user.delete('/me').expect(204);

    expect(await listMessages(member, roomId)).toMatchObject([{ body: 'Thanks, @Deleted user' }]);
  });
});

describe('rooms', () => {
  it('passes an owned room to a remaining member', async () => {
    const { user, member, roomId } = await createSharedRoom();

    await user.delete('/me').expect(204);

    const { body: room } = await member.get(`/rooms/${roomId}`);
    expect(room).toMatchObject({ ownerId: member.id, memberCount: 1 });
  });

  it('deletes an owned room without other members', async () => {
    const user = await server.createUser();
    await user.createRoom({ name: 'Private Rehearsal' });

    await user.delete('/me').expect(204);

    expect(await findTablesContaining(server.db, 'Private Rehearsal')).toEqual([]);
  });

  it('tells a waiting person that the room was deleted', async () => {
    const [user, guest] = await Promise.all([server.createUser(), server.createUser()]);
    const room = await user.createRoom({ waitingRoom: true, members: [guest] });
    const socket = await guest.connect();

    await user.delete('/me').expect(204);

    expect((await socket.waitForEvent('room.deleted')).roomId).toBe(room.id);
  });

  it("deletes two accounts at once that have posted in each other's rooms", async () => {
    const { user, member, roomId } = await createSharedRoom();
    const otherRoom = await member.createRoom({ members: [user] });
    await sendMessage(user, otherRoom.id, 'Hello');
    await sendMessage(member, roomId, 'Hello');

    const responses = await Promise.all([user.delete('/me'), member.delete('/me')]);

    expect(responses.map(response => response.status)).toEqual([204, 204]);
  });

  it("removes the user's question from other members' lists", async () => {
    const { user, member, roomId } = await createSharedRoom();
    const question = await user.post(`/rooms/${roomId}/questions`, { text: 'Parking?' });
    const socket = await member.connect();

    await user.delete('/me').expect(204);

    const event = await socket.waitForEvent(
      'qa.updated',
      ({ questions }) => questions.length === 0,
    );
    expect(event.deletedIds).toEqual([question.body.id]);
  });

  it('frees the floor that the user holds', async () => {
    const { host, member } = await createWalkieRoom(server);
    await member.startTalking();

    await member.user.delete('/me').expect(204);

    expect((await host.socket.waitForEvent('turn.end')).speakerId).toBe(member.user.id);
  });

  it("removes the user's meet pin from other members' maps", async () => {
    const { user, member, roomId } = await createSharedRoom();
    const pin = await user.post(`/rooms/${roomId}/meet-pins`, { lat: 1, lng: 2, label: 'Gate' });
    const socket = await member.connect();

    await user.delete('/me').expect(204);

    expect((await socket.waitForEvent('pin.removed')).pinId).toBe(pin.body.id);
  });
});

describe('web page', () => {
  const submitEmail = email => client.post('/delete-account').type('form').send({ email });
  const submitCode = form => client.post('/delete-account/confirmation').type('form').send(form);

  async function requestCode(email) {
    await submitEmail(` ${email.toUpperCase()} `).expect(200);
    return server.smtpServer.getSignInCode(email);
  }

  it.each(['/terms', '/privacy', '/support'])('is linked from %s', async path => {
    expect((await client.get(path)).text).toContain('href="/delete-account"');
  });

  it('deletes the account with the mailed code', async () => {
    const { id, email } = await server.createUser();

    await submitCode({ email, code: await requestCode(email) }).expect(200);

    expect(await findUser(server.db, id)).toBeUndefined();
  });

  it('tells a connected phone that the account was deleted', async () => {
    const user = await server.createUser();
    const socket = await user.connect();

    await submitCode({ email: user.email, code: await requestCode(user.email) });

    expect((await socket.waitForEvent('connection.closing')).reason).toBe('account_deleted');
  });

  it('keeps the account after a wrong code', async () => {
    const { id, email } = await server.createUser();
    const code = (await requestCode(email)) === '000000' ? '111111' : '000000';

    const response = await submitCode({ email, code });

    expect(response.text).toContain('That code isn’t right');
    expect(await findUser(server.db, id)).toBeDefined();
  });

  it('shows an invalid email again as text', async () => {
    const response = await submitEmail('"><b>');

    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;"');
  });
});
