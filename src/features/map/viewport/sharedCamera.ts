import { type DerivedValue, type SharedValue, withTiming } from 'react-native-reanimated';

import { type Camera, getScreenOffset } from '../lib/camera';
import { clamp, wrapOffset } from '../lib/projection';

/** A longer move would mount every tile on its way, so it is a jump. */
const MAX_ANIMATED_DISTANCE = 1200;
const MAX_ANIMATED_ZOOM_CHANGE = 2.5;

/** The camera on the UI thread. */
export type SharedCamera = Record<keyof Camera, SharedValue<number>>;
export type ReadonlyCamera = Record<keyof Camera, DerivedValue<number>>;

export function readCamera({ x, y, zoom }: ReadonlyCamera): Camera {
  'worklet';
  return { x: x.get(), y: y.get(), zoom: zoom.get() };
}

export function writeCamera(camera: SharedCamera, { x, y, zoom }: Camera): void {
  'worklet';
  camera.x.set(x);
  camera.y.set(clamp(y, 0, 1));
  camera.zoom.set(zoom);
}

export function animateCamera(camera: SharedCamera, target: Camera): void {
  'worklet';
  const current = readCamera(camera);
  const offset = getScreenOffset({ ...current, zoom: Math.max(current.zoom, target.zoom) }, target);
  if (
    Math.hypot(offset.x, offset.y) > MAX_ANIMATED_DISTANCE ||
    Math.abs(target.zoom - current.zoom) > MAX_ANIMATED_ZOOM_CHANGE
  ) {
    writeCamera(camera, target);
    return;
  }
  camera.x.set(withTiming(current.x + wrapOffset(target.x - current.x)));
  camera.y.set(withTiming(clamp(target.y, 0, 1)));
  camera.zoom.set(withTiming(target.zoom));
}
