import { randomUUID } from 'node:crypto';

import { createDatabaseIfAbsent, dropDatabase, replaceDatabaseName } from '../dev/databases.js';
import { readDevelopmentEnvironment } from '../dev/environment.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { createLogger } from '../src/lib/logger.js';

/**
 * The global set-up of Vitest and Playwright. Migrates the database that `createTestEnvironment`
 * copies during this run, and returns the teardown function that drops it.
 */
export default async function setUpTemplateDatabase(): Promise<() => Promise<void>> {
  const databaseName = `squelch_template_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(readDevelopmentEnvironment().DATABASE_URL, databaseName);
  await createDatabaseIfAbsent(databaseUrl);
  try {
    await migrateDatabase(databaseUrl, createLogger('silent'));
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
  process.env.TEST_TEMPLATE_DATABASE = databaseName;
  return () => dropDatabase(databaseUrl);
}
