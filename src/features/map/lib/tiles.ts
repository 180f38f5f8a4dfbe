import type { StreetLabel } from '../../../api/generated';
import type { MapScheme } from '../../../theme/mapColors';
import type { Bounds } from './projection';

/** `column` is not wrapped: it is negative in the copy of the world to the west. */
export interface Tile {
  zoom: number;
  column: number;
  row: number;
}

/** Values by `getTileKey`. */
export type TileIndex<Value> = Partial<Record<string, Value>>;

/** A world tile is the SVG path data of these layers, joined by `|`. Open sea has no tile. */
export const WORLD_LAYERS = ['land', 'lakes', 'rivers', 'stateBorders', 'countryBorders'] as const;
export const WORLD_TILE_ZOOMS = [1, 3, 5, 7] as const;
export const WORLD_TILE_EXTENT = 1024;

export type WorldLayer = (typeof WORLD_LAYERS)[number];

/** A street tile is an image that is shown at twice `TILE_SIZE`, one zoom level above its own. */
export const MAX_STREET_TILE_ZOOM = 16;

/** The streets that `npm run map:region` has bundled. Each scheme has the asset id of an image. */
export interface StreetRegion {
  tiles: TileIndex<Record<MapScheme, number> & { readLabels: () => StreetLabel[] }>;
}

export function getTileKey({ zoom, column, row }: Tile): string {
  const count = 2 ** zoom;
  return `${zoom}_${((column % count) + count) % count}_${row}`;
}

export function getTileBounds({ zoom, column, row }: Tile): Bounds {
  const size = 2 ** -zoom;
  return {
    minX: column * size,
    minY: row * size,
    maxX: (column + 1) * size,
    maxY: (row + 1) * size,
  };
}

export function getAncestorTile(tile: Tile, zoom: number): Tile {
  const ratio = 2 ** (tile.zoom - zoom);
  return { zoom, column: Math.floor(tile.column / ratio), row: Math.floor(tile.row / ratio) };
}

export function listTiles({ minX, minY, maxX, maxY }: Bounds, zoom: number): Tile[] {
  const count = 2 ** zoom;
  const tiles: Tile[] = [];
  for (let row = Math.floor(Math.max(minY, 0) * count); row < Math.min(maxY, 1) * count; row++) {
    for (let column = Math.floor(minX * count); column < maxX * count; column++) {
      tiles.push({ zoom, column, row });
    }
  }
  return tiles;
}
