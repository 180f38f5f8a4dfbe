import { setTimeout as delay } from 'node:timers/promises';

import { subHours } from 'date-fns/subHours';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { ServerContext } from '../../context.js';
import { hashSha256 } from '../../lib/hash.js';
import { reportError } from '../../lib/reportError.js';
import { decryptText, encryptText } from '../../lib/textCipher.js';
import * as requestRepository from '../../repositories/idempotentRequests.js';

export const REQUEST_RETENTION_HOURS = 24;
const POLL_INTERVAL_MS = 250;

interface IdempotentRequest {
  userId: string;
  path: string;
  key: string;
  /** An attempt that has run for this long is presumed lost, and a repeat runs in its place. */
  attemptTimeoutMs: number;
}

async function runAttempt(
  { db, logger }: ServerContext,
  attempt: requestRepository.Attempt,
  key: string,
  task: () => Promise<unknown>,
): Promise<unknown> {
  const result = await task().catch(async (error: unknown) => {
    await requestRepository.releaseRequest(db, attempt);
    throw error;
  });
  // Only the client keeps `key`, so the table holds no readable copy of content that gets deleted.
  const encryptedResponse = encryptText(key, JSON.stringify(result ?? null));
  // `task` has committed, so the caller gets its result even if it cannot be saved.
  await requestRepository
    .saveResponse(db, attempt, encryptedResponse)
    .catch((error: unknown) => reportError(logger, error));
  return result;
}

/** Runs `task` until it has succeeded once. Every repeat gets the result of that run. */
export async function runIdempotently(
  context: ServerContext,
  { userId, path, key, attemptTimeoutMs }: IdempotentRequest,
  task: () => Promise<unknown>,
): Promise<unknown> {
  const { db, clock } = context;
  const keyHash = hashSha256(`${path} ${key}`);
  for (;;) {
    const attempt = { userId, keyHash, startedAt: clock.now() };
    const staleAt = subMilliseconds(attempt.startedAt, attemptTimeoutMs);
    if (await requestRepository.claimRequest(db, attempt, staleAt)) {
      return runAttempt(context, attempt, key, task);
    }
    const encryptedResponse = await requestRepository.findResponse(db, attempt);
    if (encryptedResponse) {
      return JSON.parse(decryptText(key, encryptedResponse));
    }
    await delay(POLL_INTERVAL_MS);
  }
}

export function deleteOldIdempotentRequests({ db, clock }: ServerContext): Promise<void> {
  return requestRepository.deleteRequestsBefore(db, subHours(clock.now(), REQUEST_RETENTION_HOURS));
}
