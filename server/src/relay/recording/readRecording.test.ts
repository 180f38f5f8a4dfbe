import { appendFile, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createNumberedFrames } from '../../../dev/opusFrames.js';
import { createTestRelay, TestRelayRoom } from '../../../test/TestRelayRoom.js';
import { UdpProxy } from '../../../test/UdpProxy.js';
import { encodeRecord } from './packetFile.js';
import { readRecording } from './readRecording.js';

const relay = createTestRelay();
afterAll(() => relay.stop());

const frames = createNumberedFrames(3);

async function startRecording(mode = 'walkie') {
  const directory = await mkdtemp(path.join(tmpdir(), 'squelch-recording-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  const room = new TestRelayRoom(relay, mode);
  const [a, b] = await Promise.all([room.connect('a'), room.connect('b')]);
  await relay.startRecording({ roomId: room.roomId, directory, offsetMs: 0 });
  return { room, roomId: room.roomId, directory, a, b };
}

async function readPackets(directory) {
  const packets = [];
  for await (const packet of readRecording(directory)) {
    packets.push(packet);
  }
  return packets;
}

it('yields the packets of all speakers in time order', async () => {
  const { room, roomId, directory, a, b } = await startRecording();

  await room.sendTurn('a', a, frames);
  await room.sendTurn('b', b, frames);
  await room.sendTurn('a', a, frames);
  await relay.stopRecording(roomId);

  const packets = await readPackets(directory);
  expect(packets.map(packet => packet.speakerId).join('')).toBe('aaabbbaaa');
});

it('spaces packets by RTP time within a turn, and by the clock between turns', async () => {
  const { room, roomId, directory, a } = await startRecording();

  await room.sendTurn('a', a, frames);
  await sleep(200);
  await room.sendTurn('a', a, frames);
  await relay.stopRecording(roomId);

  const packets = await readPackets(directory);
  const offsetsMs = packets.map(packet => (packet.offsetSamples - packets[0].offsetSamples) / 48);
  expect(offsetsMs.slice(0, 3)).toEqual([0, 20, 40]);
  expect(offsetsMs[3]).toBeGreaterThan(200);
});

it('holds the repaired packets of an outage, at the time at which they were spoken', async () => {
  const { room, directory } = await startRecording();
  const proxy = new UdpProxy();
  const speaker = await room.connect('c', { proxy });
  const turnFrames = createNumberedFrames(70);
  await room.startTurn('c');

  await speaker.playFrames(turnFrames.slice(0, 5));
  proxy.setConditions({ blackHole: true });
  await speaker.playFrames(turnFrames.slice(5, 65));
  proxy.setConditions({});
  await speaker.playFrames(turnFrames.slice(65));

  await expect
    .poll(() => readPackets(directory))
    .toMatchObject(turnFrames.map(payload => ({ payload })));
  const packets = await readPackets(directory);
  expect((packets[69].offsetSamples - packets[0].offsetSamples) / 48).toBeCloseTo(69 * 20, 0);
});

it('leaves out a muted conference member', async () => {
  const { room, directory, a, b } = await startRecording('conference');
  room.allowSending('a');
  await relay.getStats();

  await b.playFrames(frames);
  a.sendFrames(frames);

  await expect
    .poll(() => readPackets(directory))
    .toMatchObject(frames.map(payload => ({ speakerId: 'a', payload })));
});

it('continues in a directory whose last record was cut off', async () => {
  const { room, roomId, directory, a } = await startRecording();
  await room.sendTurn('a', a, frames);
  await relay.stopRecording(roomId);
  const [fileName] = await readdir(directory);
  await appendFile(path.join(directory, fileName), encodeRecord(0, frames[0]).subarray(0, -1));

  await relay.startRecording({ roomId, directory, offsetMs: 60_000 });
  await room.sendTurn('a', a, frames);
  await relay.stopRecording(roomId);

  const packets = await readPackets(directory);
  expect(packets.map(packet => packet.payload)).toEqual([...frames, ...frames]);
  expect(packets[3].offsetSamples).toBeGreaterThanOrEqual(60_000 * 48);
});

it('reports a failed write and keeps forwarding', async () => {
  const { room, roomId, directory, a, b } = await startRecording();
  const failures = room.collectEvents('recordingFailed');
  await rm(directory, { recursive: true });

  await room.sendTurn('a', a, frames);

  await expect.poll(() => failures).toEqual([{ roomId, isDiskFull: false }]);
  await expect.poll(() => b.audioFrames).toEqual(frames);
});
