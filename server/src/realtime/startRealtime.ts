import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';

import { WebSocket, WebSocketServer } from 'ws';

import type { ServerContext } from '../context.js';
import { reportError } from '../lib/reportError.js';
import { listActiveRoomIds } from '../repositories/memberships.js';
import { MAX_PAYLOAD_BYTES } from '../schemas/limits.js';
import { createIceServers } from '../services/access/iceServers.js';
import { authenticateToken } from '../services/accounts/sessions.js';
import { EventDispatcher } from './EventDispatcher.js';
import { startHeartbeat } from './heartbeat.js';
import { closeSocket } from './RealtimeHub.js';

const SUBPROTOCOL = 'squelch';

function getToken(request: IncomingMessage): string | undefined {
  return request.headers['sec-websocket-protocol']?.split(',')[1]?.trim();
}

/** Serves `/realtime` on `httpServer`. Returns a function that closes every connection. */
export function startRealtime(context: ServerContext, httpServer: Server): () => Promise<void> {
  const { cluster, hub, domainEvents, logger } = context;
  const dispatcher = new EventDispatcher(context);
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/realtime',
    maxPayload: MAX_PAYLOAD_BYTES,
    handleProtocols: protocols => protocols.has(SUBPROTOCOL) && SUBPROTOCOL,
  });

  function registerConnection(userId: string, socket: WebSocket, transport: Duplex): void {
    hub.addConnection(userId, { socket, transport });
    socket.on('message', (frame: Buffer) => {
      if (socket.readyState === WebSocket.OPEN) {
        void dispatcher.dispatchFrame(userId, frame.toString());
      }
    });
    socket.on('close', () => hub.removeConnection(userId, socket));
  }

  // The token is checked after the upgrade, because a WebSocket client cannot read an HTTP status.
  async function acceptConnection(socket: WebSocket, request: IncomingMessage): Promise<void> {
    const userId = await authenticateToken(context, getToken(request));
    if (socket.readyState !== WebSocket.OPEN) {
      return;
    }
    cluster.requireConnection();
    registerConnection(userId, socket, request.socket);
    const roomIds = await listActiveRoomIds(context.db, userId);
    if (hub.getSocket(userId) === socket) {
      hub.addInitialSubscriptions(userId, roomIds);
      hub.sendToUser(userId, {
        type: 'connection.ready',
        serverTime: context.clock.now().toISOString(),
        iceServers: createIceServers(context, userId),
      });
      domainEvents.emit('userConnected', userId, roomIds);
    }
  }

  function rejectConnection(socket: WebSocket, error: unknown): void {
    const { code } = reportError(logger, error);
    if (code === 'unauthenticated' || code === 'session_replaced') {
      closeSocket(socket, code);
    } else {
      socket.terminate();
    }
  }

  function terminateSockets(): void {
    socketServer.clients.forEach(socket => socket.terminate());
  }

  // A client that reconnects fetches what it has missed.
  cluster.on('messagesLost', terminateSockets);

  socketServer.on('connection', (socket, request) => {
    socket.on('error', error => logger.debug({ err: error }, 'WebSocket protocol error'));
    startHeartbeat(socket);
    socket.pause();
    void acceptConnection(socket, request)
      .catch((error: unknown) => rejectConnection(socket, error))
      .finally(() => socket.resume());
  });

  return async () => {
    const closed = new Promise(resolve => socketServer.close(resolve));
    terminateSockets();
    await closed;
    await dispatcher.waitUntilIdle();
  };
}
