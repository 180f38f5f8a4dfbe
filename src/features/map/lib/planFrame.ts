import type { PlanPlacement, SitePlan } from '../../../api/generated';
import {
  clamp,
  getMetersPerUnit,
  type Point,
  projectCoordinates,
  toRadians,
  unprojectPoint,
  wrapOffset,
} from './projection';

export const MIN_PLAN_SIZE_M = 10;
export const MAX_PLAN_SIZE_M = 50_000;

/** The square that contains a site plan's image: its centre and its side, in projected units. */
export interface PlanFrame extends Point {
  size: number;
  rotationDeg: number;
}

export function toPlanFrame({ lat, lng, sizeM, rotationDeg }: PlanPlacement): PlanFrame {
  const center = projectCoordinates({ lat, lng });
  return { ...center, size: sizeM / getMetersPerUnit(center), rotationDeg };
}

/** Brings each value into the range that the server accepts. */
export function toPlacement(frame: PlanFrame): PlanPlacement {
  return {
    ...unprojectPoint(frame),
    sizeM: clamp(frame.size * getMetersPerUnit(frame), MIN_PLAN_SIZE_M, MAX_PLAN_SIZE_M),
    rotationDeg: wrapOffset(frame.rotationDeg / 360) * 360,
  };
}

/** Returns whether `point` is under the plan's image. An image of unknown size counts as square. */
export function isUnderPlan({ image, placement }: SitePlan, point: Point): boolean {
  const { x, y, size, rotationDeg } = toPlanFrame(placement);
  const aspectRatio = image.width && image.height ? image.width / image.height : 1;
  const cosine = Math.cos(toRadians(rotationDeg));
  const sine = Math.sin(toRadians(rotationDeg));
  const offsetX = wrapOffset(point.x - x);
  const offsetY = point.y - y;
  return (
    Math.abs(offsetX * cosine + offsetY * sine) <= (size / 2) * Math.min(aspectRatio, 1) &&
    Math.abs(offsetY * cosine - offsetX * sine) <= size / 2 / Math.max(aspectRatio, 1)
  );
}
