import { weakMapMemoize } from '@reduxjs/toolkit';
import { isSameDay } from 'date-fns/isSameDay';

import { type ChatEntry, isSent } from './messageContent';

const MAX_GROUP_GAP_MS = 5 * 60_000;

export interface ChatRow {
  /** Stays the same when a queued message becomes a sent one. */
  rowKey: string;
  entry: ChatEntry;
  isOwn: boolean;
  startsDay: boolean;
  startsUnread: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
  /** The key epoch of the last verified message up to this row. 0 if there is none. */
  epoch: number;
  previousEpoch: number;
}

/** Such a row shows no day or author, so the next row must. */
function isUnavailable(entry: ChatEntry | undefined): boolean {
  return entry !== undefined && isSent(entry) && entry.unreadableStatus === 'unavailable';
}

function isRoomNotice(entry: ChatEntry): boolean {
  return isSent(entry) && entry.notice !== undefined;
}

function areGrouped(first: ChatEntry | undefined, second: ChatEntry | undefined): boolean {
  return (
    first !== undefined &&
    first.authorId === second?.authorId &&
    !isRoomNotice(first) &&
    !isRoomNotice(second) &&
    Date.parse(second.createdAt) - Date.parse(first.createdAt) < MAX_GROUP_GAP_MS &&
    isSameDay(first.createdAt, second.createdAt)
  );
}

/** Memoized, so that a new message costs date arithmetic for two rows and not for all of them. */
const createRow = weakMapMemoize(
  (
    entry: ChatEntry,
    previous: ChatEntry | undefined,
    next: ChatEntry | undefined,
    isOwn: boolean,
    startsUnread: boolean,
    previousEpoch: number,
  ): ChatRow => ({
    rowKey: isOwn || !isSent(entry) ? entry.clientMessageId : entry.id,
    entry,
    isOwn,
    startsDay: !previous || !isSameDay(previous.createdAt, entry.createdAt),
    startsUnread,
    startsGroup: startsUnread || !areGrouped(previous, entry),
    endsGroup: !areGrouped(entry, next),
    // A queued message will be sealed in the newest epoch.
    epoch: isSent(entry) ? (entry.keyEpoch ?? previousEpoch) : Infinity,
    previousEpoch,
  }),
);

export function buildRows(
  entries: ChatEntry[],
  userId: string,
  firstUnread: ChatEntry | undefined,
  hasOlderMessages: boolean,
): ChatRow[] {
  // The oldest loaded row gets no heading that the next page would remove, shifting the list.
  const leadingEntry = hasOlderMessages ? entries[0] : undefined;
  let previousEpoch = 0;
  return entries.map((entry, index) => {
    const previous = entries[index - 1] ?? leadingEntry;
    const next = entries[index + 1];
    const row = createRow(
      entry,
      isUnavailable(previous) ? undefined : previous,
      next === firstUnread ? undefined : next,
      entry.authorId === userId,
      entry === firstUnread,
      previousEpoch,
    );
    previousEpoch = row.epoch;
    return row;
  });
}

export function findEntryIndex(entries: ChatEntry[], messageId: string): number {
  return entries.findIndex(entry => isSent(entry) && entry.id === messageId);
}
