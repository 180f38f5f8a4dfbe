import type { WebSocket } from 'ws';

import { ACCESS_CHECK_INTERVAL_MS, RECOVERY_INTERVAL_MS } from '../cluster/timeouts.js';
import type { ServerContext } from '../context.js';
import { reportError } from '../lib/reportError.js';
import { listActiveRoomIds } from '../repositories/memberships.js';
import { createIceServers } from '../services/access/iceServers.js';
import type { SocketSessions } from './SocketSessions.js';

/** Leaves half of the pool to other work. */
const CONCURRENT_CHECK_COUNT = 10;

type UpdateConnection = (userId: string, socket: WebSocket) => Promise<void>;

function subscribeToRooms({ db, hub }: ServerContext, userId: string, socket: WebSocket) {
  return hub.loadSubscriptions(userId, socket, () => listActiveRoomIds(db, userId));
}

/** The app then fetches what it has missed. Returns `false` if the socket has closed. */
function sendReadyEvent(context: ServerContext, userId: string, socket: WebSocket): boolean {
  const roomIds = context.hub.listRoomIds(userId, socket);
  if (!roomIds) {
    return false;
  }
  context.hub.sendToUser(userId, {
    type: 'connection.ready',
    serverTime: context.clock.now().toISOString(),
    iceServers: createIceServers(context, userId),
  });
  context.domainEvents.emit('userConnected', userId, roomIds);
  return true;
}

export async function synchronizeConnection(
  context: ServerContext,
  userId: string,
  socket: WebSocket,
): Promise<void> {
  await subscribeToRooms(context, userId, socket);
  sendReadyEvent(context, userId, socket);
}

/** A lost message can be a ban or a sign-out, so each open socket is checked as a new one is. */
export function startConnectionRecovery(context: ServerContext, sessions: SocketSessions): void {
  const { admission, coalescer, lease, logger, peers } = context;
  const staleSockets = new Set<WebSocket>();
  const queuedSockets = new Set<WebSocket>();

  async function checkSocket(socket: WebSocket, updateConnection: UpdateConnection) {
    try {
      const userId = await sessions.verifySocket(socket);
      if (userId) {
        await updateConnection(userId, socket);
      }
    } catch (error) {
      reportError(logger, error);
      scheduleRecovery([socket]);
    }
  }

  async function checkSockets(sockets: WebSocket[], updateConnection: UpdateConnection) {
    // The end of a database outage emits `messagesLost`, which repeats the check.
    while (sockets.length > 0 && lease.hasDatabase) {
      const batch = sockets.splice(0, CONCURRENT_CHECK_COUNT);
      await Promise.all(batch.map(socket => checkSocket(socket, updateConnection)));
    }
  }

  /** A ban acts at once. Only the phone's synchronization waits for admission. */
  async function recoverConnection(userId: string, socket: WebSocket): Promise<void> {
    await subscribeToRooms(context, userId, socket);
    if (!queuedSockets.has(socket)) {
      queuedSockets.add(socket);
      admission.queueSocket(() => {
        queuedSockets.delete(socket);
        return lease.hasDatabase && sendReadyEvent(context, userId, socket) ? userId : undefined;
      });
    }
  }

  function scheduleRecovery(sockets: WebSocket[]): void {
    sockets.forEach(socket => staleSockets.add(socket));
    coalescer.schedule('connectionRecovery', RECOVERY_INTERVAL_MS, () => {
      const dueSockets = [...staleSockets];
      staleSockets.clear();
      return checkSockets(dueSockets, recoverConnection);
    });
  }

  peers.on('messagesLost', () => scheduleRecovery(sessions.listSockets()));
  peers.on('peerUnreachable', () =>
    coalescer.schedule('connectionAccess', ACCESS_CHECK_INTERVAL_MS, () =>
      checkSockets(sessions.listSockets(), (userId, socket) =>
        subscribeToRooms(context, userId, socket),
      ),
    ),
  );
}
