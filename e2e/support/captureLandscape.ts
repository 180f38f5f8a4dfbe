const ROTATION_DURATION_MS = 1000;

/** Saves screenshots/<name>-landscape.png. */
export async function captureLandscape({ page }, name: string, size = { width: 844, height: 390 }) {
  const portraitSize = page.viewportSize();
  await page.setViewportSize(size);
  await page.waitForTimeout(ROTATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${name}-landscape.png` });
  await page.setViewportSize(portraitSize);
}
