import { randomInt } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import type { Database } from '../db/client.js';
import { KeyedQueue } from '../lib/KeyedQueue.js';
import * as instanceRepository from '../repositories/instances.js';
import { PayloadAssembler, splitIntoPayloads } from './payloads.js';

const HANDSHAKE_INTERVAL_MS = 20;
const HEARTBEAT_INTERVAL_MS = 1000;
const QUERY_TIMEOUT_MS = 8000;
/** Exceeds the two above, so that an isolated instance closes its rooms before another takes them. */
const IDLE_SESSION_TIMEOUT_MS = 15_000;

interface Batch {
  senderId: number;
  /** The sender is shutting down, and has sent everything. */
  isLast: boolean;
  messages: string[];
}

interface SessionEvents {
  message: [message: string];
  peerLeft: [instanceId: number, isGraceful: boolean];
  failed: [error: unknown];
}

/**
 * An instance's membership of the cluster, for the life of one PostgreSQL connection. The
 * connection carries its messages in order, and holds the lock that shows the instance is alive.
 */
export class ClusterSession extends EventEmitter<SessionEvents> {
  readonly instanceId = randomInt(1, 2 ** 31);
  readonly peerIds = new Set<number>();
  readonly #client: pg.Client;
  readonly #db: Database;
  readonly #queries = new KeyedQueue();
  readonly #assembler = new PayloadAssembler();
  readonly #unsentMessages: string[] = [];
  #state: 'opening' | 'open' | 'closed' = 'opening';

  constructor(databaseUrl: string) {
    super();
    this.#client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    this.#db = drizzle({ client: this.#client });
    this.#client.on('error', error => this.#handleFailure(error));
    this.#client.on('notification', ({ payload = '' }) => this.#receivePayload(payload));
  }

  get isOpen(): boolean {
    return this.#state === 'open';
  }

  /** Resolves when every running instance has answered, because one that is alone sends nothing. */
  async open(): Promise<void> {
    try {
      await this.#client.connect();
      await this.#runQuery(db =>
        instanceRepository.registerInstance(db, this.instanceId, IDLE_SESSION_TIMEOUT_MS),
      );
      await this.#sendBatch();
      while ((await this.#listRunningPeerIds()).some(id => !this.peerIds.has(id))) {
        await sleep(HANDSHAKE_INTERVAL_MS);
      }
    } catch (error) {
      this.#handleFailure(error);
      throw error;
    }
    this.#state = 'open';
    this.#runHeartbeat().catch((error: unknown) => this.#handleFailure(error));
  }

  /** Messages that are queued while a query runs go out as one batch. */
  sendMessage(message: string): void {
    if (this.#unsentMessages.push(message) === 1) {
      this.#scheduleBatch();
    }
  }

  async close(): Promise<void> {
    const wasOpen = this.isOpen;
    this.#markClosed();
    if (wasOpen) {
      await this.#sendBatch({ isLast: true }).finally(() => this.#client.end());
    }
  }

  #runQuery<Result>(query: (db: Database) => Promise<Result>): Promise<Result> {
    return this.#queries.run('connection', () => query(this.#db));
  }

  async #listRunningPeerIds(): Promise<number[]> {
    const instanceIds = await this.#runQuery(instanceRepository.listInstanceIds);
    return instanceIds.filter(id => id !== this.instanceId);
  }

  #sendBatch({ isLast } = { isLast: false }): Promise<void> {
    return this.#runQuery(db => {
      const messages = this.#unsentMessages.splice(0);
      const batch: Batch = { senderId: this.instanceId, isLast, messages };
      return instanceRepository.notifyInstances(db, splitIntoPayloads(JSON.stringify(batch)));
    });
  }

  #scheduleBatch(): void {
    this.#sendBatch().catch((error: unknown) => this.#handleFailure(error));
  }

  #receivePayload(payload: string): void {
    const text = this.#assembler.addPayload(payload);
    if (text === undefined || this.#state === 'closed') {
      return;
    }
    const { senderId, isLast, messages } = JSON.parse(text) as Batch;
    if (senderId === this.instanceId) {
      return;
    }
    if (!this.peerIds.has(senderId)) {
      this.peerIds.add(senderId);
      this.#scheduleBatch();
    }
    messages.forEach(message => this.emit('message', message));
    if (isLast) {
      this.peerIds.delete(senderId);
      this.emit('peerLeft', senderId, true);
    }
  }

  async #runHeartbeat(): Promise<void> {
    while (this.isOpen) {
      // A peer that appears during the query can be missing from its result.
      const knownIds = [...this.peerIds];
      const runningIds = await this.#listRunningPeerIds();
      for (const id of knownIds) {
        if (!runningIds.includes(id) && this.peerIds.delete(id)) {
          this.emit('peerLeft', id, false);
        }
      }
      await sleep(HEARTBEAT_INTERVAL_MS, undefined, { ref: false });
    }
  }

  #markClosed(): void {
    this.#state = 'closed';
    this.peerIds.clear();
  }

  #handleFailure(error: unknown): void {
    if (this.#state !== 'closed') {
      this.#markClosed();
      void this.#client.end();
      this.emit('failed', error);
    }
  }
}
