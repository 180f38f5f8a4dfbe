// `npm run map:region`, in the app's package: bundles streets with the app.

import path from 'node:path';
import { parseArgs } from 'node:util';

import type { GeoBounds } from '../../src/schemas/streetMap.js';
import { StreetArchive } from '../../src/streetMap/StreetArchive.js';
import { writeRegionIndex } from './regionModules.js';
import { renderRegion } from './renderRegion.js';

const { values: options, positionals: archivePaths } = parseArgs({
  allowPositionals: true,
  options: {
    bounds: { type: 'string', default: '-180,-90,180,90' },
    name: { type: 'string' },
    output: { type: 'string', default: 'assets/map/regions' },
  },
});

/** Returns the part of `archiveBounds` that lies within `--bounds`. */
function getRegionBounds(archiveBounds: GeoBounds): GeoBounds {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = options.bounds
    .split(',')
    .map(parseFloat);
  const bounds = {
    west: Math.max(west, archiveBounds.west),
    south: Math.max(south, archiveBounds.south),
    east: Math.min(east, archiveBounds.east),
    north: Math.min(north, archiveBounds.north),
  };
  if (!(bounds.west < bounds.east && bounds.south < bounds.north)) {
    throw new Error(
      `--bounds=${options.bounds} must be west,south,east,north and overlap the archive's ${Object.values(archiveBounds).join()}`,
    );
  }
  return bounds;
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
    const archive = await StreetArchive.open(archivePath);
    const regionDirectory = path.join(options.output, getRegionName(archivePath));
    await renderRegion(archive, getRegionBounds(archive.bounds), regionDirectory);
    await archive.close();
  }
  console.log(`Bundled regions: ${writeRegionIndex(options.output).join(', ') || 'none'}`);
}

buildRegions().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
