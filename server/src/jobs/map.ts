import { endExpiredSharing } from '../services/map/locationSharing.js';
import type { Job } from './job.js';

export const mapJobs: Job[] = [
  { name: 'endExpiredSharing', schedule: '* * * * *', run: endExpiredSharing },
];
