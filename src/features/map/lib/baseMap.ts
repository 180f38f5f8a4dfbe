import { streetRegions } from '../../../../assets/map/regions';
import worldLabels from '../../../../assets/map/worldLabels.json';
import worldTiles from '../../../../assets/map/worldTiles.json';
import { formatDisplacement, getDistanceM } from './distance';
import { createLabelSearch, type MapLabel, STREET_LABEL_ZOOMS, WORLD_LABEL_ZOOMS } from './labels';
import {
  type Bounds,
  containsPoint,
  type Coordinates,
  getBoundsAround,
  getMetersPerUnit,
  type Point,
  projectCoordinates,
  unprojectPoint,
} from './projection';
import {
  getAncestorTile,
  getTileKey,
  listTiles,
  MIN_STREET_TILE_ZOOM,
  MIN_STREET_ZOOM,
  type Tile,
  type TileIndex,
  WORLD_LAYERS,
  WORLD_TILE_ZOOMS,
  type WorldLayer,
} from './tiles';

const TOWN_SEARCH_RADII_M = [25_000, 400_000];
const TOWN_CENTER_RADIUS_M = 500;

const searchWorldLabels = createLabelSearch(worldLabels, WORLD_LABEL_ZOOMS);
const streetLabelSearches = streetRegions.map(({ labels }) =>
  createLabelSearch(labels, STREET_LABEL_ZOOMS),
);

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

export function hasStreets(point: Point, zoom: number): boolean {
  return (
    zoom >= MIN_STREET_ZOOM && streetRegions.some(({ bounds }) => containsPoint(bounds, point))
  );
}

export function listStreetTiles(bounds: Bounds, tileZoom: number) {
  return listTiles(bounds, tileZoom).flatMap(tile =>
    streetRegions.flatMap(({ name, tiles }) => {
      const images = tiles[getTileKey(tile)];
      return images ? [{ key: `${name}_${getTileKey(tile)}`, tile, images }] : [];
    }),
  );
}

export function listLabels(bounds: Bounds, zoom: number): MapLabel[] {
  return [
    ...searchWorldLabels(bounds, zoom).filter(label => !hasStreets(label, zoom)),
    ...streetLabelSearches.flatMap(searchLabels => searchLabels(bounds, zoom)),
  ];
}

/** Formats as "2.1 km northeast of Subiaco". */
export function describeSurroundings(coordinates: Coordinates): string {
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
      return town.distanceM < TOWN_CENTER_RADIUS_M
        ? `In ${town.name}`
        : `${formatDisplacement(town, coordinates)} of ${town.name}`;
    }
  }
  return 'Far from any town';
}

export function getAttribution(bounds: Bounds, zoom: number): string {
  return zoom >= MIN_STREET_ZOOM && listStreetTiles(bounds, MIN_STREET_TILE_ZOOM).length > 0
    ? '© OpenStreetMap contributors'
    : 'Natural Earth · GeoNames';
}
