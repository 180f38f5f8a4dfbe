import type { RoomCommands } from '../cluster/ClusterMessages.js';
import type { ServerContext } from '../context.js';
import { applyBroadcastState } from '../services/broadcast/stage.js';
import { leaveAudio } from '../services/live/participants.js';
import { listListenerIds, publishRoomState } from '../services/live/presence.js';
import { queueRoomTask, watchVacancy } from '../services/live/roomLifecycle.js';
import { handleClientEvent } from './EventDispatcher.js';

export function createRoomCommands(context: ServerContext): RoomCommands {
  return {
    handleClientEvent: (_roomId, userId, event) => handleClientEvent(context, userId, event),
    emitDomainEvent: (_roomId, name, args) => context.domainEvents.emitLocally(name, args),
    applyBroadcastEnd: roomId =>
      queueRoomTask(context, roomId, () => applyBroadcastState(context, roomId, 'ended')),
    leaveAudio: (roomId, userId) => leaveAudio(context, userId, roomId),
    listListenerIds: roomId => listListenerIds(context, roomId),
    publishRoomState: roomId => publishRoomState(context, roomId),
    watchVacancy: roomId => watchVacancy(context, roomId),
  };
}
