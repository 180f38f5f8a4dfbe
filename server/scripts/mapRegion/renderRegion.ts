import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type GeoBounds, MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../src/schemas/streetMap.js';
import { listLabels } from '../../src/streetMap/listLabels.js';
import { renderImage } from '../../src/streetMap/renderImage.js';
import type { StreetArchive } from '../../src/streetMap/StreetArchive.js';
import { getTileKey, getTileRange, listTilesInBounds } from '../../src/streetMap/tiles.js';
import { writeRegionModule } from './regionModules.js';

/** At the highest zoom. About 15 km square at mid latitudes. */
const MAX_TILE_COUNT = 1400;

function assertRegionSize(bounds: GeoBounds): void {
  const { tileCount } = getTileRange(bounds, MAX_TILE_ZOOM);
  if (tileCount > MAX_TILE_COUNT) {
    throw new Error(
      `The region has ${tileCount} tiles at zoom ${MAX_TILE_ZOOM}; the limit is ${MAX_TILE_COUNT}. Pass smaller --bounds.`,
    );
  }
}

/** Replaces `regionDirectory` with the images, labels and module of one region. */
export async function renderRegion(
  archive: StreetArchive,
  bounds: GeoBounds,
  regionDirectory: string,
): Promise<void> {
  assertRegionSize(bounds);
  rmSync(regionDirectory, { recursive: true, force: true });
  mkdirSync(regionDirectory, { recursive: true });
  const writeRegionFile = (name: string, content: Buffer | string) =>
    writeFileSync(path.join(regionDirectory, name), content);

  const tileKeys: string[] = [];
  for (let zoom = Math.max(archive.header.minZoom, MIN_TILE_ZOOM); zoom <= MAX_TILE_ZOOM; zoom++) {
    const tiles = listTilesInBounds(bounds, zoom);
    console.log(`Rendering ${tiles.length} tiles at zoom ${zoom}`);
    for (const tile of tiles) {
      const key = getTileKey(tile);
      writeRegionFile(`light_${key}.webp`, await renderImage(archive, tile, 'light'));
      writeRegionFile(`dark_${key}.webp`, await renderImage(archive, tile, 'dark'));
      writeRegionFile(`labels_${key}.json`, JSON.stringify(await listLabels(archive, tile)));
      tileKeys.push(key);
    }
  }
  writeRegionModule(regionDirectory, tileKeys);
}
