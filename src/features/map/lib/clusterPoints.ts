import { type Circle, getScreenOffset } from './camera';

/** The room that a marker and its name take, in screen points. */
const POINT_MARKER_WIDTH = 56;
const AREA_MARKER_WIDTH = 124;
const MARKER_HEIGHT = 56;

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
