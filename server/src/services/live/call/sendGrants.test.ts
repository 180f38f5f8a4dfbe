import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { createNumberedFrames } from '../../../../dev/opusFrames.js';
import { RelayClient } from '../../../../dev/RelayClient.js';
import { joinCall, switchMicrophone } from '../../../../test/callActions.js';
import { SPEAKER_OFFER } from '../../../../test/createPodiumRoom.js';
import { createPremiumRoom } from '../../../../test/recordings.js';
import { startTestServer } from '../../../../test/startTestServer.js';
import { closeLiveRoom } from '../roomLifecycle.js';

const server = await startTestServer();
const { liveRooms } = server.context;
afterAll(() => server.stop());

/** Joins on a new socket. Resolves with the answer, or rejects with the server's error code. */
async function joinRoom(user, roomId, fields = {}) {
  const socket = await user.connect();
  const media = new RelayClient(SPEAKER_OFFER);
  onTestFinished(() => [media, socket].forEach(connection => connection.close()));
  const offer = { type: 'media.join', roomId, offerId: '1', offerSdp: media.createOffer() };
  const reply = await socket.request({ ...offer, ...fields });
  if (reply.type === 'error') {
    throw new Error(reply.error.code);
  }
  const answer = await socket.waitForEvent('media.answer');
  media.acceptAnswer(answer.answerSdp);
  await socket.waitForEvent('call.speakers');
  return { ...answer, socket };
}

/** Starts a conference or podium with a host, and a speaking guest who then loses the network. */
async function disconnectGuest(mode) {
  const { host, member: guest, roomId } = await createPremiumRoom(server, { mode });
  const { socket: hostSocket } = await joinRoom(host, roomId);
  const sendAsHost = type => hostSocket.request({ type, roomId });
  async function moderateGuest(action, role) {
    await host.moderateMember(roomId, action, guest, role).ok(response => response.ok);
    await liveRooms.queue.waitUntilIdle();
  }
  if (mode === 'podium') {
    await sendAsHost('stage.start');
    await moderateGuest('role', 'presenter');
  }
  const { socket, sendGrantId } = await joinRoom(guest, roomId);
  socket.close();
  await expect.poll(() => liveRooms.rooms.get(roomId).peers.has(guest.id)).toBe(false);

  const rejoinRoom = fields => joinRoom(guest, roomId, { sendGrantId, outageMs: 1000, ...fields });
  return { roomId, host, sendAsHost, moderateGuest, rejoinRoom };
}

describe('after an outage', () => {
  it.each(['conference', 'podium'])('lets devices resume in the same %s', async mode => {
    const { rejoinRoom } = await disconnectGuest(mode);

    expect((await rejoinRoom()).canResume).toBe(true);
  });

  it('keeps devices off when the podium goes on air again', async () => {
    const { rejoinRoom, sendAsHost } = await disconnectGuest('podium');

    await sendAsHost('stage.end');
    await sendAsHost('stage.start');

    expect((await rejoinRoom()).canResume).toBe(false);
  });

  it.each([
    ['a mute that was lifted', ['mute'], ['unmute']],
    ['a demotion and a new invitation', ['role', 'listener'], ['role', 'presenter']],
  ])('keeps devices off after %s', async (_name, withdrawal, restoration) => {
    const { moderateGuest, rejoinRoom } = await disconnectGuest('podium');

    await moderateGuest(...withdrawal);
    await moderateGuest(...restoration);

    expect((await rejoinRoom()).canResume).toBe(false);
  });

  it("keeps devices off after 30 s on the client's clock", async () => {
    const { rejoinRoom } = await disconnectGuest('conference');

    expect((await rejoinRoom({ outageMs: 31_000 })).canResume).toBe(false);
  });

  it("keeps devices off after 30 s on the server's clock, also if the first answer is lost", async () => {
    const { rejoinRoom } = await disconnectGuest('conference');

    server.clock.advance(31_000);

    expect([(await rejoinRoom()).canResume, (await rejoinRoom()).canResume]).toEqual([
      false,
      false,
    ]);
  });

  it("admits to the call with devices off when the room's state was lost", async () => {
    const { rejoinRoom, roomId } = await disconnectGuest('conference');

    await closeLiveRoom(server.context, roomId);

    expect((await rejoinRoom()).canResume).toBe(false);
  });

  it('does not restart a call that everyone else has left', async () => {
    const { rejoinRoom, sendAsHost } = await disconnectGuest('conference');

    await sendAsHost('media.leave');

    await expect(rejoinRoom()).rejects.toThrow('call_ended');
  });

  it('keeps devices off in a new call', async () => {
    const { host, rejoinRoom, roomId, sendAsHost } = await disconnectGuest('conference');

    await sendAsHost('media.leave');
    await joinRoom(host, roomId);

    expect((await rejoinRoom()).canResume).toBe(false);
  });
});

it('refuses a walkie listener whose room has become a conference', async () => {
  const { member, roomId } = await createPremiumRoom(server, { mode: 'conference' });

  await expect(joinRoom(member, roomId, { mode: 'walkie' })).rejects.toThrow('mode_changed');
});

it('drops the audio of a microphone that stayed on through a mute until it is switched', async () => {
  const { roomId, ...users } = await createPremiumRoom(server, { mode: 'conference' });
  const host = await joinCall(users.host, roomId);
  const member = await joinCall(users.member, roomId);
  onTestFinished(() => [host, member].forEach(participant => participant.close()));
  await switchMicrophone(member, true);
  for (const action of ['mute', 'unmute']) {
    await users.host.moderateMember(roomId, action, users.member);
    await liveRooms.queue.waitUntilIdle();
  }
  await member.media.playFrames(createNumberedFrames(20));

  await switchMicrophone(member, true);
  void member.media.playFrames(createNumberedFrames(500, 100));

  await expect.poll(() => host.frameNumbers[0]).toBeGreaterThanOrEqual(100);
});
