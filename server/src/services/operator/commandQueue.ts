import { z } from 'zod';

import type { Database } from '../../db/client.js';
import { enqueueJob } from '../../repositories/jobQueue.js';
import {
  insertOperatorLogEntry,
  type NewOperatorLogEntry,
} from '../../repositories/operatorLog.js';

/** Each job applies the oldest pending entry, so the order holds whichever job runs first. */
export const applyOperatorCommandJob = {
  name: 'applyOperatorCommand',
  payloadSchema: z.object({}),
  maxAttempts: 25,
  priority: -1,
};

/** Logs the command and queues it for any server instance. Returns the id of its log entry. */
export function submitOperatorCommand(db: Database, entry: NewOperatorLogEntry): Promise<number> {
  return db.transaction(async transaction => {
    await enqueueJob(transaction, applyOperatorCommandJob, {});
    return (await insertOperatorLogEntry(transaction, entry)).id;
  });
}
