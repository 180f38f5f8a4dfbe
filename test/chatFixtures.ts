import type { ChatSync, Message } from '../src/api/generated';
import { testRoom } from './fixtures';

/** Returns a message from another member of `testRoom`. */
export function createTestMessage(sequence: number, fields: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    roomId: testRoom.id,
    sequence,
    clientMessageId: `client-${sequence}`,
    authorId: 'user-2',
    author: { id: 'user-2', displayName: 'Maya', avatarUrl: null },
    body: `Message ${sequence}`,
    attachments: [],
    assistantState: null,
    replyToId: null,
    quote: null,
    quoteRemovalReason: null,
    mentions: [],
    mentionNames: [],
    pinned: false,
    reactions: [],
    createdAt: testRoom.membership.joinedAt,
    editedAt: null,
    expiresAt: null,
    ...fields,
  };
}

export function createMessageEvent(sequence: number, fields?: Partial<Message>) {
  const message = createTestMessage(sequence, fields);
  return { type: 'chat.message', roomId: testRoom.id, eventId: sequence, message };
}

export function createTestSnapshot(messages: Message[], fields: Partial<ChatSync> = {}): ChatSync {
  return {
    eventId: messages.at(-1)?.sequence ?? 0,
    snapshotStartSequence: 0,
    messages,
    removals: [],
    lastReadSequence: 0,
    readPositions: [],
    ...fields,
  };
}

/** Returns the `responses` with which `createTestRuntime` loads `testRoom` and its chat. */
export function createChatResponses(messages: Message[] = []) {
  return {
    'GET /rooms': { items: [testRoom], nextCursor: null },
    [`GET /rooms/${testRoom.id}/chat`]: createTestSnapshot(messages),
  };
}
