import type { Config } from '../config.js';

export type RelayConfig = Pick<
  Config,
  'RELAY_BIND_ADDRESS' | 'RELAY_PUBLIC_ADDRESS' | 'RELAY_FIRST_PORT' | 'RELAY_WORKER_COUNT'
>;

export interface WorkerSettings {
  bindAddress: string;
  publicAddress?: string;
  /** Absent when the operating system chooses the port. */
  port?: number;
}

export function createWorkerSettings(config: RelayConfig, workerIndex: number): WorkerSettings {
  return {
    bindAddress: config.RELAY_BIND_ADDRESS,
    publicAddress: config.RELAY_PUBLIC_ADDRESS,
    port: config.RELAY_FIRST_PORT && config.RELAY_FIRST_PORT + workerIndex,
  };
}
