import { tz } from '@date-fns/tz';
import { endOfDay } from 'date-fns/endOfDay';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { Database } from '../db/client.js';
import type { ReportRow } from '../db/tables/reports.js';
import type { RoomRow } from '../db/tables/rooms.js';
import type { UserRow } from '../db/tables/users.js';
import { normalizeEmail } from '../lib/emailAddress.js';
import { hashSha256 } from '../lib/hash.js';
import { findUserIdByEmail } from '../repositories/accounts.js';
import { findReport } from '../repositories/reports.js';
import { findRoom } from '../repositories/rooms.js';
import { isEmailSuspended } from '../repositories/suspendedEmails.js';
import { findUser } from '../repositories/users.js';
import type { Tier } from '../schemas/users.js';
import { AdminError } from './AdminError.js';

/** Admits the brackets and punctuation that are copied with an id from a listing or a mail. */
const ID_PATTERN = /^\W*([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\W*$/i;
/** Omits 03/04/2027, which is a different day in different countries. */
const DATE_FORMATS = ['yyyy M d', 'd MMMM yyyy', 'do MMMM yyyy', 'MMMM d yyyy', 'MMMM do yyyy'];
const MAX_LIMIT = 10_000;

function extractId(input: string): string | undefined {
  return ID_PATTERN.exec(input)?.[1];
}

export async function requireAccount(db: Database, input: string): Promise<UserRow> {
  const userId = extractId(input) ?? (await findUserIdByEmail(db, normalizeEmail(input)));
  const user = userId && (await findUser(db, userId));
  if (!user) {
    const hint = (await isEmailSuspended(db, hashSha256(normalizeEmail(input))))
      ? 'Its owner deleted it while it was suspended. "restore-email" lets them sign in again.'
      : 'An account exists from its first sign-in.';
    throw new AdminError(`No account has the email or id "${input}". ${hint}`);
  }
  return user;
}

export async function requireSuspendedEmailHash(db: Database, input: string): Promise<string> {
  const emailHash = hashSha256(normalizeEmail(input));
  if (!(await isEmailSuspended(db, emailHash))) {
    throw new AdminError(`"${input}" is not the email of a deleted, suspended account.`);
  }
  return emailHash;
}

export async function requireRoom(db: Database, input: string): Promise<RoomRow> {
  const roomId = extractId(input);
  const room = roomId && (await findRoom(db, roomId));
  if (!room) {
    throw new AdminError(
      `No room has the id "${input}". The commands "rooms", "account" and "reports" show ids.`,
    );
  }
  if (room.peerId) {
    throw new AdminError(`Room ${room.id} is direct talk. Suspend one of its two people instead.`);
  }
  return room;
}

export async function requireOpenReport(db: Database, input: string): Promise<ReportRow> {
  const reportId = extractId(input);
  const report = reportId && (await findReport(db, reportId))?.report;
  if (!report) {
    throw new AdminError(`No report has the id "${input}". The command "reports" shows ids.`);
  }
  if (report.resolvedAt) {
    throw new AdminError(`Report ${report.id} is already resolved.`);
  }
  return report;
}

export function parsePaidTier(input: string): Tier {
  const tier = input.trim().toLowerCase();
  if (tier !== 'pro' && tier !== 'premium') {
    throw new AdminError(`Expected the plan "pro" or "premium", received "${input}".`);
  }
  return tier;
}

/** Returns the end of the day that `input` names, in `timeZone`. */
export function parseLastDay(input: string, timeZone: string, now: Date): Date {
  const text = input
    .replace(/^until\b/i, '')
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();
  const day = DATE_FORMATS.map(format => parse(text, format, now, { in: tz(timeZone) })).find(
    isValid,
  );
  if (!day || !/\d{4}/.test(text)) {
    throw new AdminError(`Expected a date as YYYY-MM-DD or "31 March 2030", received "${input}".`);
  }
  const expiresAt = new Date(endOfDay(day).getTime());
  if (expiresAt <= now) {
    throw new AdminError(`The date "${input}" has passed in the account's time zone, ${timeZone}.`);
  }
  return expiresAt;
}

export function parseLimit(input: string): number {
  const limit = Number(input);
  if (!Number.isInteger(limit) || limit < 1 || limit > MAX_LIMIT) {
    throw new AdminError(`Expected --limit from 1 to ${MAX_LIMIT}, received "${input}".`);
  }
  return limit;
}
