import type { WebSocket } from 'ws';

import type { ServerEvent } from '../schemas/events.js';

/** Longer than the app's own ping interval, so that only a sleeping or vanished phone is pinged. */
const SILENCE_TIMEOUT_MS = 30_000;
const PONG_TIMEOUT_MS = 15_000;

/** A WebSocket client answers a ping without showing it to the app. */
const HEARTBEAT_FRAME = JSON.stringify({ type: 'connection.heartbeat' } satisfies ServerEvent);

/** Pings `socket` whenever it has been silent, and terminates it if it stays so. */
export function startHeartbeat(socket: WebSocket): void {
  let pongTimer: NodeJS.Timeout | undefined;
  const silenceTimer = setTimeout(() => {
    socket.ping();
    socket.send(HEARTBEAT_FRAME);
    pongTimer = setTimeout(() => socket.terminate(), PONG_TIMEOUT_MS);
  }, SILENCE_TIMEOUT_MS);

  function restartTimers(): void {
    clearTimeout(pongTimer);
    silenceTimer.refresh();
  }

  socket.on('message', restartTimers).on('pong', restartTimers);
  socket.on('close', () => [silenceTimer, pongTimer].forEach(timer => clearTimeout(timer)));
}
