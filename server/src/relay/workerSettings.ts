import type { Config } from '../config.js';

/** libjuice scans all of a port's connections for each packet that arrives on it. */
const PORTS_PER_WORKER = 10;
const FIRST_DYNAMIC_PORT = 49_152;
const DYNAMIC_RANGE_LENGTH = 1600;

export type RelayConfig = Pick<
  Config,
  | 'RELAY_BIND_ADDRESS'
  | 'RELAY_PUBLIC_ADDRESS'
  | 'RELAY_FIRST_PORT'
  | 'RELAY_WORKER_COUNT'
  | 'RELAY_EDGE_WORKER_COUNT'
  | 'RELAY_MAX_VIEWERS_PER_EDGE'
>;

/** Connections that are given the same range share one free port from it. Both ends are inclusive. */
export interface PortRange {
  portRangeBegin: number;
  portRangeEnd: number;
}

export interface WorkerSettings {
  bindAddress: string;
  publicAddress?: string;
  /** One range for each of the worker's ports. */
  portRanges: PortRange[];
  maxViewerCount: number;
}

function createPortRanges(firstPort: number, rangeLength: number): PortRange[] {
  return Array.from({ length: PORTS_PER_WORKER }, (_, index) => {
    const portRangeBegin = firstPort + index * rangeLength;
    return { portRangeBegin, portRangeEnd: portRangeBegin + rangeLength - 1 };
  });
}

export function createWorkerSettings(config: RelayConfig, workerIndex: number): WorkerSettings {
  return {
    bindAddress: config.RELAY_BIND_ADDRESS,
    publicAddress: config.RELAY_PUBLIC_ADDRESS,
    maxViewerCount: config.RELAY_MAX_VIEWERS_PER_EDGE,
    portRanges: config.RELAY_FIRST_PORT
      ? createPortRanges(config.RELAY_FIRST_PORT + workerIndex * PORTS_PER_WORKER, 1)
      : createPortRanges(FIRST_DYNAMIC_PORT, DYNAMIC_RANGE_LENGTH),
  };
}
