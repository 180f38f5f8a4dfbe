import type { ColorName } from '../../../../theme/colors';

export const BUBBLE_RADIUS = 22;
export const BUBBLE_PADDING = 13;
/** The distance from a photo or video to the edge of its bubble. */
export const MEDIA_INSET = 3;

interface BubbleColors {
  text: ColorName;
  secondary: ColorName;
  accent: ColorName;
}

const OWN_BUBBLE_COLORS: BubbleColors = {
  text: 'onPrimary',
  secondary: 'onPrimary',
  accent: 'onPrimary',
};

const OTHER_BUBBLE_COLORS: BubbleColors = {
  text: 'onSurface',
  secondary: 'onSurfaceVariant',
  accent: 'primary',
};

export function getBubbleColors(isOwn: boolean): BubbleColors {
  return isOwn ? OWN_BUBBLE_COLORS : OTHER_BUBBLE_COLORS;
}
