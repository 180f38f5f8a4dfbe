import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import express from 'express';
import type pg from 'pg';
import { collectDefaultMetrics, Counter, Gauge } from 'prom-client';

import type { LiveContext } from '../context.js';

const RELAY_METRICS = [
  [Gauge, 'peerCount', 'peers', 'Connected media clients.'],
  [Gauge, 'viewerCount', 'screen_viewers', 'Listeners who get a shared screen as video.'],
  [Gauge, 'memoryBytes', 'resident_memory_bytes', 'Resident memory.'],
  [Counter, 'cpuTimeMs', 'cpu_milliseconds_total', 'CPU time.'],
  [Counter, 'sentPacketCount', 'sent_packets_total', 'Packets sent.'],
  [Counter, 'failedPacketCount', 'failed_packets_total', 'Packets that could not be sent.'],
  [Counter, 'shedPacketCount', 'shed_packets_total', 'Speech packets dropped under overload.'],
] as const;

function registerServerMetrics(context: LiveContext, pool: pg.Pool): void {
  const { hub, lease, liveRooms, metrics, peers, storage } = context;

  function addGauge(name: string, help: string, getValue: () => number | Promise<number>): void {
    new Gauge({
      name: `squelch_${name}`,
      help,
      registers: [metrics.registry],
      async collect() {
        this.set(await getValue());
      },
    });
  }

  addGauge('connections', 'Open WebSockets.', () => hub.connectionCount);
  addGauge('live_rooms', 'Rooms that are open in the relay.', () => liveRooms.rooms.size);
  addGauge('database_up', '1 while the database answers.', () => Number(lease.hasDatabase));
  addGauge('database_queue', 'Queries waiting for a connection.', () => pool.waitingCount);
  addGauge('cluster_peers', 'Other running instances.', () => peers.peerCount);
  addGauge('media_free_bytes', 'Free space for MEDIA_DIRECTORY.', () => storage.getFreeBytes());
}

function registerRelayMetrics({ metrics, relay }: LiveContext): void {
  for (const [Metric, field, name, help] of RELAY_METRICS) {
    const metric = new Metric({
      name: `squelch_relay_${name}`,
      help,
      labelNames: ['pid'],
      registers: [metrics.registry],
      async collect() {
        const workers = await relay.getStats();
        metric.reset();
        workers.forEach(worker => metric.inc({ pid: worker.pid }, worker[field]));
      },
    });
  }
}

/** Serves `/metrics` for Prometheus. It has no authentication, so it has a port of its own. */
export async function startMetricsServer(context: LiveContext, pool: pg.Pool): Promise<Server> {
  const { registry } = context.metrics;
  collectDefaultMetrics({ register: registry });
  registerServerMetrics(context, pool);
  registerRelayMetrics(context);

  const app = express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  const server = createServer(app).listen(context.config.METRICS_PORT, context.config.METRICS_HOST);
  await once(server, 'listening');
  return server;
}
