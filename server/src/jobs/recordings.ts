import { deleteRecordingFiles, deleteRecordingFilesJob } from '../services/files/recordingFiles.js';
import { finishOverlongRecordings, watchRecordedRooms } from '../services/recordings/capture.js';
import { processRecording, processRecordingJob } from '../services/recordings/processing.js';
import { translateRecording, translateRecordingJob } from '../services/recordings/translation.js';
import { defineJob, type Job } from './job.js';

export const recordingJobs: Job[] = [
  { ...defineJob(processRecordingJob, processRecording), workerPool: 'recordings' },
  { ...defineJob(translateRecordingJob, translateRecording), workerPool: 'recordings' },
  defineJob(deleteRecordingFilesJob, ({ storage }, key) => deleteRecordingFiles(storage, key)),
  { name: 'finishOverlongRecordings', schedule: '* * * * *', run: finishOverlongRecordings },
  { name: 'watchRecordedRooms', schedule: '* * * * *', run: watchRecordedRooms },
];
