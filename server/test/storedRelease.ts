import { cp, readFile } from 'node:fs/promises';

import type pg from 'pg';

import manifest from './storedData/1.0/manifest.json' with { type: 'json' };
import { TestUser } from './TestUser.js';

const DATA_URL = new URL('storedData/1.0/', import.meta.url);

async function restoreBackup(pool: pg.Pool, mediaDirectory: string): Promise<void> {
  await cp(new URL('media', DATA_URL), mediaDirectory, { recursive: true });
  const dump = await readFile(new URL('database.sql', DATA_URL), 'utf8');
  // The dump empties the session's `search_path`, so its connection must not return to the pool.
  const client = await pool.connect();
  await client.query(dump).finally(() => client.release(true));
  // The queue follows PostgreSQL's clock, so each job is given its original remaining delay.
  await pool.query(
    'update graphile_worker._private_jobs set run_at = run_at + (now() - $1::timestamptz)',
    [manifest.stoppedAt],
  );
}

/**
 * The options with which `startTestServer` upgrades the data that release 1.0 wrote. The clock
 * continues from the moment when that server stopped, so nothing expires with the real date.
 */
export const STORED_RELEASE_OPTIONS = {
  beforeMigration: restoreBackup,
  startTime: new Date(manifest.stoppedAt),
};

/** Returns a client with the session that release 1.0 issued. */
export function getStoredUser(serverUrl: string, name: keyof typeof manifest.users): TestUser {
  const { id, email, token } = manifest.users[name];
  return new TestUser(serverUrl, id, email, token);
}
