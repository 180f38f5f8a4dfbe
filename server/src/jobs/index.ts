import { billingJobs } from './billing.js';
import { cleanupJobs } from './cleanup.js';
import type { Job } from './job.js';

export const jobs: Job[] = [...billingJobs, ...cleanupJobs];
