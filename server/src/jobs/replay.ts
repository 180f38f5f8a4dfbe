import { transcribeTurn, transcribeTurnJob } from '../services/replay/turnTranscription.js';
import {
  deleteExpiredReplayTurns,
  eraseReplayAudio,
  eraseReplayAudioJob,
} from '../services/rooms/replayRetention.js';
import { defineJob, type Job } from './job.js';

export const replayJobs: Job[] = [
  { ...defineJob(transcribeTurnJob, transcribeTurn), workerPool: 'turnTranscripts' },
  defineJob(eraseReplayAudioJob, eraseReplayAudio),
  { name: 'deleteExpiredReplayTurns', schedule: '* * * * *', run: deleteExpiredReplayTurns },
];
