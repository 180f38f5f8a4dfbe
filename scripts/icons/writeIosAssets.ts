import { writeFileSync } from 'node:fs';

import sharp from 'sharp';

import { RING_VIEW_SIZE } from '../../src/components/tickRing';
import { darkColors, lightColors } from '../../src/theme/colors';
import { createSplashShapes, darkIcon, grayscaleIcon, lightIcon, type Shape } from './artwork';

const CATALOG_DIRECTORY = 'ios/Squelch/Images.xcassets';
const ICON_SIZE = 1024;
const SPLASH_LOGO_SIZE = 160;
const CENTER = RING_VIEW_SIZE / 2;
const THEMES = Object.entries({ light: lightColors, dark: darkColors });

function formatShape({ path, color, strokeWidth, opacity = 1, scale = 1 }: Shape): string {
  const paint = strokeWidth
    ? `fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round"`
    : `fill="${color}"`;
  const transform = `scale(${scale}) translate(${-CENTER} ${-CENTER})`;
  return `<path d="${path}" ${paint} opacity="${opacity}" transform="${transform}"/>`;
}

/** `markRatio` is the fraction of the image's width that the mark covers. */
function renderShapes(shapes: Shape[], size: number, markRatio: number) {
  const radius = CENTER / markRatio;
  const viewBox = `${-radius} ${-radius} ${2 * radius} ${2 * radius}`;
  const content = shapes.map(formatShape).join('');
  return sharp(
    Buffer.from(`<svg width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`),
  );
}

function createEntry(appearance: string, properties: object) {
  const appearances =
    appearance === 'light' ? undefined : [{ appearance: 'luminosity', value: appearance }];
  return { appearances, idiom: 'universal', ...properties };
}

function writeContents(directory: string, contents: object): void {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  writeFileSync(`${directory}/Contents.json`, `${json}\n`);
}

async function writeAppIcon(): Promise<void> {
  const directory = `${CATALOG_DIRECTORY}/AppIcon.appiconset`;
  const icons = { light: lightIcon, dark: darkIcon, tinted: grayscaleIcon };
  const images = [];
  for (const [appearance, { shapes, background }] of Object.entries(icons)) {
    const filename = `${appearance}.png`;
    // App Store Connect rejects an icon with an alpha channel.
    await renderShapes(shapes, ICON_SIZE, 0.78)
      .flatten({ background })
      .toFile(`${directory}/${filename}`);
    images.push(
      createEntry(appearance, { filename, platform: 'ios', size: `${ICON_SIZE}x${ICON_SIZE}` }),
    );
  }
  writeContents(directory, { images });
}

async function writeSplashLogo(): Promise<void> {
  const directory = `${CATALOG_DIRECTORY}/SplashLogo.imageset`;
  const images = [];
  for (const [appearance, colors] of THEMES) {
    for (const scale of [2, 3]) {
      const filename = `${appearance}@${scale}x.png`;
      const image = renderShapes(createSplashShapes(colors), SPLASH_LOGO_SIZE * scale, 1);
      await image.toFile(`${directory}/${filename}`);
      images.push(createEntry(appearance, { filename, scale: `${scale}x` }));
    }
  }
  writeContents(directory, { images });
}

function writeSplashBackground(): void {
  const colors = THEMES.map(([appearance, { background }]) => {
    const [red, green, blue] = [1, 3, 5].map(index => `0x${background.slice(index, index + 2)}`);
    const components = { red, green, blue, alpha: '1.000' };
    return createEntry(appearance, { color: { 'color-space': 'srgb', components } });
  });
  writeContents(`${CATALOG_DIRECTORY}/SplashBackground.colorset`, { colors });
}

export async function writeIosAssets(): Promise<void> {
  await writeAppIcon();
  await writeSplashLogo();
  writeSplashBackground();
}
