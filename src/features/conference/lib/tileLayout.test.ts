import { getMaxLayer, getTileFrames, paginateTiles } from './tileLayout';

const PORTRAIT = { width: 366, height: 620 };
const LANDSCAPE = { width: 750, height: 320 };
const SMALL = { width: 296, height: 360 };

const createRange = count => Array.from({ length: count }, (_, index) => index + 1);

function getRowSizes(frames) {
  const tops = [...new Set(frames.map(frame => frame.top))];
  return tops.map(top => frames.filter(frame => frame.top === top).length);
}

describe('getTileFrames', () => {
  it.each([
    [1, [1], [1]],
    [2, [1, 1], [2]],
    [3, [1, 2], [3]],
    [4, [2, 2], [4]],
    [5, [2, 2, 1], [3, 2]],
    [6, [2, 2, 2], [3, 3]],
  ])(
    'arranges %d tiles as rows of %j in portrait and %j in landscape',
    (count, portrait, landscape) => {
      expect(getRowSizes(getTileFrames(count, PORTRAIT))).toEqual(portrait);
      expect(getRowSizes(getTileFrames(count, LANDSCAPE))).toEqual(landscape);
    },
  );

  it.each([PORTRAIT, LANDSCAPE, SMALL])('keeps every tile inside %j', area => {
    for (const frame of createRange(6).flatMap(count => getTileFrames(count, area))) {
      expect(Math.round(frame.left)).toBeGreaterThanOrEqual(0);
      expect(Math.round(frame.left + frame.width)).toBeLessThanOrEqual(area.width);
      expect(Math.round(frame.top + frame.height)).toBeLessThanOrEqual(area.height);
    }
  });

  it('centres a short row', () => {
    const { left, width } = getTileFrames(5, PORTRAIT)[4];

    expect(left + width / 2).toBeCloseTo(PORTRAIT.width / 2);
  });
});

describe('paginateTiles', () => {
  it('shows each of 1 to 50 people once, on balanced pages of at most six', () => {
    for (const count of createRange(50)) {
      const pages = paginateTiles(count, createRange(count - 1));
      const sizes = pages.map(page => page.length);

      expect(pages.flat().sort((left, right) => left - right)).toEqual(createRange(count));
      expect(Math.max(...sizes)).toBeLessThanOrEqual(Math.min(6, Math.min(...sizes) + 1));
    }
  });

  it('ends the first page with the own tile', () => {
    expect(paginateTiles('own', createRange(6))[0]).toEqual([1, 2, 3, 'own']);
  });
});

it.each([
  [{ width: 98, height: 104 }, 0],
  [{ width: 180, height: 205 }, 1],
  [PORTRAIT, 2],
])('gives a tile of %j layer %d', (size, expected) => {
  expect(getMaxLayer(size)).toBe(expected);
});
