import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { parse } from 'sdp-transform';
import { afterAll, expect, it } from 'vitest';

import { createNumberedFrames } from '../../dev/opusFrames.js';
import { RelayClient } from '../../dev/RelayClient.js';
import { createTestRelay, TestRelayRoom } from '../../test/TestRelayRoom.js';
import { EXTENSION_URIS } from './transport/extensionUris.js';
import { applyPublicAddress } from './transport/sdp.js';
import { createWorkerSettings } from './workerSettings.js';

const relay = createTestRelay();
afterAll(() => relay.stop());

const frames = createNumberedFrames(5);

function createOffer(options = {}) {
  const client = new RelayClient(options);
  const offerSdp = client.createOffer();
  client.close();
  return offerSdp;
}

it('accepts the extension without which libwebrtc acknowledges no walkie audio', async () => {
  const { roomId } = new TestRelayRoom(relay);
  const extensionLine = `a=extmap:3 ${EXTENSION_URIS.transportSequence}\r\n`;

  const answerSdp = await relay.connectPeer({
    roomId,
    userId: 'a',
    offerSdp: createOffer() + extensionLine,
  });

  expect(answerSdp).toContain(extensionLine);
});

it.each([
  ['is empty', ''],
  ['is not SDP', 'hello\nm=\na=:'],
  ['is too long', createOffer() + 'a=padding\r\n'.repeat(12_000)],
  ['lacks Opus', createOffer().replace(/opus/i, 'PCMU')],
  ['lacks a fingerprint', createOffer().replace(/a=fingerprint.*\r\n/, '')],
  ['lacks ICE credentials', createOffer().replace(/a=ice-pwd.*\r\n/, '')],
  ['has the m-lines of another mode', createOffer({ audioTrackCount: 3 })],
])('rejects an offer that %s, and keeps the existing peer', async (_name, offerSdp) => {
  const room = new TestRelayRoom(relay);
  await room.connect('a');

  await expect(
    relay.connectPeer({ roomId: room.roomId, userId: 'a', offerSdp }),
  ).rejects.toMatchObject({ name: 'ApiError', code: 'invalid_request' });
  expect(await relay.getStats()).toMatchObject([{ peerCount: 1 }]);
});

it('answers with a 64-bit ICE username fragment, so that peers on one port do not collide', async () => {
  const { roomId } = new TestRelayRoom(relay);

  const answerSdp = await relay.connectPeer({ roomId, userId: 'a', offerSdp: createOffer() });

  expect(answerSdp).toMatch(/^a=ice-ufrag:[0-9a-f]{16}$/m);
});

it('ignores malformed RTP and RTCP', async () => {
  const room = new TestRelayRoom(relay);
  const [a, b] = await Promise.all([room.connect('a'), room.connect('b')]);
  await room.startTurn('a');

  a.sendPacket(Buffer.from('806f00010000000000000007', 'hex'));
  a.sendPacket(Buffer.from('a06f00020000000000000007f8ff', 'hex'));
  for (const header of ['81c8ffff', '9fc90001', '81cd0002', '81cdffff', '81ce0000']) {
    a.sendPacket(Buffer.concat([Buffer.from(header, 'hex'), randomBytes(12)]));
  }
  a.sendFrames(frames);

  await expect.poll(() => b.audioFrames).toEqual(frames);
});

it('reports a disconnection only when the client closed the connection', async () => {
  const room = new TestRelayRoom(relay);
  const disconnections = room.collectEvents('peerDisconnected');
  const a = await room.connect('a', { hasDataChannel: true });
  await expect.poll(() => a.dataChannel.isOpen()).toBe(true);
  await room.connect('b');
  await expect.poll(() => relay.getStats()).toMatchObject([{ peerCount: 2 }]);

  await room.connect('b');
  relay.disconnectPeer({ roomId: room.roomId, userId: 'b' });
  await relay.getStats();
  a.close();

  await expect.poll(() => disconnections).toEqual([{ roomId: room.roomId, userId: 'a' }]);
});

it('reports the rooms of a killed worker and serves them again', async () => {
  const room = new TestRelayRoom(relay);
  const { roomId } = room;
  const losses = room.collectEvents('roomLost');
  const turn = await room.startTurn('a');
  const [{ pid }] = await relay.getStats();

  process.kill(pid, 'SIGKILL');
  await relay.endTurn({ ...turn, drain: true });

  await expect.poll(() => losses).toEqual([{ roomId }]);
  relay.configureRoom({ roomId, mode: 'walkie', replayEnabled: true });
  const [a, b] = await Promise.all([room.connect('a'), room.connect('b')]);
  await room.sendTurn('a', a, frames);
  await expect.poll(() => b.audioFrames).toEqual(frames);
});

it('ends its workers when the server process is killed', async () => {
  const script = fileURLToPath(new URL('../../test/relayProcess.ts', import.meta.url));
  const server = spawn(process.execPath, ['--import', 'tsx', script]);
  await once(server.stdout, 'data');

  server.kill('SIGKILL');

  // The worker shares this pipe, so it ends only when both processes have exited.
  server.stderr.resume();
  await expect.poll(() => server.stderr.readableEnded).toBe(true);
});

it("spreads a worker's connections over 10 ports", async () => {
  const { roomId } = new TestRelayRoom(relay);

  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      relay.connectPeer({ roomId, userId: `user-${index}`, offerSdp: createOffer() }),
    ),
  );

  expect(new Set(answers.map(sdp => parse(sdp).media[0].candidates[0].port)).size).toBe(10);
});

it('gives the second worker the 10 ports after those of the first', () => {
  const { portRanges } = createWorkerSettings({ RELAY_FIRST_PORT: 40_000 }, 1);

  expect([portRanges[0], portRanges.at(-1)]).toEqual([
    { portRangeBegin: 40_010, portRangeEnd: 40_010 },
    { portRangeBegin: 40_019, portRangeEnd: 40_019 },
  ]);
});

it('advertises the public address in place of its own', () => {
  const sdp = applyPublicAddress(createOffer(), '192.0.2.1');

  expect(sdp.match(/^a=candidate.*/gm)).toEqual([expect.stringContaining(' 192.0.2.1 ')]);
});
