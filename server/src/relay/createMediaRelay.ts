import { EventEmitter } from 'node:events';

import type { MediaRelay, PeerAddress, RelayEvents } from './MediaRelay.js';
import { RoomPlacement } from './RoomPlacement.js';
import { WorkerProcess, type WorkerProcessOptions } from './WorkerProcess.js';
import { createWorkerSettings, type RelayConfig } from './workerSettings.js';

const MAIN_CONNECTION_EVENTS = new Set<keyof RelayEvents>([
  'peerConnected',
  'peerDisconnected',
  'peerMessage',
  'videoSlotChanged',
  'downlinkChanged',
  'viewerLimitChanged',
]);

/** Routes each call to the worker process that holds the room or the peer. */
export function createMediaRelay(
  config: RelayConfig,
  options: Omit<WorkerProcessOptions, 'settings'>,
): MediaRelay {
  const events = new EventEmitter<RelayEvents>();
  const rooms = new Map<string, RoomPlacement>();
  const workerCount = config.RELAY_WORKER_COUNT + config.RELAY_EDGE_WORKER_COUNT;
  const workers = Array.from({ length: workerCount }, (_, index) => {
    const worker = new WorkerProcess({ ...options, settings: createWorkerSettings(config, index) });
    worker.on('event', (name, payload) => handleEvent(worker, name, payload));
    worker.on('crashed', () => handleCrash(worker));
    return worker;
  });
  const originWorkers = workers.slice(0, config.RELAY_WORKER_COUNT);
  const edgeWorkers = workers.slice(config.RELAY_WORKER_COUNT);

  function handleEvent(worker: WorkerProcess, name: keyof RelayEvents, payload: unknown): void {
    if (MAIN_CONNECTION_EVENTS.has(name)) {
      const { roomId, userId } = payload as PeerAddress;
      if (!rooms.get(roomId)?.isCurrentPeer(userId, worker)) {
        return;
      }
    }
    events.emit(name, payload as never);
  }

  function handleCrash(worker: WorkerProcess): void {
    const lostRooms = [...rooms].filter(([, room]) => room.origin === worker);
    for (const [roomId, room] of lostRooms) {
      rooms.delete(roomId);
      room.close();
    }
    const lostPeers = [...rooms].flatMap(([roomId, room]) =>
      room.removeEdge(worker).map(userId => ({ roomId, userId })),
    );
    lostRooms.forEach(([roomId]) => events.emit('roomLost', { roomId }));
    lostPeers.forEach(peer => events.emit('peerDisconnected', peer));
  }

  function findLeastUsedOrigin(): WorkerProcess {
    const origins = [...rooms.values()].map(room => room.origin);
    const countRooms = (worker: WorkerProcess) =>
      origins.filter(origin => origin === worker).length;
    return originWorkers.reduce((best, worker) =>
      countRooms(worker) < countRooms(best) ? worker : best,
    );
  }

  function requireRoom(roomId: string): RoomPlacement {
    const room = rooms.get(roomId);
    if (!room) {
      throw new Error(`Room ${roomId} is not open in the relay`);
    }
    return room;
  }

  const findOrigin = (roomId: string) => rooms.get(roomId)?.origin;

  return {
    events,

    configureRoom(settings) {
      const room =
        rooms.get(settings.roomId) ??
        new RoomPlacement(settings, findLeastUsedOrigin(), edgeWorkers);
      rooms.set(settings.roomId, room);
      room.origin.send('configureRoom', settings);
    },
    closeRoom(roomId) {
      rooms.get(roomId)?.close();
      rooms.delete(roomId);
    },
    connectPeer: async offer => requireRoom(offer.roomId).connectPeer(offer),
    disconnectPeer: peer => rooms.get(peer.roomId)?.disconnectPeer(peer),

    sendPeerMessage: request => findOrigin(request.roomId)?.send('sendPeerMessage', request),
    startTurn: async grant => requireRoom(grant.roomId).origin.request('startTurn', grant),
    appendTurnPcm: chunk => findOrigin(chunk.roomId)?.send('appendTurnPcm', chunk),
    endTurn: async turn => findOrigin(turn.roomId)?.sendAndWait('endTurn', turn),
    clearPlaybackQueue: peer => findOrigin(peer.roomId)?.send('clearPlaybackQueue', peer),
    setPlaybackGate: async request =>
      findOrigin(request.roomId)?.sendAndWait('setPlaybackGate', request),
    listQueuedTurnIds: async peer =>
      findOrigin(peer.roomId)?.request('listQueuedTurnIds', peer) ?? [],
    listReplayableTurnIds: async roomId =>
      findOrigin(roomId)?.request('listReplayableTurnIds', { roomId }) ?? [],
    readTurnAudio: async turn => findOrigin(turn.roomId)?.request('readTurnAudio', turn),
    discardReplayTurns: request => findOrigin(request.roomId)?.send('discardReplayTurns', request),
    replayTurns: request => findOrigin(request.roomId)?.send('replayTurns', request),
    stopReplay: peer => findOrigin(peer.roomId)?.send('stopReplay', peer),

    setSendPermissions: request => findOrigin(request.roomId)?.send('setSendPermissions', request),
    connectVideoUplink: async uplink =>
      requireRoom(uplink.roomId).origin.request('connectVideoUplink', uplink),
    disconnectVideoUplink: uplink =>
      findOrigin(uplink.roomId)?.send('disconnectVideoUplink', uplink),
    setVideoSubscriptions: request =>
      rooms.get(request.roomId)?.findWorker(request.userId)?.send('setVideoSubscriptions', request),
    setStillCapture: request => findOrigin(request.roomId)?.send('setStillCapture', request),

    startRecording: async target =>
      requireRoom(target.roomId).origin.request('startRecording', target),
    stopRecording: async roomId => findOrigin(roomId)?.sendAndWait('stopRecording', { roomId }),

    startWorkers: () => workers.forEach(worker => worker.send('preloadModules', undefined)),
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
