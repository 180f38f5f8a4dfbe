import { once } from 'node:events';
import { createServer } from 'node:http';

import { test as baseTest, expect } from '@playwright/test';
import sirv from 'sirv';

import { startTestServer } from '../../server/test/startTestServer.js';
import { PhoneGroup } from './PhoneGroup.js';

export { expect };

export const test = baseTest.extend({
  /** Serves the output of `npm run preview:build`. */
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const previewServer = createServer(sirv('dist/preview', { single: true })).listen(
        0,
        '127.0.0.1',
      );
      await once(previewServer, 'listening');
      await use(`http://127.0.0.1:${previewServer.address().port}`);
      previewServer.close();
    },
    { scope: 'worker' },
  ],

  /** Passed to `startTestServer`. Set it with `test.use`. */
  serverOptions: [{}, { option: true }],

  /** The real server, with a database and a clock that belong to this test. */
  async server({ serverOptions }, use) {
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.stop();
  },

  /**
   * `openPhone(user, options)` starts the app, signed in as `user` if one is given. `options` are
   * those of `Phone.open`. An uncaught error in the app fails the test.
   */
  async openPhone({ browser, previewUrl, server }, use) {
    const phoneGroup = new PhoneGroup(browser, { previewUrl, serverUrl: server.url });
    await use(phoneGroup.openPhone);
    await phoneGroup.close();
  },
});

/**
 * Runs `setUp({ server, openPhone })` once for the enclosing file or `test.describe`, for a set-up
 * that costs more than its tests. It may return a teardown function. The tests share that server
 * and those phones in place of the fixtures, so each must pass both alone and after those above it.
 */
export function setUpSuite(setUp, getServerOptions = () => ({})) {
  let server, phoneGroup, tearDown;

  test.beforeAll(async ({ browser, previewUrl }) => {
    server = await startTestServer(getServerOptions());
    phoneGroup = new PhoneGroup(browser, { previewUrl, serverUrl: server.url });
    tearDown = await setUp({ server, openPhone: phoneGroup.openPhone });
  });

  // Playwright runs each of these, in order, even if an earlier one throws.
  test.afterAll(() => tearDown?.());
  test.afterAll(() => phoneGroup.close());
  test.afterAll(() => server.stop());
}
