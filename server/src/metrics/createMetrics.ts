import { Counter, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS_SEC = [0.005, 0.015, 0.05, 0.15, 0.5, 1.5, 5];

/** The metrics that requests and events record. No label names a user or a room. */
export function createMetrics() {
  const registry = new Registry();
  return {
    registry,
    requestDuration: new Histogram({
      name: 'squelch_http_request_duration_seconds',
      help: 'Time to answer an HTTP request.',
      labelNames: ['method', 'route', 'status'],
      buckets: DURATION_BUCKETS_SEC,
      registers: [registry],
    }),
    eventDuration: new Histogram({
      name: 'squelch_client_event_duration_seconds',
      help: 'Time to handle a WebSocket event. outcome is "ok" or the error code.',
      labelNames: ['type', 'outcome'],
      buckets: DURATION_BUCKETS_SEC,
      registers: [registry],
    }),
    diskFullCount: new Counter({
      name: 'squelch_disk_full_total',
      help: 'Writes to MEDIA_DIRECTORY that were refused or failed for lack of space.',
      labelNames: ['writer'],
      registers: [registry],
    }),
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
