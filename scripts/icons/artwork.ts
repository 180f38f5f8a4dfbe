import { LOGO_PARTS } from '../../src/components/logoParts';
import { type Colors, darkColors, lightColors } from '../../src/theme/colors';

/** Stroked with round caps if it has a `strokeWidth`, otherwise filled. */
export interface Shape {
  path: string;
  color: string;
  opacity?: number;
  strokeWidth?: number;
  /** About the centre of the mark. */
  scale?: number;
}

const { track, ticks, disc, waveform } = LOGO_PARTS;

/** The mark's own ticks are too thin at the size of a home screen icon. */
const ICON_TICK_WIDTH = 4.2;

function createIconRing(color: string): Shape[] {
  return [
    { ...track, color, strokeWidth: ICON_TICK_WIDTH, opacity: 0.3 },
    { ...ticks, color, strokeWidth: ICON_TICK_WIDTH },
  ];
}

function createIcon(foreground: string, background: string) {
  const shapes: Shape[] = [
    ...createIconRing(foreground),
    { ...disc, color: foreground },
    { ...waveform, color: background, scale: 1.55 },
  ];
  return { shapes, background };
}

export const lightIcon = createIcon(lightColors.onPrimary, lightColors.primary);
export const darkIcon = createIcon(darkColors.primary, darkColors.background);
/** iOS tints this by luminance. */
export const grayscaleIcon = createIcon('#FFFFFF', '#000000');

/** Android tints these by alpha, so the disc would hide the waveform. */
export const monochromeShapes: Shape[] = [
  ...createIconRing('#FFFFFF'),
  { ...waveform, color: '#FFFFFF', scale: 1.8 },
];
export const notificationShapes: Shape[] = [{ ...waveform, color: '#FFFFFF', scale: 3 }];

export function createSplashShapes(colors: Colors): Shape[] {
  return [
    { ...track, color: colors.primary, opacity: 0.17 },
    { ...ticks, color: colors.primary },
    { ...disc, color: colors.primary },
    { ...waveform, color: colors.onPrimary },
  ];
}
