import type { RequestErrorCode } from '../../../api/errors';
import type {
  ChatPreview,
  Message,
  MessageRemoval,
  Quote,
  ReadPosition,
} from '../../../api/generated';
import type { ServerEventOf } from '../../../api/serverEvents';

/** The size of the server's snapshot, which is enough to count unread messages up to "99+". */
const RECENT_MESSAGE_COUNT = 100;
const UNREAD_MENTION_COUNT = 20;
/** A server time is already this old when it arrives over a slow connection. */
const SERVER_TIME_TOLERANCE_MS = 5000;

export type ChatLogEvent = ServerEventOf<
  'chat.message' | 'chat.updated' | 'chat.removed' | 'chat.invalidated'
>;

/** Both ends are inclusive. A `start` of 0 means that no older message exists. */
export interface SequenceRange {
  start: number;
  end: number;
}

/** This phone's copy of one room's chat. */
export interface RoomChat {
  /** Sorted by `sequence`. Complete from `startSequence` on, and within `detachedRange`. */
  messages: Message[];
  startSequence: number;
  /** Older history that the list shows after a jump, until paging joins it to the rest. */
  detachedRange: SequenceRange | null;
  /** Every event up to this one has been applied. null before the first snapshot. */
  lastEventId: number | null;
  /** Events that arrived after a gap. They apply once a resume has filled it. */
  pendingEvents: ChatLogEvent[];
  isStale: boolean;
  syncErrorCode: RequestErrorCode | null;
  lastReadSequence: number;
  unreportedReadMessageId: string | null;
  readPositions: ReadPosition[];
  /** The signed-in user. null before the first resume. */
  viewerId: string | null;
  /** The latest `expiresAt` of the content that the phone has removed by its own clock. */
  expiredUntilMs: number;
  /** Set while the phone has only what the Rooms list shows, and no history. */
  preview: ChatPreview | null;
  /** When the user last entered the room. */
  openedAtMs: number;
}

export const EMPTY_ROOM_CHAT: RoomChat = {
  messages: [],
  startSequence: 0,
  detachedRange: null,
  lastEventId: null,
  pendingEvents: [],
  isStale: false,
  syncErrorCode: null,
  lastReadSequence: 0,
  unreportedReadMessageId: null,
  readPositions: [],
  viewerId: null,
  expiredUntilMs: 0,
  preview: null,
  openedAtMs: 0,
};

function refreshQuote(message: Message, updates: Map<string, Message>): Message {
  const { quote } = message;
  const original = quote && updates.get(quote.id);
  return original && original.body !== quote.body
    ? { ...message, quote: { ...quote, body: original.body } }
    : message;
}

/** Every message from the server enters the store here. Merging keeps `ownReaction`. */
export function upsertMessages(chat: RoomChat, incomingMessages: Message[]): RoomChat {
  if (incomingMessages.length === 0) {
    return chat;
  }
  const updates = new Map(incomingMessages.map(message => [message.id, message]));
  const additions = new Map(updates);
  const knownMessages = chat.messages.map(message =>
    additions.delete(message.id)
      ? { ...message, ...updates.get(message.id) }
      : refreshQuote(message, updates),
  );
  const messages = [...knownMessages, ...additions.values()];
  return { ...chat, messages: messages.sort((first, second) => first.sequence - second.sequence) };
}

/** Also clears the quotes of the removed messages. */
export function removeMessages(chat: RoomChat, removals: MessageRemoval[]): RoomChat {
  if (removals.length === 0) {
    return chat;
  }
  const reasons = new Map(removals.map(({ messageId, reason }) => [messageId, reason]));
  const messages = chat.messages
    .filter(message => !reasons.has(message.id))
    .map(message => {
      const quoteRemovalReason = message.quote && reasons.get(message.quote.id);
      return quoteRemovalReason ? { ...message, quote: null, quoteRemovalReason } : message;
    });
  // A preview lacks the previous message, and cannot tell whether a removed one was unread.
  return { ...chat, messages, isStale: chat.isStale || chat.preview !== null };
}

/** Includes quotes, whose originals can be outside the loaded history. */
export function listExpiries(chat: RoomChat): { messageId: string; expiresAtMs: number }[] {
  return chat.messages
    .flatMap<Quote | null>(message => [message, message.quote])
    .flatMap(content =>
      content?.expiresAt
        ? { messageId: content.id, expiresAtMs: Date.parse(content.expiresAt) }
        : [],
    );
}

export function removeExpiredMessages(chat: RoomChat, nowMs: number): RoomChat {
  const expiries = listExpiries(chat).filter(({ expiresAtMs }) => expiresAtMs <= nowMs);
  if (expiries.length === 0) {
    return chat;
  }
  const expiredUntilMs = expiries.reduce(
    (latestMs, { expiresAtMs }) => Math.max(latestMs, expiresAtMs),
    chat.expiredUntilMs,
  );
  return removeMessages(
    { ...chat, expiredUntilMs },
    expiries.map(({ messageId }) => ({ messageId, reason: 'expired' })),
  );
}

/** Asks for a snapshot if a wrong clock made the phone remove messages before their time. */
export function revertEarlyExpiry(chat: RoomChat, serverTimeMs: number): RoomChat {
  return chat.expiredUntilMs > serverTimeMs + SERVER_TIME_TOLERANCE_MS
    ? { ...chat, expiredUntilMs: 0, lastEventId: null, isStale: true }
    : chat;
}

/** Keeps the recent messages, the pins and the newest unread mentions of the user. */
export function trimHistory(chat: RoomChat): RoomChat {
  const startSequence = Math.max(
    chat.startSequence,
    chat.messages.at(-RECENT_MESSAGE_COUNT)?.sequence ?? 0,
  );
  const unreadMentions = chat.messages
    .filter(({ sequence }) => sequence > chat.lastReadSequence)
    .filter(({ mentions }) => mentions.some(userId => userId === chat.viewerId))
    .slice(-UNREAD_MENTION_COUNT);
  const messages = chat.messages.filter(
    message =>
      message.sequence >= startSequence || message.pinned || unreadMentions.includes(message),
  );
  return { ...chat, messages, startSequence, detachedRange: null };
}
