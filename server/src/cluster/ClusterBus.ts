import { EventEmitter } from 'node:events';

import type { Logger } from 'pino';

import { ApiError } from '../errors.js';
import type { ClusterMessages } from './ClusterMessages.js';
import { ClusterSession } from './ClusterSession.js';

const RECONNECT_DELAY_MS = 500;

interface ClusterEvents extends ClusterMessages {
  /** Another instance stopped, or this one lost its connection. */
  instancesChanged: [];
  connectionLost: [];
}

/** Carries messages between the server instances that share a database. See docs/cluster.md. */
export class ClusterBus extends EventEmitter<ClusterEvents> {
  #session: ClusterSession;
  #reconnectTimer: NodeJS.Timeout | undefined;
  #reconnection: Promise<void> | undefined;
  #isRunning = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {
    super();
    this.#session = this.#createSession();
  }

  /** Changes with each reconnection. */
  get instanceId(): number {
    return this.#session.instanceId;
  }

  get peerCount(): number {
    return this.#session.peerIds.size;
  }

  get isConnected(): boolean {
    return this.#session.isOpen;
  }

  hasInstance(instanceId: number): boolean {
    return instanceId === this.instanceId
      ? this.isConnected
      : this.#session.peerIds.has(instanceId);
  }

  requireConnection(): void {
    if (!this.isConnected) {
      throw new ApiError('service_unavailable', 'The server is not connected to the database');
    }
  }

  async start(): Promise<void> {
    await this.#session.open();
    this.#isRunning = true;
  }

  async stop(): Promise<void> {
    this.#isRunning = false;
    clearTimeout(this.#reconnectTimer);
    await this.#reconnection;
    await this.#session.close();
  }

  /** Emits the message on every instance, and synchronously on this one. */
  publish<Name extends keyof ClusterMessages>(name: Name, ...args: ClusterMessages[Name]): void {
    this.publishToPeers(name, ...args);
    this.#emitMessage(name, args);
  }

  publishToPeers<Name extends keyof ClusterMessages>(
    name: Name,
    ...args: ClusterMessages[Name]
  ): void {
    if (this.peerCount > 0) {
      this.#session.sendMessage(JSON.stringify([name, args]));
    }
  }

  #emitMessage(name: string, args: unknown[]): void {
    (this as EventEmitter).emit(name, ...args);
  }

  #createSession(): ClusterSession {
    const session = new ClusterSession(this.databaseUrl);
    session.on('message', message =>
      this.#emitMessage(...(JSON.parse(message) as [string, unknown[]])),
    );
    session.on('peerLeft', (instanceId, isGraceful) => {
      this.emit('instancesChanged');
      if (!isGraceful) {
        this.logger.warn({ instanceId }, 'Another instance was lost');
        this.emit('messagesLost');
      }
    });
    session.on('failed', error => {
      this.logger.warn({ err: error }, 'The cluster connection failed');
      this.emit('connectionLost');
      this.emit('instancesChanged');
      this.emit('messagesLost');
      if (this.#isRunning) {
        this.#reconnectTimer = setTimeout(() => this.#reconnect(), RECONNECT_DELAY_MS);
      }
    });
    return session;
  }

  #reconnect(): void {
    this.#session = this.#createSession();
    this.#reconnection = this.#session.open().then(
      () => {
        this.logger.info('The cluster connection is restored');
        // A job or a request in progress can have committed a change during the outage.
        this.publish('messagesLost');
      },
      // The `failed` listener has logged the error and scheduled the next attempt.
      () => undefined,
    );
  }
}
