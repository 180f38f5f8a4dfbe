import { expect, it } from 'vitest';

import { ArrivalPattern } from './ArrivalPattern.js';

const STEADY_ARRIVALS_MS = Array.from({ length: 51 }, (_, index) => 20 * index);

it.each([
  ['a steady link', 30, STEADY_ARRIVALS_MS, 1010],
  ['a link that has paused for 60 ms', 90, [...STEADY_ARRIVALS_MS, 1060, 1080], 1090],
  ['a link that is stalled at the release', 120, STEADY_ARRIVALS_MS, 1200],
  ['a turn that is too short to judge', 120, [0, 20, 40], 50],
  ['a turn whose first packet is still in flight', 120, [], 1000],
])('gives %s an idle timeout of %d ms', (_name, expected, arrivalsMs, releasedAtMs) => {
  const pattern = new ArrivalPattern();

  arrivalsMs.forEach(arrivalMs => pattern.addArrival(arrivalMs));

  expect(pattern.getIdleTimeoutMs(releasedAtMs)).toBe(expected);
});
