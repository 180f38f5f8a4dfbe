import type { Database } from '../../db/client.js';
import { countBlockedReactions } from '../../repositories/reactions.js';
import type { ServerEventOf } from '../../schemas/events.js';
import type { Message } from '../../schemas/messages.js';

type UpdateEvent = ServerEventOf<'chat.updated'>;
type ReactionCounts = Awaited<ReturnType<typeof countBlockedReactions>>;

function subtractReactions(message: Message, blockedCounts: ReactionCounts): Message {
  const reactions = message.reactions.map(({ emoji, count }) => {
    const blocked = blockedCounts.find(row => row.messageId === message.id && row.emoji === emoji);
    return { emoji, count: count - (blocked?.count ?? 0) };
  });
  return { ...message, reactions: reactions.filter(({ count }) => count > 0) };
}

/** Returns a version of `event` for each member who has blocked someone whose reaction it counts. */
export async function listBlockerUpdates(
  db: Database,
  event: UpdateEvent,
): Promise<{ blockerId: string; event: UpdateEvent }[]> {
  const messageIds = event.messages
    .filter(({ reactions }) => reactions.length > 0)
    .map(({ id }) => id);
  const rows =
    messageIds.length > 0 ? await countBlockedReactions(db, event.roomId, messageIds) : [];
  return [...new Set(rows.map(row => row.blockerId))].map(blockerId => {
    const blockedCounts = rows.filter(row => row.blockerId === blockerId);
    const messages = event.messages.map(message => subtractReactions(message, blockedCounts));
    return { blockerId, event: { ...event, messages } };
  });
}
