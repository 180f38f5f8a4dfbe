import { z } from 'zod';

import type { ServerContext } from '../../context.js';
import { AiUnavailableError } from '../../integrations/ai/aiErrors.js';
import { enqueueJob, type JobType } from '../../repositories/jobQueue.js';
import type { AiState } from '../../schemas/ai.js';
import { AiConsentError, AiDeniedError } from './AiGateway.js';

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 600_000;

/** The fields that every AI job's payload has. */
export const aiPayloadShape = { delayedSinceMs: z.number().optional() };

export interface AiPayload {
  delayedSinceMs?: number;
}

/** `maxAttempts` applies only to interrupted runs. */
interface AiJobType<Payload> extends JobType<Payload> {
  /** How long an unavailable endpoint can delay the job before it fails. */
  maxDelayMinutes: number;
}

type AiFailureState = AiDeniedError['denial'] | 'delayed' | 'failed';

export function isAiInProgress(state: AiState | null): boolean {
  return state === 'pending' || state === 'delayed';
}

/**
 * Stores the outcome of a run that threw `error`. If the endpoint is unavailable, or someone
 * withdrew consent during the run, the job is queued again.
 */
export async function handleAiFailure<Payload extends AiPayload>(
  { clock, db, logger }: ServerContext,
  { jobType, payload, error }: { jobType: AiJobType<Payload>; payload: Payload; error: unknown },
  storeState: (state: AiFailureState) => Promise<void>,
): Promise<void> {
  if (error instanceof AiDeniedError) {
    await storeState(error.denial);
    return;
  }
  logger.warn({ err: error, job: jobType.name, payload }, 'An AI job did not complete');
  const nowMs = clock.now().getTime();
  const { delayedSinceMs = nowMs } = payload;
  const backoffMs = Math.min(MIN_BACKOFF_MS + (nowMs - delayedSinceMs) / 2, MAX_BACKOFF_MS);
  const retryAfterMs = error instanceof AiUnavailableError ? error.retryAfterMs : 0;
  const runAtMs = nowMs + Math.max(backoffMs, retryAfterMs);
  const isTransient = error instanceof AiUnavailableError || error instanceof AiConsentError;
  if (!isTransient || runAtMs - delayedSinceMs > jobType.maxDelayMinutes * 60_000) {
    await storeState('failed');
    return;
  }
  await storeState('delayed');
  await enqueueJob(db, jobType, { ...payload, delayedSinceMs }, { runAt: new Date(runAtMs) });
}
