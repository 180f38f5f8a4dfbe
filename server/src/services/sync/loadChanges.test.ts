import { afterAll, describe, expect, it } from 'vitest';

import { insertMessageHistory } from '../../../test/insertMessageHistory.js';
import { getRoomKeys, publishIdentityKey, rotateRoomKey } from '../../../test/roomKeys.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { NEW_PHONE_CURSORS } from '../../../test/syncCursors.js';
import { createTestChat } from '../../../test/TestChatMember.js';
import { hashContent } from '../../lib/hash.js';
import { raiseEmergency } from '../emergency/emergencies.js';

const server = await startTestServer();
afterAll(() => server.stop());

async function fetchChanges(user, cursors = NEW_PHONE_CURSORS) {
  return (await user.post('/sync', cursors).expect(200)).body;
}

async function fetchHistories(user, roomIds, lastEventId) {
  const histories = roomIds.map(roomId => ({
    roomId,
    lastEventId,
    readPositions: hashContent([]),
  }));
  return (await fetchChanges(user, { chats: { histories, previews: {} } })).chats;
}

it('returns nothing that the phone already has', async () => {
  const { roomId, host, member } = await createTestChat(server);
  await host.sendMessage('Doors at six');
  const { user, blockedUsers, invites, emergencies, rooms, chats } = await fetchChanges(
    member.user,
  );

  const changes = await fetchChanges(member.user, {
    user: hashContent(user),
    blockedUsers: hashContent(blockedUsers),
    invites: hashContent(invites),
    emergencies: hashContent(emergencies),
    rooms: { [roomId]: hashContent(rooms.items[0]) },
    chats: { histories: [], previews: { [roomId]: chats[roomId].eventId } },
  });

  expect(changes).toEqual({ rooms: { items: [], removedIds: [] }, chats: {} });
});

it('tells a banned member only that the room is gone', async () => {
  const { roomId, host, member } = await createTestChat(server, { encrypted: true });
  await host.user.moderateMember(roomId, 'ban', member.user);

  const changes = await fetchChanges(member.user, {
    rooms: { [roomId]: '' },
    chats: { histories: [{ roomId, lastEventId: null, readPositions: '' }], previews: {} },
    keys: { [roomId]: { version: '', afterEpoch: 0 } },
  });

  expect(changes).toEqual({ rooms: { items: [], removedIds: [roomId] }, chats: {}, keys: {} });
});

describe('a list that is usually empty', () => {
  it('has a blocked user', async () => {
    const { host, member } = await createTestChat(server);
    await member.user.put(`/me/blocks/${host.user.id}`).expect(204);

    expect((await fetchChanges(member.user)).blockedUsers).toMatchObject([{ id: host.user.id }]);
  });

  it('has an invite and its notification', async () => {
    const { host, member } = await createTestChat(server);
    const { id: roomId } = await host.user.createRoom();
    await host.user.inviteContacts(roomId, [member.user]);

    expect(await fetchChanges(member.user)).toMatchObject({
      invites: [{ room: { id: roomId } }],
      notifications: { items: [{ kind: 'invite', roomId }] },
    });
  });

  it("has another member's emergency", async () => {
    const { roomId, host, member } = await createTestChat(server);
    await raiseEmergency(server.context, host.user.id, roomId);

    expect((await fetchChanges(member.user)).emergencies).toMatchObject([{ roomId }]);
  });
});

it('compresses its response', async () => {
  const { member } = await createTestChat(server);
  await member.user.createRoom();

  const response = await member.user.post('/sync', NEW_PHONE_CURSORS);

  expect(response.headers['content-encoding']).toBe('gzip');
});

describe('on the socket', () => {
  async function requestChanges(user, cursors) {
    const socket = await user.connect();
    await socket.request({ type: 'sync.request', cursors });
    return socket.events.find(({ type }) => type === 'sync.changes').changes;
  }

  it('returns what the route returns', async () => {
    const { member } = await createTestChat(server);

    const changes = await requestChanges(member.user, { rooms: {} });

    expect(changes).toEqual(await fetchChanges(member.user, { rooms: {} }));
  });

  it('leaves large changes to the route', async () => {
    const { roomId, host, member } = await createTestChat(server);
    await insertMessageHistory(server.db, roomId, host.user.id, 100);
    const histories = [{ roomId, lastEventId: null, readPositions: '' }];

    expect(await requestChanges(member.user, { chats: { histories, previews: {} } })).toBeNull();
  });
});

describe('a preview', () => {
  it('holds the newest message and mention, and counts the other unread ones', async () => {
    const { roomId, host, member } = await createTestChat(server);
    await host.sendMessage('First');
    await host.sendMessage('@Alex', { mentions: [member.user.id] });
    await host.sendMessage('Third');
    await host.sendMessage('Last');

    expect((await fetchChanges(member.user)).chats[roomId]).toMatchObject({
      messages: [{ body: '@Alex' }, { body: 'Last' }],
      snapshotStartSequence: 4,
      preview: { olderUnreadCount: 3 },
    });
  });

  it.each([
    ['deleted', ({ host }, { id }) => host.sendEvent('chat.delete', { messageId: id })],
    ['expired', () => server.clock.advance(3_600_000)],
    ['blocked', ({ host, member }) => member.user.put(`/me/blocks/${host.user.id}`).expect(204)],
  ])('leaves out a message that is %s', async (_state, hideMessage) => {
    const chat = await createTestChat(server, { messageTtlSec: 3600 });
    await hideMessage(chat, await chat.host.sendMessage('Gate code 4711'));

    expect(JSON.stringify(await fetchChanges(chat.member.user))).not.toContain('Gate code');
  });
});

describe('a history', () => {
  it('gets only the messages after its cursor', async () => {
    const { roomId, host, member } = await createTestChat(server);
    await host.sendMessage('Known');
    await host.sendMessage('Missed');

    expect((await fetchHistories(member.user, [roomId], 1))[roomId]).toMatchObject({
      snapshotStartSequence: null,
      messages: [{ body: 'Missed' }],
    });
  });

  it('gets read positions that moved without an event', async () => {
    const { roomId, host, member } = await createTestChat(server);
    const message = await host.sendMessage('Doors at six');
    await member.sendEvent('chat.read', { messageId: message.id });

    const chats = await fetchHistories(host.user, [roomId], 1);

    expect(chats[roomId].readPositions).toContainEqual({ userId: member.user.id, sequence: 1 });
  });

  it('becomes a preview once the more recently opened ones have filled the response', async () => {
    const user = await server.createUser({ tier: 'pro' });
    const rooms = await Promise.all(Array.from({ length: 11 }, () => user.createRoom()));
    const roomIds = rooms.map(room => room.id);
    await Promise.all(roomIds.map(id => insertMessageHistory(server.db, id, user.id, 100)));

    const chats = await fetchHistories(user, roomIds, 0);

    expect(roomIds.map(id => chats[id].messages.length)).toEqual([...Array(10).fill(100), 1]);
  });
});

describe('room keys', () => {
  async function listChangedRooms(changeRoom) {
    const chat = await createTestChat(server, { encrypted: true });
    await publishIdentityKey(chat.host.user);
    await publishIdentityKey(chat.member.user);
    const content = await rotateRoomKey(chat.host.user, chat.roomId);
    const { version } = await getRoomKeys(chat.host.user, chat.roomId);
    await changeRoom(chat.member.user, chat.roomId, content);
    const keys = { [chat.roomId]: { version, afterEpoch: 1 } };
    return Object.keys((await fetchChanges(chat.host.user, { keys })).keys);
  }

  it('are omitted while they are current', async () => {
    expect(await listChangedRooms(() => {})).toEqual([]);
  });

  it.each([
    ['a rotation', rotateRoomKey],
    ['a new identity key', publishIdentityKey],
    ['a new name', user => user.patch('/me', { displayName: 'Sam' })],
    ['a new pin', (user, roomId, pin) => user.post(`/rooms/${roomId}/encrypted-meet-pins`, pin)],
  ])('are returned after %s', async (_change, changeRoom) => {
    expect(await listChangedRooms(changeRoom)).toHaveLength(1);
  });
});

it('returns an open alert from before its cursor', async () => {
  const { host, member } = await createTestChat(server);
  await member.user.put(`/me/direct-rooms/${host.user.id}`);
  const directRoom = (await host.user.put(`/me/direct-rooms/${member.user.id}`)).body;
  await host.user.put(`/rooms/${directRoom.id}/alert`).expect(204);
  const createdSince = new Date(server.clock.now().getTime() + 1000).toISOString();

  const changes = await fetchChanges(member.user, {
    notifications: { shownIds: [], createdSince },
  });

  expect(changes.notifications.items).toMatchObject([{ kind: 'alert' }]);
});

it('repeats an earlier notification only if the phone still shows it', async () => {
  const { host, member } = await createTestChat(server);
  await host.sendMessage('@Alex first', { mentions: [member.user.id] });
  await host.sendMessage('@Alex second', { mentions: [member.user.id] });
  const [{ id }] = (await fetchChanges(member.user)).notifications.items;
  const createdSince = new Date(server.clock.now().getTime() + 1000).toISOString();

  const changes = await fetchChanges(member.user, {
    notifications: { shownIds: [id], createdSince },
  });

  expect(changes.notifications.items).toMatchObject([{ id }]);
});

describe('a changed name', () => {
  const renameUser = user => user.patch('/me', { displayName: 'Sam' }).expect(200);

  async function listChangesDuring(viewer, applyChange) {
    const changedSince = (await fetchChanges(viewer)).profiles.nextChangedSince;
    await applyChange();
    return (await fetchChanges(viewer, { profiles: { changedSince } })).profiles.items;
  }

  it('reaches a connected member', async () => {
    const { host, member } = await createTestChat(server);

    await renameUser(member.user);

    const { profile } = await host.socket.waitForEvent('profile.updated');
    expect(profile).toEqual({ id: member.user.id, displayName: 'Sam', avatarUrl: null });
  });

  it('reaches a member who was offline', async () => {
    const { host, member } = await createTestChat(server);

    const profiles = await listChangesDuring(host.user, () => renameUser(member.user));

    expect(profiles).toEqual([{ id: member.user.id, displayName: 'Sam', avatarUrl: null }]);
  });

  it('reaches a former room in which the user has written', async () => {
    const { roomId, host, member } = await createTestChat(server);
    await member.sendMessage('Bye');
    await host.user.moderateMember(roomId, 'remove', member.user);

    expect(await listChangesDuring(host.user, () => renameUser(member.user))).toHaveLength(1);
  });

  it('does not reach any other former room', async () => {
    const { roomId, host, member } = await createTestChat(server);
    await host.user.moderateMember(roomId, 'remove', member.user);

    expect(await listChangesDuring(host.user, () => renameUser(member.user))).toEqual([]);
  });
});
