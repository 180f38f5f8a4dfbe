import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../../../test/startTestServer.js';

const server = await startTestServer();
afterAll(() => server.stop());

async function updateNewRoom(update, settings = {}) {
  const [host, member] = await Promise.all([server.createUser(), server.createUser()]);
  const { id: roomId } = await host.createRoom({ ...settings, members: [member] });
  const socket = await host.connect();
  await host.patch(`/rooms/${roomId}`, update).expect(200);
  const listMessages = async () => (await member.get(`/rooms/${roomId}/messages`)).body.items;
  return { roomId, host, socket, listMessages };
}

it.each([
  [{ replayMinutes: 0 }, 'replay'],
  [{ messageTtlSec: 3600 }, 'messageExpiry'],
])('announces %j and who changed it', async (update, kind) => {
  const { host, socket } = await updateNewRoom(update);

  const { message } = await socket.waitForEvent('chat.message');

  expect(message).toMatchObject({
    authorId: host.id,
    notice: { kind, ...update },
    expiresAt: null,
  });
});

it('announces nothing for a setting that keeps its value', async () => {
  const { listMessages } = await updateNewRoom({
    name: 'Gate',
    replayMinutes: 15,
    messageTtlSec: null,
  });

  expect(await listMessages()).toEqual([]);
});

it('announces a change in an encrypted room', async () => {
  const { listMessages } = await updateNewRoom({ messageTtlSec: 3600 }, { encrypted: true });

  expect(await listMessages()).toMatchObject([{ body: '', notice: { kind: 'messageExpiry' } }]);
});

it.each([
  { type: 'chat.delete' },
  { type: 'chat.edit', body: 'Nothing changed' },
  { type: 'chat.pin', pinned: true },
  { type: 'chat.react', emoji: '👍' },
])('denies $type of a notice', async event => {
  const { roomId, socket, listMessages } = await updateNewRoom({ replayMinutes: 0 });
  const [{ id: messageId }] = await listMessages();

  expect(await socket.request({ ...event, roomId, messageId })).toMatchObject({
    error: { code: 'forbidden' },
  });
});

it('keeps a notice, without the name, when its author deletes the account and their messages', async () => {
  const { host, listMessages } = await updateNewRoom({ replayMinutes: 0 });

  await host.delete('/me?deleteMessages=true').expect(204);

  expect(await listMessages()).toMatchObject([{ author: null, notice: { kind: 'replay' } }]);
});
