import { scaleText } from './scaleText.js';

const KEYBOARD_HEIGHT = 336;
const ANIMATION_DURATION_MS = 450;

const VARIANTS = [
  { suffix: 'small', width: 320, height: 568 },
  { suffix: 'dark', colorScheme: 'dark', width: 430, height: 932 },
  { suffix: 'large-text', fontScale: 2 },
  { suffix: 'light' },
];

export const TABLET_VARIANTS = [
  { suffix: 'tablet', width: 820, height: 1180 },
  { suffix: 'tablet-landscape', colorScheme: 'dark', width: 1180, height: 820 },
];

/** The area that an open keyboard leaves. A sheet is repositioned only if the width changes too. */
const KEYBOARD_VARIANT = { suffix: 'keyboard', width: 393, height: 844 - KEYBOARD_HEIGHT };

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
export async function captureScreen({ page }, name: string, extraVariants = []) {
  // A sheet that is resized while it opens ends up off screen.
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const hasFocusedField = (await page.locator('input:focus, textarea:focus').count()) > 0;
  const variants = [...extraVariants, ...VARIANTS];
  for (const variant of hasFocusedField ? [KEYBOARD_VARIANT, ...variants] : variants) {
    await captureVariant(page, name, variant);
  }
}

/** Waits until `text` is on screen, then captures it. */
export async function captureState(phone, text: string | RegExp, name: string) {
  await phone.getText(text).first().waitFor();
  await captureScreen(phone, name);
}

/**
 * Captures <name>-loading while the requests to `url` that `startLoading` causes are pending, and
 * <name>-error after they have failed. Then retries them.
 */
export async function captureLoadingAndError(phone, url, name: string, startLoading) {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await phone.page.route(url, async route => {
    await failure;
    await route.fulfill({
      status: 503,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { code: 'service_unavailable', message: 'The database is unavailable' } },
    });
  });
  await startLoading();
  await captureScreen(phone, `${name}-loading`);
  failRequests();
  await captureState(phone, 'Try again', `${name}-error`);
  await phone.page.unroute(url);
  await phone.getButton('Try again').click();
}
