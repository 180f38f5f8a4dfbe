/** The `predev` script. It runs before the file watcher, which would outlive a failed start. */
import { createDatabaseIfAbsent } from './databases.js';
import { readDevelopmentEnvironment } from './environment.js';

const { DATABASE_URL } = readDevelopmentEnvironment();

await createDatabaseIfAbsent(DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
  const { host } = new URL(DATABASE_URL);
  console.error(
    `Cannot use PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
  );
  process.exit(1);
});
