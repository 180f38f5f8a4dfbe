import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createFirstRoomKey } from '../../../test/roomKeys.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { createTestChat, TestChatMember } from '../../../test/TestChatMember.js';
import { updateMessage } from '../../repositories/messages.js';
import { upsertReaction } from '../../repositories/reactions.js';
import { updateRoom } from '../../repositories/rooms.js';
import { runRoomTransaction } from '../rooms/roomTransactions.js';

const server = await startTestServer();
afterAll(() => server.stop());

describe('sending', () => {
  it('delivers a message to the other members', async () => {
    const { host, member } = await createTestChat(server);

    const message = await host.sendMessage('  Doors open\r\nat six ');

    expect(message).toMatchObject({ body: 'Doors open\nat six', author: { displayName: 'Maya' } });
    expect(await member.socket.waitForEvent('chat.message')).toMatchObject({ eventId: 1, message });
  });

  it('posts a repeated clientMessageId once', async () => {
    const { host } = await createTestChat(server);

    const message = await host.sendMessage('Once', { clientMessageId: 'repeated' });

    expect(await host.sendMessage('Once', { clientMessageId: 'repeated' })).toEqual(message);
    expect(await host.listBodies()).toEqual(['Once']);
  });

  it('does not restore a deleted message when its author retries', async () => {
    const { host, member } = await createTestChat(server);
    const message = await member.sendMessage('Spam', { clientMessageId: 'repeated' });
    await host.sendEvent('chat.delete', { messageId: message.id });

    expect(await member.sendMessage('Spam', { clientMessageId: 'repeated' })).toBeNull();
    expect(await host.listBodies()).toEqual([]);
  });

  it.each([
    ['4,000 emoji', '👩‍🚀'.repeat(4000), null],
    ['4,001 letters', 'a'.repeat(4001), 'message_too_long'],
    ['only whitespace', ' \n ', 'invalid_request'],
  ])('checks the length of a body of %s', async (_name, body, errorCode) => {
    const { host } = await createTestChat(server);

    expect(await host.tryEvent('chat.send', { clientMessageId: '1', body })).toBe(errorCode);
  });

  it('refuses a user who is not a member', async () => {
    const { roomId } = await createTestChat(server);
    const nonMember = await TestChatMember.connect(await server.createUser(), roomId);

    expect(await nonMember.tryEvent('chat.send', { clientMessageId: '1', body: 'Hi' })).toBe(
      'room_not_found',
    );
  });

  async function sendDuringChange({ roomId, socket }, applyChange) {
    const { reply } = await runRoomTransaction(server.context, roomId, async transaction => {
      const event = { type: 'chat.send', roomId, clientMessageId: 'waiting', body: 'Here' };
      const pendingReply = socket.request(event);
      const isWaiting = sql`datname = current_database() and wait_event_type = 'Lock'`;
      await expect
        .poll(() => server.db.$count(sql`pg_stat_activity`, isWaiting))
        .toBeGreaterThan(0);
      await applyChange(transaction);
      return { reply: pendingReply };
    });
    return reply;
  }

  it("refuses a member who is banned while the message waits for the room's lock", async () => {
    const { member } = await createTestChat(server);

    const reply = await sendDuringChange(member, transaction =>
      transaction.execute(
        sql`update memberships set status = 'banned' where user_id = ${member.user.id}`,
      ),
    );

    expect(reply.type).toBe('error');
  });

  it("applies an expiry that is set while the message waits for the room's lock", async () => {
    const { roomId, member } = await createTestChat(server);

    await sendDuringChange(member, transaction =>
      updateRoom(transaction, roomId, { messageTtlSec: 3600 }),
    );

    expect((await member.socket.waitForEvent('chat.ack')).message.expiresAt).not.toBeNull();
  });

  it('refuses plain text in a room that is encrypted', async () => {
    const { host } = await createTestChat(server, { encrypted: true });

    await host.tryEvent('chat.send', { clientMessageId: '1', body: 'Door 4821' });

    expect(await host.listBodies()).toEqual([]);
  });

  it('posts plain text without a transaction', async () => {
    const { host } = await createTestChat(server);
    const startTransaction = vi.spyOn(server.context.db, 'transaction');
    onTestFinished(() => startTransaction.mockRestore());

    await host.sendMessage('Here');

    expect(startTransaction).not.toHaveBeenCalled();
  });

  it('keeps each mentioned member once, and no other user', async () => {
    const { host, member } = await createTestChat(server);
    const nonMember = await server.createUser();

    const message = await host.sendMessage('@Alex', {
      mentions: [member.user.id, member.user.id, nonMember.id],
    });

    expect(message).toMatchObject({ mentions: [member.user.id], mentionNames: ['Alex'] });
  });

  it('refuses a reply to a message of another room', async () => {
    const { host } = await createTestChat(server);
    const otherChat = await createTestChat(server);
    const privateMessage = await otherChat.host.sendMessage('door 4821');

    const event = { clientMessageId: '1', body: 'Hi', replyToId: privateMessage.id };

    expect(await host.tryEvent('chat.send', event)).toBe('not_found');
  });

  it("refuses another user's upload as an attachment", async () => {
    const { host, member } = await createTestChat(server);
    const { body: file } = await host.user.uploadFile(Buffer.from('plan'), 'plan.txt');

    const event = { clientMessageId: '1', body: '', attachments: [file] };

    expect(await member.tryEvent('chat.send', event)).toBe('file_unavailable');
  });

  it('lets only members download an attachment', async () => {
    const { host, member } = await createTestChat(server);
    const nonMember = await server.createUser();
    const { body: file } = await host.user.uploadFile(Buffer.from('plan'), 'plan.txt');

    await host.sendMessage('', { attachments: [file] });

    expect((await member.user.get(file.url)).text).toBe('plan');
    expect((await nonMember.get(file.url)).status).toBe(404);
  });

  it('stores ciphertext unchanged, beyond the length limit of text', async () => {
    const { host, roomId } = await createTestChat(server, { encrypted: true });
    const { keyEpoch } = await createFirstRoomKey(host.user, roomId);
    const ciphertext = 'QUJD'.repeat(2000);

    expect((await host.sendMessage(ciphertext, { keyEpoch })).body).toBe(ciphertext);
  });
});

describe('editing and pinning', () => {
  it('publishes an edit', async () => {
    const { host, member } = await createTestChat(server);
    const { id: messageId } = await host.sendMessage('Gate A');

    await host.sendEvent('chat.edit', { messageId, body: 'Gate B' });

    expect((await member.socket.waitForEvent('chat.updated')).messages).toMatchObject([
      { id: messageId, body: 'Gate B', editedAt: expect.any(String) },
    ]);
  });

  it("refuses the host an edit of a member's message", async () => {
    const { host, member } = await createTestChat(server);
    const { id: messageId } = await member.sendMessage('Gate A');

    expect(await host.tryEvent('chat.edit', { messageId, body: 'Gate B' })).toBe('forbidden');
  });

  it.each([
    ['walkie', null],
    ['podium', 'forbidden'],
  ])("answers a member's pin in a %s room with %s", async (mode, errorCode) => {
    const { member } = await createTestChat(server, { mode });
    const { id: messageId } = await member.sendMessage('Gate A');

    expect(await member.tryEvent('chat.pin', { messageId, pinned: true })).toBe(errorCode);
  });
});

describe('reactions', () => {
  it('keeps the latest reaction of each member', async () => {
    const { roomId, host, member } = await createTestChat(server);
    const { id: messageId } = await host.sendMessage('Done');

    await member.sendEvent('chat.react', { messageId, emoji: '👍' });
    await member.sendEvent('chat.react', { messageId, emoji: '❤️' });

    const { body } = await host.user.get(`/rooms/${roomId}/messages/${messageId}/reactions`);
    expect(body.items).toMatchObject([{ emoji: '❤️', user: { displayName: 'Alex' } }]);
  });

  it("returns the counts with the viewer's own reaction", async () => {
    const { host, member } = await createTestChat(server);
    const { id: messageId } = await host.sendMessage('Done');
    const reactions = [{ emoji: '👍', count: 1 }];

    await member.sendEvent('chat.react', { messageId, emoji: '👍' });

    expect((await member.listMessages()).items).toMatchObject([{ reactions, ownReaction: '👍' }]);
    expect((await host.listMessages()).items).toMatchObject([{ reactions, ownReaction: null }]);
  });

  it('refuses text as an emoji', async () => {
    const { host } = await createTestChat(server);
    const { id: messageId } = await host.sendMessage('Done');

    expect(await host.tryEvent('chat.react', { messageId, emoji: 'ok' })).toBe('invalid_request');
  });

  it('publishes a reaction that a crashed server left unpublished', async () => {
    const { host } = await createTestChat(server);
    const { id: messageId } = await host.sendMessage('Done');
    await upsertReaction(server.db, {
      messageId,
      userId: host.user.id,
      emoji: '👍',
      createdAt: new Date(),
    });
    await updateMessage(server.db, messageId, { hasUnpublishedReactions: true });

    await server.runJob('publishPendingReactions');

    const { messages } = await host.socket.waitForEvent('chat.updated');
    expect(messages[0].reactions).toEqual([{ emoji: '👍', count: 1 }]);
  });
});

describe('read receipts', () => {
  it('lists who has read a message, without its author', async () => {
    const { roomId, host, member } = await createTestChat(server);
    const firstMessage = await host.sendMessage('1');
    const secondMessage = await host.sendMessage('2');

    await host.sendEvent('chat.read', { messageId: secondMessage.id });
    await member.sendEvent('chat.read', { messageId: secondMessage.id });

    const { body } = await host.user.get(`/rooms/${roomId}/messages/${firstMessage.id}/readers`);
    expect(body.items).toMatchObject([{ displayName: 'Alex' }]);
  });

  it('never moves a read position backwards', async () => {
    const { host, member } = await createTestChat(server);
    const firstMessage = await host.sendMessage('1');
    const secondMessage = await host.sendMessage('2');

    await member.sendEvent('chat.read', { messageId: secondMessage.id });
    await member.sendEvent('chat.read', { messageId: firstMessage.id });

    expect((await member.syncChat()).lastReadSequence).toBe(secondMessage.sequence);
  });
});
