import { parseConfig } from './config.js';
import { createAiClients } from './integrations/ai/createAiClients.js';
import { createSmtpMailer } from './integrations/mailer.js';
import { createPushSender } from './integrations/pushApns.js';
import { readExportSigningKey } from './integrations/readExportSigningKey.js';
import { createStores } from './integrations/stores/createStores.js';
import { systemClock } from './lib/clock.js';
import { createLogger } from './lib/logger.js';
import { stopOnSignal } from './lib/stopOnSignal.js';
import { startServer } from './startServer.js';

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);

const server = await startServer(config, {
  ...createAiClients(config),
  clock: systemClock,
  exportSigningKey: readExportSigningKey(config),
  logger,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  pushSender: createPushSender(config, logger),
  stores: createStores(config),
});
server.context.relay.startWorkers();
stopOnSignal(async () => {
  await server.drainTurns();
  await server.stop();
});
logger.info({ host: config.HOST, port: server.port }, 'Server is listening');
