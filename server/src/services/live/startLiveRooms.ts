import type { LiveContext } from '../../context.js';
import { abortRecording } from '../recordings/capture.js';
import type { LiveRoom } from './base/LiveRooms.js';
import { queueRoomTask } from './base/openRooms.js';
import { resendPeerState } from './base/peerState.js';
import { resendRoomState } from './base/presence.js';
import { publishCallJoin } from './call/callEvents.js';
import { subscribeToCallEvents } from './call/subscribeToCallEvents.js';
import { endIdleSession } from './idleSessions.js';
import { applyMembership, disconnectPeer, markPeerConnected } from './participants.js';
import { subscribeToStillEvents } from './podium/screenStills.js';
import { applyRoomSettings, closeIdleRoom, closeLiveRoom } from './roomLifecycle.js';
import { recountListeners, subscribeToCluster } from './subscribeToCluster.js';
import { removeSuspendedListener } from './suspendedListeners.js';
import { leaveListenedRooms } from './userRooms.js';
import { subscribeToFloorEvents } from './walkie/subscribeToFloorEvents.js';
import { subscribeToPlaybackEvents } from './walkie/subscribeToPlaybackEvents.js';

function resendLiveState(context: LiveContext, liveRoom: LiveRoom, userId: string): void {
  resendRoomState(context, liveRoom, userId);
  // Only a socket that stayed open has joined a room. The peer of an earlier one is being removed.
  if (context.liveRooms.roomIdsByUser.get(userId)?.has(liveRoom.roomId)) {
    resendPeerState(context, liveRoom, userId);
    if (liveRoom.mode !== 'walkie' && liveRoom.peers.get(userId)?.isConnected) {
      publishCallJoin(context, liveRoom, userId);
    }
  }
}

function subscribeToDomainEvents(context: LiveContext): void {
  const { domainEvents, liveRooms, logger } = context;

  domainEvents.on('userConnected', (userId, roomIds) => {
    roomIds
      .flatMap(roomId => liveRooms.rooms.get(roomId) ?? [])
      .forEach(liveRoom => resendLiveState(context, liveRoom, userId));
  });
  domainEvents.on('userDisconnected', userId => {
    const { floorRoomIdByUser, roomIdsByUser } = liveRooms;
    const roomIds = new Set([...(roomIdsByUser.get(userId) ?? []), floorRoomIdByUser.get(userId)]);
    roomIdsByUser.delete(userId);
    floorRoomIdByUser.delete(userId);
    for (const roomId of [...roomIds].filter(id => id !== undefined)) {
      queueRoomTask(context, roomId, () => {
        removeSuspendedListener(context, roomId, userId);
        return disconnectPeer(context, roomId, userId);
      });
    }
  });
  domainEvents.on('sessionEnded', userId => {
    leaveListenedRooms(context, userId).catch((error: unknown) =>
      logger.error({ err: error }, 'Leaving the walkie rooms of an ended session failed'),
    );
  });
  domainEvents.on('membershipChanged', (roomId, userId) =>
    queueRoomTask(context, roomId, () => applyMembership(context, roomId, userId)),
  );
  domainEvents.on('roomChanged', roomId =>
    queueRoomTask(context, roomId, () => applyRoomSettings(context, roomId)),
  );
  domainEvents.on('roomDeleted', roomId =>
    queueRoomTask(context, roomId, () => closeLiveRoom(context, roomId)),
  );
}

function subscribeToRelayEvents(context: LiveContext): void {
  const { hub, liveRooms, relay } = context;

  relay.events.on('peerConnected', ({ roomId, userId }) =>
    queueRoomTask(context, roomId, () => markPeerConnected(context, roomId, userId)),
  );
  relay.events.on('peerDisconnected', ({ roomId, userId }) => {
    // A join that is already queued replaces this peer, and its successor must stay.
    const peer = liveRooms.rooms.get(roomId)?.peers.get(userId);
    queueRoomTask(context, roomId, async () => {
      if (peer && peer === liveRooms.rooms.get(roomId)?.peers.get(userId)) {
        hub.sendToUser(userId, { type: 'media.closed', roomId, offerId: peer.offerId });
        await disconnectPeer(context, roomId, userId);
      }
    });
  });
  relay.events.on('recordingFailed', ({ roomId, isDiskFull }) => {
    if (isDiskFull) {
      context.metrics.diskFullCount.inc({ writer: 'recording' });
    }
    const reason = isDiskFull ? 'disk_full' : 'write_failed';
    queueRoomTask(context, roomId, () => abortRecording(context, roomId, reason));
  });
  relay.events.on('roomLost', ({ roomId }) =>
    queueRoomTask(context, roomId, () => closeLiveRoom(context, roomId)),
  );
}

function subscribeToIdleEvents(context: LiveContext): void {
  const { events } = context.liveRooms;

  events.on('resumeTimeoutElapsed', ({ roomId }) =>
    queueRoomTask(context, roomId, () => endIdleSession(context, roomId)),
  );
  events.on('idleTimeoutElapsed', liveRoom =>
    queueRoomTask(context, liveRoom.roomId, () => closeIdleRoom(context, liveRoom)),
  );
}

/** Connects live rooms to the rest of the server. */
export function startLiveRooms(context: LiveContext): void {
  subscribeToDomainEvents(context);
  subscribeToRelayEvents(context);
  subscribeToIdleEvents(context);
  subscribeToCallEvents(context);
  subscribeToStillEvents(context);
  subscribeToFloorEvents(context);
  subscribeToPlaybackEvents(context);
  subscribeToCluster(context);
  recountListeners(context);
}
