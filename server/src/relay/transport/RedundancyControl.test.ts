import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { RedundancyControl } from './RedundancyControl.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('keeps redundancy after one late report on either side of a pause', () => {
  const control = new RedundancyControl();
  control.addRoundTrip(100);

  control.addRoundTrip(400);
  vi.advanceTimersByTime(2000);
  control.addRoundTrip(400);

  expect(control.getRedundantFrameCount(0.15)).toBe(4);
});

describe('a congested link', () => {
  function createCongestedControl() {
    const control = new RedundancyControl();
    for (const roundTripMs of [100, 400, 400, 400, 400, 400]) {
      control.addRoundTrip(roundTripMs);
      vi.advanceTimersByTime(100);
    }
    return control;
  }

  it('gets no redundancy while it has a queue', () => {
    expect(createCongestedControl().getRedundantFrameCount(0.15)).toBe(0);
  });

  it('gets one redundant frame after its queue has drained', () => {
    const control = createCongestedControl();

    control.addRoundTrip(100);

    expect(control.getRedundantFrameCount(0.15)).toBe(1);
  });

  it('gets the full redundancy again after 30 s', () => {
    const control = createCongestedControl();

    control.addRoundTrip(100);
    vi.advanceTimersByTime(30_000);

    expect(control.getRedundantFrameCount(0.15)).toBe(4);
  });
});
