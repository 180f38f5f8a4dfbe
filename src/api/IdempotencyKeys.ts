import { nanoid } from '@reduxjs/toolkit';

/** After this long without an attempt, the same input is a new request. */
const KEY_LIFETIME_MS = 60 * 60_000;

interface Mutation {
  method: string;
  url: string;
  body?: unknown;
}

interface UnconfirmedMutation {
  fingerprint: string;
  key: string;
  expiresAtMs: number;
}

/** `/rooms/1/polls/2/close` belongs to `/rooms/1/polls`. */
function getCollectionPath(url: string): string {
  return url.split('/').slice(0, 4).join('/');
}

export function createIdempotencyHeaders(key = nanoid()): Record<string, string> {
  return { 'Idempotency-Key': key };
}

/** Gives a mutation the same `Idempotency-Key` each time that it is sent, until it succeeds. */
export class IdempotencyKeys {
  /** One per collection: after closing a poll, a user who starts the same poll means a new one. */
  private readonly mutations = new Map<string, UnconfirmedMutation>();

  async sendMutation<Data>(
    { method, url, body }: Mutation,
    sendRequest: (headers?: Record<string, string>) => Promise<Data>,
  ): Promise<Data> {
    const path = getCollectionPath(url);
    const fingerprint = JSON.stringify([method, url, body]);
    const previous = this.mutations.get(path);
    // Without a body, as for "Start recording", nothing tells a repeat from the next use.
    const isRepeat =
      body !== undefined &&
      previous?.fingerprint === fingerprint &&
      performance.now() < previous.expiresAtMs;
    const key = isRepeat ? previous.key : nanoid();
    this.mutations.set(path, {
      fingerprint,
      key,
      expiresAtMs: performance.now() + KEY_LIFETIME_MS,
    });

    const data = await sendRequest(method === 'POST' ? createIdempotencyHeaders(key) : undefined);
    if (this.mutations.get(path)?.key === key) {
      this.mutations.delete(path);
    }
    return data;
  }
}
