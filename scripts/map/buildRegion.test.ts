import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { createLabelSearch, STREET_LABEL_ZOOMS } from '../../src/features/map/lib/labels';
import { getTileKey } from '../../src/features/map/lib/tiles';
import { MAP_COLORS } from '../../src/theme/mapColors';
import { createStreetArchive } from '../../test/createStreetArchive';

const TILE = { zoom: 16, column: 34_821, row: 23_893 };
const FEATURES = [
  {
    layer: 'roads',
    type: 'line',
    properties: { kind: 'major_road', name: 'Via <Roma> & Co' },
    points: [
      [0, 0],
      [4096, 4096],
    ],
  },
  {
    layer: 'landuse',
    type: 'area',
    properties: { 'pmap:kind': 'park' },
    points: [
      [2048, 0],
      [4096, 0],
      [4096, 2048],
    ],
  },
];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'squelch-map-'));
const archivePath = path.join(outputDirectory, 'Old Town.pmtiles');

function runScript(...scriptArguments) {
  const nodeArguments = [
    '--import=tsx',
    'scripts/map/buildRegion.ts',
    `--output=${outputDirectory}`,
  ];
  return spawnSync(process.execPath, [...nodeArguments, ...scriptArguments], { encoding: 'utf8' });
}

/** Returns the largest difference of a channel between a pixel and `color`. WebP is lossy. */
async function measureColorError(scheme, left, top, color) {
  const imagePath = path.join(outputDirectory, 'old_town', `${scheme}_${getTileKey(TILE)}.webp`);
  const pixel = await sharp(imagePath).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  const expected = [...Buffer.from(color.slice(1), 'hex')];
  return Math.max(...expected.map((channel, index) => Math.abs(channel - pixel[index])));
}

beforeAll(() => {
  writeFileSync(archivePath, createStreetArchive(TILE, FEATURES));
  expect(runScript(archivePath)).toMatchObject({ status: 0 });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

it.each(['light', 'dark'])('draws roads and parks in the %s palette', async scheme => {
  expect(await measureColorError(scheme, 512, 512, MAP_COLORS[scheme].majorRoad)).toBeLessThan(6);
  expect(await measureColorError(scheme, 900, 100, MAP_COLORS[scheme].park)).toBeLessThan(6);
});

it('lays a street name along its street', () => {
  const { labels, bounds } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'old_town/region.json'), 'utf8'),
  );

  const [label] = createLabelSearch(labels, STREET_LABEL_ZOOMS)(bounds, 16);

  expect(label).toMatchObject({ text: 'Via <Roma> & Co', kind: 'street', angle: 45 });
});

it('lists the region for the app', () => {
  expect(readFileSync(path.join(outputDirectory, 'index.ts'), 'utf8')).toContain(
    './old_town/index',
  );
});

it('refuses a file that is not an archive', () => {
  expect(runScript('package.json')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('not a PMTiles'),
  });
});

it('refuses bounds outside the archive', () => {
  expect(runScript(archivePath, '--bounds=0,0,1,1')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('overlap the archive'),
  });
});
