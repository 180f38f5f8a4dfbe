import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import type { RsvpAnswer, ScheduledEvent } from '../../../../api/generated';
import { formatTime } from '../../../../utils/format';

export const RSVP_OPTIONS: { value: RsvpAnswer; label: string }[] = [
  { value: 'yes', label: 'Going' },
  { value: 'maybe', label: 'Maybe' },
  { value: 'no', label: 'Can’t go' },
];

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

function formatDay(timestamp: string, nowMs: number): string {
  return (
    DAY_NAMES_BY_OFFSET[differenceInCalendarDays(timestamp, nowMs)] ??
    new Date(timestamp).toLocaleDateString(undefined, {
      weekday: 'short',
      month: 'short',
      day: 'numeric',
      year: isSameYear(timestamp, nowMs) ? undefined : 'numeric',
    })
  );
}

/** With large text, a line then breaks between two times and not before "PM". */
function formatUnbreakableTime(timestamp: string): string {
  return formatTime(timestamp).replaceAll(' ', '\u00a0');
}

export function formatDayAndTime(timestamp: string, nowMs: number): string {
  return `${formatDay(timestamp, nowMs)}, ${formatUnbreakableTime(timestamp)}`;
}

/** Formats as two lines, in the phone's time zone and locale. */
export function formatEventTime({ startsAt, endsAt }: ScheduledEvent, nowMs: number): string {
  return isSameDay(startsAt, endsAt)
    ? `${formatDay(startsAt, nowMs)}\n${formatUnbreakableTime(startsAt)} – ${formatUnbreakableTime(endsAt)}`
    : `${formatDayAndTime(startsAt, nowMs)} –\n${formatDayAndTime(endsAt, nowMs)}`;
}

export function describeRsvps({ rsvpCounts }: ScheduledEvent): string {
  const descriptions = RSVP_OPTIONS.filter(({ value }) => rsvpCounts[value] > 0).map(
    ({ value, label }) => `${rsvpCounts[value].toLocaleString('en-US')} ${label.toLowerCase()}`,
  );
  return descriptions.join(' · ') || 'No answers';
}
