import type { RoomCommands } from '../cluster/ClusterMessages.js';
import type { LiveContext } from '../context.js';
import type { RoomClientEvent } from '../schemas/events.js';
import { queueRoomTask } from '../services/live/base/openRooms.js';
import { listListenerIds, publishRoomState } from '../services/live/base/presence.js';
import { leaveMedia, pauseMedia } from '../services/live/participants.js';
import { applyPodiumState } from '../services/live/podium/podiumState.js';
import { ensureIdleTimer } from '../services/live/roomLifecycle.js';
import { runFloorCommand } from '../services/live/walkie/floorCommands.js';
import { refuseTurnWhileDraining } from './drainTurns.js';
import { callHandlers } from './handlers/call.js';
import { chatHandlers } from './handlers/chat.js';
import { engagementHandlers } from './handlers/engagement.js';
import { locationHandlers } from './handlers/location.js';
import { mediaHandlers } from './handlers/media.js';
import { podiumHandlers } from './handlers/podium.js';
import type { EventHandler } from './handlers/types.js';
import { walkieHandlers } from './handlers/walkie.js';

const roomEventHandlers = {
  ...callHandlers,
  ...chatHandlers,
  ...engagementHandlers,
  ...locationHandlers,
  ...mediaHandlers,
  ...podiumHandlers,
  ...walkieHandlers,
};

/** The only way from a `ServerContext` to a `LiveContext`: `roomRouter` runs these commands. */
export function createRoomCommands(context: LiveContext): RoomCommands {
  return {
    handleClientEvent(_roomId, userId, event) {
      refuseTurnWhileDraining(context, event);
      const handleEvent = roomEventHandlers[event.type] as EventHandler<
        RoomClientEvent,
        LiveContext
      >;
      const runHandler = () => handleEvent(context, userId, event);
      const isFloorCommand = event.type === 'turn.request' || event.type === 'turn.end';
      return isFloorCommand && event.sequence !== undefined
        ? runFloorCommand(context, userId, event.sequence, runHandler)
        : runHandler();
    },
    emitDomainEvent: (_roomId, name, args) => context.domainEvents.emitLocally(name, args),
    applyBroadcastEnd: roomId =>
      queueRoomTask(context, roomId, () => applyPodiumState(context, roomId, 'ended')),
    leaveAudio: (roomId, userId) => leaveMedia(context, userId, roomId),
    findOpenTurnId: roomId =>
      context.liveRooms.floorQueue.run(
        roomId,
        () => context.liveRooms.findWalkie(roomId)?.floor?.turnId,
      ),
    listListenerIds: roomId => listListenerIds(context, roomId),
    pauseAudio: (roomId, userId) => pauseMedia(context, userId, roomId),
    publishRoomState: roomId => publishRoomState(context, roomId),
    watchVacancy: roomId => ensureIdleTimer(context, roomId),
    listMemoryTurnIds: roomId => context.relay.listReplayableTurnIds(roomId),
    readMemoryTurn: async (roomId, turnId) =>
      (await context.relay.readTurnAudio({ roomId, turnId }))?.toString('base64'),
    discardReplayTurns: (roomId, turnIds) => context.relay.discardReplayTurns({ roomId, turnIds }),
  };
}
