import type { WebSocket } from 'ws';

import { SESSION_CHECK_INTERVAL_MS } from '../cluster/timeouts.js';
import type { ServerContext } from '../context.js';
import { ApiError } from '../errors.js';
import type { CancelTimer } from '../lib/clock.js';
import { reportError } from '../lib/reportError.js';
import { authenticateToken, filterStaleTokens } from '../services/accounts/sessions.js';
import { closeSocket } from './RealtimeHub.js';

const SIGN_OUT_CODES = ['unauthenticated', 'session_replaced', 'account_suspended'] as const;
/** Keeps the hashing of one query's tokens from delaying a turn request. */
const CHECK_BATCH_SIZE = 500;

interface SocketSession {
  userId: string;
  token: string;
}

/**
 * Closes each socket whose session has ended, and keeps the others' sessions in use. It works in
 * the background, so that no client event waits for the database.
 */
export class SocketSessions {
  readonly #sessions = new Map<WebSocket, SocketSession>();
  #cancelTimer?: CancelTimer;

  constructor(private readonly context: ServerContext) {
    this.#scheduleCheck();
    // The hub spares a socket that opened after the revocation, but it can have the revoked token.
    context.cluster.on('connectionRevoked', userId => {
      const socket = context.hub.getSocket(userId);
      if (socket) {
        this.verifySocket(socket).catch((error: unknown) => reportError(context.logger, error));
      }
    });
  }

  /** Returns the id of the token's user. If the session has ended, it closes `socket` instead. */
  async authenticateSocket(socket: WebSocket, token: string): Promise<string | undefined> {
    const { hub } = this.context;
    const { revocationCount } = hub;
    try {
      const userId = await authenticateToken(this.context, token);
      // A revocation during the query found no connection to close.
      return hub.revocationCount === revocationCount
        ? userId
        : await authenticateToken(this.context, token);
    } catch (error) {
      const reason = SIGN_OUT_CODES.find(code => error instanceof ApiError && error.code === code);
      if (!reason) {
        throw error;
      }
      closeSocket(socket, reason);
      return undefined;
    }
  }

  addSocket(socket: WebSocket, session: SocketSession): void {
    this.#sessions.set(socket, session);
    socket.on('close', () => this.#sessions.delete(socket));
  }

  listSockets(): WebSocket[] {
    return [...this.#sessions.keys()];
  }

  /** Authenticates an added socket again. Returns its user's id, unless it is closed. */
  async verifySocket(socket: WebSocket): Promise<string | undefined> {
    const session = this.#sessions.get(socket);
    const userId = session && (await this.authenticateSocket(socket, session.token));
    if (session && !userId) {
      // Ends the media now. A client can delay the socket's `close` event by 30 s.
      this.context.hub.removeConnection(session.userId, socket);
    }
    return userId;
  }

  stop(): void {
    this.#cancelTimer?.();
  }

  #scheduleCheck(): void {
    const { clock, coalescer } = this.context;
    this.#cancelTimer = clock.setTimer(() => {
      coalescer.schedule('socketSessions', 0, () => this.#verifyStaleSockets());
      this.#scheduleCheck();
    }, SESSION_CHECK_INTERVAL_MS);
  }

  async #verifyStaleSockets(): Promise<void> {
    const entries = [...this.#sessions];
    while (entries.length > 0 && this.context.lease.hasDatabase) {
      const batch = entries.splice(0, CHECK_BATCH_SIZE);
      const tokens = batch.map(([, { token }]) => token);
      const staleTokens = new Set(await filterStaleTokens(this.context, tokens));
      for (const [socket] of batch.filter(([, { token }]) => staleTokens.has(token))) {
        await this.verifySocket(socket);
      }
    }
  }
}
