import { streetRegions } from '../../../../assets/map/regions';
import { getTileKey, type Tile } from './tiles';

export function findBundledTile(tile: Tile) {
  const key = getTileKey(tile);
  return streetRegions.find(({ tiles }) => key in tiles)?.tiles[key];
}
