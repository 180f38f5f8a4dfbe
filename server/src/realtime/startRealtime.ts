import type { IncomingMessage, Server } from 'node:http';

import { WebSocket, WebSocketServer } from 'ws';

import type { ServerContext } from '../context.js';
import { reportError } from '../lib/reportError.js';
import { MAX_PAYLOAD_BYTES } from '../schemas/limits.js';
import { startConnectionRecovery, synchronizeConnection } from './connectionRecovery.js';
import { EventDispatcher } from './EventDispatcher.js';
import { HEARTBEAT_TIMINGS, startHeartbeat } from './heartbeat.js';
import { deferSocket } from './RealtimeHub.js';
import { SocketSessions } from './SocketSessions.js';

const SUBPROTOCOL = 'squelch';

function getToken(request: IncomingMessage): string {
  return request.headers['sec-websocket-protocol']?.split(',')[1]?.trim() ?? '';
}

/** Serves `/realtime` on `httpServer`. Returns a function that closes every connection. */
export function startRealtime(context: ServerContext, httpServer: Server): () => Promise<void> {
  const { admission, hub, lease, logger } = context;
  const dispatcher = new EventDispatcher(context);
  const sessions = new SocketSessions(context);
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/realtime',
    maxPayload: MAX_PAYLOAD_BYTES,
    handleProtocols: protocols => protocols.has(SUBPROTOCOL) && SUBPROTOCOL,
    verifyClient: (_client, respond) =>
      respond(lease.isValid && lease.hasDatabase && !lease.isDraining, 503),
  });

  function registerConnection(userId: string, socket: WebSocket, request: IncomingMessage): void {
    hub.addConnection(userId, { socket, transport: request.socket });
    sessions.addSocket(socket, { userId, token: getToken(request) });
    startHeartbeat(socket);
    socket.on('message', (frame: Buffer) => {
      if (socket.readyState === WebSocket.OPEN) {
        void dispatcher.dispatchFrame(userId, frame.toString());
      }
    });
    socket.on('close', () => hub.removeConnection(userId, socket));
  }

  // The token is checked after the upgrade, because a WebSocket client cannot read an HTTP status.
  async function acceptSocket(socket: WebSocket, request: IncomingMessage) {
    if (socket.readyState !== WebSocket.OPEN) {
      return undefined;
    }
    socket.pause();
    try {
      const userId = await sessions.authenticateSocket(socket, getToken(request));
      if (!userId || socket.readyState !== WebSocket.OPEN) {
        return undefined;
      }
      lease.requireDatabase();
      registerConnection(userId, socket, request);
      await synchronizeConnection(context, userId, socket);
      return userId;
    } catch (error) {
      reportError(logger, error);
      socket.terminate();
      return undefined;
    } finally {
      socket.resume();
    }
  }

  function terminateSockets(): void {
    socketServer.clients.forEach(socket => socket.terminate());
  }

  lease.on('lost', terminateSockets);
  startConnectionRecovery(context, sessions);

  socketServer.on('connection', (socket, request) => {
    socket.on('error', error => logger.debug({ err: error }, 'WebSocket protocol error'));
    const stopQueueHeartbeat = startHeartbeat(socket, HEARTBEAT_TIMINGS.queued);
    admission.queueHandshake({
      acceptSocket() {
        stopQueueHeartbeat();
        return acceptSocket(socket, request);
      },
      deferSocket: retryAfterMs => deferSocket(socket, retryAfterMs),
    });
  });

  return async () => {
    sessions.stop();
    const closed = new Promise(resolve => socketServer.close(resolve));
    terminateSockets();
    await closed;
    await dispatcher.waitUntilIdle();
  };
}
