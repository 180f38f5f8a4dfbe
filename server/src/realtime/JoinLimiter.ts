import { ApiError } from '../errors.js';
import type { Clock } from '../lib/clock.js';
import type { ClientEventOf } from '../schemas/events.js';

const MAX_PENDING_COUNT = 100;
const MAX_BACKLOG_AGE_MS = 2000;

type PendingJoins = Set<{ startedAtMs: number }>;

/**
 * Refuses listeners while their room has a backlog of joins, and the app retries. The app abandons
 * an offer after 12 s, so an unlimited queue would answer only abandoned offers.
 */
export class JoinLimiter {
  readonly #pendingJoinsByRoom = new Map<string, PendingJoins>();

  constructor(private readonly clock: Clock) {}

  /** Calls `handleJoin`, or throws `rate_limited`. An offer with a microphone is never refused. */
  async run(
    { roomId, offerSdp }: ClientEventOf<'media.join'>,
    handleJoin: () => Promise<void>,
  ): Promise<void> {
    const pendingJoins = this.#pendingJoinsByRoom.get(roomId) ?? new Set();
    if (this.#hasBacklog(pendingJoins) && !offerSdp.includes('a=sendrecv')) {
      throw new ApiError('rate_limited', `Room ${roomId} has ${pendingJoins.size} pending joins`);
    }
    const join = { startedAtMs: this.clock.now().getTime() };
    this.#pendingJoinsByRoom.set(roomId, pendingJoins.add(join));
    try {
      await handleJoin();
    } finally {
      pendingJoins.delete(join);
      if (pendingJoins.size === 0) {
        this.#pendingJoinsByRoom.delete(roomId);
      }
    }
  }

  #hasBacklog(pendingJoins: PendingJoins): boolean {
    const [oldestJoin] = pendingJoins;
    const ageMs = oldestJoin ? this.clock.now().getTime() - oldestJoin.startedAtMs : 0;
    return pendingJoins.size >= MAX_PENDING_COUNT || ageMs > MAX_BACKLOG_AGE_MS;
  }
}
