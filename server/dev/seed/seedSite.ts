import type { ServerContext } from '../../src/context.js';
import { createSitePoint, setSitePlan } from '../../src/services/map/sites.js';
import { drawFestivalPlan, PLAN_HEIGHT, PLAN_WIDTH } from './drawFestivalPlan.js';
import { storeFile } from './storeFile.js';

interface Coordinates {
  lat: number;
  lng: number;
}

const SITE_SIZE_M = 720;
const METERS_PER_DEGREE = 111_195;

/** In the units of the drawing. */
const SITE_POINTS = [
  { label: 'Gate A', x: 500, y: 1160 },
  { label: 'Gate C', x: 35, y: 600 },
  { label: 'First aid', x: 740, y: 200 },
];

/** Returns the coordinates of a point of the drawing, for a site around `center`. */
export function getPlanCoordinates(center: Coordinates, x: number, y: number): Coordinates {
  const degreesPerUnit = SITE_SIZE_M / PLAN_HEIGHT / METERS_PER_DEGREE;
  return {
    lat: center.lat - (y - PLAN_HEIGHT / 2) * degreesPerUnit,
    lng:
      center.lng + ((x - PLAN_WIDTH / 2) * degreesPerUnit) / Math.cos((center.lat * Math.PI) / 180),
  };
}

/** Adds the plan and the points of a festival. */
export async function seedSite(
  context: ServerContext,
  roomId: string,
  hostId: string,
  center: Coordinates,
): Promise<void> {
  const image = await storeFile(context, { id: hostId }, 'festival.png', await drawFestivalPlan());
  await setSitePlan(context, hostId, roomId, {
    imageUrl: image.url,
    placement: { ...center, sizeM: SITE_SIZE_M, rotationDeg: 0 },
  });
  for (const { label, x, y } of SITE_POINTS) {
    await createSitePoint(context, hostId, roomId, { label, ...getPlanCoordinates(center, x, y) });
  }
}
