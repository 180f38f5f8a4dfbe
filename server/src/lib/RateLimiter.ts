import { getTableName } from 'drizzle-orm';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { DatabaseConnectionError } from '../db/connectionErrors.js';
import { rateLimits } from '../db/tables/cluster.js';
import { ApiError } from '../errors.js';
import { hashSha256 } from './hash.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
  /** Counts in the database, across instances and restarts. The default is this process's memory. */
  isShared?: boolean;
}

type Limiter = RateLimiterMemory | RateLimiterPostgres;

function getCounterKey(limit: RateLimit, key: string): string {
  return limit.isShared ? hashSha256(`${limit.name}:${key}`) : key;
}

/** Declare each `RateLimit` beside the code that consumes it. */
export class RateLimiter {
  readonly #limiters = new Map<RateLimit, Limiter>();

  constructor(private readonly pool: pg.Pool) {}

  async consume(limit: RateLimit, key: string): Promise<void> {
    try {
      await this.#getLimiter(limit).consume(getCounterKey(limit, key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw new DatabaseConnectionError(rejection);
      }
      throw new ApiError(
        'rate_limited',
        `More than ${limit.maxCount} ${limit.name} in ${limit.windowSec} s`,
      );
    }
  }

  /** Reverses one `consume`. */
  async refund(limit: RateLimit, key: string): Promise<void> {
    await this.#getLimiter(limit).reward(getCounterKey(limit, key));
  }

  #getLimiter(limit: RateLimit): Limiter {
    const limiter = this.#limiters.get(limit) ?? this.#createLimiter(limit);
    this.#limiters.set(limit, limiter);
    return limiter;
  }

  #createLimiter({ maxCount, windowSec, isShared }: RateLimit): Limiter {
    const options = { points: maxCount, duration: windowSec };
    return isShared
      ? new RateLimiterPostgres({
          ...options,
          storeClient: this.pool,
          storeType: 'pool',
          tableName: getTableName(rateLimits),
          tableCreated: true,
        })
      : new RateLimiterMemory(options);
  }
}
