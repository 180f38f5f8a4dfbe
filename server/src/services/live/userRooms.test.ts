import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { createNumberedFrames } from '../../../dev/opusFrames.js';
import { RelayClient } from '../../../dev/RelayClient.js';
import { createRange, joinWalkieRoom } from '../../../test/createWalkieRoom.js';
import { startApnsServer } from '../../../test/startApnsServer.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { connectMedia, TestParticipant } from '../../../test/TestParticipant.js';
import { listUserListeners } from '../../repositories/channelListeners.js';

const apns = await startApnsServer();
const server = await startTestServer({
  variables: { RELAY_WORKER_COUNT: '2' },
  integrations: { pushSender: apns.pushSender },
});
afterAll(async () => {
  await server.stop();
  await apns.stop();
});

/** A supervisor listens to two rooms, each on its own worker and with its own speaker. */
async function createRooms() {
  const pttToken = randomUUID();
  const supervisor = await server.createUser({ pttToken, tier: 'pro' });
  const speakers = [];
  for (const name of ['Stage', 'Medics']) {
    const host = await server.createUser({ displayName: `${name} lead` });
    const room = await host.createRoom({ name, members: [supervisor] });
    speakers.push(await joinWalkieRoom(host, room.id));
  }
  const roomIds = speakers.map(speaker => speaker.roomId);
  const socket = await supervisor.connect();

  async function joinRoom(roomId, keptRoomIds, mode = 'walkie') {
    const media = new RelayClient();
    onTestFinished(() => media.close());
    await connectMedia(socket, roomId, media, { mode, keptRoomIds });
    return new TestParticipant(supervisor, roomId, socket, media);
  }
  const listeners = [
    await (await joinRoom(roomIds[0], [roomIds[1]])).waitUntilListed(),
    await joinRoom(roomIds[1], [roomIds[0]]),
  ];
  await speakers[1].socket.waitForEvent('room.state', event => event.listenerCount === 2);
  const listPushes = () =>
    apns.requests
      .filter(({ headers }) => headers[':path'].endsWith(pttToken))
      .map(({ payload }) => payload);
  return { supervisor, socket, roomIds, speakers, listeners, joinRoom, listPushes };
}

it('holds the turn of one room while that of another plays', async () => {
  const { socket, roomIds, speakers, listeners } = await createRooms();
  const turnIds = await Promise.all(
    speakers.map(speaker => speaker.sendTurn(createNumberedFrames(10))),
  );

  await socket.request({
    type: 'playback.gate',
    roomId: roomIds[1],
    isOpen: false,
    turnId: turnIds[1],
  });

  await expect
    .poll(() => listeners.map(listener => listener.frameNumbers))
    .toEqual([[], createRange(10)]);
});

it('does not list a held turn as missed', async () => {
  const { socket, roomIds, speakers } = await createRooms();
  await speakers[0].sendTurn(createNumberedFrames(10));
  await socket.waitForEvent('playback.pending');

  socket.send({ type: 'receipt.sync', roomId: roomIds[0] });

  expect((await socket.waitForEvent('receipt.missed')).turns).toEqual([]);
});

it('wakes a suspended phone for each of its rooms, and names room and speaker', async () => {
  const { socket, roomIds, speakers, listPushes } = await createRooms();
  socket.close();

  await speakers[0].sendTurn(createNumberedFrames(5));
  await speakers[1].sendTurn(createNumberedFrames(5));

  await expect.poll(listPushes).toEqual([
    { roomId: roomIds[0], roomName: 'Stage', speakerName: 'Stage lead' },
    { roomId: roomIds[1], roomName: 'Medics', speakerName: 'Medics lead' },
  ]);
});

it('leaves a room that a join does not keep', async () => {
  const { supervisor, roomIds, joinRoom } = await createRooms();

  await joinRoom(roomIds[0], []);

  expect(await listUserListeners(server.context.db, supervisor.id)).toMatchObject([
    { roomId: roomIds[0] },
  ]);
});

it('refuses a ninth walkie room', async () => {
  const socket = await (await server.createUser()).connect();

  const reply = await socket.request({
    type: 'media.join',
    roomId: randomUUID(),
    offerId: '1',
    offerSdp: 'v=0',
    mode: 'walkie',
    keptRoomIds: createRange(8).map(() => randomUUID()),
  });

  expect(reply).toMatchObject({ error: { code: 'invalid_request' } });
});

it("ends a user's turn when they take the floor of another room", async () => {
  const { roomIds, speakers, listeners } = await createRooms();
  await listeners[0].takeTurn();

  listeners[1].socket.send({ type: 'turn.request', roomId: roomIds[1] });

  expect(await speakers[0].socket.waitForEvent('turn.end')).toMatchObject({ reason: 'released' });
});

describe('during a call', () => {
  async function missTurn() {
    const rooms = await createRooms();
    const conference = await rooms.supervisor.createRoom({ mode: 'conference' });
    await rooms.joinRoom(conference.id, rooms.roomIds, 'conference');
    return { ...rooms, turnId: await rooms.speakers[0].sendTurn(createNumberedFrames(10)) };
  }

  it('neither plays a turn nor wakes the phone', async () => {
    const { listeners, listPushes } = await missTurn();

    expect(listeners[0].frameNumbers).toEqual([]);
    expect(listPushes()).toEqual([]);
  });

  it('counts a turn as missed', async () => {
    const { socket, roomIds, turnId } = await missTurn();

    socket.send({ type: 'receipt.sync', roomId: roomIds[0] });

    expect((await socket.waitForEvent('receipt.missed')).turns).toMatchObject([{ turnId }]);
  });
});
