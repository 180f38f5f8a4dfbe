import { RECOVERY_INTERVAL_MS } from '../../../cluster/timeouts.js';
import type { LiveContext } from '../../../context.js';
import { queueTurnEnd } from './endTurn.js';
import { handlePeerMessage } from './floorCommands.js';
import { applyMembershipState } from './floorMembers.js';
import { applyAirtime, reloadAccount } from './speakerAccounts.js';

/** Their next request then waits in the room's queue, behind the removal of their connection. */
function removeFloorMember(context: LiveContext, userId: string): void {
  const { accounts, floorCommandByUser, rooms } = context.liveRooms;
  accounts.delete(userId);
  floorCommandByUser.delete(userId);
  for (const liveRoom of rooms.values()) {
    if (liveRoom.mode === 'walkie') {
      liveRoom.accessByUser.delete(userId);
      if (liveRoom.floor?.speaker.id === userId) {
        queueTurnEnd(context, liveRoom.roomId, liveRoom.floor.turnId, 'disconnected');
      }
    }
  }
}

async function reloadAccounts(context: LiveContext): Promise<void> {
  for (const userId of [...context.liveRooms.accounts.keys()]) {
    await reloadAccount(context, userId);
  }
}

/** Keeps the state from which the floor decides current. Nothing here waits in the room's queue. */
export function subscribeToFloorEvents(context: LiveContext): void {
  const { cluster, coalescer, domainEvents, lease, logger, peers, relay } = context;
  const logError = (error: unknown) => logger.error({ err: error }, 'Updating the floor failed');

  domainEvents.on('membershipChanged', (roomId, userId, state) => {
    applyMembershipState(context, roomId, userId, state).catch(logError);
  });
  domainEvents.on('userChanged', userId => {
    reloadAccount(context, userId).catch(logError);
  });
  domainEvents.on('userDisconnected', userId => removeFloorMember(context, userId));
  cluster.on('airtimeChanged', (userId, airtimeTodayMs, airtimeDate, resetsAtMs) => {
    const airtimeResetsAt = new Date(resetsAtMs);
    applyAirtime(context, userId, { airtimeTodayMs, airtimeDate, airtimeResetsAt });
  });
  peers.on('messagesLost', () => {
    if (lease.hasDatabase) {
      coalescer.schedule('accountRecovery', RECOVERY_INTERVAL_MS, () => reloadAccounts(context));
    }
  });
  relay.events.on('peerMessage', message => {
    handlePeerMessage(context, message).catch((error: unknown) =>
      logger.debug({ err: error }, 'A floor command on a data channel failed'),
    );
  });
  relay.events.on('turnMediaTimedOut', ({ roomId, turnId }) =>
    queueTurnEnd(context, roomId, turnId, 'no_audio'),
  );
}
