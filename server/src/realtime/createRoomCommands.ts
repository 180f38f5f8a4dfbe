import type { RoomCommands } from '../cluster/ClusterMessages.js';
import type { ServerContext } from '../context.js';
import { listListenerIds, publishRoomState } from '../services/live/base/presence.js';
import { leaveAudio } from '../services/live/participants.js';
import { applyPodiumState } from '../services/live/podium/podiumState.js';
import { queueRoomTask, watchVacancy } from '../services/live/roomLifecycle.js';
import { handleClientEvent } from './EventDispatcher.js';

export function createRoomCommands(context: ServerContext): RoomCommands {
  return {
    handleClientEvent: (_roomId, userId, event) => handleClientEvent(context, userId, event),
    emitDomainEvent: (_roomId, name, args) => context.domainEvents.emitLocally(name, args),
    applyBroadcastEnd: roomId =>
      queueRoomTask(context, roomId, () => applyPodiumState(context, roomId, 'ended')),
    leaveAudio: (roomId, userId) => leaveAudio(context, userId, roomId),
    listListenerIds: roomId => listListenerIds(context, roomId),
    publishRoomState: roomId => publishRoomState(context, roomId),
    watchVacancy: roomId => watchVacancy(context, roomId),
  };
}
