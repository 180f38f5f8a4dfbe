import type { Config } from '../config.js';

export type RelayConfig = Pick<
  Config,
  'RELAY_BIND_ADDRESS' | 'RELAY_PUBLIC_ADDRESS' | 'RELAY_PORT_RANGE' | 'RELAY_WORKER_COUNT'
>;

export interface WorkerSettings {
  bindAddress: string;
  publicAddress?: string;
  /** Absent when the operating system chooses the ports. */
  ports?: { main: number; videoUplinkRange: [number, number] };
}

const MIN_PORTS_PER_WORKER = 3;

/** Gives each worker an equal part of `RELAY_PORT_RANGE`. */
export function createWorkerSettings(config: RelayConfig, workerIndex: number): WorkerSettings {
  const addresses = {
    bindAddress: config.RELAY_BIND_ADDRESS,
    publicAddress: config.RELAY_PUBLIC_ADDRESS,
  };
  if (!config.RELAY_PORT_RANGE) {
    return addresses;
  }
  const [firstPort, lastPort] = config.RELAY_PORT_RANGE;
  const portCount = Math.floor((lastPort - firstPort + 1) / config.RELAY_WORKER_COUNT);
  if (portCount < MIN_PORTS_PER_WORKER) {
    throw new Error(`RELAY_PORT_RANGE needs at least ${MIN_PORTS_PER_WORKER} ports per worker`);
  }
  const main = firstPort + workerIndex * portCount;
  return { ...addresses, ports: { main, videoUplinkRange: [main + 1, main + portCount - 1] } };
}
