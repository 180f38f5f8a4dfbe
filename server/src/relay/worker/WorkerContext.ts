import type { RelayEvents } from '../MediaRelay.js';
import type { PortRange, WorkerSettings } from '../workerSettings.js';

export interface PacketCounters {
  sentPacketCount: number;
  failedPacketCount: number;
  shedPacketCount: number;
}

/** The dependencies of everything that runs in one worker process. */
export interface WorkerContext {
  settings: WorkerSettings;
  counters: PacketCounters;
  /** Cycles through `settings.portRanges`. */
  getNextPortRange: () => PortRange | undefined;
  emit<Name extends keyof RelayEvents>(name: Name, payload: RelayEvents[Name][0]): void;
  logError: (error: unknown) => void;
}

/** Wraps a library callback. Node reports an exception in a native callback only as a warning. */
export function catchErrors<Parameters extends unknown[]>(
  context: WorkerContext,
  callback: (...parameters: Parameters) => void,
): (...parameters: Parameters) => void {
  return (...parameters) => {
    try {
      callback(...parameters);
    } catch (error) {
      context.logError(error);
    }
  };
}
