import type {
  PeerAddress,
  RoomSettings,
  TurnAddress,
  TurnGrant,
  WorkerStats,
} from '../MediaRelay.js';
import { ReplayStore } from '../walkie/ReplayStore.js';
import { WalkieRoom } from '../walkie/WalkieRoom.js';
import type { WorkerContext } from './WorkerContext.js';

/** The operations that the server process can call in a worker. */
export function createCommands(context: WorkerContext) {
  const rooms = new Map<string, WalkieRoom>();
  const replayStore = new ReplayStore();

  function getRoom(roomId: string): WalkieRoom {
    const room = rooms.get(roomId);
    if (!room) {
      throw new Error(`Room ${roomId} is not open in this worker`);
    }
    return room;
  }

  return {
    configureRoom: ({ roomId, replayEnabled }: RoomSettings) => {
      const room = rooms.get(roomId) ?? new WalkieRoom(context, roomId, replayStore);
      rooms.set(roomId, room);
      room.setReplayEnabled(replayEnabled);
    },
    closeRoom: ({ roomId }: { roomId: string }) => {
      getRoom(roomId).close();
      rooms.delete(roomId);
    },
    connectPeer: ({ roomId, userId, offerSdp }: PeerAddress & { offerSdp: string }) =>
      getRoom(roomId).connectPeer(userId, offerSdp),
    disconnectPeer: ({ roomId, userId }: PeerAddress) => getRoom(roomId).disconnectPeer(userId),

    startTurn: (grant: TurnGrant) => getRoom(grant.roomId).startTurn(grant),
    endTurn: ({ roomId, turnId, drain }: TurnAddress & { drain: boolean }) =>
      getRoom(roomId).endTurn(turnId, drain),
    listReplayableTurnIds: ({ roomId }: { roomId: string }) =>
      replayStore.list(roomId).map(turn => turn.turnId),
    replayTurns: ({ roomId, userId, turnIds }: PeerAddress & { turnIds: string[] }) =>
      getRoom(roomId).replayTurns(userId, turnIds),
    stopReplay: ({ roomId, userId }: PeerAddress) => getRoom(roomId).stopReplay(userId),

    getStats: (): WorkerStats => {
      const { user, system } = process.cpuUsage();
      return {
        ...context.counters,
        pid: process.pid,
        roomIds: [...rooms.keys()],
        peerCount: [...rooms.values()].reduce((sum, room) => sum + room.countConnectedPeers(), 0),
        cpuTimeMs: (user + system) / 1000,
        memoryBytes: process.memoryUsage.rss(),
      };
    },
  };
}
