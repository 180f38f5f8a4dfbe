import { afterAll, describe, expect, it, vi } from 'vitest';

import { ActiveTurn } from './ActiveTurn.js';
import { ReplayStore } from './ReplayStore.js';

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

describe('ActiveTurn', () => {
  it('keeps at most a second of audio past the limit', () => {
    const { audio } = new ActiveTurn({ turnId: 'turn', maxDurationMs: 1000 });

    for (let index = 0; index < 500; index++) {
      audio.append({ payload: Buffer.from([0xf8]), isSilent: false, spokenAtMs: 0 });
    }

    expect(audio.durationMs).toBe(2000);
  });
});
