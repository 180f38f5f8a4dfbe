import { scaleText } from './scaleText.js';

const KEYBOARD_HEIGHT = 336;
const ANIMATION_DURATION_MS = 450;

const VARIANTS = [
  { suffix: 'small', width: 320, height: 568 },
  { suffix: 'dark', colorScheme: 'dark', width: 430, height: 932 },
  { suffix: 'large-text', fontScale: 2 },
  { suffix: 'light' },
];

/** The area that an open keyboard leaves. */
const KEYBOARD_VARIANT = { suffix: 'keyboard', height: 844 - KEYBOARD_HEIGHT };

async function captureVariant(page, name: string, variant) {
  const { suffix, colorScheme = 'light', width = 390, height = 844, fontScale } = variant;
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const path = `screenshots/${name}-${suffix}.png`;
  if (!fontScale) {
    await page.screenshot({ path });
    return;
  }
  const restoreText = await page.evaluateHandle(scaleText, fontScale);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path });
  await restoreText.evaluate(restore => restore());
}

/** Saves screenshots/<name>-<suffix>.png for each variant; the keyboard's while a field has focus. */
export async function captureScreen({ page }, name: string) {
  const hasFocusedField = (await page.locator('input:focus, textarea:focus').count()) > 0;
  for (const variant of hasFocusedField ? [KEYBOARD_VARIANT, ...VARIANTS] : VARIANTS) {
    await captureVariant(page, name, variant);
  }
}
