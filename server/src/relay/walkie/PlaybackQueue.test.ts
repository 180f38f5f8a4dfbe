import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { SimulatedWalkieRoom } from '../../../test/SimulatedWalkieRoom.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function queueTurn() {
  const room = new SimulatedWalkieRoom();
  const speaker = room.connect('speaker');
  const numbers = room.sendTurn(speaker, 50, { wakingListenerIds: ['listener'] });
  return { room, speaker, numbers };
}

it('paces a queued turn in real time', () => {
  const listener = queueTurn().room.connect('listener');

  vi.advanceTimersByTime(90);

  expect(listener.relayPackets).toHaveLength(5);
});

it.each([
  [28_000, 50],
  [30_000, 0],
])('plays a listener who connects after %d ms %d frames', (delayMs, expectedCount) => {
  const { room } = queueTurn();
  vi.advanceTimersByTime(delayMs);

  const listener = room.connect('listener');
  vi.advanceTimersByTime(2000);

  expect(listener.playedNumbers).toHaveLength(expectedCount);
});

it('continues on a new connection after the last frame that reached the previous one', () => {
  const { room, numbers } = queueTurn();
  const previousListener = room.connect('listener');
  vi.advanceTimersByTime(290);
  previousListener.conditions.lossRatio = 1;
  vi.advanceTimersByTime(3000);

  const listener = room.connect('listener');
  vi.advanceTimersByTime(2000);

  expect([...previousListener.playedNumbers, ...listener.playedNumbers]).toEqual(numbers);
});

it('repeats nothing to a phone that received frames but could not acknowledge them', () => {
  const { room, numbers } = queueTurn();
  const previousListener = room.connect('listener', { uplinkOutages: [[0, Infinity]] });
  vi.advanceTimersByTime(3000);

  const listener = room.connect('listener');
  vi.advanceTimersByTime(2000);

  expect(previousListener.playedNumbers).not.toEqual([]);
  expect([...previousListener.playedNumbers, ...listener.playedNumbers]).toEqual(numbers);
});

it.each([
  [
    'its first acknowledgements were lost',
    { uplinkOutages: [[0, 1500]], outages: [[1800, Infinity]] },
  ],
  [
    'only probes arrived at its end',
    { uplinkOutages: [[1500, Infinity]], outages: [[1500, 3000]] },
  ],
])('does not count the lost frames of a connection as heard if %s', (_name, conditions) => {
  const { room } = queueTurn();
  const previousListener = room.connect('listener', conditions);
  vi.advanceTimersByTime(3000);

  const listener = room.connect('listener');
  vi.advanceTimersByTime(2000);

  const playedCount = previousListener.playedNumbers.length + listener.playedNumbers.length;
  expect(room.listEvents('playbackEnded').at(-1).deliveredMs).toBeLessThanOrEqual(20 * playedCount);
});

it('plays a turn whole on a new connection if the previous one confirmed none of it', () => {
  const { room, numbers } = queueTurn();
  room.connect('listener', { lossRatio: 1 });
  vi.advanceTimersByTime(3000);

  const listener = room.connect('listener');
  vi.advanceTimersByTime(2000);

  expect(listener.playedNumbers).toEqual(numbers);
});

it('keeps a turn for a phone that was suspended with its connection open', () => {
  const room = new SimulatedWalkieRoom();
  room.connect('listener', { lossRatio: 1 });
  const numbers = room.sendTurn(room.connect('speaker'), 50, { wakingListenerIds: ['listener'] });
  vi.advanceTimersByTime(25_000);

  const listener = room.connect('listener');
  vi.advanceTimersByTime(2000);

  expect(listener.playedNumbers).toEqual(numbers);
});

it('plays nothing to a user who stopped listening and came back', () => {
  const { room } = queueTurn();

  room.clearPlaybackQueue('listener');
  const listener = room.connect('listener');
  vi.advanceTimersByTime(2000);

  expect(listener.playedNumbers).toEqual([]);
});

it('resumes a replay after the live turn that interrupted it', () => {
  const { room, speaker, numbers } = queueTurn();
  room.replayTurns(
    'speaker',
    room.listReplayableTurnIds().map(turnId => ({ turnId })),
  );
  vi.advanceTimersByTime(190);

  const liveNumbers = room.sendTurn(room.connect('other'), 20);
  vi.advanceTimersByTime(2000);

  expect(speaker.playedNumbers).toEqual(numbers.toSpliced(10, 0, ...liveNumbers));
});

it('ends the replay of a user who takes the floor', () => {
  const { room, speaker, numbers } = queueTurn();
  room.replayTurns(
    'speaker',
    room.listReplayableTurnIds().map(turnId => ({ turnId })),
  );
  vi.advanceTimersByTime(190);

  room.sendTurn(speaker, 20);
  vi.advanceTimersByTime(2000);

  expect(speaker.playedNumbers).toEqual(numbers.slice(0, 10));
});

it('resumes a turn after the emergency that interrupted it', () => {
  const { room, speaker, numbers } = queueTurn();
  const listener = room.connect('listener');
  vi.advanceTimersByTime(190);

  const emergencyNumbers = room.sendTurn(speaker, 20, { isEmergency: true });
  vi.advanceTimersByTime(2000);

  expect(listener.playedNumbers).toEqual(numbers.toSpliced(10, 0, ...emergencyNumbers));
});

it('reports the end of an announced turn that is stopped before its first frame', () => {
  const { room } = queueTurn();
  const grant = { turnId: 'next', speakerId: 'speaker', maxDurationMs: 10_000 };
  room.startTurn({ ...grant, wakingListenerIds: ['listener'] });
  room.connect('listener');
  vi.advanceTimersByTime(2000);

  room.setPlaybackGate('listener', { isOpen: false });

  expect(room.listEvents('playbackEnded')).toMatchObject([
    { turnId: 'turn-0', hasNext: true },
    { turnId: 'next', hasNext: false },
  ]);
});

describe('behind a closed gate', () => {
  function holdTurns(...turnOptions) {
    const room = new SimulatedWalkieRoom();
    const speaker = room.connect('speaker');
    const listener = room.connect('listener');
    function setGate(gate, durationMs) {
      room.setPlaybackGate('listener', gate);
      vi.advanceTimersByTime(durationMs);
    }
    setGate({ isOpen: false }, 0);
    const turns = turnOptions.map(options => room.sendTurn(speaker, 50, options));
    return { room, listener, turns, setGate };
  }

  it('reports the first turn and sends nothing', () => {
    const { room, listener } = holdTurns({}, {});

    expect(room.listEvents('pendingTurnChanged')).toMatchObject([
      { userId: 'listener', turn: { turnId: 'turn-0', priority: 'normal' } },
    ]);
    expect(listener.relayPackets).toEqual([]);
  });

  it('plays only the turn that the gate names, from its first frame', () => {
    const { listener, turns, setGate } = holdTurns({}, {});

    setGate({ isOpen: false, turnId: 'turn-0' }, 5000);

    expect(listener.playedNumbers).toEqual(turns[0]);
  });

  it('continues a turn from where the gate closed on it', () => {
    const { listener, turns, setGate } = holdTurns({});
    setGate({ isOpen: true }, 190);

    setGate({ isOpen: false }, 2000);
    expect(listener.playedNumbers).toEqual(turns[0].slice(0, 10));

    setGate({ isOpen: true }, 2000);
    expect(listener.playedNumbers).toEqual(turns[0]);
  });

  it('loses nothing to an outage during which the gate closed', () => {
    const { listener, turns, setGate } = holdTurns({});
    setGate({ isOpen: true }, 190);
    listener.conditions.lossRatio = 1;
    vi.advanceTimersByTime(1000);

    setGate({ isOpen: false }, 1000);
    listener.conditions.lossRatio = 0;
    setGate({ isOpen: true }, 2000);

    expect(listener.playedNumbers).toEqual(turns[0]);
  });

  it('loses nothing to an outage during which an emergency began and the gate closed', () => {
    const { room, listener, turns, setGate } = holdTurns({});
    setGate({ isOpen: true }, 190);
    listener.conditions.lossRatio = 1;
    vi.advanceTimersByTime(1000);
    const emergency = { turnId: 'emergency', speakerId: 'speaker', isEmergency: true };
    room.startTurn({ ...emergency, maxDurationMs: 10_000, wakingListenerIds: [] });

    setGate({ isOpen: false }, 1000);
    listener.conditions.lossRatio = 0;
    setGate({ isOpen: true }, 15_000);

    expect(listener.playedNumbers).toEqual(turns[0]);
  });

  it('reports a turn that has waited for a minute instead of playing it', () => {
    const { room, listener, setGate } = holdTurns({});
    vi.advanceTimersByTime(60_000);

    setGate({ isOpen: true }, 2000);

    expect(listener.playedNumbers).toEqual([]);
    expect(room.listEvents('backlogExpired')).toEqual([{ roomId: 'room', userId: 'listener' }]);
  });

  it('keeps an emergency for longer than a minute', () => {
    const { listener, turns, setGate } = holdTurns({ isEmergency: true });
    vi.advanceTimersByTime(60_000);

    setGate({ isOpen: true }, 2000);

    expect(listener.playedNumbers).toEqual(turns[0]);
  });

  it.each([0, 45_000])('plays a turn that has waited %d ms on a new connection', waitedMs => {
    const { room, turns } = holdTurns({});
    vi.advanceTimersByTime(waitedMs);

    const listener = room.connect('listener');
    vi.advanceTimersByTime(2000);

    expect(listener.playedNumbers).toEqual(turns[0]);
  });
});
