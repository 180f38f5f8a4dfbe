import { eraseExpiredReportCopies } from '../services/moderation/reportCopies.js';
import { mailReport, mailReportJob } from '../services/moderation/reportMail.js';
import { defineJob, type Job } from './job.js';

export const reportJobs: Job[] = [
  defineJob(mailReportJob, (context, { reportId }) => mailReport(context, reportId)),
  { name: 'eraseExpiredReportCopies', schedule: '40 * * * *', run: eraseExpiredReportCopies },
];
