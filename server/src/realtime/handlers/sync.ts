import { loadChanges, SYNC_RATE_LIMIT } from '../../services/sync/loadChanges.js';
import type { EventHandlers } from './types.js';

/** A frame is not compressed, and delays the floor's events for as long as it takes to arrive. */
const MAX_CHANGES_BYTES = 8192;

export const syncHandlers: EventHandlers<'sync'> = {
  async 'sync.request'(context, userId, { cursors, requestId }) {
    const { admission, hub, rateLimiter } = context;
    await rateLimiter.consume(SYNC_RATE_LIMIT, userId);
    const changes = await admission.runSynchronization(userId, () =>
      loadChanges(context, userId, cursors),
    );
    const fitsFrame = Buffer.byteLength(JSON.stringify(changes)) <= MAX_CHANGES_BYTES;
    hub.sendToUser(userId, {
      type: 'sync.changes',
      requestId,
      changes: fitsFrame ? changes : null,
    });
  },
};
