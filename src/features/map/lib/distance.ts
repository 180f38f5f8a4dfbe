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

const UNITS = {
  metric: { small: { symbol: 'm', lengthM: 1 }, large: { symbol: 'km', lengthM: 1000 } },
  imperial: {
    small: { symbol: 'ft', lengthM: 0.3048 },
    large: { symbol: 'mi', lengthM: 1609.344 },
  },
};

export type UnitSystem = keyof typeof UNITS;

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

/** Formats as "35 m", "1.2 km" or "1,200 km", or as "110 ft", "0.4 mi" or "750 mi". */
export function formatDistance(distanceM: number, unitSystem: UnitSystem): string {
  const { small, large } = UNITS[unitSystem];
  const step = distanceM / small.lengthM < 100 ? 5 : 10;
  const smallCount = Math.round(distanceM / small.lengthM / step) * step;
  if (smallCount < 1000) {
    return `${smallCount} ${small.symbol}`;
  }
  const largeCount = (smallCount * small.lengthM) / large.lengthM;
  const maximumFractionDigits = largeCount < 10 ? 1 : 0;
  return `${largeCount.toLocaleString('en-US', { maximumFractionDigits })} ${large.symbol}`;
}

/** Formats in whole kilometres or miles, and at least one. */
export function formatRoughDistance(distanceM: number, unitSystem: UnitSystem): string {
  const { lengthM } = UNITS[unitSystem].large;
  return formatDistance(Math.max(Math.round(distanceM / lengthM), 1) * lengthM, unitSystem);
}

/** Formats as "350 m northeast". */
export function formatDisplacement(
  from: Coordinates,
  to: Coordinates,
  unitSystem: UnitSystem,
): string {
  return `${formatDistance(getDistanceM(from, to), unitSystem)} ${getCompassPoint(from, to)}`;
}

/** Returns the longest of 1, 2, 5, 10, 20, 50, … units that is not above `maxDistanceM`. */
export function getRoundDistanceM(maxDistanceM: number, unitSystem: UnitSystem): number {
  const { small, large } = UNITS[unitSystem];
  const { lengthM } = maxDistanceM < large.lengthM / 5 ? small : large;
  const magnitudeM = lengthM * 10 ** Math.floor(Math.log10(maxDistanceM / lengthM));
  return magnitudeM * ([5, 2].find(factor => factor * magnitudeM <= maxDistanceM) ?? 1);
}
