import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { encodeLabels, type MapLabel, STREET_LABEL_ZOOMS } from '../../src/features/map/lib/labels';
import { type Bounds, containsPoint } from '../../src/features/map/lib/projection';
import {
  getTileBounds,
  getTileKey,
  listTiles,
  MAX_STREET_TILE_ZOOM,
  MIN_STREET_TILE_ZOOM,
} from '../../src/features/map/lib/tiles';
import { MAP_COLORS } from '../../src/theme/mapColors';
import { drawStreetTile } from './drawStreetTile';
import { writeRegionModule } from './regionModules';
import type { StreetArchive } from './StreetArchive';
import { listLabelCandidates, selectStreetLabels } from './streetLabels';

/** At the highest zoom. About 15 km square at mid latitudes. */
const MAX_TILE_COUNT = 1200;

function assertRegionSize({ minX, minY, maxX, maxY }: Bounds): void {
  const tileCount = Math.ceil((maxX - minX) * (maxY - minY) * 4 ** MAX_STREET_TILE_ZOOM);
  if (tileCount > MAX_TILE_COUNT) {
    throw new Error(
      `The region has ${tileCount} tiles at zoom ${MAX_STREET_TILE_ZOOM}; the limit is ${MAX_TILE_COUNT}. Pass smaller --bounds.`,
    );
  }
}

/** Replaces `regionDirectory` with the images, labels and module of one region. */
export async function renderRegion(
  archive: StreetArchive,
  bounds: Bounds,
  regionDirectory: string,
) {
  assertRegionSize(bounds);
  rmSync(regionDirectory, { recursive: true, force: true });
  mkdirSync(regionDirectory, { recursive: true });

  const tileKeys: string[] = [];
  const candidates: MapLabel[] = [];
  for (let zoom = MIN_STREET_TILE_ZOOM; zoom <= MAX_STREET_TILE_ZOOM; zoom++) {
    const tiles = listTiles(bounds, zoom);
    console.log(`Rendering ${tiles.length} tiles at zoom ${zoom}`);
    for (const tile of tiles) {
      const key = getTileKey(tile);
      const features = await archive.readFeatures(tile);
      await Promise.all(
        Object.entries(MAP_COLORS).map(([scheme, colors]) =>
          sharp(Buffer.from(drawStreetTile(tile, features, bounds, colors)))
            .webp({ quality: 85, effort: 2 })
            .toFile(path.join(regionDirectory, `${scheme}_${key}.webp`)),
        ),
      );
      tileKeys.push(key);
      if (zoom === MAX_STREET_TILE_ZOOM) {
        const isInside = (label: MapLabel) =>
          containsPoint(bounds, label) && containsPoint(getTileBounds(tile), label);
        candidates.push(...features.flatMap(listLabelCandidates).filter(isInside));
      }
    }
  }

  const labels = encodeLabels(selectStreetLabels(candidates), STREET_LABEL_ZOOMS);
  writeRegionModule(
    regionDirectory,
    { name: path.basename(regionDirectory), bounds, labels },
    tileKeys,
  );
}
