import { type Coordinates, EARTH_RADIUS_M, toDegrees, toRadians } from './projection';

const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

/** Returns the great-circle distance. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the initial bearing, in degrees clockwise from north. */
export function getBearing(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lngChange = toRadians(to.lng - from.lng);
  const east = Math.sin(lngChange) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngChange);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

export function getCompassPoint(from: Coordinates, to: Coordinates): string {
  return COMPASS_POINTS[Math.round(getBearing(from, to) / 45)] ?? 'north';
}

/** Formats as "35 m", "350 m", "1.2 km" or "1,200 km". */
export function formatDistance(distanceM: number): string {
  const stepM = distanceM < 100 ? 5 : 10;
  const roundedM = Math.round(distanceM / stepM) * stepM;
  if (roundedM < 1000) {
    return `${roundedM} m`;
  }
  const maximumFractionDigits = roundedM < 10_000 ? 1 : 0;
  return `${(roundedM / 1000).toLocaleString('en-US', { maximumFractionDigits })} km`;
}

/** Formats as "350 m northeast". */
export function formatDisplacement(from: Coordinates, to: Coordinates): string {
  return `${formatDistance(getDistanceM(from, to))} ${getCompassPoint(from, to)}`;
}

/** Returns the largest of 1, 2, 5, 10, 20, 50, … that is not above `maxDistanceM`. */
export function getRoundDistanceM(maxDistanceM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  return magnitude * ([5, 2].find(factor => factor * magnitude <= maxDistanceM) ?? 1);
}
