import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { RedundancyControl } from './RedundancyControl.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('keeps redundancy after one late report on either side of a pause', () => {
  const control = new RedundancyControl();
  control.addRoundTrip(100);

  control.addRoundTrip(400);
  vi.advanceTimersByTime(2000);
  control.addRoundTrip(400);

  expect(control.getRedundantFrameCount(0.15)).toBe(3);
});
