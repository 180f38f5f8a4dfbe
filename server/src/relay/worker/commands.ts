import type { MediaRelay, WorkerStats } from '../MediaRelay.js';
import { importVideoRooms, RoomRegistry } from './RoomRegistry.js';
import type { WorkerContext } from './WorkerContext.js';

type Input<Method extends Exclude<keyof MediaRelay, 'events'>> = Parameters<MediaRelay[Method]>[0];

interface RoomAddress {
  roomId: string;
}

function requireRoom<Room>(rooms: Map<string, Room>, roomId: string): Room {
  const room = rooms.get(roomId);
  if (!room) {
    throw new Error(`Room ${roomId} is not open in a mode that supports this command`);
  }
  return room;
}

/** The operations that the server process can call in a worker. */
export function createCommands(context: WorkerContext) {
  const rooms = new RoomRegistry(context);

  return {
    configureRoom: (settings: Input<'configureRoom'>) => rooms.configure(settings),
    closeRoom: ({ roomId }: RoomAddress) => rooms.close(roomId),
    closeAllRooms: () => Promise.all([...rooms.all.keys()].map(roomId => rooms.close(roomId))),
    connectPeer: (offer: Input<'connectPeer'>) =>
      requireRoom(rooms.all, offer.roomId).connectPeer(offer),
    disconnectPeer: ({ roomId, userId }: Input<'disconnectPeer'>) =>
      rooms.all.get(roomId)?.disconnectPeer(userId),

    sendPeerMessage: ({ roomId, userId, message }: Input<'sendPeerMessage'>) =>
      rooms.walkie.get(roomId)?.sendPeerMessage(userId, message),
    startTurn: (grant: Input<'startTurn'>) =>
      requireRoom(rooms.walkie, grant.roomId).startTurn(grant),
    appendTurnPcm: (chunk: Input<'appendTurnPcm'>) =>
      rooms.walkie.get(chunk.roomId)?.appendTurnPcm(chunk),
    endTurn: (turnEnd: Input<'endTurn'>) => rooms.walkie.get(turnEnd.roomId)?.endTurn(turnEnd),
    clearPlaybackQueue: ({ roomId, userId }: Input<'clearPlaybackQueue'>) =>
      rooms.walkie.get(roomId)?.clearPlaybackQueue(userId),
    setPlaybackGate: ({ roomId, userId, gate }: Input<'setPlaybackGate'>) =>
      rooms.walkie.get(roomId)?.setPlaybackGate(userId, gate),
    listQueuedTurnIds: ({ roomId, userId }: Input<'listQueuedTurnIds'>) =>
      rooms.walkie.get(roomId)?.listQueuedTurnIds(userId) ?? [],
    listReplayableTurnIds: ({ roomId }: RoomAddress) =>
      rooms.walkie.get(roomId)?.listReplayableTurnIds() ?? [],
    readTurnAudio: ({ roomId, turnId }: Input<'readTurnAudio'>) =>
      rooms.walkie.get(roomId)?.readTurnAudio(turnId),
    discardReplayTurns: ({ roomId, turnIds }: Input<'discardReplayTurns'>) =>
      rooms.walkie.get(roomId)?.discardReplayTurns(new Set(turnIds)),
    replayTurns: ({ roomId, userId, sources }: Input<'replayTurns'>) =>
      rooms.walkie.get(roomId)?.replayTurns(userId, sources),
    stopReplay: ({ roomId, userId }: Input<'stopReplay'>) =>
      rooms.walkie.get(roomId)?.stopReplay(userId),

    setSendPermissions: ({ roomId, userId, ...permissions }: Input<'setSendPermissions'>) =>
      rooms.video.get(roomId)?.setSendPermissions(userId, permissions),
    connectVideoUplink: ({ roomId, userId, kind, offerSdp }: Input<'connectVideoUplink'>) =>
      requireRoom(rooms.video, roomId).connectVideoUplink(userId, kind, offerSdp),
    disconnectVideoUplink: ({ roomId, userId, kind }: Input<'disconnectVideoUplink'>) =>
      rooms.video.get(roomId)?.disconnectVideoUplink(userId, kind),
    setVideoSubscriptions: ({ roomId, userId, subscriptions }: Input<'setVideoSubscriptions'>) =>
      rooms.video.get(roomId)?.setVideoSubscriptions(userId, subscriptions),

    setStillCapture: ({ roomId, isEnabled }: Input<'setStillCapture'>) =>
      rooms.podium.get(roomId)?.setStillCapture(isEnabled),
    listenForEdges: ({ roomId }: RoomAddress) => requireRoom(rooms.podium, roomId).listenForEdges(),
    connectToOrigin: ({ roomId, socketPath }: RoomAddress & { socketPath: string }) =>
      requireRoom(rooms.podium, roomId).connectToOrigin(socketPath),

    startRecording: (target: Input<'startRecording'>) =>
      requireRoom(rooms.all, target.roomId).startRecording(target),
    stopRecording: ({ roomId }: RoomAddress) => rooms.all.get(roomId)?.stopRecording(),

    preloadModules: async () => {
      await importVideoRooms();
    },
    getStats: (): WorkerStats => {
      const { user, system } = process.cpuUsage();
      const peerCounts = [...rooms.all.values()].map(room => room.countConnectedPeers());
      return {
        ...context.counters,
        pid: process.pid,
        roomIds: [...rooms.all.keys()],
        peerCount: peerCounts.reduce((sum, count) => sum + count, 0),
        viewerCount: rooms.viewerCount,
        cpuTimeMs: (user + system) / 1000,
        memoryBytes: process.memoryUsage.rss(),
      };
    },
  };
}
