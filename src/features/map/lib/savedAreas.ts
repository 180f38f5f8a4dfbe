import type { StreetCoverage } from '../../../api/generated';
import { formatDistance, type UnitSystem } from './distance';
import { type Bounds, getBoundsCenter, getMetersPerUnit, overlapsBounds } from './projection';
import { isTileCovered } from './streetTiles';
import { getTileBounds, listTiles, MAX_STREET_TILE_ZOOM, type Tile } from './tiles';

/** About 12 km square at mid latitudes. */
export const MAX_AREA_TILE_COUNT = 1000;
/** Both images and the labels of a tile in a town. */
export const TYPICAL_TILE_BYTES = 130_000;

/** The part of `bounds` for which the server had tiles. */
export interface AreaExtent {
  bounds: Bounds;
  coverage: StreetCoverage;
}

export interface SavedArea extends AreaExtent {
  id: string;
  name: string;
  /** The older copy that this area replaces once it is saved. */
  replacedAreaId?: string;
  status: 'downloading' | 'downloadFailed' | 'writeFailed' | 'saved';
  /** From 0 to 1. */
  progress: number;
  sizeBytes: number;
}

export function isTileInArea({ bounds, coverage }: AreaExtent, tile: Tile): boolean {
  return overlapsBounds(bounds, getTileBounds(tile)) && isTileCovered(coverage, tile);
}

/** Returns the tiles of every zoom, the coarsest first. */
export function listAreaTiles({ bounds, coverage }: AreaExtent): Tile[] {
  const length = MAX_STREET_TILE_ZOOM - coverage.minZoom + 1;
  return Array.from({ length }, (_value, index) => listTiles(bounds, coverage.minZoom + index))
    .flat()
    .filter(tile => isTileCovered(coverage, tile));
}

/** An archive that lacks a part of the area would replace streets with nothing. */
export function canUpdateArea(area: AreaExtent, coverage: StreetCoverage): boolean {
  return (
    coverage.version !== area.coverage.version &&
    listAreaTiles(area).every(tile => isTileCovered(coverage, tile))
  );
}

/** Formats as "1.2 km × 2.5 km". */
export function formatAreaDimensions(bounds: Bounds, unitSystem: UnitSystem): string {
  const metersPerUnit = getMetersPerUnit(getBoundsCenter(bounds));
  return [bounds.maxX - bounds.minX, bounds.maxY - bounds.minY]
    .map(length => formatDistance(length * metersPerUnit, unitSystem))
    .join(' × ');
}
