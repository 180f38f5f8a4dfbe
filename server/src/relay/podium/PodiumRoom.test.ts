import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { createNumberedFrames } from '../../../dev/opusFrames.js';
import { RelayClient } from '../../../dev/RelayClient.js';
import { readSyntheticFrames, SyntheticCamera } from '../../../test/SyntheticCamera.js';
import { createTestRelay, TestRelayRoom } from '../../../test/TestRelayRoom.js';

const relay = createTestRelay({ RELAY_EDGE_WORKER_COUNT: 2 });
relay.startWorkers();
afterAll(() => relay.stop());

const SPEAKER = { audioTrackCount: 3, videoSlotCount: 1 };
const LISTENER = { ...SPEAKER, receiveOnly: true };

/** Each listener is on an edge worker of their own. */
async function openRoom() {
  const room = new TestRelayRoom(relay, 'podium');
  room.allowSending('host');
  const [host, firstListener, secondListener] = await Promise.all([
    room.connect('host', SPEAKER),
    room.connect('first', LISTENER),
    room.connect('second', LISTENER),
  ]);
  return { room, roomId: room.roomId, host, firstListener, secondListener };
}

/** Repeats one frame for 60 s, the timeout of a test, and returns it. */
function startSpeaking(client) {
  const [frame] = createNumberedFrames(1, 7);
  void client.playFrames(Array(3000).fill(frame));
  return frame;
}

it('asks speakers for 60 ms packets', async () => {
  const { roomId } = new TestRelayRoom(relay, 'podium');
  const client = new RelayClient(SPEAKER);
  const offerSdp = client.createOffer();
  client.close();

  expect(await relay.connectPeer({ roomId, userId: 'host', offerSdp })).toContain('a=ptime:60');
});

it("keeps listeners off the speakers' worker", async () => {
  const { room } = await openRoom();

  await Promise.all([room.connect('third', LISTENER), room.connect('fourth', LISTENER)]);

  expect((await relay.getStats()).map(worker => worker.peerCount)).toEqual([1, 2, 2]);
});

it('forwards the speaker to listeners on both edges', async () => {
  const { host, firstListener, secondListener } = await openRoom();

  const frame = startSpeaking(host);

  await expect.poll(() => firstListener.audioFrames).toContainEqual(frame);
  await expect.poll(() => secondListener.audioFrames).toContainEqual(frame);
});

it('forwards a listener who reconnects as a speaker', async () => {
  const { room, host, secondListener } = await openRoom();
  room.allowSending('first');

  const frame = startSpeaking(await room.connect('first', SPEAKER));

  await expect.poll(() => host.audioFrames).toContainEqual(frame);
  await expect.poll(() => secondListener.audioFrames).toContainEqual(frame);
});

it('forwards a screen to a listener', async () => {
  const { room, roomId, firstListener } = await openRoom();
  const subscriptions = [{ slotIndex: 0, senderId: 'host', kind: 'screen', maxLayer: 0 }];
  relay.setVideoSubscriptions({ roomId, userId: 'first', subscriptions });

  await room.connectUplink('host', 'screen', new SyntheticCamera('slides', [200_000]));

  await expect
    .poll(() => readSyntheticFrames(firstListener.videoPackets)[0])
    .toMatchObject({ label: 'slides', isKeyFrame: true });
});

it('refuses listeners for as long as the edge cannot reach the origin', async () => {
  const socketDirectory = path.join(tmpdir(), randomUUID().slice(0, 8));
  const ownRelay = createTestRelay();
  vi.stubEnv('TMPDIR', socketDirectory);
  ownRelay.startWorkers();
  vi.unstubAllEnvs();
  onTestFinished(async () => {
    await ownRelay.stop();
    await rm(socketDirectory, { recursive: true });
  });
  const room = new TestRelayRoom(ownRelay, 'podium');

  await expect(room.connect('first', LISTENER)).rejects.toThrow('ENOENT');
  await mkdir(socketDirectory);
  expect((await room.connect('first', LISTENER)).isConnected).toBe(true);
});

it('loses only the listeners of a killed edge worker, who can then reconnect', async () => {
  const { room, roomId, host } = await openRoom();
  const disconnections = room.collectEvents('peerDisconnected');
  const frame = startSpeaking(host);
  const [, edgeWorker] = await relay.getStats();

  process.kill(edgeWorker.pid, 'SIGKILL');

  await expect.poll(() => disconnections).toEqual([{ roomId, userId: 'first' }]);
  const listener = await room.connect('first', LISTENER);
  await expect.poll(() => listener.audioFrames).toContainEqual(frame);
});
