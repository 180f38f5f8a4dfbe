import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createStreetArchive, TEST_TILE, writeStreetArchive } from '../../test/streetArchives.js';
import { listLabels } from './listLabels.js';
import { renderImage } from './renderImage.js';
import { StreetArchive } from './StreetArchive.js';
import { STREET_COLORS } from './streetColors.js';

/** WebP is lossy. */
const MAX_CHANNEL_ERROR = 5;

// prettier-ignore
const POINTS_BY_TYPE = {
  point: [[1024, 1024]],
  line: [[0, 0], [4096, 4096]],
  area: [[0, 0], [4096, 0], [4096, 4096], [0, 4096]],
};

function createFeature(layer, type, properties, points = POINTS_BY_TYPE[type]) {
  return { layer, type, properties, points };
}

function getChildTile(columnOffset, rowOffset) {
  const { column, row } = TEST_TILE;
  return { zoom: 16, column: 2 * column + columnOffset, row: 2 * row + rowOffset };
}

async function openArchive(...features) {
  const archive = await StreetArchive.open(writeStreetArchive(createStreetArchive({ features })));
  onTestFinished(() => archive.close());
  return archive;
}

function readCenterPixel(image) {
  const center = { left: 512, top: 512, width: 1, height: 1 };
  return sharp(image).extract(center).ensureAlpha().raw().toBuffer();
}

async function expectCenterColor(image, hexColor) {
  const pixel = await readCenterPixel(image);
  const errors = [...Buffer.from(hexColor.slice(1), 'hex')].map((channel, index) =>
    Math.abs(channel - pixel[index]),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(MAX_CHANNEL_ERROR);
}

describe('an image', () => {
  it.each([
    [
      'a motorway',
      'highway',
      createFeature('roads', 'line', { kind: 'highway', kind_detail: 'motorway' }),
    ],
    ['a wood', 'wood', createFeature('landuse', 'area', { kind: 'wood' })],
    ['a lake', 'water', createFeature('water', 'area', { kind: 'water' })],
    ['a building', 'building', createFeature('buildings', 'area', { kind: 'building' })],
    ['a wood of schema 3', 'wood', createFeature('natural', 'area', { 'pmap:kind': 'wood' })],
    [
      'a runway of schema 3',
      'runway',
      createFeature('transit', 'line', { 'pmap:kind_detail': 'runway' }),
    ],
  ])('shows %s', async (_name, color, feature) => {
    const image = await renderImage(await openArchive(feature), TEST_TILE, 'light');

    await expectCenterColor(image, STREET_COLORS.light[color]);
  });

  it('takes the dark palette', async () => {
    const image = await renderImage(await openArchive(), TEST_TILE, 'dark');

    await expectCenterColor(image, STREET_COLORS.dark.land);
  });

  it('is transparent where the archive has no tile', async () => {
    const image = await renderImage(await openArchive(), getChildTile(2, 0), 'light');

    expect((await readCenterPixel(image))[3]).toBe(0);
  });
});

describe('the labels', () => {
  const station = createFeature('pois', 'point', { kind: 'station', name: 'Central' });

  it.each(['kind', 'pmap:kind'])('lay a name along a street that has a %s', async property => {
    const name = 'Via <Roma> & Co';
    const archive = await openArchive(
      createFeature('roads', 'line', { [property]: 'major_road', name }),
    );

    const [label] = await listLabels(archive, TEST_TILE);

    expect(label).toMatchObject({ text: name, kind: 'street', angle: 45 });
  });

  it('leave out a street that is too short for its name', async () => {
    const points = [
      [100, 100],
      [200, 100],
    ];
    const street = createFeature(
      'roads',
      'line',
      { kind: 'minor_road', name: 'Station Road' },
      points,
    );

    expect(await listLabels(await openArchive(street), TEST_TILE)).toEqual([]);
  });

  it('give a landmark one position at every zoom', async () => {
    const archive = await openArchive(station);

    const labels = await listLabels(archive, getChildTile(0, 0));

    expect(labels).toMatchObject([{ text: 'Central', kind: 'station' }]);
    expect(labels).toEqual(await listLabels(archive, TEST_TILE));
  });

  it('list a landmark on the edge between tiles once', async () => {
    const archive = await openArchive({ ...station, points: [[2048, 1024]] });

    const labels = await Promise.all(
      [0, 1].map(column => listLabels(archive, getChildTile(column, 0))),
    );

    expect(labels.flat()).toHaveLength(1);
  });
});
