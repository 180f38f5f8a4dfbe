import { type Circle, getScreenOffset } from './camera';
import type { MapItem } from './mapItems';

/** The room that a marker and its name take, in screen points. */
const POINT_MARKER_WIDTH = 56;
const AREA_MARKER_WIDTH = 124;
const MARKER_HEIGHT = 56;

const DRAWING_ORDER = ['point', 'pin', 'member'] as const;

/** A cluster is drawn at its first item. */
export type Cluster<Item> = [Item, ...Item[]];

function getMarkerWidth({ radius }: Circle): number {
  return radius > 0 ? AREA_MARKER_WIDTH : POINT_MARKER_WIDTH;
}

/** Groups the points whose markers would overlap at `zoom`. Earlier points keep their position. */
export function clusterPoints<Item extends Circle>(items: Item[], zoom: number): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  for (const item of items) {
    const cluster = clusters.find(([first]) => {
      const offset = getScreenOffset({ x: first.x, y: first.y, zoom }, item);
      const minDistanceX = (getMarkerWidth(first) + getMarkerWidth(item)) / 2;
      return Math.abs(offset.x) < minDistanceX && Math.abs(offset.y) < MARKER_HEIGHT;
    });
    if (cluster) {
      cluster.push(item);
    } else {
      clusters.push([item]);
    }
  }
  return clusters;
}

/**
 * Returns the markers in drawing order. Only items of one type share a marker, so no pin hides a
 * person, and a selected item is the first of its cluster.
 */
export function clusterItems(
  items: MapItem[],
  zoom: number,
  selectedId?: string,
): Cluster<MapItem>[] {
  const sortedItems = [...items].sort(
    (first, second) => Number(second.id === selectedId) - Number(first.id === selectedId),
  );
  return DRAWING_ORDER.flatMap(type =>
    clusterPoints(
      sortedItems.filter(item => item.type === type),
      zoom,
    ),
  );
}
