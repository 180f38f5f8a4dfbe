import { addMinutes } from 'date-fns/addMinutes';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { ApiError } from '../../errors.js';
import { hashSha256 } from '../../lib/hash.js';
import * as attemptRepository from '../../repositories/failedAttempts.js';

const MAX_FAILURE_COUNT = 5;
const LOCK_DURATION_MINUTES = 10;

/**
 * Returns the result of `verifySecret`, or throws `locked` for 10 minutes from the fifth failure
 * for `key`. The counter's row lock serializes simultaneous attempts.
 */
export async function verifyWithAttemptLimit(
  { db, clock }: ServerContext,
  key: string,
  verifySecret: (transaction: Database) => Promise<boolean>,
): Promise<boolean> {
  const keyHash = hashSha256(key);
  const now = clock.now();

  // The outcome is returned, not thrown, so that a failure's count is committed.
  const outcome = await db.transaction(async transaction => {
    const counter = await attemptRepository.lockCounter(transaction, keyHash, now);
    if (counter.lockedUntil && counter.lockedUntil > now) {
      return 'locked';
    }
    if (await verifySecret(transaction)) {
      await attemptRepository.deleteCounter(transaction, keyHash);
      return 'accepted';
    }
    const failureCount = counter.failureCount + 1;
    if (failureCount < MAX_FAILURE_COUNT) {
      await attemptRepository.updateCounter(transaction, keyHash, { failureCount });
      return 'rejected';
    }
    const lockedUntil = addMinutes(now, LOCK_DURATION_MINUTES);
    await attemptRepository.updateCounter(transaction, keyHash, { failureCount: 0, lockedUntil });
    return 'locked';
  });

  if (outcome === 'locked') {
    throw new ApiError(
      'locked',
      `Locked for ${LOCK_DURATION_MINUTES} minutes after ${MAX_FAILURE_COUNT} failed attempts`,
    );
  }
  return outcome === 'accepted';
}
