import type { GeoBounds, Tile } from '../schemas/streetMap.js';

export interface Point {
  x: number;
  y: number;
}

/** In screen points. The app shows a tile at this size when its camera is one zoom level higher. */
export const TILE_SIZE = 512;

/** Returns Web Mercator coordinates, which run from 0 to 1 eastwards and southwards. */
export function projectCoordinates(lng: number, lat: number): Point {
  const y = 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { x: lng / 360 + 0.5, y: Math.min(Math.max(y, 0), 1) };
}

export function getTileAt({ x, y }: Point, zoom: number): Tile {
  const getIndex = (value: number) => Math.min(Math.floor(value * 2 ** zoom), 2 ** zoom - 1);
  return { zoom, column: getIndex(x), row: getIndex(y) };
}

export function getTileKey({ zoom, column, row }: Tile): string {
  return `${zoom}_${column}_${row}`;
}

/** Returns the tiles in the north-west and south-east corners of the bounds. */
export function getTileRange({ west, south, east, north }: GeoBounds, zoom: number) {
  const first = getTileAt(projectCoordinates(west, north), zoom);
  const last = getTileAt(projectCoordinates(east, south), zoom);
  const columnCount = last.column - first.column + 1;
  return { first, last, columnCount, tileCount: columnCount * (last.row - first.row + 1) };
}

export function listTilesInBounds(bounds: GeoBounds, zoom: number): Tile[] {
  const { first, columnCount, tileCount } = getTileRange(bounds, zoom);
  return Array.from({ length: tileCount }, (_value, index) => ({
    zoom,
    column: first.column + (index % columnCount),
    row: first.row + Math.floor(index / columnCount),
  }));
}
