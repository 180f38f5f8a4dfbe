import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createNumberedFrames, readFrameNumber } from '../../../dev/opusFrames.js';
import { RelayClient } from '../../../dev/RelayClient.js';
import { createRange, createWalkieRoom } from '../../../test/createWalkieRoom.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { RADIO_CHECK_RATE_LIMIT } from '../../realtime/handlers/radioCheck.js';
import { findUser } from '../../repositories/users.js';

const server = await startTestServer();
afterAll(() => server.stop());

async function connectNewUser() {
  return (await server.createUser()).connect();
}

async function joinCheck(socket) {
  const media = new RelayClient();
  onTestFinished(() => media.close());
  await media.connect(async offerSdp => {
    socket.send({ type: 'radioCheck.join', offerId: 'offer', offerSdp });
    return (await socket.waitForEvent('radioCheck.answer')).answerSdp;
  });
  return media;
}

async function runCheck(socket, { levelDbov, sentPacketCount = 10 } = {}) {
  const media = await joinCheck(socket);
  await media.playFrames(createNumberedFrames(10), { levelDbov });
  socket.send({ type: 'radioCheck.play', sentPacketCount });
  const { outcome } = await socket.waitForEvent('radioCheck.closed');
  return { outcome, media };
}

async function countRelayRooms() {
  return (await server.context.relay.getStats()).flatMap(worker => worker.roomIds).length;
}

it('plays the speech of a user without a room back to them', async () => {
  const { outcome, media } = await runCheck(await connectNewUser());

  expect(outcome).toBe('clear');
  // This client sends no acknowledgements, so the result can overtake the last frame.
  await expect.poll(() => media.audioFrames.map(readFrameNumber)).toEqual(createRange(10));
});

it('reports a silent microphone', async () => {
  expect(await runCheck(await connectNewUser(), { levelDbov: -100 })).toMatchObject({
    outcome: 'silent',
  });
});

it('reports speech that never arrived', async () => {
  expect(await runCheck(await connectNewUser(), { sentPacketCount: 40 })).toMatchObject({
    outcome: 'lossy',
  });
});

it('is inaudible in the room that the user listens to', async () => {
  const { host, member } = await createWalkieRoom(server);

  await runCheck(member.socket);
  await member.sendTurn(createNumberedFrames(5, 100));

  await expect.poll(() => host.frameNumbers).toEqual(createRange(5, 100));
});

it('uses no airtime', async () => {
  const user = await server.createUser();

  await runCheck(await user.connect());
  await server.context.liveRooms.writeQueue.waitUntilIdle();

  expect(await findUser(server.db, user.id)).toMatchObject({ airtimeTodayMs: 0 });
});

it("replaces the user's previous check", async () => {
  const socket = await connectNewUser();
  await joinCheck(socket);
  const roomCount = await countRelayRooms();

  await joinCheck(socket);

  expect(await countRelayRooms()).toBe(roomCount);
});

it('closes an abandoned check', async () => {
  const socket = await connectNewUser();
  await joinCheck(socket);

  server.clock.advance(35_000);

  expect(await socket.waitForEvent('radioCheck.closed')).toMatchObject({ outcome: 'aborted' });
});

it('limits the rate of checks', async () => {
  const socket = await connectNewUser();
  const event = { type: 'radioCheck.join', offerId: 'offer', offerSdp: '' };

  await Promise.all(createRange(RADIO_CHECK_RATE_LIMIT.maxCount).map(() => socket.request(event)));

  expect(await socket.request(event)).toMatchObject({ error: { code: 'rate_limited' } });
});
