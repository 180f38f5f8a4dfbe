import { type Bounds, clamp, type Point } from '../../src/features/map/lib/projection';

/** A polyline, or a ring whose last point repeats its first. */
export type Line = Point[];

export function listSegments(line: Line): [Point, Point][] {
  return line.slice(1).map((end, index) => [line[index] as Point, end]);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getLength(start: Point, end: Point): number {
  return Math.sqrt((end.x - start.x) ** 2 + (end.y - start.y) ** 2);
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const fraction = clamp(dotProduct / (getLength(start, end) ** 2 || 1), 0, 1);
  return getLength(point, interpolatePoint(start, end, fraction));
}

/** Douglas-Peucker. */
export function simplifyLine(line: Line, tolerance: number): Line {
  const start = line[0];
  const end = line.at(-1);
  if (!start || !end || line.length < 3) {
    return line;
  }
  let furthest = { index: 0, distance: tolerance };
  line.forEach((point, index) => {
    const distance = getDistanceToSegment(point, start, end);
    if (distance > furthest.distance) {
      furthest = { index, distance };
    }
  });
  if (furthest.index === 0) {
    return [start, end];
  }
  const head = simplifyLine(line.slice(0, furthest.index + 1), tolerance);
  return head.concat(simplifyLine(line.slice(furthest.index), tolerance).slice(1));
}

/** Returns whether the bounding box of `line` overlaps `bounds`. */
export function overlapsBounds(line: Line, { minX, minY, maxX, maxY }: Bounds): boolean {
  return (
    line.some(({ x }) => x >= minX) &&
    line.some(({ x }) => x <= maxX) &&
    line.some(({ y }) => y >= minY) &&
    line.some(({ y }) => y <= maxY)
  );
}

/** Keeps the part of `ring` where `getDepth` is not negative. */
function clipRingToEdge(ring: Line, getDepth: (point: Point) => number): Line {
  const points: Line = [];
  for (const [start, end] of listSegments(ring)) {
    const startDepth = getDepth(start);
    const endDepth = getDepth(end);
    if (startDepth * endDepth < 0) {
      points.push(interpolatePoint(start, end, startDepth / (startDepth - endDepth)));
    }
    if (endDepth >= 0) {
      points.push(end);
    }
  }
  return points.concat(points.slice(0, 1));
}

/** Sutherland-Hodgman. Returns one ring or none. */
export function clipRing(ring: Line, bounds: Bounds): Line[] {
  const edges: ((point: Point) => number)[] = [
    ({ x }) => x - bounds.minX,
    ({ x }) => bounds.maxX - x,
    ({ y }) => y - bounds.minY,
    ({ y }) => bounds.maxY - y,
  ];
  const clippedRing = overlapsBounds(ring, bounds) ? edges.reduce(clipRingToEdge, ring) : [];
  return clippedRing.length > 3 ? [clippedRing] : [];
}

/** Returns the runs of segments that overlap `bounds`. */
export function clipLine(line: Line, bounds: Bounds): Line[] {
  const runs: Line[] = [];
  for (const [start, end] of listSegments(line).filter(ends => overlapsBounds(ends, bounds))) {
    const run = runs.at(-1);
    if (run?.at(-1) === start) {
      run.push(end);
    } else {
      runs.push([start, end]);
    }
  }
  return runs;
}

/** Returns compact SVG path data, in which `bounds` is a square of `extent` whole units. */
export function formatPath(line: Line, bounds: Bounds, extent: number): string {
  const scale = extent / (bounds.maxX - bounds.minX);
  const points = line.map(({ x, y }) => ({
    x: Math.round((x - bounds.minX) * scale),
    y: Math.round((y - bounds.minY) * scale),
  }));
  const steps = listSegments(points)
    .map(([start, end]) => `${end.x - start.x} ${end.y - start.y}`)
    .filter(step => step !== '0 0');
  return steps.length > 0
    ? `M${points[0]?.x} ${points[0]?.y}l${steps.join(' ')}`.replaceAll(' -', '-')
    : '';
}
