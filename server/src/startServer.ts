import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp } from './app.js';
import { ClusterBus } from './cluster/ClusterBus.js';
import { DomainEventBus } from './cluster/DomainEventBus.js';
import { InstanceLease } from './cluster/InstanceLease.js';
import { NatsClient } from './cluster/NatsClient.js';
import { PeerMonitor } from './cluster/PeerMonitor.js';
import { RoomRouter } from './cluster/RoomRouter.js';
import type { Config } from './config.js';
import type { Integrations, LiveContext } from './context.js';
import { createDatabase, createPool } from './db/client.js';
import { FileStorage } from './integrations/FileStorage.js';
import { startJobRunner } from './jobs/startJobRunner.js';
import { Coalescer } from './lib/Coalescer.js';
import { KeyedQueue } from './lib/KeyedQueue.js';
import { RateLimiter } from './lib/RateLimiter.js';
import { createMetrics } from './metrics/createMetrics.js';
import { startMetricsServer } from './metrics/startMetricsServer.js';
import { AdmissionControl } from './realtime/AdmissionControl.js';
import { createRoomCommands } from './realtime/createRoomCommands.js';
import { drainTurns } from './realtime/drainTurns.js';
import { RealtimeHub } from './realtime/RealtimeHub.js';
import { startRealtime } from './realtime/startRealtime.js';
import { createMediaRelay } from './relay/createMediaRelay.js';
import { resetOutdatedConsents } from './repositories/aiConsent.js';
import { LiveRooms } from './services/live/base/LiveRooms.js';
import { startPodiums } from './services/live/podium/startPodiums.js';
import { RadioChecks } from './services/live/RadioChecks.js';
import { startLiveRooms } from './services/live/startLiveRooms.js';
import { closeAllLiveRooms } from './services/live/subscribeToCluster.js';
import { startLocationRevocation } from './services/map/locationSharing.js';
import { startNotificationDelivery } from './services/notifications/outbox.js';
import { StreetMap } from './streetMap/StreetMap.js';

const SHUTDOWN_TIMEOUT_MS = 5000;
/** Node accepts one connection per event-loop turn, and the kernel drops those beyond its queue. */
const ACCEPT_BACKLOG = 4096;
const HTTP_TIMEOUTS_MS = {
  // Exceeds a proxy's 60 s. A request on a connection that this side is closing would get a 502.
  keepAliveTimeout: 75_000,
  // The time that the app allows an upload.
  requestTimeout: 15 * 60_000,
};

export interface RunningServer {
  context: LiveContext;
  port: number;
  metricsPort: number | undefined;
  /** Refuses new sockets and turns, and waits up to 10 s for the open turns. */
  drainTurns(): Promise<void>;
  /** Finishes the requests, events and jobs in progress, then releases every resource. */
  stop(): Promise<void>;
}

function getPort(httpServer: Server): number {
  return (httpServer.address() as AddressInfo).port;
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
  const { clock, logger } = integrations;
  const streetMap = await StreetMap.open(config, logger, integrations.buildDirectory);
  const pool = createPool(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
  const db = createDatabase(pool);
  const nats = config.NATS_URL ? await NatsClient.connect(config.NATS_URL, logger) : undefined;
  const peers = new PeerMonitor(nats);
  const lease = new InstanceLease({
    databaseUrl: config.DATABASE_URL,
    nats,
    peers,
    clock,
    logger,
    closeRooms: () => closeAllLiveRooms(context),
  });
  const cluster = new ClusterBus(nats, lease, peers);
  const roomRouter = new RoomRouter({ cluster, nats, lease, peers, db, logger });
  const domainEvents = new DomainEventBus(cluster, roomRouter, logger);
  const hub = new RealtimeHub(cluster, domainEvents);
  const relay = createMediaRelay(config, { logger, buildDirectory: integrations.buildDirectory });
  const context: LiveContext = {
    ...integrations,
    config,
    db,
    storage: await FileStorage.open(config.MEDIA_DIRECTORY),
    streetMap,
    cluster,
    lease,
    peers,
    roomRouter,
    hub,
    relay,
    radioChecks: new RadioChecks({ clock, domainEvents, hub, relay }),
    admission: new AdmissionControl(),
    liveRooms: new LiveRooms(),
    roomTransactionQueue: new KeyedQueue(),
    domainEvents,
    coalescer: new Coalescer(error => logger.error({ err: error }, 'Coalesced task failed')),
    rateLimiter: new RateLimiter(pool),
    metrics: createMetrics(),
  };

  roomRouter.setCommands(createRoomCommands(context));
  lease.on('databaseChanged', hasDatabase => pool.setAvailability(hasDatabase));
  startLocationRevocation(context);
  await lease.start().catch(async (error: unknown) => {
    await nats?.close();
    throw error;
  });
  startLiveRooms(context);
  // Before the job runner starts, because a queued job can send an AI request.
  if (context.aiProviderName) {
    await resetOutdatedConsents(db, context.aiProviderName, clock.now());
  }
  const jobRunner = await startJobRunner(context, pool);
  const httpServer = createServer(HTTP_TIMEOUTS_MS, createApp(context));
  await once(httpServer.listen(config.PORT, config.HOST, ACCEPT_BACKLOG), 'listening');
  const stopRealtime = startRealtime(context, httpServer);
  const stopPodiums = startPodiums(context);
  const stopNotificationDelivery = startNotificationDelivery(context);
  const metricsServer =
    config.METRICS_PORT === undefined ? undefined : await startMetricsServer(context, pool);

  return {
    context,
    port: getPort(httpServer),
    metricsPort: metricsServer && getPort(metricsServer),
    drainTurns: () => drainTurns(context),
    async stop() {
      context.liveRooms.writeQueue.disableRetries();
      await Promise.all([
        closeHttpServer(httpServer),
        metricsServer && closeHttpServer(metricsServer),
        stopRealtime(),
        jobRunner.stop(),
        stopNotificationDelivery(),
      ]);
      stopPodiums();
      await roomRouter.drain();
      await context.roomTransactionQueue.waitUntilIdle();
      await closeAllLiveRooms(context);
      await context.liveRooms.writeQueue.waitUntilIdle();
      await context.liveRooms.deliveryQueue.waitUntilIdle();
      await context.coalescer.stop();
      await lease.stop();
      await nats?.close();
      await context.relay.stop();
      await streetMap?.stop();
      await context.pushSender.close();
      await pool.end();
    },
  };
}
