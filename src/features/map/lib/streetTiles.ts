import type { StreetCoverage } from '../../../api/generated';
import type { TileLabel } from './labels';
import {
  type Bounds,
  containsPoint,
  overlapsBounds,
  type Point,
  projectCoordinates,
} from './projection';
import {
  getAncestorTile,
  getTileBounds,
  listTiles,
  MAX_STREET_TILE_ZOOM,
  type Tile,
} from './tiles';

/** An image that is scaled by more zoom levels shows nothing of use. */
const MAX_FALLBACK_ZOOM_DIFFERENCE = 3;

/** A tile without a result is loading. */
export type TileResult = { status: 'shown'; labels: TileLabel[] } | { status: 'failed' };

/** The results of the mounted tiles, by `getMountKey`. */
export type TileResults = ReadonlyMap<string, TileResult & { tile: Tile }>;

/** Unlike `getTileKey`, differs between copies of the world. */
export function getMountKey({ zoom, column, row }: Tile): string {
  return `${zoom}_${column}_${row}`;
}

export function isTileCovered({ bounds, minZoom }: StreetCoverage, tile: Tile): boolean {
  const { x: minX, y: minY } = projectCoordinates({ lng: bounds.west, lat: bounds.north });
  const { x: maxX, y: maxY } = projectCoordinates({ lng: bounds.east, lat: bounds.south });
  return tile.zoom >= minZoom && overlapsBounds({ minX, minY, maxX, maxY }, getTileBounds(tile));
}

/** Returns the tiles whose scale is nearest to the camera's `zoom`. */
export function listTargetTiles(bounds: Bounds, zoom: number): Tile[] {
  return zoom < 1 ? [] : listTiles(bounds, Math.min(Math.round(zoom) - 1, MAX_STREET_TILE_ZOOM));
}

/** Returns the tiles of other zooms that take the place of `tile` until it shows. */
function listFallbackTiles(tile: Tile, results: TileResults): Tile[] {
  const getStatus = (other: Tile) => results.get(getMountKey(other))?.status;
  if (getStatus(tile) === 'shown') {
    return [];
  }
  const fallbackTiles = [...results.values()]
    .filter(({ status }) => status === 'shown')
    .map(result => result.tile)
    .filter(other => Math.abs(other.zoom - tile.zoom) <= MAX_FALLBACK_ZOOM_DIFFERENCE)
    .filter(other => overlapsBounds(getTileBounds(other), getTileBounds(tile)));

  // Without a connection, the phone may still have an ancestor.
  let ancestor = tile;
  while (
    getStatus(ancestor) === 'failed' &&
    tile.zoom - ancestor.zoom < MAX_FALLBACK_ZOOM_DIFFERENCE
  ) {
    ancestor = getAncestorTile(tile, ancestor.zoom - 1);
    fallbackTiles.push(ancestor);
  }
  return fallbackTiles;
}

/** Returns `targetTiles` and their fallbacks, in drawing order. */
export function listMountedTiles(targetTiles: Tile[], results: TileResults): Tile[] {
  const tiles = targetTiles.flatMap(tile => [tile, ...listFallbackTiles(tile, results)]);
  return [...new Map(tiles.map(tile => [getMountKey(tile), tile])).values()].sort(
    (first, second) =>
      first.zoom - second.zoom || first.row - second.row || first.column - second.column,
  );
}

export function hasStreets(shownTiles: Tile[], point: Point): boolean {
  return shownTiles.some(tile => containsPoint(getTileBounds(tile), point));
}
