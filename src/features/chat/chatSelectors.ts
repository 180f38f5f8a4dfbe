import { createSelector } from '@reduxjs/toolkit';

import type { Message, Room } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectBlockedUserIds } from '../base/blocks/blocksSlice';
import { selectIsOffline } from '../base/connection/connectionSlice';
import { selectSyncErrorCode } from '../base/connection/syncSlice';
import { selectDecryptionContext } from '../base/encryption/encryptionSelectors';
import { selectRoomKeys } from '../base/encryption/encryptionSlice';
import { selectRoom, selectRooms } from '../base/rooms/roomsSlice';
import { selectProfiles } from '../base/users/usersSlice';
import { selectRoomChat } from './chatSlice';
import { type DecryptedMessage, decryptMessages } from './lib/encryptedMessages';
import { getShownRange } from './lib/historyPages';
import { isBlockedMessage } from './lib/isBlockedMessage';
import type { ChatEntry } from './lib/messageContent';
import { couldOpenMessage } from './lib/readers';
import { resolveAuthors } from './lib/resolveAuthors';

const selectUserId = (state: RootState) => state.account.user?.id;

export function selectIsCacheLoaded(state: RootState): boolean {
  return state.chat.isCacheLoaded;
}

/** A preview is enough until the user enters its room. */
export function selectNeedsHistory(state: RootState, roomId: string): boolean {
  const { lastEventId, preview } = selectRoomChat(state, roomId);
  const isEntered = roomId === state.chat.enteredRoomId || roomId === state.chat.openRoomId;
  return lastEventId === null || (preview !== null && isEntered);
}

export function selectChatErrorCode(state: RootState, roomId: string) {
  return selectIsOffline(state)
    ? 'no_connection'
    : (selectRoomChat(state, roomId).syncErrorCode ?? selectSyncErrorCode(state));
}

const selectResolvedMessages = createSelector(
  [(state: RootState, roomId: string) => selectRoomChat(state, roomId).messages, selectProfiles],
  (messages, profiles) => messages.map(message => resolveAuthors(message, profiles)),
);

const selectDecryptedMessages = createSelector(
  [selectResolvedMessages, selectDecryptionContext],
  (messages, context): DecryptedMessage[] =>
    context ? decryptMessages(messages, context) : messages,
);

/** The room notices of a blocked user stay. */
function isShownMessage(message: Message, blockedUserIds: ReadonlySet<string>): boolean {
  return message.notice !== undefined || !isBlockedMessage(message, blockedUserIds);
}

/** Every loaded message, except those of blocked users. */
export const selectMessages = createSelector(
  [selectDecryptedMessages, selectBlockedUserIds],
  (messages, blockedUserIds) => messages.filter(message => isShownMessage(message, blockedUserIds)),
);

export const selectMessage = createSelector(
  [selectMessages, (_state: RootState, _roomId: string, messageId?: string | null) => messageId],
  (messages, messageId) => messages.find(message => message.id === messageId),
);

/** Newest first. */
export const selectPinnedMessages = createSelector([selectMessages], messages =>
  messages.filter(message => message.pinned).reverse(),
);

const selectQueuedMessages = createSelector(
  [(state: RootState) => state.outbox.messages, (_state: RootState, roomId: string) => roomId],
  (messages, roomId) => messages.filter(message => message.roomId === roomId),
);

/** What the list shows: a range of the history, followed by the queue if it is the newest range. */
export const selectShownEntries = createSelector(
  [
    selectMessages,
    selectQueuedMessages,
    selectUserId,
    (state: RootState, roomId: string) => getShownRange(selectRoomChat(state, roomId)).start,
    (state: RootState, roomId: string) => getShownRange(selectRoomChat(state, roomId)).end,
  ],
  (messages, queuedMessages, userId, start, end): ChatEntry[] => {
    const shownMessages = messages.filter(({ sequence }) => sequence >= start && sequence <= end);
    if (end < Infinity || queuedMessages.length === 0) {
      return shownMessages;
    }
    // A message reaches the history before its acknowledgement takes it off the queue.
    const ownMessages = shownMessages.filter(message => message.authorId === userId);
    const sentIds = new Set(ownMessages.map(message => message.clientMessageId));
    return [
      ...shownMessages,
      ...queuedMessages.filter(entry => !sentIds.has(entry.clientMessageId)),
    ];
  },
);

/** Returns the messages of others after `sequence`, without those that predate the membership. */
export const selectMessagesAfter = createSelector(
  [
    selectMessages,
    selectUserId,
    (state: RootState, roomId: string) => selectRoom(state, roomId)?.membership.joinedAt ?? '',
    (_state: RootState, _roomId: string, sequence: number) => sequence,
  ],
  (messages, userId, joinedAt, sequence) =>
    messages.filter(
      message =>
        message.sequence > sequence && message.authorId !== userId && message.createdAt >= joinedAt,
    ),
);

/** Returns whether messages from the user's membership can lie between `sequence` and the list. */
export function selectHasGapAfter(state: RootState, roomId: string, sequence: number): boolean {
  const chat = selectRoomChat(state, roomId);
  const { start } = getShownRange(chat);
  if (start <= sequence + 1) {
    return false;
  }
  const joinedAt = selectRoom(state, roomId)?.membership.joinedAt ?? '';
  const oldestMessage = chat.messages.find(message => message.sequence >= start);
  return !oldestMessage || oldestMessage.createdAt >= joinedAt;
}

function selectUnreadMessages(state: RootState, roomId: string): Message[] {
  return selectMessagesAfter(state, roomId, selectRoomChat(state, roomId).lastReadSequence);
}

export function selectUnreadCount(state: RootState, roomId: string): number {
  const { lastReadSequence, preview, startSequence } = selectRoomChat(state, roomId);
  const messages = selectUnreadMessages(state, roomId);
  return preview && lastReadSequence < startSequence
    ? preview.olderUnreadCount + messages.filter(({ sequence }) => sequence >= startSequence).length
    : messages.length;
}

export function selectHasUnreadMention(state: RootState, roomId: string): boolean {
  const userId = selectUserId(state) ?? '';
  return selectUnreadMessages(state, roomId).some(message => message.mentions.includes(userId));
}

/** Includes a message that has returned to the draft, until the user has dismissed the reason. */
export function selectHasFailedMessage({ drafts, outbox }: RootState, roomId: string): boolean {
  const draft = drafts.byRoomId[roomId];
  return (
    Boolean(draft?.hasReturnedMessage && draft.errorMessage) ||
    outbox.messages.some(message => message.roomId === roomId && message.errorCode)
  );
}

export function selectIsReadByOthers(state: RootState, message: DecryptedMessage): boolean {
  const keys = selectRoomKeys(state, message.roomId);
  return selectRoomChat(state, message.roomId).readPositions.some(
    ({ userId, sequence }) =>
      userId !== message.authorId &&
      sequence >= message.sequence &&
      couldOpenMessage(keys, message, userId),
  );
}

export function selectLatestEntry(state: RootState, roomId: string): ChatEntry | undefined {
  return selectQueuedMessages(state, roomId).at(-1) ?? selectMessages(state, roomId).at(-1);
}

/** Its inputs are slices, so that the actions of a turn do not sort the rooms again. */
export const selectRoomsByActivity = createSelector(
  [
    selectRooms,
    (state: RootState) => state.chat.rooms,
    (state: RootState) => state.outbox.messages,
    selectBlockedUserIds,
  ],
  (rooms, chats, queuedMessages, blockedUserIds): Room[] => {
    function getActivityTimeMs({ id, membership: { joinedAt } }: Room): number {
      const latestEntry =
        queuedMessages.findLast(message => message.roomId === id) ??
        chats[id]?.messages.findLast(message => isShownMessage(message, blockedUserIds));
      return Math.max(Date.parse(joinedAt), Date.parse(latestEntry?.createdAt ?? joinedAt));
    }
    return rooms
      .map(room => ({ room, activityTimeMs: getActivityTimeMs(room) }))
      .sort((first, second) => second.activityTimeMs - first.activityTimeMs)
      .map(({ room }) => room);
  },
);
