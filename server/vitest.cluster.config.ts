import { defineConfig } from 'vitest/config';

import baseConfig from './vitest.config.js';

export default defineConfig({
  ...baseConfig,
  test: {
    ...baseConfig.test,
    include: ['test/cluster/*.test.ts'],
    exclude: [],
    // At most six instances run at once, to fit in PostgreSQL's default of 100 connections.
    maxWorkers: 1,
    maxConcurrency: 2,
    hookTimeout: 120_000,
    // The rooms of a frozen instance move after 14 s.
    expect: { poll: { timeout: 30_000, interval: 50 } },
  },
});
