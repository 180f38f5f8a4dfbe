import worldLabels from '../../../../assets/map/worldLabels.json';
import worldTiles from '../../../../assets/map/worldTiles.json';
import { formatDisplacement, getDistanceM, type UnitSystem } from './distance';
import { createLabelSearch } from './labels';
import {
  type Coordinates,
  getBoundsAround,
  getMetersPerUnit,
  projectCoordinates,
  unprojectPoint,
} from './projection';
import {
  getAncestorTile,
  getTileKey,
  type Tile,
  type TileIndex,
  WORLD_LAYERS,
  WORLD_TILE_ZOOMS,
  type WorldLayer,
} from './tiles';

const TOWN_SEARCH_RADII_M = [25_000, 400_000];
const TOWN_CENTER_RADIUS_M = 500;

export const searchWorldLabels = createLabelSearch(worldLabels);

/** Returns the most detailed stored tile that covers `tile`, and its path data. */
export function readWorldTile(tile: Tile) {
  const source = getAncestorTile(
    tile,
    Math.max(...WORLD_TILE_ZOOMS.filter(zoom => zoom <= tile.zoom)),
  );
  const values = (worldTiles as TileIndex<string>)[getTileKey(source)]?.split('|');
  const entries = WORLD_LAYERS.map((layer, index) => [layer, values?.[index] ?? '']);
  return { source, paths: Object.fromEntries(entries) as Record<WorldLayer, string> };
}

export function findNearestTown(coordinates: Coordinates) {
  const point = projectCoordinates(coordinates);
  for (const radiusM of TOWN_SEARCH_RADII_M) {
    // Of the world's labels, only those of towns have no highest zoom.
    const [town] = searchWorldLabels(
      getBoundsAround(point, radiusM / getMetersPerUnit(point)),
      Infinity,
    )
      .map(label => ({ name: label.text, ...unprojectPoint(label) }))
      .map(candidate => ({ ...candidate, distanceM: getDistanceM(candidate, coordinates) }))
      .sort((first, second) => first.distanceM - second.distanceM);
    if (town && town.distanceM <= radiusM) {
      return town;
    }
  }
  return undefined;
}

/** Formats as "2.1 km northeast of Subiaco". */
export function describeSurroundings(coordinates: Coordinates, unitSystem: UnitSystem): string {
  const town = findNearestTown(coordinates);
  if (!town) {
    return 'Far from any town';
  }
  return town.distanceM < TOWN_CENTER_RADIUS_M
    ? `In ${town.name}`
    : `${formatDisplacement(town, coordinates, unitSystem)} of ${town.name}`;
}
