import { syncChangesSchema, syncCursorsSchema } from '../schemas/sync.js';
import { loadChanges } from '../services/sync/loadChanges.js';
import { defineOperation } from './operation.js';

/** A limit of its own, so that an unsteady connection cannot use up that of other requests. */
const SYNC_RATE_LIMIT = { name: 'synchronizations', maxCount: 300, windowSec: 60 };

export const syncOperations = [
  defineOperation({
    operationId: 'synchronize',
    method: 'post',
    path: '/sync',
    summary: "Get what differs from the client's cursors",
    tags: ['Sync'],
    body: syncCursorsSchema,
    response: syncChangesSchema,
    rateLimit: SYNC_RATE_LIMIT,
    handle: (context, { userId, body }) =>
      context.admission.runSynchronization(userId, () => loadChanges(context, userId, body)),
  }),
];
