import { applyTranslation } from './lib/applyTranslation';
import { formatLength } from './lib/recordingLabels';
import { findActiveIndex, resampleLevels } from './lib/timeline';

it.each([
  ['before the first item', 1, -1],
  ['in a pause', 9, 0],
  ['one audio frame before an item', 9.96, 1],
  ['after the last item', 60, 1],
])('finds the active item %s', (_title, positionSec, expectedIndex) => {
  expect(findActiveIndex([{ startSec: 2 }, { startSec: 10 }], positionSec)).toBe(expectedIndex);
});

it.each([
  [2, [90, 20]],
  [8, [0, 0, 90, 90, 20, 20, 10, 10]],
])('keeps the peaks of a waveform with %i bars', (barCount, expectedLevels) => {
  expect(resampleLevels([0, 90, 20, 10], barCount)).toEqual(expectedLevels);
});

it.each([
  [59.9, '59\u00A0s'],
  [1448, '24\u00A0min'],
  [3590, '1\u00A0h'],
  [3900, '1\u00A0h 5\u00A0min'],
])('formats a length of %d s as %s', (durationSec, expectedText) => {
  expect(formatLength(durationSec)).toBe(expectedText);
});

describe('applyTranslation', () => {
  const recording = {
    chapters: [],
    transcript: [{ startSec: 2, speakerId: 'user-1', text: 'Hello' }],
    translations: { es: { state: 'ready', transcriptTexts: ['Hola'] }, fr: { state: 'pending' } },
  };

  it('keeps the times and speakers', () => {
    expect(applyTranslation(recording, 'es').transcript).toEqual([
      { startSec: 2, speakerId: 'user-1', text: 'Hola' },
    ]);
  });

  it('returns the original while the translation is pending', () => {
    expect(applyTranslation(recording, 'fr')).toBe(recording);
  });
});
