import { RateLimiterMemory } from 'rate-limiter-flexible';

import { ApiError } from '../errors.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
}

/** Counts in this process's memory. Declare each `RateLimit` beside the code that consumes it. */
export class RateLimiter {
  readonly #limiters = new Map<RateLimit, RateLimiterMemory>();

  async consume(limit: RateLimit, key: string): Promise<void> {
    const limiter =
      this.#limiters.get(limit) ??
      new RateLimiterMemory({ points: limit.maxCount, duration: limit.windowSec });
    this.#limiters.set(limit, limiter);
    try {
      await limiter.consume(key);
    } catch {
      throw new ApiError(
        'rate_limited',
        `More than ${limit.maxCount} ${limit.name} in ${limit.windowSec} s`,
      );
    }
  }
}
