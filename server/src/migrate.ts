import { migrateDatabase } from './db/migrateDatabase.js';
import { createLogger } from './lib/logger.js';

const { DATABASE_URL } = process.env;
if (!DATABASE_URL) {
  throw new Error('DATABASE_URL is not set');
}

const logger = createLogger('info');
await migrateDatabase(DATABASE_URL, logger);
logger.info('Database schema is up to date');
