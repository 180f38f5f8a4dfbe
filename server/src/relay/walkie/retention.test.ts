import { afterAll, describe, expect, it, vi } from 'vitest';

import { LiveTurn } from './LiveTurn.js';
import { ReplayStore } from './ReplayStore.js';
import { TurnAudio } from './TurnAudio.js';
import { WalkieListener } from './WalkieListener.js';

vi.useFakeTimers();

afterAll(() => vi.useRealTimers());

describe('ReplayStore', () => {
  function createStore(turnIdsByRoom) {
    const store = new ReplayStore({ roomBytes: 200, totalBytes: 300 });
    for (const [roomId, turnIds] of Object.entries(turnIdsByRoom)) {
      turnIds.forEach(turnId => store.add(roomId, { turnId, sizeBytes: 100 }));
    }
    return { listTurnIds: roomId => store.list(roomId).map(turn => turn.turnId) };
  }

  it('keeps a turn for 15 minutes', () => {
    const { listTurnIds } = createStore({ a: ['1'] });

    vi.advanceTimersByTime(15 * 60_000 - 1);
    expect(listTurnIds('a')).toEqual(['1']);
    vi.advanceTimersByTime(1);
    expect(listTurnIds('a')).toEqual([]);
  });

  it('discards the oldest turn of a room over its limit', () => {
    expect(createStore({ a: ['1', '2', '3'] }).listTurnIds('a')).toEqual(['2', '3']);
  });

  it('discards the oldest turn of any room over the total limit', () => {
    const { listTurnIds } = createStore({ a: ['1', '2'], b: ['3', '4'] });

    expect(['a', 'b'].flatMap(listTurnIds)).toEqual(['2', '3', '4']);
  });
});

describe('LiveTurn', () => {
  it('refuses audio whose RTP time is more than a second past the limit', () => {
    const turn = new LiveTurn({ turnId: 'turn', maxDurationMs: 1000 });
    const payload = Buffer.from([0xf8]);

    const outputs = Array.from({ length: 500 }, (_, sequenceNumber) =>
      turn.accept({ ssrc: 1, sequenceNumber, timestamp: sequenceNumber * 960, payload }),
    );

    expect(outputs.findLast(Boolean).timestamp / 48).toBe(2000);
  });
});

describe('WalkieListener', () => {
  function queueTurn() {
    const audio = new TurnAudio('turn');
    for (let sequenceNumber = 0; sequenceNumber < 4; sequenceNumber++) {
      const timestamp = sequenceNumber * 960;
      audio.append({ ssrc: 1, sequenceNumber, timestamp, payload: Buffer.from([0xf8]) });
    }
    audio.complete();
    const listener = new WalkieListener({ emit: vi.fn() }, { roomId: 'room', userId: 'user' });
    listener.handleTurnStart(audio, true);
    const sentNumbers = [];
    const downlink = { endSpurt: vi.fn(), send: packet => sentNumbers.push(packet.sequenceNumber) };
    return { listener, downlink, sentNumbers };
  }

  it('paces a queued turn in real time', () => {
    const { listener, downlink, sentNumbers } = queueTurn();

    listener.attach(downlink);
    vi.advanceTimersByTime(30);

    expect(sentNumbers).toEqual([0, 1]);
  });

  it.each([
    [29_000, [0, 1, 2, 3]],
    [31_000, []],
  ])('sends a listener who connects after %d ms the packets %j', (delayMs, expected) => {
    const { listener, downlink, sentNumbers } = queueTurn();
    vi.advanceTimersByTime(delayMs);

    listener.attach(downlink);
    vi.advanceTimersByTime(1000);

    expect(sentNumbers).toEqual(expected);
  });

  it('starts an interrupted turn again on the next connection', () => {
    const { listener, downlink, sentNumbers } = queueTurn();
    listener.attach(downlink);
    vi.advanceTimersByTime(30);

    listener.detach();
    listener.attach(downlink);
    vi.advanceTimersByTime(1000);

    expect(sentNumbers).toEqual([0, 1, 0, 1, 2, 3]);
  });
});
