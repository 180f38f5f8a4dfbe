import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Header } from 'pmtiles';

import { type Bounds, projectCoordinates } from '../../src/features/map/lib/projection';
import { writeRegionIndex } from './regionModules';
import { renderRegion } from './renderRegion';
import { StreetArchive } from './StreetArchive';

const { values: options, positionals: archivePaths } = parseArgs({
  allowPositionals: true,
  options: {
    bounds: { type: 'string', default: '-180,-90,180,90' },
    name: { type: 'string' },
    output: { type: 'string', default: 'assets/map/regions' },
  },
});

/** Returns the part of the archive that lies within `--bounds`. */
function getRegionBounds({ minLon, minLat, maxLon, maxLat }: Header): Bounds {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = options.bounds
    .split(',')
    .map(parseFloat);
  const min = projectCoordinates({ lng: Math.max(west, minLon), lat: Math.min(north, maxLat) });
  const max = projectCoordinates({ lng: Math.min(east, maxLon), lat: Math.max(south, minLat) });
  if (!(min.x < max.x && min.y < max.y)) {
    throw new Error(
      `--bounds=${options.bounds} must be west,south,east,north and overlap the archive's ${[minLon, minLat, maxLon, maxLat].join()}`,
    );
  }
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

/** Android derives resource names from asset paths, and allows only these characters. */
function getRegionName(archivePath: string): string {
  const name = (options.name ?? path.parse(archivePath).name).toLowerCase();
  if (!/[a-z0-9]/.test(name)) {
    throw new Error(`Region name "${name}" has no ASCII letter or digit. Pass --name.`);
  }
  return name.replace(/[^a-z0-9]+/g, '_');
}

async function buildRegions(): Promise<void> {
  for (const archivePath of archivePaths) {
    if (!existsSync(archivePath)) {
      throw new Error(`${archivePath} does not exist`);
    }
    const archive = await StreetArchive.open(archivePath);
    const regionDirectory = path.join(options.output, getRegionName(archivePath));
    await renderRegion(archive, getRegionBounds(archive.header), regionDirectory);
  }
  console.log(`Bundled regions: ${writeRegionIndex(options.output).join(', ') || 'none'}`);
}

buildRegions().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
