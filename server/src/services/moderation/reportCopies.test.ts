import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { findTablesContaining } from '../../../test/findTablesContaining.js';
import { runAdmin } from '../../../test/runAdmin.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { startUpgradedServer } from '../../../test/startUpgradedServer.js';
import { getFileId } from '../../schemas/files.js';

const DAY_MS = 86_400_000;

const server = await startTestServer({ variables: { OPERATOR_EMAIL: 'operator@squelch.test' } });
afterAll(() => server.stop());

const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

const listReports = async ({ host, roomId }) =>
  (await host.get(`/rooms/${roomId}/reports`)).body.items;
const deleteMessage = ({ socket, roomId, messageId }) =>
  socket.request({ type: 'chat.delete', roomId, messageId });
const reportMessage = ({ reporter, roomId, messageId }) =>
  reporter.post(`/rooms/${roomId}/reports`, { messageId, reason: 'spam' }).expect(204);

async function resolveNewestReport(room) {
  const [report] = await listReports(room);
  await room.host.post(`/rooms/${room.roomId}/reports/${report.id}/resolve`).expect(204);
}

function expireCopies() {
  server.clock.advance(30 * DAY_MS);
  return server.runJob('eraseExpiredReportCopies');
}

async function postReportedPhoto({ author, reporter, roomId }) {
  const { url } = (await author.uploadFile(photo, 'photo.jpg')).body;
  const body = `Cheap tickets ${randomUUID()}`;
  const socket = await author.connect();
  socket.send({
    type: 'chat.send',
    roomId,
    clientMessageId: 'first',
    body,
    attachments: [{ url }],
  });
  const messageId = (await socket.waitForEvent('chat.ack')).message.id;
  const room = { reporter, author, socket, roomId, messageId, body, url };
  await reportMessage(room);
  return room;
}

async function createReportedPhoto() {
  const [host, reporter, author] = await Promise.all([1, 2, 3].map(() => server.createUser()));
  const { id: roomId } = await host.createRoom({
    members: [reporter, author],
    messageTtlSec: 3600,
  });
  return { host, ...(await postReportedPhoto({ author, reporter, roomId })) };
}

describe.each([
  [
    'an edit',
    ({ socket, roomId, messageId }) =>
      socket.request({ type: 'chat.edit', roomId, messageId, body: 'Hello' }),
  ],
  ['a deletion', deleteMessage],
  ['an account deletion', ({ author }) => author.delete('/me?deleteMessages=true').expect(204)],
  [
    'expiry',
    () => {
      server.clock.advance(DAY_MS);
      return server.runJob('deleteExpiredMessages');
    },
  ],
])('after %s', (_title, changeMessage) => {
  it('shows the host the text as it was reported', async () => {
    const room = await createReportedPhoto();

    await changeMessage(room);

    expect(await listReports(room)).toMatchObject([{ message: { body: room.body } }]);
  });

  it('lets the host open the photo', async () => {
    const room = await createReportedPhoto();

    await changeMessage(room);

    const [{ message }] = await listReports(room);
    expect((await room.host.get(message.attachments[0].url)).type).toBe('image/jpeg');
  });
});

describe('the photo of a deleted message', () => {
  it('is hidden from members', async () => {
    const room = await createReportedPhoto();

    await deleteMessage(room);

    await room.reporter.get(room.url).expect(404);
  });

  it('is hidden from a co-host whom the report is about', async () => {
    const room = await createReportedPhoto();
    await room.host.moderateMember(room.roomId, 'role', room.author, 'cohost').expect(200);

    await deleteMessage(room);

    await room.author.get(room.url).expect(404);
  });

  it('stays while a second report is open', async () => {
    const room = await createReportedPhoto();
    await reportMessage(room);
    await deleteMessage(room);

    await resolveNewestReport(room);

    await room.host.get(room.url).expect(200);
  });
});

it.each([
  ['when the report is resolved', resolveNewestReport],
  ['after 30 days', expireCopies],
])('erases the copy of a deleted message %s', async (_title, endRetention) => {
  const room = await createReportedPhoto();
  await deleteMessage(room);

  await endRetention(room);

  expect(await findTablesContaining(server.db, room.body)).toEqual([]);
  await expect.poll(() => findTablesContaining(server.db, getFileId(room.url))).toEqual([]);
});

describe('a report of a deleted room', () => {
  const runCommand = (...args) => runAdmin(server.db, args, server.clock);
  const findFileTables = ({ url }) => findTablesContaining(server.db, getFileId(url));

  async function deleteRoom({ host, roomId }) {
    await host.delete(`/rooms/${roomId}`).expect(204);
    await server.runJob('eraseRoom', { roomId });
  }

  async function createDeletedRoom() {
    const room = await createReportedPhoto();
    const [{ id: reportId }] = await listReports(room);
    await deleteRoom(room);
    return { ...room, reportId };
  }

  it('shows the operator its text', async () => {
    const { body } = await createDeletedRoom();

    expect((await runCommand('reports')).output).toContain(body);
  });

  it('is all that remains of the room', async () => {
    const { roomId } = await createDeletedRoom();

    await expect.poll(() => findTablesContaining(server.db, roomId)).toEqual(['reports']);
  });

  it('is erased with the room if it was resolved', async () => {
    const room = await createReportedPhoto();
    await resolveNewestReport(room);

    await deleteRoom(room);

    await expect.poll(() => findTablesContaining(server.db, room.roomId)).toEqual([]);
  });

  it('hides its photo from the author', async () => {
    const { author, url } = await createDeletedRoom();

    expect((await author.get(url)).status).toBe(404);
  });

  it('keeps its photo when unused files are deleted', async () => {
    const room = await createDeletedRoom();

    server.clock.advance(2 * DAY_MS);
    await server.runJob('deleteUnusedFiles');

    expect(await findFileTables(room)).toContain('files');
  });

  it("keeps its photo when the room is deleted with the author's account", async () => {
    const [author, reporter] = await Promise.all([server.createUser(), server.createUser()]);
    const { id: roomId } = await author.createRoom({ members: [reporter] });
    const room = await postReportedPhoto({ author, reporter, roomId });
    await author.moderateMember(roomId, 'remove', reporter).expect(200);

    await author.delete('/me').expect(204);

    expect((await findFileTables(room)).sort()).toEqual(['files', 'report_files', 'reports']);
  });

  it.each([
    ['when the operator resolves it', ({ reportId }) => runCommand('resolve-report', reportId)],
    ['after 30 days', expireCopies],
  ])('loses its copy %s', async (_title, endRetention) => {
    const room = await createDeletedRoom();
    const photoPath = server.context.storage.getPath(getFileId(room.url));
    expect(existsSync(photoPath)).toBe(true);

    await endRetention(room);

    expect(await findTablesContaining(server.db, room.body)).toEqual([]);
    await expect.poll(() => existsSync(photoPath)).toBe(false);
  });
});

it('keeps the photo in the chat when the report is resolved', async () => {
  const room = await createReportedPhoto();

  await resolveNewestReport(room);

  await room.reporter.get(room.url).expect(200);
});

it("attaches the photo to the operator's mail", async () => {
  const { roomId } = await createReportedPhoto();

  await expect
    .poll(() => server.smtpServer.mails.find(mail => mail.source.includes(roomId))?.source)
    .toContain('photo-1.webp');
});

it('copies the message of an open report of release 1.0', async () => {
  const fileId = randomUUID();
  const upgrade = await startUpgradedServer(async database => {
    const hostId = await database.insertUser();
    const roomId = await database.insertRoom(hostId);
    const rowFields = { room_id: roomId, created_at: new Date() };
    const file = { name: 'offer.txt', mime: 'text/plain' };
    await database.insertRow('files', { ...rowFields, ...file, id: fileId, size_bytes: 5 });
    const messageId = await database.insertRow('messages', {
      ...rowFields,
      sequence: 1,
      client_message_id: 'first',
      body: 'Cheap tickets',
      attachments: JSON.stringify([
        {
          ...file,
          url: `/media/${fileId}`,
          sizeBytes: 5,
          thumbnailUrl: null,
          width: null,
          height: null,
        },
      ]),
    });
    await database.insertRow('reports', {
      ...rowFields,
      message_id: messageId,
      reason: 'spam',
      details: '',
    });
    return { hostId, roomId, messageId };
  });
  await writeFile(upgrade.server.context.storage.getPath(fileId), 'Offer');
  const host = await upgrade.server.signInUser(upgrade.hostId);

  await deleteMessage({ ...upgrade, socket: await host.connect() });

  const [{ message }] = await listReports({ ...upgrade, host });
  expect(message.body).toBe('Cheap tickets');
  expect((await host.get(message.attachments[0].url)).text).toBe('Offer');
});

it('shows the operator no ciphertext from a report of release 1.0', async () => {
  const upgrade = await startUpgradedServer(async database => {
    const roomId = await database.insertRoom(await database.insertUser(), { encrypted: true });
    const rowFields = { room_id: roomId, created_at: new Date() };
    const messageId = await database.insertRow('messages', {
      ...rowFields,
      sequence: 1,
      client_message_id: 'first',
      body: 'sq1.ciphertext',
    });
    await database.insertRow('reports', {
      ...rowFields,
      message_id: messageId,
      reason: 'spam',
      details: '',
    });
  });

  const { output } = await runAdmin(upgrade.server.db, ['reports'], upgrade.server.clock);

  expect(output).toContain('(encrypted or erased)');
});
