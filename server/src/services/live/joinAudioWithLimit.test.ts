import { afterAll, expect, it, onTestFinished } from 'vitest';

import { RelayClient } from '../../../dev/RelayClient.js';
import { createPodiumRoom, LISTENER_OFFER, SPEAKER_OFFER } from '../../../test/createPodiumRoom.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { joinAudioWithLimit, MAX_PENDING_JOIN_COUNT } from './joinAudioWithLimit.js';

const server = await startTestServer();
afterAll(() => server.stop());

function createJoinEvent(roomId, offerOptions) {
  const client = new RelayClient(offerOptions);
  onTestFinished(() => client.close());
  return { type: 'media.join', roomId, offerId: 'offer-1', offerSdp: client.createOffer() };
}

/** Blocks the room's queue and fills it with joins, which fail when `drainBacklog` is called. */
async function createBackloggedRoom() {
  const podium = await createPodiumRoom(server);
  const { otherListener, roomId } = podium;
  let unblockQueue;
  const unblocked = new Promise(resolve => (unblockQueue = resolve));
  void server.context.liveRooms.queue.run(roomId, () => unblocked);
  const joins = Array.from({ length: MAX_PENDING_JOIN_COUNT }, () =>
    joinAudioWithLimit(server.context, otherListener.id, { roomId, offerSdp: '' }),
  );
  async function drainBacklog() {
    unblockQueue();
    await Promise.allSettled(joins);
  }
  onTestFinished(drainBacklog);
  return { ...podium, drainBacklog };
}

it('refuses a listener while the room has a backlog', async () => {
  const { listener, roomId } = await createBackloggedRoom();
  const socket = await listener.connect();

  const reply = await socket.request(createJoinEvent(roomId, LISTENER_OFFER));

  expect(reply.error.code).toBe('rate_limited');
});

it('admits a listener once the backlog has drained', async () => {
  const { drainBacklog, listener, roomId } = await createBackloggedRoom();
  const socket = await listener.connect();

  await drainBacklog();

  expect((await socket.request(createJoinEvent(roomId, LISTENER_OFFER))).type).toBe('ack');
});

it('queues the host in spite of the backlog', async () => {
  const { drainBacklog, host, roomId } = await createBackloggedRoom();

  const join = joinAudioWithLimit(server.context, host.id, createJoinEvent(roomId, SPEAKER_OFFER));
  await drainBacklog();

  await expect(join).resolves.toBeUndefined();
});

it('admits a listener to another room during the backlog', async () => {
  await createBackloggedRoom();
  const { listener, roomId } = await createPodiumRoom(server);
  const socket = await listener.connect();

  expect((await socket.request(createJoinEvent(roomId, LISTENER_OFFER))).type).toBe('ack');
});
