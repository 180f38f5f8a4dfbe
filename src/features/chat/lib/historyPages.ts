import type { MessagePage } from '../../../api/generated';
import { type RoomChat, type SequenceRange, upsertMessages } from './roomChat';

export type PageDirection = 'older' | 'newer';

export interface AdjacentPage {
  direction: PageDirection;
  fromSequence: number;
  page: MessagePage;
}

/** Returns the part of the history that the list shows. */
export function getShownRange(chat: RoomChat): SequenceRange {
  return chat.detachedRange ?? { start: chat.startSequence, end: Infinity };
}

/** Returns the sequence that the next page starts from, or null if there is no such page. */
export function getPageBoundary(chat: RoomChat, direction: PageDirection): number | null {
  const { start, end } = getShownRange(chat);
  const boundary = direction === 'older' ? start : end;
  return boundary > 0 && boundary < Infinity ? boundary : null;
}

function showRange(chat: RoomChat, range: SequenceRange): RoomChat {
  return range.end < chat.startSequence
    ? { ...chat, detachedRange: range }
    : { ...chat, detachedRange: null, startSequence: Math.min(chat.startSequence, range.start) };
}

/** Returns `undefined` if the page reaches the end of the history. */
function getLastSequence({ items, nextCursor }: MessagePage): number | undefined {
  return nextCursor === null ? undefined : items.at(-1)?.sequence;
}

/** A page that predates applied events rewinds the log, so that a resume applies them to it too. */
function mergePage(chat: RoomChat, page: MessagePage): RoomChat {
  const isOutdated = page.eventId < (chat.lastEventId ?? 0);
  const rewoundChat = isOutdated ? { ...chat, lastEventId: page.eventId, isStale: true } : chat;
  return upsertMessages(rewoundChat, page.items);
}

export function receiveAdjacentPage(
  chat: RoomChat,
  { direction, fromSequence, page }: AdjacentPage,
): RoomChat {
  if (fromSequence !== getPageBoundary(chat, direction)) {
    return chat;
  }
  const extension =
    direction === 'older'
      ? { start: getLastSequence(page) ?? 0 }
      : { end: getLastSequence(page) ?? Infinity };
  return showRange(mergePage(chat, page), { ...getShownRange(chat), ...extension });
}

export function receiveSurroundingPages(
  chat: RoomChat,
  olderPage: MessagePage,
  newerPage: MessagePage,
): RoomChat {
  return showRange(mergePage(mergePage(chat, olderPage), newerPage), {
    start: getLastSequence(olderPage) ?? 0,
    end: getLastSequence(newerPage) ?? Infinity,
  });
}
