import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import type { UserRow } from '../../db/tables/users.js';
import { TIER_LIMITS } from './tiers.js';

export interface Airtime {
  airtimeTodayMs: number;
  airtimeDate: string;
  airtimeResetsAt: Date;
}

type AirtimeAccount = Pick<UserRow, keyof Airtime | 'tier' | 'timeZone'>;

/**
 * Returns the airtime period that contains `now`. A stored period keeps its end when the time zone
 * changes, and each new period has a later date, so a zone change never causes an extra reset.
 */
export function getAirtime(user: AirtimeAccount, now: Date): Airtime {
  const { airtimeTodayMs, airtimeDate, airtimeResetsAt } = user;
  if (airtimeDate && airtimeResetsAt && now < airtimeResetsAt) {
    return { airtimeTodayMs, airtimeDate, airtimeResetsAt };
  }
  const inUserZone = { in: tz(user.timeZone) };
  const earliestDay = airtimeDate ? addDays(parseISO(airtimeDate, inUserZone), 1) : now;
  const day = max([now, earliestDay], inUserZone);
  return {
    airtimeTodayMs: 0,
    airtimeDate: formatISO(day, { representation: 'date' }),
    airtimeResetsAt: new Date(startOfDay(addDays(day, 1)).getTime()),
  };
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
