import { billingJobs } from './billing.js';
import { chatJobs } from './chat.js';
import { cleanupJobs } from './cleanup.js';
import { engagementJobs } from './engagement.js';
import type { Job } from './job.js';
import { notificationJobs } from './notifications.js';
import { reportJobs } from './reports.js';

export const jobs: Job[] = [
  ...billingJobs,
  ...chatJobs,
  ...cleanupJobs,
  ...engagementJobs,
  ...notificationJobs,
  ...reportJobs,
];
