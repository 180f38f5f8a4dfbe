import { expirePlanGrants } from '../services/billing/planGrants.js';
import {
  acknowledgePurchase,
  acknowledgePurchaseJob,
  expireSubscriptions,
} from '../services/billing/subscriptions.js';
import { defineJob, type Job } from './job.js';

export const billingJobs: Job[] = [
  defineJob(acknowledgePurchaseJob, acknowledgePurchase),
  { name: 'expireSubscriptions', schedule: '*/10 * * * *', run: expireSubscriptions },
  { name: 'expirePlanGrants', schedule: '*/10 * * * *', run: expirePlanGrants },
];
