import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { createNumberedFrames, readFrameNumber } from '../../../dev/opusFrames.js';
import { RelayClient } from '../../../dev/RelayClient.js';
import { createRange, createWalkieRoom } from '../../../test/createWalkieRoom.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { connectMedia } from '../../../test/TestParticipant.js';
import { PCM_BYTES_PER_MS } from '../../relay/walkie/pcmFormat.js';

const server = await startTestServer();
afterAll(() => server.stop());

async function createRoomWithSuspendedMember(settings) {
  const room = await createWalkieRoom(server, settings);
  await room.member.socket.request({
    type: 'media.suspend',
    roomId: room.roomId,
    keepsSocket: true,
  });
  return room;
}

async function joinAgain({ socket, roomId }) {
  const media = new RelayClient();
  onTestFinished(() => media.close());
  await connectMedia(socket, roomId, media);
  return media;
}

describe('a suspended listener with an open socket', () => {
  const listListenerIds = roomId => server.context.roomRouter.runCommand('listListenerIds', roomId);

  it('gets a turn from its start after joining again', async () => {
    const { host, member } = await createRoomWithSuspendedMember();

    await host.sendTurn(createNumberedFrames(10));
    const media = await joinAgain(member);

    await expect.poll(() => media.audioFrames.map(readFrameNumber)).toEqual(createRange(10));
  });

  it('is a listener until the socket closes', async () => {
    const { roomId, host, member } = await createRoomWithSuspendedMember();
    expect(await listListenerIds(roomId)).toContain(member.user.id);

    member.close();

    await expect.poll(() => listListenerIds(roomId)).toEqual([host.user.id]);
  });

  it('stops being a listener when removed from the room', async () => {
    const { roomId, host, moderateMember } = await createRoomWithSuspendedMember();

    await moderateMember('remove');

    await expect.poll(() => listListenerIds(roomId)).toEqual([host.user.id]);
  });

  it('is told when the relay loses the room', async () => {
    const { roomId, member } = await createRoomWithSuspendedMember();

    server.context.relay.events.emit('roomLost', { roomId });

    expect(await member.socket.waitForEvent('media.closed')).toEqual({
      type: 'media.closed',
      roomId,
    });
  });

  it('is denied a room that they do not listen to', async () => {
    const { roomId, member } = await createWalkieRoom(server);
    await member.socket.request({ type: 'media.leave', roomId });

    const reply = await member.socket.request({ type: 'media.suspend', roomId, keepsSocket: true });

    expect(reply).toMatchObject({ error: { code: 'not_found' } });
  });

  it('keeps an otherwise empty room open', async () => {
    const { roomId, host, member } = await createRoomWithSuspendedMember();
    await host.socket.request({ type: 'media.leave', roomId });

    server.clock.advance(16 * 60_000);
    await member.socket.request({ type: 'receipt.sync', roomId });
    await server.context.liveRooms.queue.waitUntilIdle();

    expect(await listListenerIds(roomId)).toEqual([member.user.id]);
  });
});

describe('a captured turn', () => {
  async function takeCapturedTurn({ socket, roomId }) {
    await socket.request({ type: 'turn.request', roomId, isCaptured: true });
    return (await socket.listEvents('turn.granted')).at(-1).turnId;
  }

  function sendSeconds({ socket, roomId }, turnId, secondCount) {
    const pcmBase64 = Buffer.alloc(1000 * PCM_BYTES_PER_MS, 'speech').toString('base64');
    return Promise.all(
      createRange(secondCount).map(() =>
        socket.request({ type: 'turn.audio', roomId, turnId, pcmBase64 }),
      ),
    );
  }

  it("costs the speech's length in airtime, however fast it is sent", async () => {
    const { member } = await createRoomWithSuspendedMember();

    await sendSeconds(member, await takeCapturedTurn(member), 8);
    await member.releaseTurn();

    expect((await member.socket.waitForEvent('user.updated')).user.airtimeTodaySec).toBe(8);
  });

  it("ends when its speech reaches the room's limit", async () => {
    const { member } = await createRoomWithSuspendedMember({ turnLimitSec: 10 });

    await sendSeconds(member, await takeCapturedTurn(member), 12);

    expect(await member.socket.listEvents('turn.end')).toMatchObject([{ reason: 'time_limit' }]);
    expect(await member.socket.waitForEvent('turn.completed')).toMatchObject({
      receivedMs: 10_000,
    });
  });

  it("continues through the speaker's new media connection", async () => {
    const { member } = await createRoomWithSuspendedMember();
    const turnId = await takeCapturedTurn(member);

    await sendSeconds(member, turnId, 1);
    await joinAgain(member);
    await sendSeconds(member, turnId, 1);
    await member.releaseTurn();

    expect(await member.socket.waitForEvent('turn.completed')).toMatchObject({ receivedMs: 2000 });
  });

  it("takes no other member's speech", async () => {
    const { host, member } = await createRoomWithSuspendedMember();

    await sendSeconds(host, await takeCapturedTurn(member), 1);
    await member.releaseTurn();

    expect(await member.socket.waitForEvent('turn.completed')).toMatchObject({ receivedMs: 0 });
  });

  it('may not run 20 s ahead of real time together with earlier ones', async () => {
    const { member } = await createRoomWithSuspendedMember();
    await sendSeconds(member, await takeCapturedTurn(member), 15);
    await member.releaseTurn();

    const replies = await sendSeconds(member, await takeCapturedTurn(member), 15);

    expect(replies.at(-1)).toMatchObject({ error: { code: 'rate_limited' } });
  });
});
