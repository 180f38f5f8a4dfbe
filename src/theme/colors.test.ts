import { ACCENT_COLORS, darkColors, LIGHT_ACCENT_COLORS, lightColors, TONES } from './colors';
import { SPLASH_MATTE_COLOR } from './podiumColors';
import { ROOM_COLORS } from './roomColors';

const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the angle between two hues, in degrees. */
function getHueDistance(...hexColors) {
  const [first, second] = hexColors.map(hexColor => {
    const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => parseInt(hex, 16));
    return Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  });
  return (Math.acos(Math.cos(first - second)) * 180) / Math.PI;
}

const THEMES = Object.entries(ROOM_COLORS).flatMap(([name, { light, dark }]) => [
  [`light ${name}`, { ...lightColors, ...light }],
  [`dark ${name}`, { ...darkColors, ...dark }],
]);

const COLOR_PAIRS = [
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ['onPrimary', 'primary'],
  ['onTransmit', 'transmit'],
  ['onError', 'error'],
];

it.each(THEMES)('keeps a text contrast of 4.5:1 in the %s theme', (_name, colors) => {
  const weakPairs = COLOR_PAIRS.filter(
    ([foreground, background]) =>
      getContrastRatio(colors[foreground], colors[background]) < MIN_CONTRAST_RATIO,
  );

  expect(weakPairs).toEqual([]);
});

it.each(THEMES)('keeps the %s accent apart from the on-air colours', (_name, colors) => {
  expect(getHueDistance(colors.primary, colors.transmit)).toBeGreaterThan(30);
  expect(getHueDistance(colors.primary, colors.receive)).toBeGreaterThan(30);
});

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('shows a switch that is off at 3:1 in the %s theme', (_name, colors) => {
  expect(getContrastRatio(colors.controlOutline, colors.surface)).toBeGreaterThanOrEqual(3);
});

it.each(ACCENT_COLORS)('keeps initials readable on accent %s', accent => {
  expect(getContrastRatio(lightColors.onAccent, accent)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

it.each(LIGHT_ACCENT_COLORS)('keeps a name in %s readable on the dark surface', accent => {
  expect(getContrastRatio(darkColors.surface, accent)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

it.each(['#000000', '#1B2A55', '#FFFFFF'])(
  'shows a transparent %s logo on a splash at 3:1',
  logoColor => {
    expect(getContrastRatio(logoColor, SPLASH_MATTE_COLOR)).toBeGreaterThanOrEqual(3);
  },
);
