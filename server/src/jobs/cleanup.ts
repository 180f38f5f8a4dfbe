import { deleteStoredFiles, deleteStoredFilesJob, deleteUnusedFiles } from '../services/files.js';
import { deleteStaleSignInData } from '../services/signInCodes.js';
import { defineJob, type Job } from './job.js';

export const cleanupJobs: Job[] = [
  defineJob(deleteStoredFilesJob, (context, { fileIds }) => deleteStoredFiles(context, fileIds)),
  { name: 'deleteUnusedFiles', schedule: '10 * * * *', run: deleteUnusedFiles },
  { name: 'deleteStaleSignInData', schedule: '20 * * * *', run: deleteStaleSignInData },
];
