import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/startTestServer.js';
import { TestChatMember } from '../../../test/TestChatMember.js';

const POSITION = { lat: 43.77, lng: 11.25, accuracyM: 5 };

const server = await startTestServer();
afterAll(() => server.stop());

async function createRoom() {
  const users = await Promise.all([1, 2, 3].map(() => server.createUser()));
  const { id: roomId } = await users[0].createRoom({ members: users.slice(1) });
  const [blocker, blocked, bystander] = await Promise.all(
    users.map(user => TestChatMember.connect(user, roomId)),
  );
  const blockPath = `/me/blocks/${blocked.user.id}`;
  return {
    blocker,
    blocked,
    bystander,
    addBlock: () => blocker.user.put(blockPath).expect(204),
    removeBlock: () => blocker.user.delete(blockPath).expect(204),
  };
}

async function sharePosition(member) {
  await member.user.put(`/rooms/${member.roomId}/location-mode`, { mode: 'exact' }).expect(200);
  await member.sendEvent('loc.update', POSITION);
}

async function listLocations({ user, roomId }) {
  return (await user.get(`/rooms/${roomId}/map`)).body.locations;
}

describe.each([
  ['blocker', 'blocked'],
  ['blocked', 'blocker'],
])('the position of the %s user, for the %s user', (sharer, viewer) => {
  async function shareAfterBlock() {
    const room = await createRoom();
    await room.addBlock();
    await sharePosition(room[sharer]);
    return room;
  }

  it('is not on the map', async () => {
    const room = await shareAfterBlock();

    expect(await listLocations(room[viewer])).toEqual([]);
    expect(await listLocations(room.bystander)).toMatchObject([POSITION]);
  });

  it('is in no event', async () => {
    const room = await shareAfterBlock();

    expect(await room[viewer].socket.listEvents('loc.updated')).toEqual([]);
    expect(await room.bystander.socket.listEvents('loc.updated')).toHaveLength(1);
  });

  it('leaves an open map at the block', async () => {
    const room = await createRoom();
    await sharePosition(room[sharer]);

    await room.addBlock();

    const { userId } = await room[viewer].socket.waitForEvent('loc.removed');
    expect(userId).toBe(room[sharer].user.id);
  });

  it('returns to an open map when the block is removed', async () => {
    const room = await shareAfterBlock();

    await room.removeBlock();

    const { location } = await room[viewer].socket.waitForEvent('loc.updated');
    expect(location).toMatchObject(POSITION);
  });

  it('stays hidden while a block in the other direction remains', async () => {
    const room = await shareAfterBlock();
    await room.blocked.user.put(`/me/blocks/${room.blocker.user.id}`).expect(204);

    await room.removeBlock();

    expect(await room[viewer].socket.listEvents('loc.updated')).toEqual([]);
  });
});

describe('the reaction of a blocked user', () => {
  async function reactAfterBlock() {
    const room = await createRoom();
    await room.addBlock();
    const { id: messageId } = await room.blocker.sendMessage('Doors are open');
    await room.blocked.sendEvent('chat.react', { messageId, emoji: '👎' });
    return { ...room, messageId };
  }

  const waitForReactions = async ({ socket }) =>
    (await socket.waitForEvent('chat.updated')).messages[0].reactions;

  it('is in the event for everyone but the blocker', async () => {
    const { blocker, bystander } = await reactAfterBlock();

    expect(await waitForReactions(bystander)).toEqual([{ emoji: '👎', count: 1 }]);
    expect(await blocker.socket.listEvents('chat.updated')).toMatchObject([
      { messages: [{ reactions: [] }] },
    ]);
  });

  it('does not hide the same reaction of another member', async () => {
    const { blocker, bystander, messageId } = await reactAfterBlock();
    await waitForReactions(blocker);

    await bystander.sendEvent('chat.react', { messageId, emoji: '👎' });

    expect(await waitForReactions(blocker)).toEqual([{ emoji: '👎', count: 1 }]);
  });

  it('is counted in the history of everyone but the blocker', async () => {
    const { blocker, bystander } = await reactAfterBlock();

    expect((await blocker.listMessages()).items[0].reactions).toEqual([]);
    expect((await bystander.listMessages()).items[0].reactions).toHaveLength(1);
  });

  it('is not in the list of who reacted', async () => {
    const { blocker, messageId } = await reactAfterBlock();

    const { body } = await blocker.user.get(
      `/rooms/${blocker.roomId}/messages/${messageId}/reactions`,
    );

    expect(body.items).toEqual([]);
  });
});
