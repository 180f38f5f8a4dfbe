import type { Size } from '../../../components/useMeasuredSize';
import {
  type Bounds,
  clamp,
  getBoundsAround,
  getWorldSize,
  type Point,
  TILE_SIZE,
  wrapOffset,
} from './projection';

const MIN_ZOOM = 0;
export const MAX_ZOOM = 17.5;
/** Shows a few blocks around one position. */
export const STREET_ZOOM = 15.5;
/** From here on, the view is a town or less. */
export const MIN_LOCAL_ZOOM = 12;
/** In screen points. Insets that leave less, as on a small screen, would zoom out to the world. */
const MIN_FIT_SIZE = 96;

/** `x` and `y` are the point at the centre of the viewport. `x` grows with each turn of the globe. */
export interface Camera extends Point {
  zoom: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A circle in projected units. An exact position has radius 0. */
export interface Circle extends Point {
  radius: number;
}

/** Returns where `point` is drawn, in screen points from the centre of the viewport. */
export function getScreenOffset(camera: Camera, point: Point): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return { x: wrapOffset(point.x - camera.x) * worldSize, y: (point.y - camera.y) * worldSize };
}

export function getPointAtOffset(camera: Camera, offset: Point): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return { x: camera.x + offset.x / worldSize, y: camera.y + offset.y / worldSize };
}

/** Returns the camera that draws `point` at `offset`. */
export function alignCamera(point: Point, offset: Point, zoom: number): Camera {
  'worklet';
  const worldSize = getWorldSize(zoom);
  return { x: point.x - offset.x / worldSize, y: point.y - offset.y / worldSize, zoom };
}

/** Changes the zoom and keeps the point at `offset` where it is. */
export function zoomCamera(camera: Camera, zoomChange: number, offset: Point): Camera {
  'worklet';
  const zoom = clamp(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
  return alignCamera(getPointAtOffset(camera, offset), offset, zoom);
}

/** `margin` is in screen points. */
export function getVisibleBounds(camera: Camera, { width, height }: Size, margin: number): Bounds {
  const worldSize = getWorldSize(camera.zoom);
  return getBoundsAround(
    camera,
    (width / 2 + margin) / worldSize,
    (height / 2 + margin) / worldSize,
  );
}

/** Returns the centre of the area inside `insets`, from the centre of the viewport. */
export function getInsetCenter({ top, right, bottom, left }: Insets): Point {
  return { x: (left - right) / 2, y: (top - bottom) / 2 };
}

/** Returns the `x` east of the widest gap, where the shortest span that holds all circles begins. */
function findWesternEdge(circles: Circle[]): number {
  const values = circles.map(({ x }) => x).sort((first, second) => first - second);
  const gaps = values.map((x, index) => x - (values[index - 1] ?? Math.max(...values) - 1));
  return values[gaps.indexOf(Math.max(...gaps))] ?? 0;
}

/** Returns the closest camera, up to `maxZoom`, that shows one or more circles inside `insets`. */
export function fitCamera(
  circles: Circle[],
  size: Size,
  insets: Insets,
  maxZoom = STREET_ZOOM,
): Camera {
  const westernEdge = findWesternEdge(circles);
  const unwrapX = (x: number) => (x < westernEdge ? x + 1 : x);
  const minX = Math.min(...circles.map(({ x, radius }) => unwrapX(x) - radius));
  const maxX = Math.max(...circles.map(({ x, radius }) => unwrapX(x) + radius));
  const minY = Math.min(...circles.map(({ y, radius }) => y - radius));
  const maxY = Math.max(...circles.map(({ y, radius }) => y + radius));

  const width = Math.max(size.width - insets.left - insets.right, MIN_FIT_SIZE);
  const height = Math.max(size.height - insets.top - insets.bottom, MIN_FIT_SIZE);
  const worldSize = Math.min(width / (maxX - minX), height / (maxY - minY));
  const zoom = clamp(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, maxZoom);
  return alignCamera({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }, getInsetCenter(insets), zoom);
}
