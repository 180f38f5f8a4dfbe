import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Logger } from 'pino';

import type { Database } from '../db/client.js';
import { ApiError } from '../errors.js';
import type { Clock } from '../lib/clock.js';
import * as instanceRepository from '../repositories/instances.js';
import { type DatabaseSession, openDatabaseSession } from './DatabaseSession.js';
import type { NatsClient } from './NatsClient.js';
import type { Departure, PeerMonitor } from './PeerMonitor.js';
import * as timeouts from './timeouts.js';

interface LeaseOptions {
  databaseUrl: string;
  nats: NatsClient | undefined;
  peers: PeerMonitor;
  clock: Clock;
  logger: Logger;
  /** Resolves when no room is open on this instance. */
  closeRooms: () => Promise<void>;
}

interface LeaseEvents {
  acquired: [];
  databaseChanged: [hasDatabase: boolean];
  /** The instance serves nothing until it has a new lease, under a new id. */
  lost: [];
}

/** This instance's right to hold rooms and sockets. docs/cluster.md has the rules. */
export class InstanceLease extends EventEmitter<LeaseEvents> {
  /** The instance is about to stop, and takes no new sockets or turns. */
  isDraining = false;
  #instanceId = 0;
  #state: 'unregistered' | 'registered' | 'releasing' = 'unregistered';
  #session: DatabaseSession | undefined;
  #databaseLostAt: Date | undefined;
  // These three are values of `performance.now`.
  #lockedUntilMs = 0;
  #contactAtMs: number;
  #isolatedSinceMs: number | undefined;
  #timer: NodeJS.Timeout | undefined;
  #renewal: Promise<void> | undefined;
  #release: Promise<void> | undefined;

  constructor(private readonly options: LeaseOptions) {
    super();
    // Without NATS there are no peers that could take the rooms.
    this.#contactAtMs = options.nats ? 0 : Infinity;
  }

  /** The fencing token: PostgreSQL issues a higher one for each lease. */
  get instanceId(): number {
    return this.#instanceId;
  }

  /** Reads the clock, so that a process that was frozen is refused before any timer has run. */
  get isValid(): boolean {
    const renewedAtMs = Math.max(this.#lockedUntilMs, this.#contactAtMs);
    return (
      this.#state === 'registered' && performance.now() < renewedAtMs + timeouts.LEASE_TIMEOUT_MS
    );
  }

  get hasDatabase(): boolean {
    return this.#databaseLostAt === undefined;
  }

  requireValidity(): void {
    if (!this.isValid) {
      throw new ApiError('service_unavailable', `Instance ${this.#instanceId} has lost its lease`);
    }
  }

  requireDatabase(): void {
    if (!this.hasDatabase) {
      throw new ApiError('service_unavailable', 'The server is not connected to the database');
    }
    this.requireValidity();
  }

  async start(): Promise<void> {
    try {
      await this.#renewInDatabase(timeouts.SESSION_TIMEOUT_MS);
    } catch (error) {
      await this.#closeSession();
      throw error;
    }
    this.#timer = setInterval(() => this.#runHeartbeat(), timeouts.HEARTBEAT_INTERVAL_MS);
    this.#renewWithPeers();
  }

  /** Call it when the rooms have closed. */
  async stop(): Promise<void> {
    clearInterval(this.#timer);
    await this.#renewal;
    await this.#release;
    this.removeAllListeners();
    await this.#deregister('stopped');
  }

  #runHeartbeat(): void {
    if (this.#state === 'registered') {
      this.#renewWithPeers();
    }
    const canRegister = this.#state === 'unregistered' && this.options.nats?.isConnected !== false;
    if (this.#state === 'registered' || canRegister) {
      this.#renewal ??= this.#renewInDatabase(timeouts.RECONNECT_TIMEOUT_MS)
        .catch((error: unknown) => this.#handleSessionError(this.#session, error))
        .finally(() => (this.#renewal = undefined));
    }
  }

  #renewWithPeers(): void {
    const { nats, peers, clock } = this.options;
    const nowMs = performance.now();
    const isIsolated = this.hasDatabase
      ? !nats?.isConnected && peers.hasPeerWith('hasNats')
      : peers.hasPeerWith('hasDatabase');
    this.#isolatedSinceMs = isIsolated ? (this.#isolatedSinceMs ?? nowMs) : undefined;
    const outageMs = clock.now().getTime() - (this.#databaseLostAt?.getTime() ?? Infinity);

    if (!this.isValid) {
      this.#releaseLease('It was renewed neither by PostgreSQL nor by every peer');
    } else if (nowMs - (this.#isolatedSinceMs ?? nowMs) > timeouts.ISOLATION_TIMEOUT_MS) {
      this.#releaseLease('A peer reaches PostgreSQL and NATS, and this instance does not');
    } else if (outageMs > timeouts.DATABASE_OUTAGE_TIMEOUT_MS) {
      this.#releaseLease(`The database has been unavailable for ${outageMs} ms`);
    } else if (nats?.isConnected) {
      this.#contactAtMs = peers.getContactTimeMs();
      peers.sendHeartbeat({ instanceId: this.#instanceId, hasDatabase: this.hasDatabase });
    }
  }

  async #renewInDatabase(connectionTimeoutMs: number): Promise<void> {
    const { nats, peers, logger } = this.options;
    const session = this.#session ?? (await this.#openSession(connectionTimeoutMs));
    const queriedAtMs = performance.now();
    const rows = await instanceRepository.listInstances(session.db);
    const ownRow = rows.find(row => row.id === this.#instanceId);
    if (!ownRow) {
      this.#releaseLease('Another instance has removed it');
    }
    if (!ownRow || this.#state !== 'registered' || session !== this.#session) {
      return;
    }
    this.#lockedUntilMs = queriedAtMs + timeouts.SESSION_TIMEOUT_MS;
    if (!this.hasDatabase) {
      logger.info({ instanceId: ownRow.id }, 'The database connection is restored');
      this.#databaseLostAt = undefined;
      this.emit('databaseChanged', true);
      peers.postponeRemovals();
      // A change can have been committed just before the outage, and never announced.
      peers.reportMessageLoss();
    }
    if (nats && nats.isConnected !== ownRow.hasNats) {
      await instanceRepository.setHasNats(session.db, ownRow.id, nats.isConnected);
    }
    const peerRows = rows.filter(row => row !== ownRow);
    await peers.applyRows(session.db, peerRows, queriedAtMs);
  }

  async #openSession(connectionTimeoutMs: number): Promise<DatabaseSession> {
    const session = await openDatabaseSession(
      this.options.databaseUrl,
      connectionTimeoutMs,
      (failedSession, error) => this.#handleSessionError(failedSession, error),
    );
    this.#session = session;
    await (this.#state === 'unregistered'
      ? this.#register(session.db)
      : instanceRepository.lockInstance(session.db, this.#instanceId));
    return session;
  }

  async #register(db: Database): Promise<void> {
    const usesNats = this.options.nats !== undefined;
    await instanceRepository.deleteInstance(db, this.#instanceId);
    // The lock of an instance whose machine crashed lasts until its session times out.
    const deadlineMs = performance.now() + timeouts.SESSION_TIMEOUT_MS;
    let queriedAtMs;
    do {
      queriedAtMs = performance.now();
      const instanceId = await instanceRepository.registerInstance(db, usesNats);
      if (instanceId !== undefined) {
        this.#instanceId = instanceId;
        this.#lockedUntilMs = queriedAtMs + timeouts.SESSION_TIMEOUT_MS;
        // An outage before this lease does not count against it.
        this.#databaseLostAt &&= this.options.clock.now();
        this.#state = 'registered';
        this.emit('acquired');
        return;
      }
      await sleep(timeouts.HEARTBEAT_INTERVAL_MS);
    } while (queriedAtMs <= deadlineMs);
    throw new Error(
      `Another instance is running on this database, and ${usesNats ? 'it' : 'this one'} has no ` +
        'NATS_URL. Stop the other instance, or set NATS_URL on every instance.',
    );
  }

  #releaseLease(reason: string): void {
    if (this.#state === 'registered') {
      this.options.logger.warn({ instanceId: this.#instanceId, reason }, 'The lease is lost');
      this.#state = 'releasing';
      this.#isolatedSinceMs = undefined;
      this.emit('lost');
      this.#release = this.options.closeRooms().then(() => this.#deregister('failed'));
    }
  }

  /** Frees the rooms through whichever of NATS and PostgreSQL is reachable. */
  async #deregister(departure: Departure): Promise<void> {
    const { nats, peers } = this.options;
    peers.sendHeartbeat({ instanceId: this.#instanceId, hasDatabase: false, departure });
    await Promise.all([nats?.flush(), this.#renewal]);
    const session = this.#session;
    if (session) {
      await instanceRepository
        .deleteInstance(session.db, this.#instanceId)
        .catch((error: unknown) => this.#handleSessionError(session, error));
    }
    void this.#closeSession();
    this.#state = 'unregistered';
  }

  #handleSessionError(session: DatabaseSession | undefined, error: unknown): void {
    if (session === this.#session) {
      this.options.logger.warn({ err: error }, 'The database session failed');
      void this.#closeSession();
    }
  }

  async #closeSession(): Promise<void> {
    const session = this.#session;
    this.#session = undefined;
    this.#lockedUntilMs = Math.min(this.#lockedUntilMs, performance.now());
    if (this.hasDatabase) {
      this.#databaseLostAt = this.options.clock.now();
      this.emit('databaseChanged', false);
    }
    await session?.close();
  }
}
