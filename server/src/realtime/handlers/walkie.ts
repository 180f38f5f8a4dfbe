import type { LiveContext } from '../../context.js';
import { switchAudibleRoom } from '../../services/live/participants.js';
import { confirmTurn, dismissTurns, syncReceipts } from '../../services/live/walkie/receipts.js';
import { listReplayableTurns, startReplay } from '../../services/live/walkie/replay.js';
import { releaseTurn, requestTurn } from '../../services/live/walkie/turns.js';
import type { EventHandlers } from './types.js';

export const walkieHandlers: EventHandlers<'turn' | 'receipt' | 'replay', LiveContext> = {
  async 'turn.request'(context, userId, { roomId }) {
    await switchAudibleRoom(context, userId, roomId);
    await requestTurn(context, userId, roomId);
  },
  'turn.end': releaseTurn,

  'receipt.confirm': confirmTurn,
  'receipt.dismiss': dismissTurns,
  'receipt.sync': syncReceipts,

  async 'replay.list'(context, userId, { roomId }) {
    const turns = await listReplayableTurns(context, userId, roomId);
    context.hub.sendToUser(userId, { type: 'replay.list', roomId, turns });
  },
  'replay.start': startReplay,
  'replay.stop': ({ relay }, userId, { roomId }) => relay.stopReplay({ roomId, userId }),
};
