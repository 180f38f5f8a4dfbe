import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import { createDatabaseIfAbsent, dropDatabase, replaceDatabaseName } from '../dev/databases.js';
import { readDevelopmentEnvironment } from '../dev/environment.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { createLogger } from '../src/lib/logger.js';
import { WORKER_ENTRIES } from '../src/workerPaths.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/**
 * The global set-up of Vitest and Playwright. Compiles the entry points that tests start as child
 * processes, migrates the database that `createTestEnvironment` copies, and returns the teardown.
 */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  const runId = randomUUID().replaceAll('-', '');
  const databaseName = `squelch_template_${runId}`;
  const databaseUrl = replaceDatabaseName(readDevelopmentEnvironment().DATABASE_URL, databaseName);
  // Two levels deep, like the modules that locate `migrations`, `public` and `views`.
  const buildDirectory = path.join(SERVER_DIRECTORY, '.cache', `build-${runId}`);

  async function tearDown(): Promise<void> {
    await rm(buildDirectory, { recursive: true, force: true });
    await dropDatabase(databaseUrl);
  }

  await createDatabaseIfAbsent(databaseUrl);
  try {
    await build({
      absWorkingDir: SERVER_DIRECTORY,
      entryPoints: ['main', ...Object.values(WORKER_ENTRIES)].map(entry => `src/${entry}.ts`),
      outdir: buildDirectory,
      bundle: true,
      packages: 'external',
      platform: 'node',
      format: 'esm',
      target: 'node20',
    });
    await migrateDatabase(databaseUrl, createLogger('silent'));
  } catch (error) {
    await tearDown();
    throw error;
  }
  process.env.TEST_BUILD_DIRECTORY = buildDirectory;
  process.env.TEST_TEMPLATE_DATABASE = databaseName;
  return tearDown;
}
