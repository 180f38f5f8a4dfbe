import type { PagePoint } from '../../../../api/generated';
import type { Size } from '../../../../components/useMeasuredSize';

const COORDINATE_STEP_COUNT = 10_000;

/** Returns the largest size with `aspectRatio` that fits in `bounds`. */
export function fitPage(bounds: Size, aspectRatio: number): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

function toFraction(position: number, length: number): number {
  'worklet';
  const fraction = Math.min(1, Math.max(0, position / length));
  return Math.round(fraction * COORDINATE_STEP_COUNT) / COORDINATE_STEP_COUNT;
}

/** A touch outside the page maps to the page's edge. */
export function toPagePoint(touch: { x: number; y: number }, { width, height }: Size): PagePoint {
  'worklet';
  return { x: toFraction(touch.x, width), y: toFraction(touch.y, height) };
}

/** Returns SVG path data that curves through the midpoints of `points`. One point gives a dot. */
export function buildStrokePath(points: PagePoint[], { width, height }: Size): string {
  'worklet';
  const formatPoint = (x: number, y: number) =>
    `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`;
  return points
    .map(({ x, y }, index) => {
      const next = points[index + 1] ?? { x, y };
      const midpoint = formatPoint((x + next.x) / 2, (y + next.y) / 2);
      return index === 0
        ? `M${formatPoint(x, y)}L${midpoint}`
        : `Q${formatPoint(x, y)} ${midpoint}`;
    })
    .join('');
}
