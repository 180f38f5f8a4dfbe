import { requirePermission } from '../../services/access/permissions.js';
import { joinMedia, leaveMedia, suspendMedia } from '../../services/live/participants.js';
import { listReplayableTurns, startReplay } from '../../services/live/walkie/replay.js';
import { releaseTurn, requestTurn } from '../../services/live/walkie/turns.js';
import type { EventHandlers } from './types.js';

export const liveHandlers: EventHandlers<'media' | 'turn' | 'replay'> = {
  'media.join': joinMedia,
  'media.suspend': (context, userId, { roomId }) => suspendMedia(context, userId, roomId),
  async 'media.leave'(context, userId, { roomId }) {
    await requirePermission(context.db, userId, roomId, 'view');
    await leaveMedia(context, userId, roomId);
  },

  'turn.request': (context, userId, { roomId }) => requestTurn(context, userId, roomId),
  'turn.end': releaseTurn,

  async 'replay.list'(context, userId, { roomId }) {
    const turns = await listReplayableTurns(context, userId, roomId);
    context.hub.sendToUser(userId, { type: 'replay.list', roomId, turns });
  },
  'replay.start': startReplay,
  'replay.stop': ({ relay }, userId, { roomId }) => relay.stopReplay({ roomId, userId }),
};
