import type { Database } from '../../db/client.js';
import type { MessageRow } from '../../db/tables/messages.js';
import { ApiError } from '../../errors.js';
import { listDetailsByIds } from '../../repositories/messageDetails.js';
import type { MessageDetails, QuoteRow } from '../../repositories/messageJson.js';
import { findMessage } from '../../repositories/messages.js';
import {
  ASSISTANT_AUTHOR_ID,
  type Message,
  type Quote,
  type RemovalReason,
} from '../../schemas/messages.js';
import type { Profile } from '../../schemas/users.js';

/** Returns null while the message is visible. */
export function getRemovalReason(message: QuoteRow | null, now: Date): RemovalReason | null {
  if (message?.expiresAt && message.expiresAt <= (message.removedAt ?? now)) {
    return 'expired';
  }
  return !message || message.removedAt ? 'deleted' : null;
}

function toQuote(message: QuoteRow, author: Profile | null): Quote {
  return {
    id: message.id,
    sequence: message.sequence,
    authorId: message.isFromAssistant ? ASSISTANT_AUTHOR_ID : message.authorId,
    author,
    askerId: message.askerId ?? undefined,
    body: message.body,
    attachments: message.attachments,
    expiresAt: message.expiresAt?.toISOString() ?? null,
  };
}

export function toMessage(details: MessageDetails, now: Date): Message {
  const { message, quotedMessage } = details;
  const quoteRemovalReason = message.replyToId ? getRemovalReason(quotedMessage, now) : null;
  // V8 adds fields to a spread copy so slowly that it took a fifth of the time of a page.
  return Object.assign(toQuote(message, details.author), {
    roomId: message.roomId,
    clientMessageId: message.clientMessageId,
    replyToId: message.replyToId,
    quote:
      quotedMessage && !quoteRemovalReason ? toQuote(quotedMessage, details.quotedAuthor) : null,
    quoteRemovalReason,
    mentions: message.mentions,
    mentionNames: details.mentionNames,
    assistantState: message.assistantState,
    notice: message.notice ?? undefined,
    pinned: message.pinned,
    reactions: details.reactionCounts,
    createdAt: message.createdAt.toISOString(),
    editedAt: message.editedAt?.toISOString() ?? null,
  });
}

export function toViewerMessage(details: MessageDetails, now: Date): Message {
  return Object.assign(toMessage(details, now), { ownReaction: details.ownReaction });
}

/** Returns the visible messages among `messageIds`, in the form that the whole room receives. */
export async function loadMessages(
  db: Database,
  messageIds: string[],
  now: Date,
): Promise<Message[]> {
  const rows = await listDetailsByIds(db, null, messageIds);
  return rows.filter(row => !getRemovalReason(row.message, now)).map(row => toMessage(row, now));
}

export async function requireVisibleMessage(
  db: Database,
  { roomId, messageId }: MessageTarget,
  now: Date,
): Promise<MessageRow> {
  const message = await findMessage(db, roomId, messageId);
  if (!message || getRemovalReason(message, now)) {
    throw new ApiError('not_found', `Room ${roomId} has no message ${messageId}`);
  }
  return message;
}

/** For an edit, deletion, pin or reaction, none of which applies to a room notice. */
export async function requireMutableMessage(
  db: Database,
  target: MessageTarget,
  now: Date,
): Promise<MessageRow> {
  const message = await requireVisibleMessage(db, target, now);
  if (message.notice) {
    throw new ApiError('forbidden', `Message ${message.id} is a room notice`);
  }
  return message;
}

export interface MessageTarget {
  roomId: string;
  messageId: string;
}
