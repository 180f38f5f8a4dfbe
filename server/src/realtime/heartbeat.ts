import type { WebSocket } from 'ws';

import type { ServerEvent } from '../schemas/events.js';

export const HEARTBEAT_TIMINGS = {
  /** The app abandons a socket that is not ready 6 s after its last event. */
  queued: { silenceTimeoutMs: 4000, pongTimeoutMs: 4000 },
  /** Longer than the app's own ping interval, so that only a sleeping or vanished phone is pinged. */
  admitted: { silenceTimeoutMs: 30_000, pongTimeoutMs: 15_000 },
};

/** A WebSocket client answers a ping without showing it to the app. */
const HEARTBEAT_FRAME = JSON.stringify({ type: 'connection.heartbeat' } satisfies ServerEvent);

/**
 * Pings `socket` whenever it has been silent, and terminates it if it stays so. Returns a function
 * that stops it.
 */
export function startHeartbeat(
  socket: WebSocket,
  { silenceTimeoutMs, pongTimeoutMs } = HEARTBEAT_TIMINGS.admitted,
): () => void {
  let pongTimer: NodeJS.Timeout | undefined;
  const silenceTimer = setTimeout(() => {
    socket.ping();
    socket.send(HEARTBEAT_FRAME);
    pongTimer = setTimeout(() => socket.terminate(), pongTimeoutMs);
  }, silenceTimeoutMs);

  function restartTimers(): void {
    clearTimeout(pongTimer);
    silenceTimer.refresh();
  }

  function stopHeartbeat(): void {
    socket.off('message', restartTimers).off('pong', restartTimers).off('close', stopHeartbeat);
    [silenceTimer, pongTimer].forEach(timer => clearTimeout(timer));
  }

  socket.on('message', restartTimers).on('pong', restartTimers).on('close', stopHeartbeat);
  return stopHeartbeat;
}
