import { nanoid } from '@reduxjs/toolkit';

import { addJitter, getBackoffDelayMs, getOverloadDelayMs } from '../utils/backoff';
import { RequestError } from './errors';
import type { ClientEvent, ServerEvent, SyncChanges, SyncCursors } from './generated';
import { PendingRequests } from './PendingRequests';

const CONNECT_TIMEOUT_MS = 8000;
/** About a minute, so that an idle phone returns soon after a restart of the server. */
const FREQUENT_RETRY_COUNT = 18;

/** A dead connection matters sooner while a room is audible, and pings cost battery otherwise. */
const TIMINGS = {
  idle: {
    pingIntervalMs: 25_000,
    pongTimeoutMs: 10_000,
    getRetryDelayMs: (retryCount: number) =>
      getBackoffDelayMs(retryCount, retryCount < FREQUENT_RETRY_COUNT ? 4000 : 30_000),
  },
  media: {
    pingIntervalMs: 2000,
    pongTimeoutMs: 4000,
    getRetryDelayMs: (retryCount: number) => getBackoffDelayMs(Math.floor(retryCount / 60), 5000),
  },
  /** Thousands of listeners with the `media` timings would overload the server. */
  audience: { pingIntervalMs: 25_000, pongTimeoutMs: 10_000, getRetryDelayMs: getOverloadDelayMs },
};

type RealtimePriority = keyof typeof TIMINGS;

interface RealtimeCallbacks {
  onEvent(event: ServerEvent): void;
  onDisconnect(): void;
}

/** Keeps one WebSocket open from `start` to `stop`, with a heartbeat and reconnection. */
export class RealtimeClient {
  private readonly pendingRequests = new PendingRequests();
  private token: string | null = null;
  private socket: WebSocket | null = null;
  private isReady = false;
  private retryCount = 0;
  private timings = TIMINGS.idle;
  private minPongTimeoutMs = 0;
  private lastEventAtMs = 0;
  /** The next step: a connect timeout, ping, pong timeout or retry. Only one is pending. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly serverUrl: string,
    private readonly callbacks: RealtimeCallbacks,
  ) {}

  start(token: string): void {
    this.token = token;
    this.reconnect();
  }

  stop(): void {
    this.token = null;
    this.closeSocket();
  }

  /** Replaces the socket now. Call it when the network has changed. */
  reconnect(): void {
    this.closeSocket();
    this.retryCount = 0;
    this.openSocket();
  }

  /** Pings an open connection, or retries a closed one without waiting for the backoff. */
  checkConnection(): void {
    if (this.isReady) {
      this.sendPing();
    } else if (!this.socket) {
      this.reconnect();
    }
  }

  /** Returns the time since the server's newest event, including time that the phone slept. */
  getSilenceMs(): number {
    return this.isReady ? Math.abs(Date.now() - this.lastEventAtMs) : Infinity;
  }

  setPriority(priority: RealtimePriority): void {
    this.timings = TIMINGS[priority];
    this.checkConnection();
  }

  /** Applies from the next ping on, whatever the priority. */
  setMinPongTimeout(timeoutMs: number): void {
    this.minPongTimeoutMs = timeoutMs;
  }

  /** Drops `event` while disconnected: nothing is queued. Returns whether it was sent. */
  send(event: ClientEvent & { requestId?: string }): boolean {
    if (this.isReady) {
      this.socket?.send(JSON.stringify(event));
    }
    return this.isReady;
  }

  /** Resolves when the server has handled `event`. Rejects with a `RequestError`. */
  async request(event: ClientEvent): Promise<void> {
    await this.sendRequest(event);
  }

  /** Resolves with `null` if the socket is not ready, or the changes are too large for it. */
  async requestChanges(cursors: SyncCursors): Promise<SyncChanges | null> {
    if (!this.isReady) {
      return null;
    }
    const reply = await this.sendRequest({ type: 'sync.request', cursors });
    return reply.type === 'sync.changes' ? reply.changes : null;
  }

  private sendRequest(event: ClientEvent): Promise<ServerEvent> {
    const requestId = nanoid();
    return this.send({ ...event, requestId })
      ? this.pendingRequests.waitForReply(requestId)
      : Promise.reject(new RequestError('no_connection', 'The WebSocket is not connected'));
  }

  private openSocket(): void {
    if (!this.token) {
      return;
    }
    this.socket = new WebSocket(`${this.serverUrl.replace(/^http/, 'ws')}/realtime`, [
      'squelch',
      this.token,
    ]);
    this.socket.onmessage = ({ data }) =>
      this.handleEvent(JSON.parse(data as string) as ServerEvent);
    this.socket.onclose = () => this.scheduleRetry();
    this.setTimer(() => this.scheduleRetry(), CONNECT_TIMEOUT_MS);
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (!this.socket) {
      return;
    }
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
    this.isReady = false;
    this.pendingRequests.rejectAll(new RequestError('no_connection', 'The WebSocket closed'));
    this.callbacks.onDisconnect();
  }

  private scheduleRetry(delayMs = this.timings.getRetryDelayMs(this.retryCount)): void {
    this.closeSocket();
    this.setTimer(() => this.openSocket(), delayMs);
    this.retryCount += 1;
  }

  private sendPing(): void {
    this.send({ type: 'connection.ping' });
    const timeoutMs = Math.max(this.timings.pongTimeoutMs, this.minPongTimeoutMs);
    this.setTimer(() => this.scheduleRetry(), timeoutMs);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'connection.deferred') {
      this.scheduleRetry(addJitter(event.retryAfterMs));
      return;
    }
    if (event.type === 'connection.ready') {
      this.isReady = true;
      this.retryCount = 0;
    }
    this.lastEventAtMs = Date.now();
    this.setTimer(() => this.sendPing(), this.timings.pingIntervalMs);

    if ((event.type === 'ack' || event.type === 'sync.changes') && event.requestId) {
      this.pendingRequests.settle(event.requestId, event);
    } else if (event.type === 'error' && event.requestId) {
      this.pendingRequests.settle(
        event.requestId,
        new RequestError(event.error.code, event.error.message),
      );
    } else if (event.type !== 'connection.heartbeat') {
      this.callbacks.onEvent(event);
    }
  }
}
