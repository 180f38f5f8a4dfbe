import { afterAll, expect, it, onTestFinished } from 'vitest';

import { RelayClient } from '../../dev/RelayClient.js';
import { createPodiumRoom, LISTENER_OFFER, SPEAKER_OFFER } from '../../test/createPodiumRoom.js';
import { startTestServer } from '../../test/startTestServer.js';
import { JoinLimiter } from './JoinLimiter.js';

const server = await startTestServer();
afterAll(() => server.stop());

const completeJoin = () => Promise.resolve();

function createJoinEvent(roomId, offerOptions = LISTENER_OFFER) {
  const client = new RelayClient(offerOptions);
  onTestFinished(() => client.close());
  return { type: 'media.join', roomId, offerId: 'offer-1', offerSdp: client.createOffer() };
}

/** Returns a limiter with 100 pending joins in `room-1`. */
function createFullLimiter() {
  const limiter = new JoinLimiter(server.clock);
  const event = createJoinEvent('room-1');
  let rejectJoins;
  const pendingJoin = new Promise((_resolve, reject) => (rejectJoins = reject));
  const joins = Array.from({ length: 100 }, () => limiter.run(event, () => pendingJoin));
  async function failJoins() {
    rejectJoins(new Error('The join failed'));
    await Promise.allSettled(joins);
  }
  return { limiter, failJoins };
}

it('refuses a listener while 100 joins are pending', async () => {
  const { limiter } = createFullLimiter();

  await expect(limiter.run(createJoinEvent('room-1'), completeJoin)).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

it.each([
  ['a speaker', 'room-1', SPEAKER_OFFER],
  ['a listener of another room', 'room-2', LISTENER_OFFER],
])('admits %s in spite of the backlog', async (_title, roomId, offerOptions) => {
  const { limiter } = createFullLimiter();

  await expect(
    limiter.run(createJoinEvent(roomId, offerOptions), completeJoin),
  ).resolves.toBeUndefined();
});

it('admits a listener once the pending joins have failed', async () => {
  const { failJoins, limiter } = createFullLimiter();

  await failJoins();

  await expect(limiter.run(createJoinEvent('room-1'), completeJoin)).resolves.toBeUndefined();
});

async function connectTwoListeners() {
  const { listener, otherListener, roomId } = await createPodiumRoom(server);
  return { roomId, socket: await listener.connect(), otherSocket: await otherListener.connect() };
}

it("counts one user's repeated media.join as one pending join", async () => {
  const { otherSocket, roomId, socket } = await connectTwoListeners();
  for (let count = 0; count < 300; count++) {
    otherSocket.send({ type: 'media.join', roomId, offerId: 'offer-1', offerSdp: '' });
  }
  await otherSocket.request({ type: 'connection.ping' });

  expect((await socket.request(createJoinEvent(roomId))).type).toBe('ack');
});

it("refuses a listener's media.join while another has been pending for more than 2 s", async () => {
  const { otherSocket, roomId, socket } = await connectTwoListeners();
  void server.context.liveRooms.queue.run(roomId, () => new Promise(onTestFinished));
  otherSocket.send(createJoinEvent(roomId));
  await otherSocket.request({ type: 'connection.ping' });

  server.clock.advance(2001);

  expect((await socket.request(createJoinEvent(roomId))).error.code).toBe('rate_limited');
});
