import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { LRUCache } from 'lru-cache';

import type { UserRow } from '../../db/tables/users.js';
import { TIER_LIMITS } from './tiers.js';

export interface Airtime {
  airtimeTodayMs: number;
  airtimeDate: string;
  airtimeResetsAt: Date;
}

type AirtimeAccount = Pick<UserRow, keyof Airtime | 'tier' | 'timeZone'>;

/** The day last computed for each zone. Converting between zones costs as much as a statement. */
const daysByZone = new LRUCache<string, { startsAt: Date; period: Airtime }>({ max: 1000 });

function getDayPeriod(timeZone: string, time: Date): Airtime {
  const cachedDay = daysByZone.get(timeZone);
  if (cachedDay && cachedDay.startsAt <= time && time < cachedDay.period.airtimeResetsAt) {
    return cachedDay.period;
  }
  const startsAt = startOfDay(time, { in: tz(timeZone) });
  const period = {
    airtimeTodayMs: 0,
    airtimeDate: formatISO(startsAt, { representation: 'date' }),
    airtimeResetsAt: new Date(startOfDay(addDays(startsAt, 1)).getTime()),
  };
  daysByZone.set(timeZone, { startsAt, period });
  return period;
}

/**
 * Returns the airtime period that contains `now`. A stored period keeps its end when the time zone
 * changes, and each new period has a later date, so a zone change never causes an extra reset.
 */
export function getAirtime(user: AirtimeAccount, now: Date): Airtime {
  const { airtimeTodayMs, airtimeDate, airtimeResetsAt, timeZone } = user;
  if (airtimeDate && airtimeResetsAt && now < airtimeResetsAt) {
    return { airtimeTodayMs, airtimeDate, airtimeResetsAt };
  }
  const today = getDayPeriod(timeZone, now);
  return airtimeDate && airtimeDate >= today.airtimeDate
    ? getDayPeriod(timeZone, addDays(parseISO(airtimeDate, { in: tz(timeZone) }), 1))
    : today;
}

/** Returns `Infinity` for a tier without a daily limit. */
export function getRemainingAirtimeMs(user: AirtimeAccount, now: Date): number {
  const limitSec = TIER_LIMITS[user.tier].dailyAirtimeSec ?? Infinity;
  return Math.max(0, limitSec * 1000 - getAirtime(user, now).airtimeTodayMs);
}

/** Adds a turn to the period in which it ended. Time before a reset belongs to the earlier period. */
export function addAirtime(user: AirtimeAccount, startedAt: Date, endedAt: Date): Airtime {
  const startPeriod = getAirtime(user, startedAt);
  const endPeriod = getAirtime({ ...user, ...startPeriod }, endedAt);
  const countedFrom =
    endedAt < startPeriod.airtimeResetsAt ? startedAt : startPeriod.airtimeResetsAt;
  return {
    ...endPeriod,
    airtimeTodayMs: endPeriod.airtimeTodayMs + endedAt.getTime() - countedFrom.getTime(),
  };
}

/** Use only grows within a period, so the greater of two counts is the newer one. */
export function mergeAirtime(user: UserRow, airtime: Airtime, now: Date): UserRow {
  const updatedUser = { ...user, ...airtime };
  return getAirtime(updatedUser, now).airtimeTodayMs > getAirtime(user, now).airtimeTodayMs
    ? updatedUser
    : user;
}
