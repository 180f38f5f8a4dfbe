import { syncChangesSchema, syncCursorsSchema } from '../schemas/sync.js';
import { loadChanges, SYNC_RATE_LIMIT } from '../services/sync/loadChanges.js';
import { defineOperation } from './operation.js';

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
