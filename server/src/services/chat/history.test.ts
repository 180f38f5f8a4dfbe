import { afterAll, describe, expect, it } from 'vitest';

import { insertMessageHistory } from '../../../test/insertMessageHistory.js';
import { createFirstRoomKey } from '../../../test/roomKeys.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { startUpgradedServer } from '../../../test/startUpgradedServer.js';
import { createTestChat } from '../../../test/TestChatMember.js';

const server = await startTestServer();
afterAll(() => server.stop());

describe('paging', () => {
  it('continues from the cursor when a message arrives between two pages', async () => {
    const { roomId, host } = await createTestChat(server);
    await insertMessageHistory(server.db, roomId, host.user.id, 3);
    const { nextCursor: cursor } = await host.listMessages({ limit: 2 });

    await host.sendMessage('Message 4');

    expect(await host.listMessages({ cursor })).toMatchObject({
      items: [{ body: 'Message 1' }],
      nextCursor: null,
    });
  });

  it('pages towards newer messages', async () => {
    const { roomId, host } = await createTestChat(server);
    await insertMessageHistory(server.db, roomId, host.user.id, 5);

    const bodies = await host.listBodies({ direction: 'newer', fromSequence: 2, limit: 2 });

    expect(bodies).toEqual(['Message 3', 'Message 4']);
  });

  it.each(['chat', 'messages'])('hides /%s from a user who is not a member', async resource => {
    const { roomId } = await createTestChat(server);
    const nonMember = await server.createUser();

    expect((await nonMember.get(`/rooms/${roomId}/${resource}`)).status).toBe(404);
  });
});

describe('search', async () => {
  const bodies = [
    'Meet at the Café',
    'Привет, Мария',
    '明天开会',
    "It's 100% done 🎉",
    '次のバス',
    'パスワード',
    'スーパー',
  ];
  const { host } = await createTestChat(server);
  for (const body of bodies) {
    await host.sendMessage(body);
  }

  it.each([
    [' CAFE  mee', [bodies[0]]],
    ['мар', [bodies[1]]],
    ['开会', [bodies[2]]],
    ['it’s', [bodies[3]]],
    ['🎉', [bodies[3]]],
    ['バス', [bodies[4]]],
    ['cafe done', []],
    ["%_':*\\", []],
  ])('answers the query "%s"', async (query, expectedBodies) => {
    expect(await host.listBodies({ query })).toEqual(expectedBodies);
  });

  it('finds a file by its name after the caption is edited', async () => {
    const { url } = (await host.user.uploadFile(Buffer.from('a'), 'rigging_plan.txt')).body;
    const { id } = await host.sendMessage('', { attachments: [{ url }] });

    await host.sendEvent('chat.edit', { messageId: id, body: 'Latest' });

    expect(await host.listBodies({ query: 'plan' })).toEqual(['Latest']);
  });

  it('finds the messages and names that release 1.0 stored', async () => {
    const {
      server: upgradedServer,
      roomId,
      userId,
    } = await startUpgradedServer(async database => {
      const userId = await database.insertUser({ display_name: 'Yıldız', folded_name: 'yıldız' });
      const roomId = await database.insertRoom(userId, {
        name: 'Łódź',
        folded_name: 'łodz',
        hidden: false,
      });
      await database.insertRow('messages', {
        room_id: roomId,
        sequence: 1,
        client_message_id: '1',
        body: 'バス',
        search_terms: ['ハ', 'ス'],
        attachments: JSON.stringify([{ name: 'timetable.pdf' }]),
        created_at: new Date(),
      });
      return { roomId, userId };
    });
    const user = await upgradedServer.signInUser(userId);
    const listResults = async (path, query) => (await user.get(path).query({ query })).body.items;

    expect(await listResults(`/rooms/${roomId}/messages`, 'バス timetable')).toHaveLength(1);
    expect(await listResults(`/rooms/${roomId}/members`, 'YILDIZ')).toHaveLength(1);
    expect(await listResults('/rooms/search', 'lodz')).toHaveLength(1);
  });

  it('does not search ciphertext', async () => {
    const { host: sender, roomId } = await createTestChat(server, { encrypted: true });
    const { keyEpoch } = await createFirstRoomKey(sender.user, roomId);
    await sender.sendMessage('QUJD', { keyEpoch });

    expect(await sender.listBodies({ query: 'QUJD' })).toEqual([]);
  });
});

describe('resume', () => {
  it('returns the current state of the messages that changed after lastEventId', async () => {
    const { host, member } = await createTestChat(server);
    await host.sendMessage('Unchanged');
    const editedMessage = await host.sendMessage('Gate A');
    const deletedMessage = await host.sendMessage('Mistake');
    const { eventId } = await member.syncChat();

    await host.sendEvent('chat.edit', { messageId: editedMessage.id, body: 'Gate B' });
    await host.sendEvent('chat.delete', { messageId: deletedMessage.id });
    await host.sendMessage('New');

    expect(await member.syncChat(eventId)).toMatchObject({
      eventId: eventId + 3,
      snapshotStartSequence: null,
      messages: [{ body: 'Gate B' }, { body: 'New' }],
      removals: [{ messageId: deletedMessage.id, reason: 'deleted' }],
    });
  });

  it('puts older pins in a snapshot, before the newest 100 messages', async () => {
    const { roomId, host } = await createTestChat(server);
    await insertMessageHistory(server.db, roomId, host.user.id, 150);
    const { items } = await host.listMessages({ direction: 'newer', limit: 1 });
    await host.sendEvent('chat.pin', { messageId: items[0].id, pinned: true });

    const { snapshotStartSequence, messages } = await host.syncChat();

    expect(snapshotStartSequence).toBe(51);
    expect(messages.slice(0, 2)).toMatchObject([{ sequence: 1, pinned: true }, { sequence: 51 }]);
  });

  it('returns a snapshot to a client that is ahead of a restored database', async () => {
    const { host } = await createTestChat(server);

    expect(await host.syncChat(7)).toMatchObject({ eventId: 0, snapshotStartSequence: 0 });
  });

  it('returns a snapshot once the log has been pruned', async () => {
    const { host } = await createTestChat(server);
    await host.sendMessage('Old');
    server.clock.advance(31 * 24 * 3_600_000);

    await server.runJob('pruneChatLog');

    expect(await host.syncChat(0)).toMatchObject({
      snapshotStartSequence: 0,
      messages: [{ body: 'Old' }],
    });
  });
});

describe('unread messages', () => {
  it('omits the messages from before the caller joined', async () => {
    const { roomId, host } = await createTestChat(server);
    const newMember = await server.createUser();
    await host.sendMessage('Before');
    const { code } = await host.user.createInvite(roomId);
    await newMember.post(`/invites/${code}/accept`, {}).expect(200);
    await host.sendMessage('After');

    const { body } = await newMember.get(`/rooms/${roomId}/messages`).query({ since: 'joining' });

    expect(body.items).toMatchObject([{ body: 'After' }]);
  });

  it('adds an older unread mention to a snapshot', async () => {
    const { host, member } = await createTestChat(server);
    await host.sendMessage('@Alex gate 4', { mentions: [member.user.id] });
    for (let number = 1; number <= 101; number += 1) {
      await host.sendMessage(`Message ${number}`);
    }

    const { messages } = await member.syncChat();

    expect(messages.slice(0, 2)).toMatchObject([{ body: '@Alex gate 4' }, { body: 'Message 2' }]);
  });
});
