import { generateKeyPairSync } from 'node:crypto';

import pretty from 'pino-pretty';

import { parseConfig } from '../src/config.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { createAiClients } from '../src/integrations/ai/createAiClients.js';
import { systemClock } from '../src/lib/clock.js';
import { createLogger } from '../src/lib/logger.js';
import { stopOnSignal } from '../src/lib/stopOnSignal.js';
import { startServer } from '../src/startServer.js';
import { consoleMailer } from './consoleMailer.js';
import { consolePushSender } from './consolePushSender.js';
import { createDatabaseIfAbsent, DEVELOPMENT_DATABASE_URL } from './databases.js';
import { startEchoBot } from './echoBot/startEchoBot.js';
import { fakeAiClients } from './fakeAi.js';
import { createFakeStores } from './fakeStores.js';
import { seedDatabase, WALKIE_ROOM_ID } from './seed/seedDatabase.js';
import { TEST_LOGINS } from './seed/testLogins.js';

/** Set `HOST` to this computer's LAN address to use the server from a phone. */
const { HOST = '127.0.0.1', PORT = '3000' } = process.env;

const config = parseConfig({
  HOST,
  PUBLIC_URL: `http://${HOST}:${PORT}`,
  RELAY_BIND_ADDRESS: HOST,
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'no-reply@squelch.test',
  MEDIA_DIRECTORY: '.data/media',
  LOG_LEVEL: 'warn',
  ...process.env,
  DATABASE_URL: DEVELOPMENT_DATABASE_URL,
});
const logger = createLogger(config.LOG_LEVEL, pretty());

await createDatabaseIfAbsent(config.DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
  const { host } = new URL(config.DATABASE_URL);
  console.error(
    `Cannot use PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
  );
  process.exit(1);
});
await migrateDatabase(config.DATABASE_URL, logger);

const server = await startServer(config, {
  ...fakeAiClients,
  ...createAiClients(config),
  clock: systemClock,
  exportSigningKey: generateKeyPairSync('ed25519').privateKey,
  logger,
  mailer: consoleMailer,
  pushSender: consolePushSender,
  stores: createFakeStores(),
});
await seedDatabase(server.context);
const stopEchoBot = await startEchoBot(server, WALKIE_ROOM_ID);
stopOnSignal(() => {
  stopEchoBot();
  return server.stop();
});

console.log(`Squelch server: ${config.PUBLIC_URL}`);
console.log('Test logins (their sign-in codes are printed here):');
for (const { email, displayName, tier } of TEST_LOGINS) {
  console.log(`  ${email.padEnd(22)} ${displayName}, ${tier}`);
}
