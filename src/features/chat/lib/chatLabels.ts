import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { formatTime } from '../../../utils/format';
import { type ChatEntry, getAuthor, getContent, isSent, summarizeContent } from './messageContent';

const WEEK_DAY_COUNT = 7;
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function formatPastDay(timestamp: string, nowMs: number, style: 'short' | 'long'): string {
  const isRecent = differenceInCalendarDays(nowMs, timestamp) < WEEK_DAY_COUNT;
  const year = isSameYear(timestamp, nowMs) ? undefined : 'numeric';
  return new Date(timestamp).toLocaleDateString(
    undefined,
    isRecent ? { weekday: style } : { year, month: style, day: 'numeric' },
  );
}

/** Formats as "Today", "Yesterday", "Thursday" or "January 4". */
export function formatDay(timestamp: string, nowMs: number): string {
  const ageDays = differenceInCalendarDays(nowMs, timestamp);
  if (ageDays <= 0) {
    return 'Today';
  }
  return ageDays === 1 ? 'Yesterday' : formatPastDay(timestamp, nowMs, 'long');
}

/** Formats as "9:32", "Thu" or "Jan 4". */
export function formatTimeOrDay(timestamp: string, nowMs: number): string {
  return differenceInCalendarDays(nowMs, timestamp) <= 0
    ? formatTime(timestamp)
    : formatPastDay(timestamp, nowMs, 'short');
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
}

export function formatPercent(fraction: number): string {
  return `${Math.floor(fraction * 100)}%`;
}

export function describeAuthor(entry: ChatEntry, userId?: string): string {
  if (!isSent(entry)) {
    return 'You';
  }
  const name = entry.authorId === userId ? 'You' : getAuthor(entry).displayName;
  return entry.hasFormerKey ? `${name} (earlier safety number)` : name;
}

/** Formats as "Theo: Fuel stop in 10" or "You sent a photo". */
export function describeEntry(entry: ChatEntry, userId: string): string {
  const name = describeAuthor(entry, userId);
  const { text, photos, files } = getContent(entry);
  if (text || files.length > 0) {
    return `${name}: ${summarizeContent(entry)}`;
  }
  return `${name} sent ${photos.length === 1 ? 'a photo' : `${photos.length} photos`}`;
}

export function describeTyping(names: string[]): string | undefined {
  if (names.length === 0) {
    return undefined;
  }
  const subject = names.length > 2 ? `${names.length} people` : names.join(' and ');
  return `${subject} ${names.length === 1 ? 'is' : 'are'} typing…`;
}
