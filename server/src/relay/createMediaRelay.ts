import { EventEmitter } from 'node:events';

import type { MediaRelay, RelayEvents } from './MediaRelay.js';
import { WorkerProcess, type WorkerProcessOptions } from './WorkerProcess.js';
import { createWorkerSettings, type RelayConfig } from './workerSettings.js';

/** Routes each call to the worker process that holds the room. */
export function createMediaRelay(
  config: RelayConfig,
  options: Omit<WorkerProcessOptions, 'settings'>,
): MediaRelay {
  const events = new EventEmitter<RelayEvents>();
  const rooms = new Map<string, WorkerProcess>();
  const workers = Array.from({ length: config.RELAY_WORKER_COUNT }, (_, index) => {
    const worker = new WorkerProcess({ ...options, settings: createWorkerSettings(config, index) });
    worker.on('event', (name, payload) => events.emit(name, payload as never));
    worker.on('crashed', () => {
      const roomIds = listRoomIds(worker);
      roomIds.forEach(roomId => rooms.delete(roomId));
      roomIds.forEach(roomId => events.emit('roomLost', { roomId }));
    });
    return worker;
  });

  function listRoomIds(worker: WorkerProcess): string[] {
    return [...rooms.keys()].filter(roomId => rooms.get(roomId) === worker);
  }

  function getWorker(roomId: string): WorkerProcess {
    const worker = rooms.get(roomId);
    if (!worker) {
      throw new Error(`Room ${roomId} is not open in the relay`);
    }
    return worker;
  }

  return {
    events,

    configureRoom(settings) {
      const worker =
        rooms.get(settings.roomId) ??
        workers.reduce((best, next) =>
          listRoomIds(next).length < listRoomIds(best).length ? next : best,
        );
      rooms.set(settings.roomId, worker);
      worker.send('configureRoom', settings);
    },
    closeRoom(roomId) {
      rooms.get(roomId)?.send('closeRoom', { roomId });
      rooms.delete(roomId);
    },
    connectPeer: async peer => getWorker(peer.roomId).request('connectPeer', peer),
    disconnectPeer: peer => rooms.get(peer.roomId)?.send('disconnectPeer', peer),

    startTurn: async grant => getWorker(grant.roomId).request('startTurn', grant),
    async endTurn(turn) {
      const worker = rooms.get(turn.roomId);
      await worker?.request('endTurn', turn).catch(error => worker.logFailure('endTurn', error));
    },
    listReplayableTurnIds: async roomId =>
      rooms.get(roomId)?.request('listReplayableTurnIds', { roomId }) ?? [],
    replayTurns: request => rooms.get(request.roomId)?.send('replayTurns', request),
    stopReplay: peer => rooms.get(peer.roomId)?.send('stopReplay', peer),

    startWorkers: () => workers.forEach(worker => worker.send('getStats', undefined)),
    getStats: () =>
      Promise.all(
        workers
          .filter(worker => worker.isRunning)
          .map(worker => worker.request('getStats', undefined)),
      ),
    async stop() {
      rooms.clear();
      await Promise.all(workers.map(worker => worker.stop()));
    },
  };
}
