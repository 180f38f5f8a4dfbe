import timeZones from '../../../../assets/map/timeZones.json';
import type { Camera, Circle } from './camera';
import { getDistanceM } from './distance';
import { isApproximateItem, isOwnItem, type MapItem, projectCircle } from './mapItems';
import { projectCoordinates } from './projection';
import type { ReadablePlan } from './readableSite';

const REGION_ZOOM = 5;
/** For a zone without a city, such as UTC: Europe and Africa. */
const WORLD_CAMERA: Camera = { x: 0.55, y: 0.45, zoom: 2.25 };
const SITE_MARGIN_M = 1000;
const GROUP_RADIUS_M = 500_000;
/** A plan has no name beside it, so it may reach into the padding that markers need. */
const PLAN_FIT_RATIO = 0.8;

export function getTimeZoneCamera(timeZone: string): Camera {
  const coordinates = (timeZones as Partial<Record<string, string>>)[timeZone];
  if (!coordinates) {
    return WORLD_CAMERA;
  }
  const [lat = 0, lng = 0] = coordinates.split(',').map(Number);
  return { ...projectCoordinates({ lat, lng }), zoom: REGION_ZOOM };
}

/**
 * Returns what the first view shows: the site and everyone on it, or else the viewer's group.
 * Fitting a member on another continent too would show an ocean.
 */
export function listStartCircles(items: MapItem[], plan?: ReadablePlan): Circle[] {
  const siteCenter = plan?.placement ?? items.find(item => item.type === 'point');
  if (siteCenter) {
    const radiusM = (plan?.placement.sizeM ?? 0) / 2;
    const isOnSite = (item: MapItem) =>
      !isApproximateItem(item) && getDistanceM(siteCenter, item) <= radiusM + SITE_MARGIN_M;
    return [projectCircle(siteCenter, radiusM * PLAN_FIT_RATIO), ...items.filter(isOnSite)];
  }
  const center = items.find(isOwnItem) ?? items[0];
  return items.filter(item => center && getDistanceM(center, item) <= GROUP_RADIUS_M);
}
