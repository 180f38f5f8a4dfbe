import { estimateLabelWidth, getLabelBox } from './labelLayout';
import type { TileLabel } from './labels';
import { getWorldSize, toRadians } from './projection';

// These lengths are in screen points.
const LABEL_SPACING = 12;
const MIN_REPEAT_DISTANCE = 230;
/** A name can overhang the straight part of its street a little. */
const MIN_SPAN_RATIO = 0.85;

/** A rotated rectangle in screen points, which includes half of the spacing on each side. */
interface Footprint {
  label: TileLabel;
  x: number;
  y: number;
  halfWidth: number;
  halfHeight: number;
  cos: number;
  sin: number;
}

function getFootprint(label: TileLabel, worldSize: number): Footprint {
  const { width, top, bottom } = getLabelBox(label);
  return {
    label,
    x: label.x * worldSize,
    y: label.y * worldSize + (top + bottom) / 2,
    halfWidth: (width + LABEL_SPACING) / 2,
    halfHeight: (bottom - top + LABEL_SPACING) / 2,
    cos: Math.cos(toRadians(label.angle)),
    sin: Math.sin(toRadians(label.angle)),
  };
}

/** The separating axis test, on the two axes of `first`. */
function isSeparated(first: Footprint, second: Footprint): boolean {
  const offsetX = second.x - first.x;
  const offsetY = second.y - first.y;
  const cos = Math.abs(first.cos * second.cos + first.sin * second.sin);
  const sin = Math.abs(first.cos * second.sin - first.sin * second.cos);
  return (
    Math.abs(offsetX * first.cos + offsetY * first.sin) >
      first.halfWidth + second.halfWidth * cos + second.halfHeight * sin ||
    Math.abs(offsetY * first.cos - offsetX * first.sin) >
      first.halfHeight + second.halfWidth * sin + second.halfHeight * cos
  );
}

function areColliding(first: Footprint, second: Footprint): boolean {
  const isRepeat =
    first.label.text === second.label.text &&
    Math.hypot(second.x - first.x, second.y - first.y) < MIN_REPEAT_DISTANCE;
  return isRepeat || !(isSeparated(first, second) || isSeparated(second, first));
}

/**
 * Returns the candidates that have room at `zoom`, by rank. Those in `shownLabels` keep their room,
 * so that a label entering at the edge of the view never replaces one that the user is reading.
 */
export function placeLabels(
  candidates: TileLabel[],
  zoom: number,
  shownLabels: TileLabel[] = [],
): TileLabel[] {
  const worldSize = getWorldSize(zoom);
  const shownSet = new Set(shownLabels);
  const sortedCandidates = candidates
    .filter(
      label => !label.span || label.span * worldSize >= estimateLabelWidth(label) * MIN_SPAN_RATIO,
    )
    .sort(
      (first, second) =>
        Number(shownSet.has(second)) - Number(shownSet.has(first)) || first.rank - second.rank,
    );

  const footprints: Footprint[] = [];
  for (const label of sortedCandidates) {
    const footprint = getFootprint(label, worldSize);
    if (!footprints.some(other => areColliding(footprint, other))) {
      footprints.push(footprint);
    }
  }
  return footprints.map(({ label }) => label);
}
