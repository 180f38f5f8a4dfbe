const MIN_INTERVAL_MS = 2000;
const ACK_TIMEOUT_MS = 30_000;
/** Stills take at most this share of a slow link's time, which they share with audio. */
const MAX_LINK_SHARE = 0.25;

/** Why a user who asks for the shared screen gets no video. */
export type StillReason = 'viewerLimit' | 'weakDownlink';

interface Delivery {
  stillId: string;
  sentAtMs: number;
  /** The earliest time of the user's next still. */
  nextAtMs: number;
}

/** Decides who gets a podium's newest still next: those without any, then those who waited longest. */
export class StillQueue {
  /** In the order of service. */
  readonly #reasonsByUser = new Map<string, Set<StillReason>>();
  readonly #newUserIds = new Set<string>();
  /** Outlasts a user's removal, so that subscribing again does not bypass `MIN_INTERVAL_MS`. */
  readonly #deliveriesByUser = new Map<string, Delivery>();

  get size(): number {
    return this.#reasonsByUser.size;
  }

  has(userId: string): boolean {
    return this.#reasonsByUser.has(userId);
  }

  /** A user is in the queue while any reason applies. */
  setReason(userId: string, reason: StillReason, applies: boolean): void {
    const reasons = this.#reasonsByUser.get(userId);
    if (applies) {
      (reasons ?? this.#addUser(userId)).add(reason);
    } else if (reasons?.delete(reason) && reasons.size === 0) {
      this.remove(userId);
    }
  }

  remove(userId: string): void {
    this.#reasonsByUser.delete(userId);
    this.#newUserIds.delete(userId);
  }

  /** Returns up to `maxCount` users who are due for the still, and records it as sent to them. */
  takeRecipients(stillId: string, maxCount: number, nowMs: number): string[] {
    const userIds = new Set<string>();
    for (const candidateIds of [this.#newUserIds, this.#reasonsByUser.keys()]) {
      for (const userId of candidateIds) {
        if (userIds.size >= maxCount) {
          break;
        }
        const delivery = this.#deliveriesByUser.get(userId);
        const lacksStill = delivery?.stillId !== stillId || this.#newUserIds.has(userId);
        if (lacksStill && nowMs >= (delivery?.nextAtMs ?? 0)) {
          userIds.add(userId);
        }
      }
    }
    userIds.forEach(userId => this.#recordDelivery(userId, stillId, nowMs));
    return [...userIds];
  }

  acknowledgeStill(userId: string, nowMs: number): void {
    const delivery = this.#deliveriesByUser.get(userId);
    if (delivery) {
      const transferMs = nowMs - delivery.sentAtMs;
      const intervalMs = Math.max(MIN_INTERVAL_MS, transferMs / MAX_LINK_SHARE);
      delivery.nextAtMs = Math.min(delivery.nextAtMs, delivery.sentAtMs + intervalMs);
    }
  }

  #addUser(userId: string): Set<StillReason> {
    const reasons = new Set<StillReason>();
    this.#reasonsByUser.set(userId, reasons);
    this.#newUserIds.add(userId);
    const delivery = this.#deliveriesByUser.get(userId);
    if (delivery) {
      // After a reconnection, the previous still is never acknowledged.
      delivery.nextAtMs = delivery.sentAtMs + MIN_INTERVAL_MS;
    }
    return reasons;
  }

  #recordDelivery(userId: string, stillId: string, sentAtMs: number): void {
    const reasons = this.#reasonsByUser.get(userId) ?? new Set();
    this.remove(userId);
    this.#reasonsByUser.set(userId, reasons);
    this.#deliveriesByUser.set(userId, { stillId, sentAtMs, nextAtMs: sentAtMs + ACK_TIMEOUT_MS });
  }
}
