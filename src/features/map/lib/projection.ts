export interface Coordinates {
  lat: number;
  lng: number;
}

/** Web Mercator: both axes run from 0 to 1, eastwards and southwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** The width of the world at zoom 0, in screen points. */
export const TILE_SIZE = 256;
export const EARTH_RADIUS_M = 6_371_000;
export const MAX_LATITUDE = 85.051128;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the width of the world in screen points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the shorter way around the globe for a difference of two `x` values. */
export function wrapOffset(offsetX: number): number {
  'worklet';
  return offsetX - Math.round(offsetX);
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const latitude = toRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE));
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  const latitude = Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI));
  return { lat: toDegrees(latitude), lng: wrapOffset(x - 0.5) * 360 };
}

/** Returns the ground length of one projected unit at a point's latitude. */
export function getMetersPerUnit({ y }: Point): number {
  'worklet';
  return (2 * Math.PI * EARTH_RADIUS_M) / Math.cosh((0.5 - y) * 2 * Math.PI);
}

export function getBoundsAround({ x, y }: Point, radiusX: number, radiusY = radiusX): Bounds {
  return { minX: x - radiusX, minY: y - radiusY, maxX: x + radiusX, maxY: y + radiusY };
}

export function getBoundsCenter({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** Bounds that only touch do not overlap. They may lie in different copies of the world. */
export function overlapsBounds(first: Bounds, second: Bounds): boolean {
  const offsetX = wrapOffset(getBoundsCenter(first).x - getBoundsCenter(second).x);
  const totalWidth = first.maxX - first.minX + second.maxX - second.minX;
  return Math.abs(offsetX) < totalWidth / 2 && first.minY < second.maxY && second.minY < first.maxY;
}

/** `bounds` and `point` may lie in different copies of the world. */
export function containsPoint({ minX, minY, maxX, maxY }: Bounds, { x, y }: Point): boolean {
  const offsetX = wrapOffset(x - (minX + maxX) / 2);
  return Math.abs(offsetX) <= (maxX - minX) / 2 && y >= minY && y <= maxY;
}
