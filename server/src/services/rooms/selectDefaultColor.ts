import { type RoomColor, roomColorSchema } from '../../schemas/rooms.js';

const COLORS = roomColorSchema.options;
/** Coprime with the number of colors, so that successive rooms skip the neighboring hues. */
const HUE_STRIDE = 3;
/** A user's first room gets none of the muted colors, which start at this index. */
const VIVID_COLOR_COUNT = COLORS.indexOf('olive');

/**
 * Returns the color that occurs least in `usedColors`. `seed` breaks a tie, so that the first
 * rooms of different hosts differ too.
 */
export function selectDefaultColor(seed: string, usedColors: RoomColor[]): RoomColor {
  const checksum = Buffer.from(seed).reduce((sum, byte) => sum + byte, 0);
  const startIndex = checksum % VIVID_COLOR_COUNT;

  function getRank(color: RoomColor): number {
    const useCount = usedColors.filter(usedColor => usedColor === color).length;
    const distance = COLORS.indexOf(color) - startIndex + COLORS.length;
    return useCount * COLORS.length + ((distance * HUE_STRIDE) % COLORS.length);
  }

  return COLORS.reduce((best, color) => (getRank(color) < getRank(best) ? color : best));
}
