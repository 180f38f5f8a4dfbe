import { expect, test } from 'vitest';

import { GainControl, MAX_GAIN, TARGET_PEAK } from './GainControl.js';

test.each([
  ['raises quiet speech to TARGET_PEAK', 3000, TARGET_PEAK],
  ['raises noise by at most MAX_GAIN', 10, 10 * MAX_GAIN],
  ['leaves loud speech unchanged', 30_000, 30_000],
])('%s', (_title, inputPeak, expectedPeak) => {
  const tone = Int16Array.from({ length: 320 }, (_, index) =>
    Math.round(inputPeak * Math.sin((index * Math.PI) / 16)),
  );

  expect(Math.max(...new GainControl().amplifySamples(tone))).toBe(expectedPeak);
});
