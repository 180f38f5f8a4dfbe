import { PassThrough } from 'node:stream';

import sharp from 'sharp';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { startTestServer } from '../../test/startTestServer.js';
import {
  createStreetArchive,
  TEST_BOUNDS,
  TEST_TILE,
  writeStreetArchive,
} from '../../test/streetArchives.js';
import { createLogger } from '../lib/logger.js';
import { startServer } from '../startServer.js';

const TILE_PATH = `${TEST_TILE.zoom}/${TEST_TILE.column}/${TEST_TILE.row}`;
const STATION = {
  layer: 'pois',
  type: 'point',
  properties: { kind: 'station', name: 'Central' },
  points: [[1024, 1024]],
};

const logLines = [];
const logStream = new PassThrough().on('data', line => logLines.push(String(line)));
const server = await startTestServer({
  variables: {
    STREET_MAP_FILE: writeStreetArchive(createStreetArchive({ features: [STATION] })),
    STREET_MAP_WORKER_COUNT: '1',
  },
  integrations: { logger: createLogger('debug', logStream) },
});
const user = await server.createUser();
afterAll(() => server.stop());

it('describes the coverage of the archive', async () => {
  const { body } = await user.get('/street-map').expect(200);

  expect(body.coverage).toEqual({ bounds: TEST_BOUNDS, minZoom: 15, version: expect.any(String) });
});

it('describes no coverage without STREET_MAP_FILE', async () => {
  const plainServer = await startTestServer();
  onTestFinished(() => plainServer.stop());

  const { body } = await (await plainServer.createUser()).get('/street-map').expect(200);

  expect(body).toEqual({ coverage: null });
});

it('does not start with a missing archive', async () => {
  const config = { ...server.context.config, STREET_MAP_FILE: 'town.pmtiles' };

  await expect(startServer(config, server.context)).rejects.toThrow(
    'STREET_MAP_FILE: town.pmtiles does not exist',
  );
});

it('serves the image of a tile', async () => {
  const { body } = await user.get(`/street-map/images/dark/${TILE_PATH}`).expect(200);

  expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width: 1024, height: 1024 });
});

it('serves the labels of a tile', async () => {
  const { body } = await user.get(`/street-map/labels/${TILE_PATH}`).expect(200);

  expect(body.labels).toMatchObject([{ text: 'Central', kind: 'station' }]);
});

it('has no tile outside its coverage', async () => {
  const { body } = await user.get('/street-map/images/light/15/0/0');

  expect(body.error.code).toBe('not_found');
});

it('logs neither the tile nor the user of a request', async () => {
  logLines.length = 0;

  await user.get(`/street-map/labels/${TILE_PATH}`).expect(200);

  await expect.poll(() => logLines.join()).toContain('/street-map/labels/:zoom');
  const loggedText = logLines.join().replace(/"(time|pid)":\d+/g, '');
  expect(loggedText).not.toMatch(new RegExp([user.id, user.token, TEST_TILE.column].join('|')));
});

it('counts tiles against a limit of their own, which admits the largest saved area', async () => {
  const consume = vi.spyOn(server.context.rateLimiter, 'consume');

  await user.get(`/street-map/labels/${TILE_PATH}`).expect(200);
  await user.get('/me').expect(200);

  const [[tileLimit], [sharedLimit]] = consume.mock.calls;
  expect(tileLimit).not.toBe(sharedLimit);
  expect(tileLimit.maxCount).toBeGreaterThan(3000);
});
