import { type Colors, darkColors, lightColors } from './colors';

type Accent = Pick<Colors, 'primary' | 'primaryContainer'>;

function createAccent(primary: string, primaryContainer: string): Accent {
  return { primary, primaryContainer };
}

/** The accents that a host can choose. No hue is near that of `transmit` or `receive`. */
export const ROOM_COLORS = {
  teal: { light: createAccent('#0A6C80', '#DAF0F5'), dark: createAccent('#56CBE6', '#10303F') },
  blue: { light: createAccent('#1563BD', '#DEEBFB'), dark: createAccent('#74B4FF', '#152C50') },
  indigo: {
    light: createAccent(lightColors.primary, lightColors.primaryContainer),
    dark: createAccent(darkColors.primary, darkColors.primaryContainer),
  },
  violet: { light: createAccent('#753DC6', '#EDE4FB'), dark: createAccent('#C09CFF', '#2F2359') },
  plum: { light: createAccent('#932A96', '#F6E2F6'), dark: createAccent('#E696EA', '#3A1F4B') },
  pink: { light: createAccent('#B32A69', '#FCE4EF'), dark: createAccent('#FF93C2', '#411C3A') },
  olive: { light: createAccent('#6E6600', '#F1EFCF'), dark: createAccent('#D9D05C', '#302F1E') },
  slate: { light: createAccent('#34435C', '#DFE5EF'), dark: createAccent('#C3CFE3', '#27304A') },
};

export type RoomColorName = keyof typeof ROOM_COLORS;
