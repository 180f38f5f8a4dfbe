import { getScreenOffset } from './camera';
import type { MapItem } from './mapItems';
import type { Bounds, Point } from './projection';

export type CaptionSide = 'above' | 'below';

// These lengths are in screen points from an item's position, and follow the styles of `Marker`.
const MAX_CAPTION_WIDTH = 102;
const CAPTION_PADDING = 18;
const CHARACTER_WIDTH = 7;
const PIN_BOUNDS = { minX: -18, maxX: 18, minY: -52, maxY: 4 };
const EXACT_MEMBER_BOUNDS = { minX: -24, maxX: 24, minY: -20, maxY: 42 };
const APPROXIMATE_MEMBER_BOUNDS = { minX: -56, maxX: 56, minY: -10, maxY: 10 };

/** In order of preference. */
const CAPTION_POSITIONS = {
  pin: [
    { side: 'above', minY: -74, maxY: -54 },
    { side: 'below', minY: 8, maxY: 28 },
  ],
  point: [
    { side: 'below', minY: 15, maxY: 35 },
    { side: 'above', minY: -35, maxY: -15 },
  ],
} as const;

function getMarkerBounds(item: MapItem): Bounds {
  if (item.type !== 'member') {
    return PIN_BOUNDS;
  }
  return item.isApproximate ? APPROXIMATE_MEMBER_BOUNDS : EXACT_MEMBER_BOUNDS;
}

function translateBounds({ minX, maxX, minY, maxY }: Bounds, { x, y }: Point): Bounds {
  return { minX: minX + x, maxX: maxX + x, minY: minY + y, maxY: maxY + y };
}

/** Unlike `overlapsBounds`, does not wrap around the world. */
function overlapsOnScreen(first: Bounds, second: Bounds): boolean {
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}

/**
 * Returns the side of `item` on which no member or pin in `shownItems` covers its name at `zoom`,
 * or undefined if both sides are covered. Members are drawn on top, so their names never move.
 */
export function findCaptionSide(
  item: MapItem,
  shownItems: MapItem[],
  zoom: number,
): CaptionSide | undefined {
  if (item.type === 'member') {
    return 'below';
  }
  const coveringBounds = shownItems
    .filter(other => other.type !== 'point' && other.type !== item.type)
    .map(other =>
      translateBounds(
        getMarkerBounds(other),
        getScreenOffset({ x: item.x, y: item.y, zoom }, other),
      ),
    );
  const width = Math.min(item.name.length * CHARACTER_WIDTH + CAPTION_PADDING, MAX_CAPTION_WIDTH);

  return CAPTION_POSITIONS[item.type].find(({ minY, maxY }) => {
    const captionBounds = { minX: -width / 2, maxX: width / 2, minY, maxY };
    return !coveringBounds.some(bounds => overlapsOnScreen(bounds, captionBounds));
  })?.side;
}
