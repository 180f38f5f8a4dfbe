import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, expect, it, onTestFinished } from 'vitest';

import { joinCall } from '../../../test/callActions.js';
import { createPremiumRoom, startRecording } from '../../../test/recordings.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { TestParticipant } from '../../../test/TestParticipant.js';
import { closeLiveRoom } from './roomLifecycle.js';

const server = await startTestServer();
const { liveRooms } = server.context;
afterAll(() => server.stop());

async function startRecordedRoom(mode) {
  const { host, member, roomId } = await createPremiumRoom(server, { mode });
  const joinRoom = user =>
    mode === 'walkie' ? TestParticipant.join(user, roomId) : joinCall(user, roomId);
  const participants = await Promise.all([host, member].map(joinRoom));
  const closeConnections = () => participants.forEach(participant => participant.close());
  onTestFinished(closeConnections);
  await startRecording(host, roomId);

  return {
    roomId,
    participants,
    isRecorded: async () => (await host.get(`/rooms/${roomId}`)).body.recordingStartedAt !== null,
    async dropEveryone() {
      closeConnections();
      await expect.poll(() => liveRooms.rooms.get(roomId).peers.size).toBe(0);
    },
  };
}

const leaveMedia = ({ socket, roomId }) => socket.request({ type: 'media.leave', roomId });

async function advanceClock(durationMs) {
  server.clock.advance(durationMs);
  await sleep(10);
  await liveRooms.queue.waitUntilIdle();
}

it('keeps recording a call in which one person remains', async () => {
  const { isRecorded, participants } = await startRecordedRoom('conference');

  await leaveMedia(participants[0]);
  await advanceClock(31_000);

  expect(await isRecorded()).toBe(true);
});

it('stops recording when the last person leaves a call', async () => {
  const { isRecorded, participants } = await startRecordedRoom('conference');

  await Promise.all(participants.map(leaveMedia));

  expect(await isRecorded()).toBe(false);
});

it.each([
  ['keeps recording a call through a short outage', 'conference', 10_000, true],
  ['stops recording a call to which nobody returns', 'conference', 31_000, false],
  ['keeps recording a walkie room whose listeners have no signal', 'walkie', 31_000, true],
])('%s', async (_name, mode, outageMs, expectedIsRecorded) => {
  const { dropEveryone, isRecorded } = await startRecordedRoom(mode);

  await dropEveryone();
  await advanceClock(outageMs);

  expect(await isRecorded()).toBe(expectedIsRecorded);
});

it.each(['walkie', 'podium'])('stops recording a %s room that everyone has left', async mode => {
  const { isRecorded, participants } = await startRecordedRoom(mode);

  await Promise.all(participants.map(leaveMedia));
  await advanceClock(31_000);

  expect(await isRecorded()).toBe(false);
});

it("stops recording a call to which nobody returns after the room's state was lost", async () => {
  const { isRecorded, roomId } = await startRecordedRoom('conference');
  await closeLiveRoom(server.context, roomId);
  await advanceClock(300_000);

  await server.runJob('watchRecordedRooms');
  await advanceClock(31_000);

  expect(await isRecorded()).toBe(false);
});
