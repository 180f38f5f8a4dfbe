import type { WebSocket } from 'ws';

const PING_INTERVAL_MS = 20_000;

/** Terminates `socket` when a ping is still unanswered at the time of the next one. */
export function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
    } else {
      isAwaitingPong = true;
      socket.ping();
    }
  }, PING_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.on('close', () => clearInterval(timer));
}
