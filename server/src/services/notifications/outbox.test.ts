import { randomUUID } from 'node:crypto';

import { eq, gt } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';

import { createFirstRoomKey } from '../../../test/roomKeys.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { notifications } from '../../db/tables/notifications.js';
import { rooms } from '../../db/tables/rooms.js';
import { insertBlock } from '../../repositories/blocks.js';
import { enqueueNotification } from '../../repositories/notifications.js';
import { deliverDueNotifications } from './outbox.js';

const MINUTE_MS = 60_000;

const server = await startTestServer();
afterAll(() => server.stop());

/** Each user's push token is their id. */
async function createUser(displayName, fields) {
  const id = randomUUID();
  return server.createUser({ id, displayName, pushToken: id, ...fields });
}

/** Delivers what is due, and waits for any rows that the server's own poll has leased. */
async function flushOutbox() {
  await deliverDueNotifications(server.context);
  const latestRetryTime = new Date(server.clock.now().getTime() + 1.5 * MINUTE_MS);
  const isLeased = gt(notifications.nextAttemptAt, latestRetryTime);
  await expect
    .poll(async () => server.db.$count(notifications, isLeased), { timeout: 10_000 })
    .toBe(0);
}

async function listAlerts(user) {
  await flushOutbox();
  return server.pushSender.alerts.filter(alert => alert.deviceToken === user.id);
}

const listAlertBodies = async user => (await listAlerts(user)).map(alert => alert.body);
const listPendingBodies = async user =>
  (await user.get('/notifications').expect(200)).body.items.map(item => item.body);

async function createChat(settings = {}) {
  const host = await createUser('Maya', { tier: 'premium' });
  const member = await createUser('Ben');
  const room = await host.createRoom({
    ...settings,
    members: [member, ...(settings.members ?? [])],
  });
  const hostSocket = await host.connect();

  async function sendMessage(body, fields) {
    hostSocket.send({
      type: 'chat.send',
      roomId: room.id,
      clientMessageId: randomUUID(),
      body,
      ...fields,
    });
    return (await hostSocket.waitForEvent('chat.ack')).message;
  }
  const setLevel = level => member.put(`/rooms/${room.id}/notification-level`, { level });

  return { host, member, room, hostSocket, sendMessage, setLevel };
}

describe('a mention that an edit adds', () => {
  async function addMention({ room, hostSocket, member }, messageId) {
    const edit = { roomId: room.id, messageId, body: '@Ben Gate C', mentions: [member.id] };
    await hostSocket.request({ type: 'chat.edit', ...edit });
  }

  test('notifies a member who has read the message', async () => {
    const chat = await createChat();
    const { id: messageId } = await chat.sendMessage('Gate C');
    await flushOutbox();
    const socket = await chat.member.connect();
    await socket.request({ type: 'chat.read', roomId: chat.room.id, messageId });

    await addMention(chat, messageId);

    expect(await listAlertBodies(chat.member)).toEqual(['Maya: Gate C', 'Maya: @Ben Gate C']);
  });

  test('stays pending for a member who read the message and went offline', async () => {
    const chat = await createChat();
    const { id: messageId } = await chat.sendMessage('Gate C');
    const socket = await chat.member.connect();
    await socket.request({ type: 'chat.read', roomId: chat.room.id, messageId });
    socket.close();

    await addMention(chat, messageId);

    expect(await listPendingBodies(chat.member)).toEqual(['Maya: @Ben Gate C']);
  });

  test('notifies nobody else again', async () => {
    const otherMember = await createUser('Cleo');
    const chat = await createChat({ members: [otherMember] });

    await addMention(chat, (await chat.sendMessage('Gate C')).id);

    expect(await listAlerts(otherMember)).toHaveLength(1);
  });

  test('replaces the pending notification of the unread message', async () => {
    const chat = await createChat();

    await addMention(chat, (await chat.sendMessage('Gate C')).id);

    expect(await listPendingBodies(chat.member)).toEqual(['Maya: @Ben Gate C']);
  });
});

describe('a chat message', () => {
  test('reaches a member as one push and one socket event with the same id', async () => {
    const { member, sendMessage } = await createChat();
    const socket = await member.connect();

    const message = await sendMessage('Gate C is open');

    const alerts = await listAlerts(member);
    expect(alerts).toMatchObject([{ title: 'Main Stage Crew', body: 'Maya: Gate C is open' }]);
    expect(await socket.listEvents('notification.created')).toMatchObject([
      { notification: { id: alerts[0].id, kind: 'message', subjectId: message.id } },
    ]);
  });

  test('does not notify its author', async () => {
    const { host, sendMessage } = await createChat();
    await sendMessage('hi');

    expect(await listAlerts(host)).toEqual([]);
  });

  test('does not notify a removed member', async () => {
    const { host, member, room, sendMessage } = await createChat();
    await host.post(`/rooms/${room.id}/moderation`, { action: 'remove', targetId: member.id });
    await sendMessage('hi');

    expect(await listAlerts(member)).toEqual([]);
    expect(await listPendingBodies(member)).toEqual([]);
  });

  test('does not notify someone who blocked the author', async () => {
    const { host, member, sendMessage } = await createChat();
    await insertBlock(server.db, member.id, host.id);
    await sendMessage('@Ben hi', { mentions: [member.id] });

    expect(await listAlerts(member)).toEqual([]);
  });

  test('gives each mentioned member one notification, even when it is sent twice', async () => {
    const members = await Promise.all(
      ['Zoë Ann Lee', 'Мария', '李明'].map(name => createUser(name)),
    );
    const { sendMessage } = await createChat({ members });
    const fields = { clientMessageId: 'same', mentions: members.map(member => member.id) };

    await sendMessage('@Zoë Ann Lee @Мария @李明', fields);
    await flushOutbox();
    await sendMessage('@Zoë Ann Lee @Мария @李明', fields);

    for (const member of members) {
      expect(await listAlerts(member)).toMatchObject([{ title: 'Mentioned in Main Stage Crew' }]);
    }
  });

  test('carries no content in an encrypted room', async () => {
    const { host, member, room, sendMessage } = await createChat({ encrypted: true });
    const { envelope, keyEpoch } = await createFirstRoomKey(host, room.id);
    await sendMessage(envelope, { keyEpoch });

    expect(await listAlertBodies(member)).toEqual(['Maya: New message']);
  });

  test('that disappears never has its text in a push', async () => {
    const { member, sendMessage } = await createChat({ messageTtlSec: 3600 });
    const message = await sendMessage('door 4821');

    const alerts = await listAlerts(member);
    expect(alerts).toMatchObject([
      { body: 'Maya: Disappearing message', expiresAt: new Date(message.expiresAt) },
    ]);
    expect(JSON.stringify(alerts)).not.toContain('door 4821');
  });

  test.each(['"', '李', '👍🏽'])('full of %s fits into an APNs payload', async character => {
    const { member, sendMessage } = await createChat({ name: character.repeat(60) });
    await sendMessage(character.repeat(4000));

    const [alert] = await listAlerts(member);
    expect(alert.body.endsWith(`${character}…`)).toBe(true);
    expect(Buffer.byteLength(JSON.stringify(alert))).toBeLessThan(4096);
  });
});

describe('the level of a room', () => {
  test.each([
    ['all', ['Maya: hi', 'Maya: @Ben hi']],
    ['mentions', ['Maya: @Ben hi']],
    ['off', []],
  ])('%s delivers %j', async (level, expectedBodies) => {
    const { member, sendMessage, setLevel } = await createChat();
    await setLevel(level).expect(204);
    await sendMessage('hi');
    await sendMessage('@Ben hi', { mentions: [member.id] });

    expect(await listAlertBodies(member)).toEqual(expectedBodies);
  });

  test('is mentions by default for the audience of a podium', async () => {
    const { member, room } = await createChat({ mode: 'podium' });

    const { body } = await member.get('/notification-levels');
    expect(body.items).toEqual([{ roomId: room.id, level: 'mentions' }]);
  });

  test('cannot be set by a non-member', async () => {
    const { room } = await createChat();
    const nonMember = await server.createUser();

    const { body } = await nonMember.put(`/rooms/${room.id}/notification-level`, { level: 'all' });
    expect(body.error.code).toBe('room_not_found');
  });
});

describe('a push that fails', () => {
  async function failFirstAttempt(settings) {
    const chat = await createChat(settings);
    server.pushSender.resultsByToken.set(chat.member.id, 'failed');
    const message = await chat.sendMessage('door 4821');
    await flushOutbox();
    server.pushSender.resultsByToken.delete(chat.member.id);
    return { ...chat, message };
  }

  test('is retried for its own recipient only', async () => {
    const otherMember = await createUser('Ines');
    const { member } = await failFirstAttempt({ members: [otherMember] });

    server.clock.advance(MINUTE_MS);

    expect(await listAlerts(member)).toHaveLength(2);
    expect(await listAlerts(otherMember)).toHaveLength(1);
  });

  test('is not retried once the message has been deleted', async () => {
    const { member, room, hostSocket, message } = await failFirstAttempt();
    await hostSocket.request({ type: 'chat.delete', roomId: room.id, messageId: message.id });

    server.clock.advance(MINUTE_MS);

    expect(await listAlerts(member)).toHaveLength(1);
  });

  test('with an invalid token clears that token', async () => {
    const { member, sendMessage } = await createChat();
    server.pushSender.resultsByToken.set(member.id, 'token_invalid');
    await sendMessage('hi');
    await flushOutbox();

    expect((await member.get('/me')).body.pushToken).toBeNull();
  });
});

describe('the list for a phone that reconnects', () => {
  test('holds every mention and the three newest other messages', async () => {
    const { member, sendMessage } = await createChat();
    await sendMessage('@Ben', { mentions: [member.id] });
    for (const body of ['1', '2', '3', '4', '5']) {
      await sendMessage(body);
    }

    expect(await listPendingBodies(member)).toEqual([
      'Maya: @Ben',
      'Maya: 3',
      'Maya: 4',
      'Maya: 5',
    ]);
  });

  test('omits a message that has been read', async () => {
    const { member, room, sendMessage } = await createChat();
    const message = await sendMessage('read');
    await sendMessage('unread');
    const socket = await member.connect();
    await socket.request({ type: 'chat.read', roomId: room.id, messageId: message.id });

    expect(await listPendingBodies(member)).toEqual(['Maya: unread']);
  });

  test('omits an expired message before the expiry job has run', async () => {
    const { member, sendMessage } = await createChat({ messageTtlSec: 3600 });
    await sendMessage('door 4821');
    await flushOutbox();
    server.clock.advance(61 * MINUTE_MS);
    await sendMessage('hi');

    expect(await listPendingBodies(member)).toEqual(['Maya: hi']);
  });
});

describe('room activity', () => {
  test('a meet pin notifies a member whose level is mentions', async () => {
    const { host, member, room, setLevel } = await createChat();
    await setLevel('mentions');
    await host
      .post(`/rooms/${room.id}/meet-pins`, { lat: 52.5, lng: 13.4, label: 'Gate C' })
      .expect(201);

    expect(await listAlertBodies(member)).toEqual(['Maya set a meeting point: Gate C']);
  });

  test('a waiting member is announced to the host until admitted', async () => {
    const { host, member, room } = await createChat({ waitingRoom: true });
    expect(await listAlertBodies(host)).toEqual(['Ben is waiting to join']);

    await host.post(`/rooms/${room.id}/moderation`, { action: 'admit', targetId: member.id });
    expect(await listPendingBodies(host)).toEqual([]);
  });

  test('a report notifies the host and no other member', async () => {
    const target = await createUser('Ines');
    const { host, member, room } = await createChat({ members: [target] });
    await member.post(`/rooms/${room.id}/reports`, { targetId: target.id, reason: 'spam' });

    expect(await listAlertBodies(host)).toEqual(['A new report needs your review']);
    expect(await listAlertBodies(target)).toEqual([]);
  });

  test('an event reminder reaches only those who plan to attend', async () => {
    const { host, member, room } = await createChat();
    const getTime = minutes => new Date(server.clock.now().getTime() + minutes * MINUTE_MS);
    const { body: event } = await host
      .post(`/rooms/${room.id}/events`, {
        title: 'Sound check',
        startsAt: getTime(60),
        endsAt: getTime(90),
      })
      .expect(201);

    server.clock.advance(55 * MINUTE_MS);
    await server.runJob('sendEventReminder', {
      roomId: room.id,
      eventId: event.id,
      startsAt: event.startsAt,
    });

    expect(await listAlertBodies(host)).toEqual(['Starting soon: Sound check']);
    expect(await listAlertBodies(member)).toEqual([]);
  });

  test('a podium that restarts within minutes is announced once', async () => {
    const { host, member, room } = await createChat({ mode: 'podium' });
    await server.db.update(rooms).set({ state: 'live' }).where(eq(rooms.id, room.id));
    const row = { kind: 'broadcast_live', roomId: room.id, subjectId: room.id, authorId: host.id };

    await enqueueNotification(server.db, { ...row, createdAt: server.clock.now() });
    await flushOutbox();
    await enqueueNotification(server.db, { ...row, createdAt: server.clock.now() });

    expect(await listAlertBodies(member)).toEqual(['Maya is live now']);
  });
});

test('the cleanup job deletes rows after a day', async () => {
  const { sendMessage } = await createChat();
  await sendMessage('old');
  await flushOutbox();
  server.clock.advance(25 * 60 * MINUTE_MS);
  const message = await sendMessage('new');

  await server.runJob('deleteOldNotifications');

  expect(await server.db.select().from(notifications)).toMatchObject([{ subjectId: message.id }]);
});
