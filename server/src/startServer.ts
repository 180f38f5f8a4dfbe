import { EventEmitter, once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp } from './app.js';
import type { Config } from './config.js';
import type { Integrations, ServerContext } from './context.js';
import { createDatabase, createPool } from './db/client.js';
import { FileStorage } from './integrations/FileStorage.js';
import { startJobRunner } from './jobs/startJobRunner.js';
import { Coalescer } from './lib/Coalescer.js';
import { RateLimiter } from './lib/RateLimiter.js';
import { RealtimeHub } from './realtime/RealtimeHub.js';
import { startRealtime } from './realtime/startRealtime.js';
import { createMediaRelay } from './relay/createMediaRelay.js';
import { startBroadcasts } from './services/broadcast/startBroadcasts.js';
import { LiveRooms } from './services/live/LiveRooms.js';
import { startLiveRooms } from './services/live/startLiveRooms.js';
import { startLocationRevocation } from './services/locations.js';
import { startNotificationDelivery } from './services/notifications/outbox.js';

const SHUTDOWN_TIMEOUT_MS = 5000;

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** Finishes the requests, events and jobs in progress, then releases every resource. */
  stop(): Promise<void>;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearTimeout(timer);
}

export async function startServer(
  config: Config,
  integrations: Integrations,
): Promise<RunningServer> {
  const { logger } = integrations;
  const pool = createPool(config.DATABASE_URL, logger);
  const context: ServerContext = {
    ...integrations,
    config,
    db: createDatabase(pool),
    storage: await FileStorage.open(config.MEDIA_DIRECTORY),
    hub: new RealtimeHub(),
    relay: createMediaRelay(config, { logger, execArgv: integrations.relayWorkerExecArgv }),
    liveRooms: new LiveRooms(),
    domainEvents: new EventEmitter(),
    coalescer: new Coalescer(error => logger.error({ err: error }, 'Coalesced task failed')),
    rateLimiter: new RateLimiter(),
  };

  startLocationRevocation(context);
  const jobRunner = await startJobRunner(context, pool);
  const stopLiveRooms = await startLiveRooms(context);
  const httpServer = createServer(createApp(context));
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const stopRealtime = startRealtime(context, httpServer);
  const stopBroadcasts = startBroadcasts(context);
  const stopNotificationDelivery = startNotificationDelivery(context);

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.all([closeHttpServer(httpServer), stopRealtime(), jobRunner.stop()]);
      stopBroadcasts();
      await stopLiveRooms();
      await context.relay.stop();
      await context.coalescer.stop();
      await stopNotificationDelivery();
      await context.pushSender.close();
      await pool.end();
    },
  };
}
