import { answerQuestion } from '../services/assistant/answering.js';
import { answerQuestionJob } from '../services/chat/assistantQuestions.js';
import { defineJob, type Job } from './job.js';

export const assistantJobs: Job[] = [
  { ...defineJob(answerQuestionJob, answerQuestion), workerPool: 'assistant' },
];
