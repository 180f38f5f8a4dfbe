import { onTestFinished } from 'vitest';

import { Release1Database } from './Release1Database.js';
import { startTestServer } from './startTestServer.js';

/**
 * Fills a database of release 1.0 with `insertRows`, migrates it, and runs a server on it until the
 * test ends. Returns the server and the result of `insertRows`.
 */
export async function startUpgradedServer<Ids>(
  insertRows: (database: Release1Database) => Promise<Ids>,
) {
  let ids!: Ids;
  const server = await startTestServer({
    async beforeMigration(pool) {
      ids = await insertRows(await Release1Database.create(pool));
    },
  });
  onTestFinished(() => server.stop());
  return { server, ...ids };
}
