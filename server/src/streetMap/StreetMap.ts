import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import { Tinypool } from 'tinypool';

import type { Config } from '../config.js';
import { ApiError } from '../errors.js';
import { hashSha256 } from '../lib/hash.js';
import {
  type ColorScheme,
  MIN_TILE_ZOOM,
  type StreetCoverage,
  type StreetLabel,
  type Tile,
} from '../schemas/streetMap.js';
import { getWorkerPath } from '../workerPaths.js';
import * as labelRules from './labelRules.js';
import { StreetArchive } from './StreetArchive.js';
import { STREET_COLORS } from './streetColors.js';
import * as streetStyle from './streetStyle.js';
import { getTileKey, getTileRange } from './tiles.js';
import type { RenderTask } from './worker.js';

/** For each worker. A task behind more would outlast the app's request timeout. */
const MAX_QUEUED_TASK_COUNT = 100;

type StreetMapConfig = Pick<
  Config,
  'STREET_MAP_FILE' | 'STREET_MAP_WORKER_COUNT' | 'STREET_MAP_CACHE_MB'
>;

async function readCoverage(filePath: string): Promise<StreetCoverage> {
  const archive = await StreetArchive.open(filePath).catch((error: Error) => {
    throw new Error(`STREET_MAP_FILE: ${error.message}`);
  });
  await archive.close();
  const { header, bounds } = archive;
  const renderInputs = JSON.stringify([header, STREET_COLORS, streetStyle, labelRules]);
  return {
    version: hashSha256(renderInputs).slice(0, 12),
    bounds,
    minZoom: Math.max(header.minZoom, MIN_TILE_ZOOM),
  };
}

/** Renders the tiles of `STREET_MAP_FILE` on demand, in child processes, and caches them in memory. */
export class StreetMap {
  readonly #cache: LRUCache<string, Buffer, RenderTask>;

  private constructor(
    readonly coverage: StreetCoverage,
    private readonly pool: Tinypool,
    maxCacheBytes: number,
  ) {
    this.#cache = new LRUCache({
      maxSize: maxCacheBytes,
      // The constant covers an entry's own objects, which outweigh the body of an empty tile.
      sizeCalculation: body => body.length + 1024,
      // An eviction must not fail the requests that wait for the entry.
      ignoreFetchAbort: true,
      fetchMethod: (_key, _staleBody, { context }) => this.#runTask(context),
    });
  }

  /** Resolves with undefined if no file is set, and rejects if the file cannot be used. */
  static async open(
    config: StreetMapConfig,
    logger: Logger,
    buildDirectory?: string,
  ): Promise<StreetMap | undefined> {
    if (!config.STREET_MAP_FILE) {
      return undefined;
    }
    const coverage = await readCoverage(config.STREET_MAP_FILE);
    const pool = new Tinypool({
      filename: getWorkerPath('streetMap', buildDirectory),
      argv: [config.STREET_MAP_FILE],
      runtime: 'child_process',
      serialization: 'advanced',
      minThreads: config.STREET_MAP_WORKER_COUNT,
      maxThreads: config.STREET_MAP_WORKER_COUNT,
    });
    // The pool replaces a worker that has exited.
    pool.on('error', error => logger.warn({ err: error }, 'A tile worker exited'));
    return new StreetMap(coverage, pool, config.STREET_MAP_CACHE_MB * 2 ** 20);
  }

  getImage(tile: Tile, scheme: ColorScheme): Promise<Buffer> {
    return this.#getBody({ tile, content: scheme });
  }

  async getLabels(tile: Tile): Promise<{ labels: StreetLabel[] }> {
    const body = await this.#getBody({ tile, content: 'labels' });
    return JSON.parse(body.toString()) as { labels: StreetLabel[] };
  }

  hasTile({ zoom, column, row }: Tile): boolean {
    const { first, last } = getTileRange(this.coverage.bounds, zoom);
    const isInBounds =
      column >= first.column && column <= last.column && row >= first.row && row <= last.row;
    return zoom >= this.coverage.minZoom && isInBounds;
  }

  stop(): Promise<void> {
    return this.pool.destroy();
  }

  /** Concurrent requests for one tile share one task. */
  #getBody(task: RenderTask): Promise<Buffer> {
    return this.#cache.forceFetch(`${getTileKey(task.tile)}_${task.content}`, { context: task });
  }

  async #runTask(task: RenderTask): Promise<Buffer> {
    if (this.pool.queueSize >= MAX_QUEUED_TASK_COUNT * this.pool.options.maxThreads) {
      throw new ApiError('service_unavailable', 'The queue of tiles to render is full');
    }
    return Buffer.from((await this.pool.run(task)) as Uint8Array);
  }
}
