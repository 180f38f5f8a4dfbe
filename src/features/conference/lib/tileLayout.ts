import type { Size } from '../../../components/useMeasuredSize';

export const TILE_GAP = 6;

const MAX_PAGE_SIZE = 6;
/** A wider tile would crop too much of a portrait camera. */
const MAX_STRETCHED_ASPECT_RATIO = 16 / 9;
/** The longest tile side, in points, that each simulcast layer below the largest is used for. */
const MAX_SIDE_BY_LAYER = [140, 300];

export interface TileFrame extends Size {
  left: number;
  top: number;
}

function divideLength(length: number, count: number): number {
  return (length - TILE_GAP * (count - 1)) / count;
}

/** Splits `count` into `groupCount` sizes that differ by at most one, largest first. */
function splitEvenly(count: number, groupCount: number): number[] {
  return Array.from({ length: groupCount }, (_, index) => Math.ceil((count - index) / groupCount));
}

/** Returns the number of rows that makes the tiles closest to square. */
function chooseRowCount(tileCount: number, { width, height }: Size): number {
  const distortions = Array.from({ length: tileCount }, (_, index) => {
    const rowCount = index + 1;
    const columnCount = Math.ceil(tileCount / rowCount);
    const hasEmptyRow = columnCount * (rowCount - 1) >= tileCount;
    return hasEmptyRow ? Infinity : Math.abs(Math.log(width / columnCount / (height / rowCount)));
  });
  return distortions.indexOf(Math.min(...distortions)) + 1;
}

/** Fills `area` with rows of tiles. A short row is stretched and comes first, or is centred last. */
export function getTileFrames(tileCount: number, area: Size): TileFrame[] {
  const rowSizes = splitEvenly(tileCount, chooseRowCount(tileCount, area));
  const height = divideLength(area.height, rowSizes.length);
  const isStretched =
    divideLength(area.width, Math.min(...rowSizes)) / height <= MAX_STRETCHED_ASPECT_RATIO;

  return (isStretched ? [...rowSizes].reverse() : rowSizes).flatMap((rowSize, rowIndex) => {
    const width = divideLength(area.width, isStretched ? rowSize : Math.max(...rowSizes));
    const margin = (area.width - rowSize * (width + TILE_GAP) + TILE_GAP) / 2;
    return Array.from({ length: rowSize }, (_, columnIndex) => ({
      left: margin + columnIndex * (width + TILE_GAP),
      top: rowIndex * (height + TILE_GAP),
      width,
      height,
    }));
  });
}

/** Pages are balanced, so that seven people are four and three, not six and one. */
export function getPageSizes(tileCount: number): number[] {
  return splitEvenly(tileCount, Math.ceil(tileCount / MAX_PAGE_SIZE));
}

/** `own` ends the first page. */
export function paginateTiles<Tile>(own: Tile, others: Tile[]): Tile[][] {
  const remaining = [...others];
  return getPageSizes(others.length + 1).map((pageSize, pageIndex) =>
    pageIndex === 0 ? [...remaining.splice(0, pageSize - 1), own] : remaining.splice(0, pageSize),
  );
}

export function getMaxLayer({ width, height }: Size): number {
  return MAX_SIDE_BY_LAYER.filter(maxSide => Math.max(width, height) > maxSide).length;
}
