import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';

import { addHours } from 'date-fns/addHours';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { startTestServer } from '../../../test/startTestServer.js';
import { createTestChat } from '../../../test/TestChatMember.js';
import { files } from '../../db/tables/files.js';
import { invites } from '../../db/tables/invites.js';
import { polls } from '../../db/tables/polls.js';
import { memberships, rooms } from '../../db/tables/rooms.js';
import { scheduledEvents } from '../../db/tables/scheduledEvents.js';

const GIGABYTE = 1024 ** 3;
const NEW_ROOM = { name: 'Road Trip', mode: 'walkie' };

const server = await startTestServer();
const { metrics, storage } = server.context;
afterAll(() => server.stop());

const createList = (length, createItem) => Array.from({ length }, createItem);
const getOutcome = response => response.body.error?.code ?? 'ok';
const listOutcomes = async requests => (await Promise.all(requests)).map(getOutcome).sort();
const uploadBytes = (user, sizeBytes) => user.uploadFile(Buffer.alloc(sizeBytes), 'data.bin');
const getUsage = async user => (await user.get('/me/usage').expect(200)).body;
const listMediaFiles = () => readdir(server.variables.MEDIA_DIRECTORY, { recursive: true });

async function addStoredBytes(user, totalBytes, expiresAt) {
  const rows = createList(Math.ceil(totalBytes / GIGABYTE), (_, index) => ({
    id: randomUUID(),
    uploaderId: user.id,
    name: 'data.bin',
    mime: 'application/octet-stream',
    sizeBytes: Math.min(GIGABYTE, totalBytes - index * GIGABYTE),
    expiresAt,
    createdAt: new Date(),
  }));
  await server.db.insert(files).values(rows);
}

async function postFile(member, sizeBytes) {
  const { url } = (await uploadBytes(member.user, sizeBytes)).body;
  return member.sendMessage('', { attachments: [{ url }] });
}

/** Sends the headers of an upload, and none of its body. */
function openUpload(user, sizeBytes) {
  const request = createRequest(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      'Content-Length': sizeBytes,
    },
  });
  request.on('error', () => {}).flushHeaders();
  onTestFinished(() => void request.destroy());
  return request;
}

async function readErrorCode(request) {
  const [response] = await once(request, 'response');
  return (await json(response)).error.code;
}

async function addRooms(user, roomCount, { owner = user, status = 'active' } = {}) {
  const fields = { ...NEW_ROOM, ownerId: owner.id, turnLimitSec: 30, createdAt: new Date() };
  const rows = createList(roomCount, () => ({ ...fields, id: randomUUID() }));
  const role = owner === user ? 'host' : 'member';
  const membership = { userId: user.id, role, status, joinedAt: new Date() };
  await server.db.insert(rooms).values(rows);
  await server.db.insert(memberships).values(rows.map(({ id }) => ({ ...membership, roomId: id })));
  return rows;
}

describe('stored uploads', () => {
  it.each([
    ['free', 1],
    ['pro', 20],
    ['premium', 100],
  ])('lets simultaneous uploads of tier %s fill exactly %i GB', async (tier, limitGb) => {
    const user = await server.createUser({ tier });
    await addStoredBytes(user, limitGb * GIGABYTE - 200);

    const outcomes = await listOutcomes(createList(4, () => uploadBytes(user, 100)));

    expect(outcomes).toEqual(['ok', 'ok', 'storage_full', 'storage_full']);
  });

  it('refuses an upload by its Content-Length, before its body', async () => {
    const user = await server.createUser();
    await addStoredBytes(user, GIGABYTE - 1_000_000);

    expect(await readErrorCode(openUpload(user, 2_000_000))).toBe('storage_full');
  });

  it('answers a check of the size as it would the upload', async () => {
    const user = await server.createUser();
    await addStoredBytes(user, GIGABYTE - 100);

    const checks = [100, 101].map(sizeBytes => user.get('/me/upload-check').query({ sizeBytes }));

    expect((await Promise.all(checks)).map(getOutcome)).toEqual(['ok', 'storage_full']);
  });

  it('refuses the 21st unfinished upload of a user', async () => {
    const user = await server.createUser();

    const errorCodes = createList(21, () => readErrorCode(openUpload(user, 100)));

    expect(await Promise.any(errorCodes)).toBe('rate_limited');
  });

  it('keeps no file of a refused upload', async () => {
    const user = await server.createUser();
    await addStoredBytes(user, GIGABYTE - 50);
    const earlierFiles = await listMediaFiles();

    await uploadBytes(user, 100).expect(409);

    expect(await listMediaFiles()).toEqual(earlierFiles);
  });

  it('keeps the files of an account above its quota readable', async () => {
    const { host, member } = await createTestChat(server);
    const { attachments } = await postFile(member, 100);

    await addStoredBytes(member.user, 1.5 * GIGABYTE);

    expect((await host.user.get(attachments[0].url)).status).toBe(200);
  });

  it('counts the deleted files that reports hold only beyond one more quota', async () => {
    const user = await server.createUser();

    await addStoredBytes(user, GIGABYTE + 100, new Date(0));

    expect((await getUsage(user)).storageBytes.used).toBe(100);
  });

  it("lists the user's own messages, largest first", async () => {
    const { host, member } = await createTestChat(server);
    await postFile(member, 100);
    await postFile(member, 300);
    await postFile(host, 200);

    expect(await getUsage(member.user)).toMatchObject({
      storageBytes: { used: 400, limit: GIGABYTE },
      largestMessages: [{ sizeBytes: 300 }, { sizeBytes: 100 }],
    });
  });

  it('frees the space of a message in a room that its author has left', async () => {
    const { roomId, host, member } = await createTestChat(server);
    const message = await postFile(member, 100);
    await host.user.moderateMember(roomId, 'remove', member.user).ok(response => response.ok);

    await member.user.delete(`/me/usage/messages/${message.id}`).expect(204);

    expect((await getUsage(member.user)).storageBytes.used).toBe(0);
  });

  it("does not delete another author's message", async () => {
    const { host, member } = await createTestChat(server);
    const message = await postFile(host, 100);

    await member.user.delete(`/me/usage/messages/${message.id}`);

    expect((await getUsage(host.user)).largestMessages).toHaveLength(1);
  });
});

describe('owned rooms', () => {
  it('creates the 100th room once among simultaneous requests', async () => {
    const user = await server.createUser();
    await addRooms(user, 99);

    const outcomes = await listOutcomes(createList(3, () => user.post('/rooms', NEW_ROOM)));

    expect(outcomes).toEqual(['ok', 'too_many_owned_rooms', 'too_many_owned_rooms']);
  });

  it('does not count a deleted room', async () => {
    const user = await server.createUser();
    const [room] = await addRooms(user, 100);

    await user.delete(`/rooms/${room.id}`).expect(204);

    expect(getOutcome(await user.post('/rooms', NEW_ROOM))).toBe('ok');
  });

  it('transfers the 100th room once among simultaneous requests', async () => {
    const [host, target] = await Promise.all(createList(2, () => server.createUser()));
    const hostedRooms = await Promise.all(
      createList(2, () => host.createRoom({ members: [target] })),
    );
    await addRooms(target, 99);

    const outcomes = await listOutcomes(
      hostedRooms.map(({ id }) => host.post(`/rooms/${id}/transfer`, { targetId: target.id })),
    );

    expect(outcomes).toEqual(['new_owner_at_limit', 'ok']);
  });

  it("passes a deleted account's room to a member below the limit", async () => {
    const [host, first, second] = await Promise.all(createList(3, () => server.createUser()));
    const room = await host.createRoom({ members: [first, second] });
    await host.moderateMember(room.id, 'role', first, 'cohost').ok(response => response.ok);
    await addRooms(first, 100);

    await host.delete('/me').expect(204);

    expect((await second.get(`/rooms/${room.id}`)).body.ownerId).toBe(second.id);
  });

  it("keeps a deleted account's room when every member is at the limit", async () => {
    const [host, member] = await Promise.all(createList(2, () => server.createUser()));
    const room = await host.createRoom({ members: [member] });
    await addRooms(member, 100);

    await host.delete('/me').expect(204);

    expect((await member.get(`/rooms/${room.id}`)).body.ownerId).toBe(member.id);
  });
});

describe('joined rooms', () => {
  async function createMemberOfRooms(roomCount, status) {
    const [user, owner, host] = await Promise.all(createList(3, () => server.createUser()));
    await addRooms(user, roomCount, { owner, status });
    return { user, host };
  }

  it.each(['active', 'waiting'])(
    'admits one of two simultaneous joins after 499 %s memberships',
    async status => {
      const { user, host } = await createMemberOfRooms(499, status);
      const { code } = await host.createInvite((await host.createRoom()).id);
      const publicRoom = await host.createRoom({ hidden: false });

      const outcomes = await listOutcomes([
        user.post(`/invites/${code}/accept`, {}),
        user.post(`/rooms/${publicRoom.id}/join`, {}),
      ]);

      expect(outcomes).toEqual(['ok', 'too_many_joined_rooms']);
    },
  );

  it.each([
    ['a new room', user => user.post('/rooms', NEW_ROOM)],
    ['direct talk', (user, peer) => user.put(`/me/direct-rooms/${peer.id}`)],
  ])('refuses %s as the 501st room', async (_description, sendRequest) => {
    const { user, host } = await createMemberOfRooms(499, 'active');
    await host.createRoom({ members: [user] });

    expect(getOutcome(await sendRequest(user, host))).toBe('too_many_joined_rooms');
  });
});

describe.each([
  {
    path: 'invites',
    table: invites,
    limit: 500,
    code: 'too_many_invites',
    body: {},
    createRow: isOpen => ({ code: randomUUID(), revoked: !isOpen, createdAt: new Date() }),
  },
  {
    path: 'polls',
    table: polls,
    limit: 50,
    code: 'too_many_polls',
    body: { question: 'Which gate?', options: ['A', 'B'], isQuiz: false },
    createRow: isOpen => ({ isClosed: !isOpen, createdAt: new Date() }),
  },
  {
    path: 'events',
    table: scheduledEvents,
    limit: 200,
    code: 'too_many_events',
    body: { title: 'Show', startsAt: addHours(new Date(), 1), endsAt: addHours(new Date(), 2) },
    createRow: isOpen => (isOpen ? {} : { startsAt: new Date(0), endsAt: new Date(1) }),
  },
])('open $path', ({ path, table, limit, code, body, createRow }) => {
  it(`lets simultaneous requests open exactly ${limit}, besides closed ones`, async () => {
    const host = await server.createUser();
    const { id: roomId } = await host.createRoom();
    const rows = [createRow(false), ...createList(limit - 1, () => createRow(true))];
    await server.db
      .insert(table)
      .values(rows.map(row => ({ ...body, ...row, roomId, creatorId: host.id })));

    const requests = createList(3, () => host.post(`/rooms/${roomId}/${path}`, body));

    expect(await listOutcomes(requests)).toEqual(['ok', code, code]);
  });
});

describe('a full disk', () => {
  async function listDiskFullWriters() {
    return (await metrics.diskFullCount.get()).values.map(({ labels }) => labels.writer);
  }

  it.each([
    ['upload', user => uploadBytes(user, 100)],
    ['recording', (user, room) => user.post(`/rooms/${room.id}/recordings`)],
  ])('refuses and counts a new %s', async (writer, sendRequest) => {
    const user = await server.createUser({ tier: 'premium' });
    const room = await user.createRoom();
    metrics.diskFullCount.reset();
    vi.spyOn(storage, 'getFreeBytes').mockResolvedValueOnce(1024 ** 2);

    expect(getOutcome(await sendRequest(user, room))).toBe('disk_full');
    expect(await listDiskFullWriters()).toEqual([writer]);
  });

  it('keeps no file of an upload during which the disk fills', async () => {
    const user = await server.createUser();
    const earlierFiles = await listMediaFiles();
    const error = new Error('ENOSPC: no space left on device, rename');
    vi.spyOn(storage, 'moveFile').mockRejectedValueOnce(error);

    expect(getOutcome(await uploadBytes(user, 100))).toBe('disk_full');
    expect(await listMediaFiles()).toEqual(earlierFiles);
  });
});
