import { subDays } from 'date-fns/subDays';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import * as eventRepository from '../../repositories/chatEvents.js';
import { deleteTombstones } from '../../repositories/messages.js';
import type { ServerEventOf } from '../../schemas/events.js';
import { queueRoomTransaction } from '../rooms/roomTransactions.js';
import { listBlockerUpdates } from './blockedReactions.js';
import { loadMessages } from './messageViews.js';

export const CHAT_LOG_RETENTION_DAYS = 30;

export type ChatLogEvent = ServerEventOf<
  'chat.message' | 'chat.updated' | 'chat.removed' | 'chat.invalidated'
>;

/**
 * Runs `applyChange` under the room's lock, so that events commit in `eventId` order, and sends its
 * event to the room after the commit.
 */
export async function commitChatChange<Event extends ChatLogEvent | undefined>(
  context: ServerContext,
  roomId: string,
  applyChange: (transaction: Database, now: Date) => Promise<Event>,
): Promise<Event> {
  const { event, blockerUpdates } = await queueRoomTransaction(
    context,
    roomId,
    async transaction => {
      const event = await applyChange(transaction, context.clock.now());
      return {
        event,
        blockerUpdates:
          event?.type === 'chat.updated' ? await listBlockerUpdates(transaction, event) : [],
      };
    },
  );
  if (event) {
    const blockerIds = blockerUpdates.map(update => update.blockerId);
    context.hub.sendToRoom(roomId, event, blockerIds);
    blockerUpdates.forEach(update => context.hub.sendToUser(update.blockerId, update.event));
  }
  return event;
}

export async function recordUpdate(
  transaction: Database,
  roomId: string,
  messageIds: string[],
  now: Date,
): Promise<ChatLogEvent> {
  const eventId = await eventRepository.appendEvent(transaction, roomId, messageIds, now);
  const messages = await loadMessages(transaction, messageIds, now);
  return { type: 'chat.updated', roomId, eventId, messages };
}

/** Leaves a gap in the log, so that every client's next resume returns a snapshot. */
export async function recordInvalidation(
  transaction: Database,
  roomId: string,
): Promise<ChatLogEvent> {
  const eventId = await eventRepository.allocateEventId(transaction, roomId);
  return { type: 'chat.invalidated', roomId, eventId };
}

export async function pruneChatLog({ db, clock }: ServerContext): Promise<void> {
  const cutoff = subDays(clock.now(), CHAT_LOG_RETENTION_DAYS);
  await eventRepository.deleteEvents(db, cutoff);
  await deleteTombstones(db, cutoff);
}
