import { sendEventReminder, sendEventReminderJob } from '../services/eventReminders.js';
import { rebuildLeaderboard, rebuildLeaderboardJob } from '../services/leaderboard.js';
import { finalizePoll, finalizePollJob } from '../services/polls.js';
import { deleteCancelledEvent, deleteCancelledEventJob } from '../services/scheduledEvents.js';
import { defineJob, type Job } from './job.js';

export const engagementJobs: Job[] = [
  defineJob(finalizePollJob, finalizePoll),
  defineJob(rebuildLeaderboardJob, rebuildLeaderboard),
  defineJob(sendEventReminderJob, sendEventReminder),
  defineJob(deleteCancelledEventJob, deleteCancelledEvent),
];
