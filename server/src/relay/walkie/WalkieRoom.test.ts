import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, describe, expect, it } from 'vitest';

import { createNumberedFrames, encodeTone } from '../../../dev/opusFrames.js';
import { createTestRelay, TestRelayRoom } from '../../../test/TestRelayRoom.js';
import { UdpProxy } from '../../../test/UdpProxy.js';

const relay = createTestRelay();
afterAll(() => relay.stop());

const firstFrames = createNumberedFrames(10);
const secondFrames = createNumberedFrames(5, 1000);

async function openRoom(speakerOptions = {}) {
  const room = new TestRelayRoom(relay);
  const [a, b] = await Promise.all([room.connect('a', speakerOptions), room.connect('b')]);
  return { room, roomId: room.roomId, a, b };
}

describe('live turns', () => {
  it('forwards the floor holder to everyone but the floor holder', async () => {
    const { room, a, b } = await openRoom();
    const tone = encodeTone(440, 200);

    await room.sendTurn('a', a, tone);

    await expect.poll(() => b.audioFrames).toEqual(tone);
    expect(a.audioFrames).toEqual([]);
  });

  it('drops the audio of a client without the floor', async () => {
    const { room, a, b } = await openRoom();
    const c = await room.connect('c');
    await room.startTurn('a');

    c.sendFrames(secondFrames);
    a.sendFrames(firstFrames);

    await expect.poll(() => b.audioFrames).toEqual(firstFrames);
  });

  it('keeps frames that the release overtook in their own turn', async () => {
    const { room, a, b } = await openRoom({ proxy: new UdpProxy({ delayMs: 20 }) });
    const frames = createNumberedFrames(50);

    await room.sendTurn('a', a, frames);
    await room.sendTurn('a', a, secondFrames);

    await expect.poll(() => b.audioFrames).toEqual([...frames, ...secondFrames]);
    const turnStarts = b.audioPackets.filter(packet => packet.marker);
    expect(turnStarts.map(packet => packet.payload)).toEqual([frames[0], secondFrames[0]]);
  });

  it('ends the drain of a client that keeps sending', async () => {
    const { room, a, b } = await openRoom();
    const turn = await room.startTurn('a');
    void a.playFrames(createNumberedFrames(1000));

    await relay.endTurn({ ...turn, drain: true });

    expect(b.audioFrames.length).toBeLessThan(500);
  });

  it('stops forwarding at the deadline without endTurn', async () => {
    const { room, a, b } = await openRoom();
    const c = await room.connect('c');
    await room.startTurn('a', { maxDurationMs: 1 });
    await sleep(20);
    await relay.getStats();

    await a.playFrames(firstFrames);
    await room.sendTurn('c', c, secondFrames);

    await expect.poll(() => b.audioFrames).toEqual(secondFrames);
  });

  it('reports a floor holder whose packets stop arriving', async () => {
    const proxy = new UdpProxy();
    const { room, a } = await openRoom({ proxy });
    const timeouts = room.collectEvents('turnMediaTimedOut');
    const turn = await room.startTurn('a');

    proxy.setConditions({ blackHole: true });
    void a.playFrames(createNumberedFrames(1000));

    await expect.poll(() => timeouts).toEqual([turn]);
  });

  it('has the final frames sent again that an outage took', async () => {
    const proxy = new UdpProxy();
    const { room, a, b } = await openRoom({ proxy });
    const turn = await room.startTurn('a');
    await a.playFrames(firstFrames);

    proxy.setConditions({ blackHole: true });
    await a.playFrames(secondFrames);
    proxy.setConditions({});
    await relay.endTurn({ ...turn, drain: true, sentPacketCount: a.sentPacketCount });

    await expect.poll(() => b.audioFrames).toEqual([...firstFrames, ...secondFrames]);
  });

  it('continues a turn on the new connection of its speaker', async () => {
    const { room, a, b } = await openRoom();
    await room.startTurn('a');
    await a.playFrames(firstFrames);

    (await room.connect('a')).sendFrames(secondFrames);

    await expect.poll(() => b.audioFrames).toEqual([...firstFrames, ...secondFrames]);
  });
});

describe('waking listeners', () => {
  it('plays an ended turn and its reply, whole and in order', async () => {
    const { room, a, b } = await openRoom();
    const endings = room.collectEvents('playbackEnded');
    const firstTurnId = await room.sendTurn('a', a, firstFrames, { wakingListenerIds: ['c'] });
    const secondTurnId = await room.sendTurn('b', b, secondFrames, { wakingListenerIds: ['c'] });

    const c = await room.connect('c');

    await expect.poll(() => c.audioFrames).toEqual([...firstFrames, ...secondFrames]);
    await expect
      .poll(() => endings.filter(({ userId }) => userId === 'c'))
      .toMatchObject([
        { userId: 'c', kind: 'queued', turnId: firstTurnId, hasNext: true },
        { userId: 'c', kind: 'queued', turnId: secondTurnId, hasNext: false },
      ]);
  });

  it('appends a live turn while the listener is behind', async () => {
    const { room, a, b } = await openRoom();
    const frames = createNumberedFrames(30);
    await room.sendTurn('a', a, frames, { wakingListenerIds: ['c'] });
    const c = await room.connect('c');

    await room.sendTurn('b', b, secondFrames);

    await expect.poll(() => c.audioFrames).toEqual([...frames, ...secondFrames]);
  });
});

describe('replay', () => {
  it('plays a stored turn to the requesting listener only', async () => {
    const { room, roomId, a, b } = await openRoom();
    await room.sendTurn('a', a, firstFrames);

    const sources = (await relay.listReplayableTurnIds(roomId)).map(turnId => ({ turnId }));
    relay.replayTurns({ roomId, userId: 'b', sources });

    await expect.poll(() => b.audioFrames).toEqual([...firstFrames, ...firstFrames]);
    expect(a.audioFrames).toEqual([]);
  });

  it('is interrupted by a live turn', async () => {
    const { room, roomId, a, b } = await openRoom();
    const endings = room.collectEvents('playbackEnded');
    const turnId = await room.sendTurn('b', b, createNumberedFrames(100));
    relay.replayTurns({ roomId, userId: 'b', sources: [{ turnId }] });

    await room.sendTurn('a', a, secondFrames);

    expect(endings.find(({ kind }) => kind === 'replay')).toMatchObject({
      turnId,
      isFinished: false,
    });
    await expect.poll(() => b.audioFrames).toContainEqual(secondFrames.at(-1));
  });

  it('holds no turns while it is disabled', async () => {
    const { room, roomId, a } = await openRoom();
    await room.sendTurn('a', a, firstFrames);

    relay.configureRoom({ roomId, mode: 'walkie', replayEnabled: false });
    await room.sendTurn('a', a, secondFrames);

    expect(await relay.listReplayableTurnIds(roomId)).toEqual([]);
  });
});
