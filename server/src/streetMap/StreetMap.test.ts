import { Tinypool } from 'tinypool';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';

import { TEST_TILE, writeStreetArchive } from '../../test/streetArchives.js';
import { createLogger } from '../lib/logger.js';
import { StreetMap } from './StreetMap.js';

/** More empty tiles than a cache of 1 MB holds. */
const OVERFLOW_TILE_COUNT = 1024;

afterEach(() => vi.restoreAllMocks());

async function openStreetMap() {
  const config = {
    STREET_MAP_FILE: writeStreetArchive(),
    STREET_MAP_WORKER_COUNT: 1,
    STREET_MAP_CACHE_MB: 1,
  };
  const streetMap = await StreetMap.open(
    config,
    createLogger('silent'),
    process.env.TEST_BUILD_DIRECTORY,
  );
  onTestFinished(() => streetMap.stop());
  return streetMap;
}

it('renders a tile once for concurrent and later requests', async () => {
  const streetMap = await openStreetMap();
  const runTask = vi.spyOn(Tinypool.prototype, 'run');

  await Promise.all([streetMap.getImage(TEST_TILE, 'dark'), streetMap.getImage(TEST_TILE, 'dark')]);
  await streetMap.getImage(TEST_TILE, 'dark');

  expect(runTask).toHaveBeenCalledTimes(1);
});

it('evicts the oldest tile from a full cache', async () => {
  const streetMap = await openStreetMap();
  for (let column = 0; column <= OVERFLOW_TILE_COUNT; column++) {
    await streetMap.getLabels({ ...TEST_TILE, column });
  }
  const runTask = vi.spyOn(Tinypool.prototype, 'run');

  await streetMap.getLabels({ ...TEST_TILE, column: 0 });

  expect(runTask).toHaveBeenCalledTimes(1);
});

it('refuses a tile while its queue is full', async () => {
  const streetMap = await openStreetMap();

  const results = await Promise.allSettled(
    Array.from({ length: 110 }, (_value, column) => streetMap.getLabels({ ...TEST_TILE, column })),
  );

  expect(results[0].status).toBe('fulfilled');
  expect(results.at(-1).reason).toMatchObject({ code: 'service_unavailable' });
});

it('replaces a worker that exits while it is idle', async () => {
  const streetMap = await openStreetMap();
  await streetMap.getImage(TEST_TILE, 'dark');
  const getWorkerPid = () => streetMap.pool.threads[0].threadId;
  const firstPid = getWorkerPid();

  process.kill(firstPid, 'SIGKILL');
  await expect.poll(getWorkerPid).not.toBe(firstPid);

  expect(await streetMap.getLabels(TEST_TILE)).toEqual({ labels: [] });
});
