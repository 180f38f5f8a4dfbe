import { EventEmitter } from 'node:events';

import { connect, type NatsConnection, type NodeConnectionOptions } from '@nats-io/transport-node';
import type { Logger } from 'pino';

import { HEARTBEAT_INTERVAL_MS, RECONNECT_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from './timeouts.js';

const SUBJECT_PREFIX = 'squelch.';
const PING_INTERVAL_MS = 2000;

/** The library reads only the host and port of a URL. */
function getSecurityOptions({ protocol, username, password }: URL): NodeConnectionOptions {
  const user = decodeURIComponent(username);
  return {
    ...(protocol === 'tls:' && { tls: {} }),
    ...(password ? { user, pass: decodeURIComponent(password) } : { token: user || undefined }),
  };
}

/** Exchanges JSON through NATS, and reconnects for ever. Delivery is at most once. */
export class NatsClient extends EventEmitter<{ reconnected: [] }> {
  #isConnected = true;

  private constructor(
    private readonly connection: NatsConnection,
    private readonly logger: Logger,
  ) {
    super();
    void this.#watchStatus();
  }

  static async connect(url: string, logger: Logger): Promise<NatsClient> {
    const serverUrl = new URL(url);
    const connection = await connect({
      ...getSecurityOptions(serverUrl),
      servers: serverUrl.host,
      noEcho: true,
      noAsyncTraces: true,
      timeout: RECONNECT_TIMEOUT_MS,
      pingInterval: PING_INTERVAL_MS,
      reconnectTimeWait: HEARTBEAT_INTERVAL_MS,
      maxReconnectAttempts: -1,
      ignoreAuthErrorAbort: true,
    }).catch((cause: unknown) => {
      throw new Error(`Cannot connect to NATS_URL at ${serverUrl.host}`, { cause });
    });
    return new NatsClient(connection, logger);
  }

  get isConnected(): boolean {
    return this.#isConnected;
  }

  /** Returns the function that unsubscribes. One sender's order holds across subjects. */
  subscribe<Payload>(
    subject: string,
    handleMessage: (payload: Payload, sendReply: (reply: unknown) => void) => void,
  ): () => void {
    const subscription = this.connection.subscribe(SUBJECT_PREFIX + subject, {
      callback: (error, message) =>
        this.#logFailure(subject, () => {
          if (error) {
            throw error;
          }
          handleMessage(message.json(), reply =>
            this.#logFailure(subject, () => message.respond(JSON.stringify(reply))),
          );
        }),
    });
    return () => subscription.unsubscribe();
  }

  /** Drops `payload` while disconnected. */
  publish(subject: string, payload: unknown): void {
    if (this.#isConnected) {
      this.#logFailure(subject, () =>
        this.connection.publish(SUBJECT_PREFIX + subject, JSON.stringify(payload)),
      );
    }
  }

  /** Rejects at once while disconnected or if `subject` has no subscriber. */
  async request<Reply>(subject: string, payload: unknown): Promise<Reply> {
    if (!this.#isConnected) {
      throw new Error('NATS is disconnected');
    }
    const reply = await this.connection.request(SUBJECT_PREFIX + subject, JSON.stringify(payload), {
      timeout: REQUEST_TIMEOUT_MS,
    });
    return reply.json();
  }

  /** Resolves when NATS has all earlier messages and subscriptions, or the connection has failed. */
  async flush(): Promise<void> {
    if (this.#isConnected) {
      await this.connection.flush().catch(() => undefined);
    }
  }

  close(): Promise<void> {
    this.#isConnected = false;
    return this.connection.close();
  }

  #logFailure(subject: string, task: () => void): void {
    try {
      task();
    } catch (error) {
      this.logger.error({ err: error, subject }, 'A NATS message failed');
    }
  }

  async #watchStatus(): Promise<void> {
    for await (const { type } of this.connection.status()) {
      if (type === 'disconnect') {
        this.#isConnected = false;
        this.logger.warn('The NATS connection failed');
      } else if (type === 'reconnect') {
        this.#isConnected = true;
        this.logger.info('The NATS connection is restored');
        this.emit('reconnected');
      }
    }
  }
}
