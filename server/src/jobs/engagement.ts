import { sendEventReminder, sendEventReminderJob } from '../services/engagement/eventReminders.js';
import { rebuildLeaderboard, rebuildLeaderboardJob } from '../services/engagement/leaderboard.js';
import { finalizePoll, finalizePollJob } from '../services/engagement/polls.js';
import {
  deleteCancelledEvent,
  deleteCancelledEventJob,
} from '../services/engagement/scheduledEvents.js';
import { defineJob, type Job } from './job.js';

export const engagementJobs: Job[] = [
  defineJob(finalizePollJob, finalizePoll),
  defineJob(rebuildLeaderboardJob, rebuildLeaderboard),
  defineJob(sendEventReminderJob, sendEventReminder),
  defineJob(deleteCancelledEventJob, deleteCancelledEvent),
];
