/** Colours that are the same in both themes, because they sit on avatars, photos or video. */
const fixedColors = {
  onAccent: '#FFFFFF',
  scrim: '#050713',
  mediaBackground: '#050713',
  mediaOverlay: 'rgba(5, 7, 19, 0.68)',
  hangUp: '#D92D3F',
  onMedia: '#FFFFFF',
};

export const lightColors = {
  ...fixedColors,
  background: '#F0F3F8',
  surface: '#FFFFFF',
  surfaceVariant: '#E5EAF2',
  outline: 'rgba(16, 24, 40, 0.09)',
  controlOutline: '#808BA1',
  onSurface: '#111A2B',
  onSurfaceVariant: '#55627A',
  primary: '#4450CE',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E4E7FC',
  transmit: '#B93A08',
  onTransmit: '#FFFFFF',
  transmitContainer: '#FDE8DD',
  receive: '#0A7344',
  receiveContainer: '#DCF3E7',
  warning: '#8A5A00',
  warningContainer: '#FCF0D2',
  error: '#C62838',
  onError: '#FFFFFF',
  errorContainer: '#FDECEE',
  shadow: 'rgba(16, 24, 40, 0.07)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#070A1A',
  surface: '#11152E',
  surfaceVariant: '#1C2142',
  outline: 'rgba(150, 162, 255, 0.17)',
  controlOutline: '#6B74A3',
  onSurface: '#F3F5FF',
  onSurfaceVariant: '#A3ABCF',
  primary: '#919DFF',
  onPrimary: '#0A0E33',
  primaryContainer: '#232A5E',
  transmit: '#FF8347',
  onTransmit: '#2A0E00',
  transmitContainer: '#38201A',
  receive: '#4ADE94',
  receiveContainer: '#10322A',
  warning: '#F7C45C',
  warningContainer: '#352B14',
  error: '#FF7A85',
  onError: '#33060B',
  errorContainer: '#3A1824',
  shadow: 'rgba(0, 0, 0, 0)',
};

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  transmit: { foreground: 'transmit', background: 'transmitContainer' },
  receive: { foreground: 'receive', background: 'receiveContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const ACCENT_COLORS = [
  '#4450CE',
  '#B3477A',
  '#17729E',
  '#7B52C7',
  '#A85E14',
  '#1D7F63',
  '#3A66C4',
  '#B0453C',
] as const;

/** The same hues as `ACCENT_COLORS`, light enough for text on a dark surface. */
export const LIGHT_ACCENT_COLORS = [
  '#A3ADFF',
  '#F291BF',
  '#6CC4EE',
  '#BFA0FA',
  '#F0B068',
  '#5FD4B0',
  '#8DB2FA',
  '#F59A91',
] as const;

function pickColor(palette: readonly [string, ...string[]], id: string): string {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return palette[checksum % palette.length] ?? palette[0];
}

/** Returns the same colour for a user or room on every phone. Draw on it with `onAccent`. */
export function getAccentColor(id: string): string {
  return pickColor(ACCENT_COLORS, id);
}

/** Returns the hue of `getAccentColor` for text on `surface`. */
export function getAccentTextColor(id: string, isDark: boolean): string {
  return pickColor(isDark ? LIGHT_ACCENT_COLORS : ACCENT_COLORS, id);
}
