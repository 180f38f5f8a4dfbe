import type { LiveContext } from '../../context.js';
import { claimFloorRoom } from '../../services/live/userRooms.js';
import { appendCapturedSpeech } from '../../services/live/walkie/capturedSpeech.js';
import { confirmTurn, dismissTurns, syncReceipts } from '../../services/live/walkie/receipts.js';
import { startReplay } from '../../services/live/walkie/replay.js';
import { releaseTurn, requestTurn } from '../../services/live/walkie/turns.js';
import type { EventHandlers } from './types.js';

export const walkieHandlers: EventHandlers<
  'turn' | 'playback' | 'receipt' | 'replay',
  LiveContext
> = {
  async 'turn.request'(context, userId, event) {
    await claimFloorRoom(context, userId, event.roomId);
    await requestTurn(context, userId, event);
  },
  'turn.audio': appendCapturedSpeech,
  'turn.end': releaseTurn,

  'playback.gate': ({ relay }, userId, { roomId, isOpen, turnId }) =>
    relay.setPlaybackGate({ roomId, userId, gate: { isOpen, turnId } }),

  'receipt.confirm': confirmTurn,
  'receipt.dismiss': dismissTurns,
  'receipt.sync': syncReceipts,

  'replay.start': startReplay,
  'replay.stop': ({ relay }, userId, { roomId }) => relay.stopReplay({ roomId, userId }),
};
