const MERIDIAN_LENGTH_KM = 20_015;
const EQUATOR_LENGTH_KM = 40_030;

/** No point of a cell is further than this from the cell's centre. */
const CELL_RADIUS_M = 750;

function snapToInterval(value: number, range: number, intervalCount: number): number {
  const index = Math.min(Math.floor((value / range + 0.5) * intervalCount), intervalCount - 1);
  return ((index + 0.5) / intervalCount - 0.5) * range;
}

/**
 * Returns the centre of the 1 km cell that contains a point. Rows nearer the poles have fewer cells.
 * The app has the same grid, so a position that it has snapped does not move again.
 */
export function snapToCell(point: { lat: number; lng: number }) {
  const lat = snapToInterval(point.lat, 180, MERIDIAN_LENGTH_KM);
  const columnCount = Math.ceil(EQUATOR_LENGTH_KM * Math.cos((lat * Math.PI) / 180));
  return { lat, lng: snapToInterval(point.lng, 360, columnCount), accuracyM: CELL_RADIUS_M };
}
