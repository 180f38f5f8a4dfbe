const VARIANTS = [
  { suffix: 'small', colorScheme: 'light', width: 320, height: 568 },
  { suffix: 'dark', colorScheme: 'dark', width: 390, height: 844 },
  { suffix: 'light', colorScheme: 'light', width: 390, height: 844 },
];

const ANIMATION_DURATION_MS = 450;

/** Saves screenshots/<name>-light.png, -dark.png and -small.png. */
export async function captureScreen({ page }, name: string) {
  for (const { suffix, colorScheme, ...size } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}-${suffix}.png` });
  }
}
