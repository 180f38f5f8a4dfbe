import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { createNumberedFrames } from '../../../../dev/opusFrames.js';
import { createRange, createWalkieRoom } from '../../../../test/createWalkieRoom.js';
import { startTestServer } from '../../../../test/startTestServer.js';
import { TestParticipant } from '../../../../test/TestParticipant.js';

const server = await startTestServer();
afterAll(() => server.stop());

async function connectSpeaker() {
  const { roomId, host, member } = await createWalkieRoom(server);
  const speaker = await TestParticipant.join(member.user, roomId, { hasDataChannel: true });
  onTestFinished(() => speaker.close());
  const { dataChannel } = speaker.media;
  const replies = [];
  dataChannel.onMessage(message => replies.push(JSON.parse(message)));
  await expect.poll(() => dataChannel.isOpen()).toBe(true);
  await server.context.liveRooms.queue.waitUntilIdle();

  const sendCommand = event => dataChannel.sendMessage(JSON.stringify({ roomId, ...event }));
  function requestReply(event) {
    replies.length = 0;
    sendCommand(event);
    return vi.waitUntil(() => replies.find(reply => reply.sequence === event.sequence), 10_000);
  }
  return { roomId, host, speaker, replies, sendCommand, requestReply };
}

it('grants a turn over the media connection, and forwards its audio', async () => {
  const { host, speaker, requestReply } = await connectSpeaker();

  const reply = await requestReply({ type: 'turn.request', sequence: 1 });
  speaker.media.sendFrames(createNumberedFrames(5));

  expect(reply.turn.turnId).toBe((await host.socket.waitForEvent('turn.granted')).turnId);
  await expect.poll(() => host.frameNumbers).toEqual(createRange(5));
});

it('replies without a turn while another member has the floor', async () => {
  const { host, requestReply } = await connectSpeaker();
  await host.startTalking();

  expect(await requestReply({ type: 'turn.request', sequence: 1 })).toMatchObject({ turn: null });
});

it('passes the sentPacketCount of a release to the relay', async () => {
  const { requestReply } = await connectSpeaker();
  const endRelayTurn = vi.spyOn(server.context.relay, 'endTurn');
  await requestReply({ type: 'turn.request', sequence: 1 });

  await requestReply({ type: 'turn.end', sequence: 2, sentPacketCount: 7 });

  expect(endRelayTurn).toHaveBeenCalledWith(expect.objectContaining({ sentPacketCount: 7 }));
});

it('answers the next command after a malformed one, and after one for another room', async () => {
  const { speaker, sendCommand, requestReply } = await connectSpeaker();
  const otherRoom = await speaker.user.createRoom();

  speaker.media.dataChannel.sendMessage('{');
  sendCommand({ type: 'turn.request', roomId: otherRoom.id, sequence: 9 });

  expect((await requestReply({ type: 'turn.request', sequence: 1 })).turn).not.toBeNull();
});

it('answers at most 50 messages a second', async () => {
  const { replies, sendCommand } = await connectSpeaker();
  const startMs = performance.now();

  createRange(500).forEach(() => sendCommand({ type: 'turn.end', sequence: 1 }));
  await vi.waitUntil(() => {
    sendCommand({ type: 'turn.end', sequence: 2 });
    return replies.some(reply => reply.sequence === 2);
  }, 10_000);

  expect(replies.length).toBeLessThanOrEqual(50 * Math.ceil((performance.now() - startMs) / 1000));
});
