import { defineConfig } from 'vitest/config';

import baseConfig from './vitest.config.js';

export default defineConfig({
  ...baseConfig,
  test: {
    ...baseConfig.test,
    include: ['test/cluster/*.test.ts'],
    exclude: [],
    hookTimeout: 120_000,
    // The rooms of a frozen instance move after 14 s.
    expect: { poll: { timeout: 30_000, interval: 50 } },
  },
});
