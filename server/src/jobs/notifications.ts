import { deleteOldNotifications } from '../services/notifications/outbox.js';
import type { Job } from './job.js';

export const notificationJobs: Job[] = [
  { name: 'deleteOldNotifications', schedule: '40 * * * *', run: deleteOldNotifications },
];
