import { afterEach, beforeEach, expect, it, vi } from 'vitest';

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

it('plays the unconfirmed frames of a failed connection on the next one', () => {
  const { room, numbers } = queueTurn();
  room.connect('listener', { lossRatio: 1 });
  vi.advanceTimersByTime(3000);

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
  room.replayTurns('speaker', room.listReplayableTurnIds());
  vi.advanceTimersByTime(190);

  const liveNumbers = room.sendTurn(room.connect('other'), 20);
  vi.advanceTimersByTime(2000);

  expect(speaker.playedNumbers).toEqual(numbers.toSpliced(10, 0, ...liveNumbers));
});

it('ends the replay of a user who takes the floor', () => {
  const { room, speaker, numbers } = queueTurn();
  room.replayTurns('speaker', room.listReplayableTurnIds());
  vi.advanceTimersByTime(190);

  room.sendTurn(speaker, 20);
  vi.advanceTimersByTime(2000);

  expect(speaker.playedNumbers).toEqual(numbers.slice(0, 10));
});
