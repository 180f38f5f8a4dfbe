/**
 * Divides `budget` among tiles, which are in order of priority. A tile lists the bitrates of the
 * layers that it can use. Every tile gets its lowest layer before any gets a higher one.
 * Returns each tile's layer, or -1 for no video.
 */
export function allocateLayers(tiles: number[][], budget: number): number[] {
  let remaining = budget;
  const baseLayers = tiles.map(([bitrate]) => {
    if (bitrate === undefined || bitrate > remaining) {
      return -1;
    }
    remaining -= bitrate;
    return 0;
  });
  return tiles.map((bitrates, index) => {
    if (baseLayers[index] === -1) {
      return -1;
    }
    const extraBitrates = bitrates.map(bitrate => bitrate - (bitrates[0] ?? 0));
    const layer = extraBitrates.findLastIndex(extraBitrate => extraBitrate <= remaining);
    remaining -= extraBitrates[layer] ?? 0;
    return layer;
  });
}
