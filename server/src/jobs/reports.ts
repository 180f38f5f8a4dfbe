import { mailReport, mailReportJob } from '../services/reports.js';
import { defineJob, type Job } from './job.js';

export const reportJobs: Job[] = [
  defineJob(mailReportJob, (context, { roomId, reportId }) =>
    mailReport(context, roomId, reportId),
  ),
];
