import { createHmac, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { createNumberedFrames } from '../../../dev/opusFrames.js';
import { createRange, createWalkieRoom, joinWalkieRoom } from '../../../test/createWalkieRoom.js';
import { startApnsServer } from '../../../test/startApnsServer.js';
import { startServerProcess } from '../../../test/startServerProcess.js';
import { startTestServer } from '../../../test/startTestServer.js';

const apns = await startApnsServer();
const server = await startTestServer({
  variables: {
    TURN_URLS: 'turn:127.0.0.1:3478, turns:127.0.0.1:443',
    TURN_SECRET: 'shared-secret',
  },
  integrations: { pushSender: apns.pushSender },
});
afterAll(async () => {
  await server.stop();
  await apns.stop();
});

const getRoom = async ({ user, roomId }) => (await user.get(`/rooms/${roomId}`)).body;
const listPushes = pttToken =>
  apns.requests.filter(request => request.headers[':path'].endsWith(pttToken));

/** Adds a member whose iPhone joined the audio and was then suspended. */
async function addSuspendedListener({ roomId, host }) {
  const pttToken = randomUUID();
  const user = await server.createUser({ pttToken });
  await user.post(`/invites/${(await host.user.createInvite(roomId)).code}/accept`, {});
  const participant = await joinWalkieRoom(user, roomId);
  await participant.socket.request({ type: 'media.suspend', roomId });
  participant.close();
  return { user, pttToken };
}

describe('presence', () => {
  it('shows a room as live until its last listener has left', async () => {
    const { roomId, host, member } = await createWalkieRoom(server);
    await expect.poll(() => getRoom(host)).toMatchObject({ state: 'live', listenerCount: 2 });

    host.socket.send({ type: 'media.leave', roomId });
    member.socket.close();

    await expect.poll(() => getRoom(host)).toMatchObject({ state: 'idle', listenerCount: 0 });
  });

  it('forwards no audio to a removed member', async () => {
    const { host, member, moderateMember } = await createWalkieRoom(server);

    await moderateMember('remove');
    await host.sendTurn(createNumberedFrames(10));

    expect(member.frameNumbers).toEqual([]);
  });

  it('answers a malformed offer with a typed error', async () => {
    const { roomId, member } = await createWalkieRoom(server);

    const reply = await member.socket.request({
      type: 'media.join',
      roomId,
      offerId: '1',
      offerSdp: 'v=0',
    });

    expect(reply).toMatchObject({ error: { code: 'invalid_request' } });
  });

  it("gives each connection credentials that coturn's shared secret verifies", async () => {
    const user = await server.createUser();
    const socket = await user.connect();

    const [{ urls, username, credential }] = socket.events[0].iceServers;

    expect(urls).toEqual(['turn:127.0.0.1:3478', 'turns:127.0.0.1:443']);
    expect(credential).toBe(createHmac('sha1', 'shared-secret').update(username).digest('base64'));
  });
});

describe('a suspended iPhone', () => {
  it('stays a listener without a socket', async () => {
    const room = await createWalkieRoom(server);
    await addSuspendedListener(room);

    room.member.close();

    await expect.poll(() => getRoom(room.host)).toMatchObject({ listenerCount: 2 });
  });

  it("gets a PushToTalk push with the speaker's name for each turn", async () => {
    const room = await createWalkieRoom(server);
    const { pttToken } = await addSuspendedListener(room);

    await room.host.sendTurn(createNumberedFrames(5));
    await room.member.sendTurn(createNumberedFrames(5));

    await expect
      .poll(() => listPushes(pttToken))
      .toMatchObject([
        {
          headers: { 'apns-push-type': 'pushtotalk' },
          payload: { roomId: room.roomId, speakerName: 'Maya' },
        },
        {
          headers: { 'apns-push-type': 'pushtotalk' },
          payload: { roomId: room.roomId, speakerName: 'Alex' },
        },
      ]);
  });

  it('receives a 1 s turn and its reply whole when it connects 2 s after the push', async () => {
    const room = await createWalkieRoom(server, { replayMinutes: 0 });
    const { user } = await addSuspendedListener(room);

    const wakeDelay = sleep(2000);
    await room.host.sendTurn(createNumberedFrames(50));
    await room.member.takeTurn();
    const reply = room.member.media
      .playFrames(createNumberedFrames(125, 50))
      .then(() => room.member.releaseTurn());
    await wakeDelay;
    const listener = await joinWalkieRoom(user, room.roomId);
    await reply;

    await expect.poll(() => listener.frameNumbers).toEqual(createRange(175));
  });

  it('stops being a listener when its app clears the token', async () => {
    const room = await createWalkieRoom(server);
    const { user } = await addSuspendedListener(room);
    room.member.close();
    await expect.poll(() => getRoom(room.host)).toMatchObject({ listenerCount: 2 });

    await user.patch('/me', { pttToken: null }).expect(200);

    await expect.poll(() => getRoom(room.host)).toMatchObject({ listenerCount: 1 });
  });

  it('stops being a listener when APNs rejects its token', async () => {
    const room = await createWalkieRoom(server);
    const { pttToken } = await addSuspendedListener(room);
    apns.errorsByToken.set(pttToken, { status: 410, reason: 'Unregistered' });

    await room.host.sendTurn(createNumberedFrames(5));

    await expect.poll(() => getRoom(room.host)).toMatchObject({ listenerCount: 2 });
  });
});

describe('recovery', () => {
  async function expectWorkingAudio({ roomId, host, member }) {
    const [speaker, listener] = await Promise.all([
      joinWalkieRoom(host.user, roomId),
      joinWalkieRoom(member.user, roomId),
    ]);
    await speaker.sendTurn(createNumberedFrames(5));
    await expect.poll(() => listener.frameNumbers).toEqual(createRange(5));
  }

  it('frees the floor when the relay worker is killed during a turn', async () => {
    const room = await createWalkieRoom(server);
    await room.member.startTalking();
    const workers = await server.context.relay.getStats();

    process.kill(workers.find(worker => worker.roomIds.includes(room.roomId)).pid, 'SIGKILL');
    await room.member.socket.waitForEvent('media.closed');

    await expectWorkingAudio(room);
  });

  it('frees the floor when the server is killed during a turn', { timeout: 90_000 }, async () => {
    const serverProcess = await startServerProcess();
    onTestFinished(() => serverProcess.stop());
    const room = await createWalkieRoom(serverProcess);
    await room.member.startTalking();

    await serverProcess.restart();

    await expectWorkingAudio(room);
  });
});
