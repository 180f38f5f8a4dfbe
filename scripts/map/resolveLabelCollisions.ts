import { estimateLabelWidth } from '../../src/features/map/lib/labelLayout';
import { MAX_ZOOM_BY_WORLD_LABEL_KIND, type WorldLabel } from '../../src/features/map/lib/labels';
import { getWorldSize, type Point, toRadians } from '../../src/features/map/lib/projection';
import { getDistanceToSegment, getLength, interpolatePoint } from './geometry';

/** A label's text as a segment, in screen points. */
interface Baseline {
  text: string;
  center: Point;
  start: Point;
  end: Point;
}

interface Options {
  minZoom: number;
  maxZoom: number;
  /** The least distance between two baselines, in screen points. */
  spacing: number;
}

/** The least distance between equal names. Also the cell size of the spatial hash. */
const REPEAT_DISTANCE = 260;
const SAMPLE_FRACTIONS = [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];

function getBaseline(label: WorldLabel, zoom: number): Baseline {
  const center = { x: label.x * getWorldSize(zoom), y: label.y * getWorldSize(zoom) };
  const radius = estimateLabelWidth(label) / 2;
  const angle = toRadians(label.angle);
  const end = { x: center.x + Math.cos(angle) * radius, y: center.y + Math.sin(angle) * radius };
  return { text: label.text, center, start: interpolatePoint(center, end, -1), end };
}

function areColliding(first: Baseline, second: Baseline, spacing: number): boolean {
  if (getLength(first.center, second.center) > REPEAT_DISTANCE) {
    return false;
  }
  return (
    first.text === second.text ||
    SAMPLE_FRACTIONS.some(fraction => {
      const sample = interpolatePoint(first.start, first.end, fraction);
      return getDistanceToSegment(sample, second.start, second.end) < spacing;
    })
  );
}

function createSpatialHash() {
  const cells = new Map<string, Baseline[]>();
  const getKey = ({ x, y }: Point, columnOffset = 0, rowOffset = 0) =>
    `${Math.floor(x / REPEAT_DISTANCE) + columnOffset},${Math.floor(y / REPEAT_DISTANCE) + rowOffset}`;
  return {
    addBaseline(baseline: Baseline) {
      const key = getKey(baseline.center);
      cells.set(key, [...(cells.get(key) ?? []), baseline]);
    },
    listNeighbors: ({ center }: Baseline) =>
      [0, -1, 1].flatMap(column =>
        [0, -1, 1].flatMap(row => cells.get(getKey(center, column, row)) ?? []),
      ),
  };
}

/**
 * Raises each candidate's `minZoom` to the first half step at which it has room, and drops those that
 * never have. Earlier candidates win. Zooming in only separates labels, so the app tests no overlap.
 */
export function resolveLabelCollisions(
  candidates: WorldLabel[],
  { minZoom, maxZoom, spacing }: Options,
): WorldLabel[] {
  const labels: WorldLabel[] = [];
  const remainingCandidates = new Set(candidates);
  for (let zoom = minZoom; zoom <= maxZoom; zoom += 0.5) {
    const hash = createSpatialHash();
    for (const label of labels.filter(({ kind }) => zoom <= MAX_ZOOM_BY_WORLD_LABEL_KIND[kind])) {
      hash.addBaseline(getBaseline(label, zoom));
    }
    for (const candidate of remainingCandidates) {
      if (zoom < candidate.minZoom || zoom > MAX_ZOOM_BY_WORLD_LABEL_KIND[candidate.kind]) {
        continue;
      }
      const baseline = getBaseline(candidate, zoom);
      if (!hash.listNeighbors(baseline).some(other => areColliding(baseline, other, spacing))) {
        hash.addBaseline(baseline);
        labels.push({ ...candidate, minZoom: zoom });
        remainingCandidates.delete(candidate);
      }
    }
  }
  return labels;
}
