import { afterAll, expect, it } from 'vitest';

import { createNumberedFrames } from '../../../dev/opusFrames.js';
import { RelayClient } from '../../../dev/RelayClient.js';
import { readSyntheticFrames, SyntheticCamera } from '../../../test/SyntheticCamera.js';
import { createTestRelay, TestRelayRoom } from '../../../test/TestRelayRoom.js';

const relay = createTestRelay({ RELAY_WORKER_COUNT: 2 });
relay.startWorkers();
afterAll(() => relay.stop());

const SPEAKER = { audioTrackCount: 3, videoSlotCount: 1 };
const LISTENER = { ...SPEAKER, receiveOnly: true };

/** With the host on the origin worker, the first listener goes to the edge. */
async function openRoom() {
  const room = new TestRelayRoom(relay, 'podium');
  room.allowSending('host');
  const [host, edgeListener, originListener] = await Promise.all([
    room.connect('host', SPEAKER),
    room.connect('edge', LISTENER),
    room.connect('origin', LISTENER),
  ]);
  return { room, roomId: room.roomId, host, edgeListener, originListener };
}

/** Repeats one frame until the test ends, and returns it. */
function startSpeaking(client) {
  const [frame] = createNumberedFrames(1, 7);
  void client.playFrames(Array(1000).fill(frame));
  return frame;
}

it('asks speakers for 60 ms packets', async () => {
  const { roomId } = new TestRelayRoom(relay, 'podium');
  const client = new RelayClient(SPEAKER);
  const offerSdp = client.createOffer();
  client.close();

  expect(await relay.connectPeer({ roomId, userId: 'host', offerSdp })).toContain('a=ptime:60');
});

it('forwards the speaker to listeners on both workers', async () => {
  const { host, edgeListener, originListener } = await openRoom();

  const frame = startSpeaking(host);

  expect(await relay.getStats()).toMatchObject([{ peerCount: 2 }, { peerCount: 1 }]);
  await expect.poll(() => edgeListener.audioFrames).toContainEqual(frame);
  await expect.poll(() => originListener.audioFrames).toContainEqual(frame);
});

it('forwards a listener who reconnects as a speaker', async () => {
  const { room, host, originListener } = await openRoom();
  room.allowSending('edge');

  const frame = startSpeaking(await room.connect('edge', SPEAKER));

  await expect.poll(() => host.audioFrames).toContainEqual(frame);
  await expect.poll(() => originListener.audioFrames).toContainEqual(frame);
});

it('forwards a screen to a listener on another worker', async () => {
  const { room, roomId, edgeListener } = await openRoom();
  const subscriptions = [{ slotIndex: 0, senderId: 'host', kind: 'screen', maxLayer: 0 }];
  relay.setVideoSubscriptions({ roomId, userId: 'edge', subscriptions });

  await room.connectUplink('host', 'screen', new SyntheticCamera('slides', [200_000]));

  await expect
    .poll(() => readSyntheticFrames(edgeListener.videoPackets)[0])
    .toMatchObject({ label: 'slides', isKeyFrame: true });
});

it('loses only the listeners of a killed edge worker, who can then reconnect', async () => {
  const { room, roomId, host } = await openRoom();
  const disconnections = room.collectEvents('peerDisconnected');
  const frame = startSpeaking(host);
  const [, edgeWorker] = await relay.getStats();

  process.kill(edgeWorker.pid, 'SIGKILL');

  await expect.poll(() => disconnections).toEqual([{ roomId, userId: 'edge' }]);
  const listener = await room.connect('edge', LISTENER);
  await expect.poll(() => listener.audioFrames).toContainEqual(frame);
});
