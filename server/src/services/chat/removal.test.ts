import { readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { drawSamplePhoto } from '../../../dev/seed/drawSamplePhoto.js';
import { insertMessageHistory } from '../../../test/insertMessageHistory.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { createTestChat } from '../../../test/TestChatMember.js';
import { messages } from '../../db/tables/messages.js';
import { findMessage } from '../../repositories/messages.js';
import { getFileId } from '../../schemas/files.js';

const MINUTE_MS = 60_000;

const server = await startTestServer();
afterAll(() => server.stop());

const createExpiringChat = () => createTestChat(server, { messageTtlSec: 3600 });

async function sendPhoto(author) {
  const { body: file } = await author.user.uploadFile(await drawSamplePhoto(), 'stage.jpg');
  return { file, message: await author.sendMessage('', { attachments: [file] }) };
}

async function listStoredCopies(file) {
  const fileNames = await readdir(server.context.storage.getPath(''));
  return fileNames.filter(fileName => fileName.startsWith(getFileId(file.url)));
}

describe('deletion', () => {
  it("refuses a member the deletion of another's message", async () => {
    const { host, member } = await createTestChat(server);
    const { id: messageId } = await host.sendMessage('Stay');

    expect(await member.tryEvent('chat.delete', { messageId })).toBe('forbidden');
  });

  it('clears the quotes of a deleted message', async () => {
    const { host, member } = await createTestChat(server);
    const { id: messageId } = await member.sendMessage('door 4821');
    await host.sendMessage('Thanks', { replyToId: messageId });

    await member.sendEvent('chat.delete', { messageId });

    expect((await host.listMessages()).items).toMatchObject([
      { quote: null, quoteRemovalReason: 'deleted' },
    ]);
  });

  it('refuses the file of a deleted message, even to its uploader', async () => {
    const { host } = await createTestChat(server);
    const { file, message } = await sendPhoto(host);

    await host.sendEvent('chat.delete', { messageId: message.id });

    expect((await host.user.get(file.url)).status).toBe(404);
  });
});

describe('expiry', () => {
  it('hides a message after one hour, before the job has run', async () => {
    const { host, member } = await createExpiringChat();
    await host.sendMessage('door 4821');

    server.clock.advance(59 * MINUTE_MS);
    expect(await member.listBodies()).toEqual(['door 4821']);
    server.clock.advance(MINUTE_MS);
    expect(await member.listBodies()).toEqual([]);
  });

  it('applies a changed setting to new messages only', async () => {
    const { roomId, host } = await createTestChat(server);
    await host.sendMessage('Permanent');
    await host.user.patch(`/rooms/${roomId}`, { messageTtlSec: 3600 }).expect(200);
    await host.sendMessage('Temporary');

    server.clock.advance(61 * MINUTE_MS);

    expect(await host.listBodies()).toEqual(['Permanent']);
  });

  it('keeps expired text out of quotes, history, pins, search and event resume', async () => {
    const { roomId, host, member } = await createExpiringChat();
    const { id: messageId } = await host.sendMessage('door 4821');
    await host.sendEvent('chat.pin', { messageId, pinned: true });
    await host.user.patch(`/rooms/${roomId}`, { messageTtlSec: null }).expect(200);
    await member.sendMessage('Thanks', { replyToId: messageId });

    server.clock.advance(61 * MINUTE_MS);

    const history = await member.listMessages();
    const responses = [
      history,
      await member.listMessages({ query: 'door' }),
      await member.syncChat(),
      await member.syncChat(0),
      (await member.user.get(`/rooms/${roomId}/messages/${messageId}`)).body,
    ];
    expect(history.items).toMatchObject([
      { body: 'Thanks', quoteRemovalReason: 'expired' },
      { notice: { kind: 'messageExpiry' } },
    ]);
    expect(JSON.stringify(responses)).not.toContain('door 4821');
  });

  it('erases the text from the database', async () => {
    const { roomId, host } = await createExpiringChat();
    const { id: messageId } = await host.sendMessage('door 4821');
    server.clock.advance(61 * MINUTE_MS);

    await server.runJob('deleteExpiredMessages');

    expect(await findMessage(server.db, roomId, messageId)).toMatchObject({
      body: '',
      searchTerms: [],
    });
  });

  it('removes more messages than one batch holds in one run', async () => {
    const { roomId, host } = await createTestChat(server);
    await insertMessageHistory(server.db, roomId, host.user.id, 501);
    await server.db
      .update(messages)
      .set({ expiresAt: new Date() })
      .where(eq(messages.roomId, roomId));

    await server.runJob('deleteExpiredMessages');

    const events = await host.socket.listEvents('chat.removed');
    expect(events.flatMap(event => event.removals)).toHaveLength(501);
  });

  it('refuses the file of an expired message, before the job has run', async () => {
    const { host, member } = await createExpiringChat();
    const { file } = await sendPhoto(host);

    server.clock.advance(61 * MINUTE_MS);

    expect((await member.user.get(file.url)).status).toBe(404);
    expect((await member.user.get(file.thumbnailUrl)).status).toBe(404);
  });

  it('deletes the stored file and its thumbnail', async () => {
    const { host } = await createExpiringChat();
    const { file } = await sendPhoto(host);
    expect(await listStoredCopies(file)).toHaveLength(2);
    server.clock.advance(61 * MINUTE_MS);

    await server.runJob('deleteExpiredMessages');

    await expect.poll(() => listStoredCopies(file)).toEqual([]);
  });
});

it('deletes the temporary file of an interrupted upload, and keeps one in progress', async () => {
  const { uploadDirectory } = server.context.storage;
  for (const [fileName, modifiedAt] of [
    ['interrupted', new Date(0)],
    ['active', server.clock.now()],
  ]) {
    await writeFile(path.join(uploadDirectory, fileName), 'partial');
    await utimes(path.join(uploadDirectory, fileName), modifiedAt, modifiedAt);
  }

  await server.runJob('deleteUnusedFiles');

  expect(await readdir(uploadDirectory)).toEqual(['active']);
});

describe('cancellation', () => {
  it('deletes a message that was posted', async () => {
    const { host, member } = await createTestChat(server);
    const { clientMessageId } = await member.sendMessage('Wrong room');

    await member.sendEvent('chat.cancel', { clientMessageId });

    expect(await host.listBodies()).toEqual([]);
  });

  it('succeeds for a message that never arrived', async () => {
    const { member } = await createTestChat(server);

    expect(await member.tryEvent('chat.cancel', { clientMessageId: 'unsent' })).toBeNull();
  });

  it("keeps another author's message", async () => {
    const { host, member } = await createTestChat(server);
    const { clientMessageId } = await host.sendMessage('Stay');

    await member.sendEvent('chat.cancel', { clientMessageId });

    expect(await host.listBodies()).toEqual(['Stay']);
  });
});
