import { applyNextCommand } from '../services/operator/applyNextCommand.js';
import { applyOperatorCommandJob } from '../services/operator/commandQueue.js';
import { pruneRecords } from '../services/operator/retention.js';
import { defineJob, type Job } from './job.js';

export const operatorJobs: Job[] = [
  defineJob(applyOperatorCommandJob, applyNextCommand),
  { name: 'pruneRecords', schedule: '45 * * * *', run: pruneRecords },
];
