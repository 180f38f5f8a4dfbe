import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

const WEEK_DAY_COUNT = 7;
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Formats as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Formats as "just now", "2 min ago", "3 h ago" or "4 days ago". */
export function formatAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / 60_000);
  if (minutes < 1) {
    return 'just now';
  }
  if (minutes < 60) {
    return `${minutes} min ago`;
  }
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? `${hours} h ago` : `${formatCount(Math.floor(hours / 24), 'day')} ago`;
}

const dateFormats = new Map<string, { dateFormat: Intl.DateTimeFormat; epochMinute: number }>();

/** A formatter is too slow to create for each row. It is renewed each minute, to follow the phone's time zone. */
function formatDate(timestamp: string | number | Date, options: Intl.DateTimeFormatOptions) {
  const key = JSON.stringify(options);
  const epochMinute = Math.floor(Date.now() / 60_000);
  let entry = dateFormats.get(key);
  if (entry?.epochMinute !== epochMinute) {
    entry = { dateFormat: new Intl.DateTimeFormat(undefined, options), epochMinute };
    dateFormats.set(key, entry);
  }
  return entry.dateFormat.format(new Date(timestamp));
}

/** Formats the time of day in the phone's locale. */
export function formatTime(timestamp: string | number | Date): string {
  return formatDate(timestamp, { hour: 'numeric', minute: '2-digit' });
}

function formatPastDay(timestamp: string, nowMs: number, style: 'short' | 'long'): string {
  const isRecent = differenceInCalendarDays(nowMs, timestamp) < WEEK_DAY_COUNT;
  const year = isSameYear(timestamp, nowMs) ? undefined : 'numeric';
  return formatDate(
    timestamp,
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
  if (sizeBytes >= GIGABYTE) {
    return `${Number((sizeBytes / GIGABYTE).toFixed(1))} GB`;
  }
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}

export function formatPercent(fraction: number): string {
  return `${Math.floor(fraction * 100)}%`;
}
