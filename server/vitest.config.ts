import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    // They need nats-server. `npm run test:cluster` runs them.
    exclude: ['test/cluster/**'],
    globalSetup: 'test/setUpTestRun.ts',
    // Loading the server takes longer than most files' tests, so files share their worker's modules.
    isolate: false,
    // Most tests wait on sockets and real-time audio, not on the CPU.
    maxWorkers: 3,
    // All the workers' servers must fit in PostgreSQL's default of 100 connections.
    env: { TEST_POOL_SIZE: '8' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
  },
});
