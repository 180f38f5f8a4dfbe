import { userInfo } from 'node:os';

import { runAdminCommand } from './admin/runAdminCommand.js';
import { createDatabase, createPool } from './db/client.js';
import { systemClock } from './lib/clock.js';
import { createLogger } from './lib/logger.js';

const { DATABASE_URL, SUDO_USER } = process.env;
if (!DATABASE_URL) {
  console.error('error: DATABASE_URL is not set. Use the environment or .env file of the server.');
  process.exit(1);
}

const pool = createPool(DATABASE_URL, createLogger('silent'));
process.exitCode = await runAdminCommand(process.argv.slice(2), {
  db: createDatabase(pool),
  clock: systemClock,
  operatorName: SUDO_USER ?? userInfo().username,
  printOutput: console.log,
  printError: console.error,
});
await pool.end();
