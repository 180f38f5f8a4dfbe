import { assistantJobs } from './assistant.js';
import { billingJobs } from './billing.js';
import { chatJobs } from './chat.js';
import { cleanupJobs } from './cleanup.js';
import { engagementJobs } from './engagement.js';
import type { Job } from './job.js';
import { mapJobs } from './map.js';
import { notificationJobs } from './notifications.js';
import { operatorJobs } from './operator.js';
import { recordingJobs } from './recordings.js';
import { replayJobs } from './replay.js';
import { reportJobs } from './reports.js';

export const jobs: Job[] = [
  ...assistantJobs,
  ...billingJobs,
  ...chatJobs,
  ...cleanupJobs,
  ...engagementJobs,
  ...mapJobs,
  ...notificationJobs,
  ...operatorJobs,
  ...recordingJobs,
  ...replayJobs,
  ...reportJobs,
];
