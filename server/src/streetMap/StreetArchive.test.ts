import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { TileType } from 'pmtiles';
import { expect, it, onTestFinished } from 'vitest';

import { createStreetArchive, TEST_TILE, writeStreetArchive } from '../../test/streetArchives.js';
import { StreetArchive } from './StreetArchive.js';

const validArchive = createStreetArchive();
const overwriteBytes = (start, end) => Buffer.from(validArchive).fill(0xff, start, end);

it.each([
  ['an empty file', Buffer.alloc(0), 'is not a PMTiles version 3 archive'],
  ['a web page', Buffer.from('<!doctype html>'), 'is not a PMTiles version 3 archive'],
  ['a raster archive', createStreetArchive({ tileType: TileType.Png }), 'has Png tiles'],
  ['another schema', createStreetArchive({ layerNames: ['transportation'] }), 'has no "roads"'],
  ['an incomplete download', validArchive.subarray(0, -5), 'is truncated'],
  ['an incomplete header', validArchive.subarray(0, 60), 'is damaged'],
  ['a damaged directory', overwriteBytes(127, 140), 'is damaged'],
  ['damaged tiles', overwriteBytes(validArchive.length - 12, validArchive.length), 'is damaged'],
])('names the file and its fault for %s', async (_name, content, expectedMessage) => {
  const filePath = writeStreetArchive(content);

  await expect(StreetArchive.open(filePath)).rejects.toThrow(`${filePath} ${expectedMessage}`);
});

it('refuses a directory', async () => {
  await expect(StreetArchive.open(tmpdir())).rejects.toThrow('is not a PMTiles');
});

it('reads a tile that lies 100 GB into a file', async () => {
  const feature = { layer: 'pois', type: 'point', properties: { name: 'Gate' }, points: [[9, 9]] };
  const content = createStreetArchive({ features: [feature] });
  const tileData = content.subarray(content.readUInt32LE(56));
  content.writeBigUInt64LE(100_000_000_000n, 56);
  const directory = await mkdtemp(path.join(tmpdir(), 'squelch-map-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'sparse.pmtiles');
  const file = await open(filePath, 'w');
  await file.write(content);
  await file.write(tileData, 0, tileData.length, 100_000_000_000);
  await file.close();

  const archive = await StreetArchive.open(filePath);
  onTestFinished(() => archive.close());

  expect(await archive.readFeatures(TEST_TILE, ['pois'])).toMatchObject([{ name: 'Gate' }]);
});
