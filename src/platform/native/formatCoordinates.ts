/** Returns `lat,lng` for a maps URL, never in exponent notation. */
export function formatCoordinates({ lat, lng }: { lat: number; lng: number }): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}
