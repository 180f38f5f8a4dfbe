import { randomUUID } from 'node:crypto';

import { type Database, getOnlyRow } from '../../db/client.js';
import { appendEvent } from '../../repositories/chatEvents.js';
import { insertNotice } from '../../repositories/messages.js';
import type { RoomNotice } from '../../schemas/roomNotices.js';
import type { ChatLogEvent } from './eventLog.js';
import { loadMessages } from './messageViews.js';

/**
 * Announces in the chat what the user changed. Call it in the transaction of that change, under the
 * room's lock, and send the events to the room after the commit. A notice notifies nobody, and
 * cannot expire or be deleted.
 */
export async function createRoomNotices(
  transaction: Database,
  { roomId, userId }: { roomId: string; userId: string },
  notices: RoomNotice[],
  now: Date,
): Promise<ChatLogEvent[]> {
  const events: ChatLogEvent[] = [];
  for (const notice of notices) {
    const id = randomUUID();
    const eventId = await appendEvent(transaction, roomId, [id], now);
    await insertNotice(transaction, {
      id,
      roomId,
      sequence: eventId,
      authorId: userId,
      notice,
      createdAt: now,
    });
    const message = getOnlyRow(await loadMessages(transaction, [id], now));
    events.push({ type: 'chat.message', roomId, eventId, message });
  }
  return events;
}
