import { endExpiredSessions } from '../services/accounts/sessions.js';
import { deleteStaleSignInData } from '../services/accounts/signInCodes.js';
import {
  deleteStoredFiles,
  deleteStoredFilesJob,
  deleteUnusedFiles,
} from '../services/files/files.js';
import { deleteOldIdempotentRequests } from '../services/requests/idempotency.js';
import { deleteExpiredReceipts } from '../services/rooms/receiptRetention.js';
import { eraseRoom, eraseRoomJob } from '../services/rooms/roomDeletion.js';
import { defineJob, type Job } from './job.js';

export const cleanupJobs: Job[] = [
  defineJob(deleteStoredFilesJob, (context, { fileIds }) => deleteStoredFiles(context, fileIds)),
  defineJob(eraseRoomJob, ({ db, clock }, { roomId }) =>
    db.transaction(transaction => eraseRoom(transaction, roomId, clock.now())),
  ),
  { name: 'deleteUnusedFiles', schedule: '10 * * * *', run: deleteUnusedFiles },
  { name: 'endExpiredSessions', schedule: '15 * * * *', run: endExpiredSessions },
  { name: 'deleteStaleSignInData', schedule: '20 * * * *', run: deleteStaleSignInData },
  { name: 'deleteOldIdempotentRequests', schedule: '25 * * * *', run: deleteOldIdempotentRequests },
  { name: 'deleteExpiredReceipts', schedule: '35 * * * *', run: deleteExpiredReceipts },
];
