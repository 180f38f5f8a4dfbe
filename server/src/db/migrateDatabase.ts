import { fileURLToPath } from 'node:url';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';

import { createDatabase, createPool } from './client.js';
import { rebuildSearchIndex } from './rebuildSearchIndex.js';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations of the application schema and of the job queue. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl, logger);
  try {
    // The name indexes need it, and drizzle-kit generates no statement for an extension.
    await pool.query('create extension if not exists pg_trgm');
    const db = createDatabase(pool);
    await migrate(db, { migrationsFolder: MIGRATION_DIRECTORY });
    await rebuildSearchIndex(db);
    await runMigrations({ pgPool: pool });
  } finally {
    await pool.end();
  }
}
