import { once } from 'node:events';
import { createServer } from 'node:http';

import { test as baseTest, expect } from '@playwright/test';
import sirv from 'sirv';

import { startTestServer } from '../../server/test/startTestServer.js';
import { Phone } from './Phone.js';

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
    const phones = [];
    await use(async (user, options) => {
      const phone = await Phone.open(browser, {
        previewUrl,
        serverUrl: server.url,
        user,
        ...options,
      });
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.close()));
    expect(phones.flatMap(phone => phone.uncaughtErrors)).toEqual([]);
  },
});
