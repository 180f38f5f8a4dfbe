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
import { startEchoBot } from './echoBot/startEchoBot.js';
import { readDevelopmentEnvironment } from './environment.js';
import { fakeAiClients } from './fakeAi.js';
import { createFakeStores } from './fakeStores.js';
import {
  GATES_ROOM_ID,
  MEDICS_ROOM_ID,
  seedDatabase,
  WALKIE_ROOM_ID,
} from './seed/seedDatabase.js';
import { TEST_LOGINS } from './seed/testLogins.js';

const config = parseConfig(readDevelopmentEnvironment());
const logger = createLogger(config.LOG_LEVEL, pretty());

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
// Medics and Gates talk at the same time, so a listener of both hears one wait for the other.
const greetingIntervalMs = 30_000;
const stopBotFunctions = await Promise.all([
  startEchoBot(server, WALKIE_ROOM_ID),
  startEchoBot(server, MEDICS_ROOM_ID, {
    email: 'medic-bot@squelch.test',
    displayName: 'Medic Bot',
    greetingIntervalMs,
  }),
  startEchoBot(server, GATES_ROOM_ID, {
    email: 'gate-bot@squelch.test',
    displayName: 'Gate Bot',
    greetingIntervalMs,
  }),
]);
stopOnSignal(() => {
  stopBotFunctions.forEach(stopBot => stopBot());
  return server.stop();
});

console.log(`Squelch server: ${config.PUBLIC_URL}`);
console.log('Test logins (their sign-in codes are printed here):');
for (const { email, displayName, tier } of TEST_LOGINS) {
  console.log(`  ${email.padEnd(22)} ${displayName}, ${tier}`);
}
