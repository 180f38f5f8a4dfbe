import { defineConfig } from '@playwright/test';
import which from 'which';

/** Replaces Playwright's own list, because Chromium reads the flag once. */
const DISABLED_FEATURES = [
  'WebRtcHideLocalIpsWithMdns',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  // These use the network in the background.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These start renderer processes that no test uses, for each window.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];

const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--use-fake-device-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--autoplay-policy=no-user-gesture-required',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
  ],
};

/** A test's pages live for seconds, so V8's optimizing compilers cost more than they save. */
const NO_OPTIMIZATION_FLAG = '--js-flags=--max-opt=1';

export default defineConfig({
  globalSetup: './server/test/setUpTestRun.ts',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions,
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e/tests',
      // Real-time audio breaks up when a shared machine stalls. A test that needs this is listed as flaky.
      retries: process.env.CI ? 2 : 0,
      use: {
        launchOptions: { ...launchOptions, args: [...launchOptions.args, NO_OPTIMIZATION_FLAG] },
      },
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'bench', testDir: 'e2e/bench', timeout: 900_000 },
  ],
});
