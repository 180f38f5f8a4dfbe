import type { LiveContext } from '../../../context.js';
import { listBlockerIds } from '../../../repositories/blocks.js';
import { findUser } from '../../../repositories/users.js';
import { type Airtime, getAirtime, mergeAirtime } from '../../access/airtime.js';

async function readAccount({ clock, db, liveRooms }: LiveContext, userId: string): Promise<void> {
  const [storedUser, blockerIds] = await Promise.all([
    findUser(db, userId),
    listBlockerIds(db, userId),
  ]);
  if (storedUser) {
    const now = clock.now();
    const cachedAirtime = getAirtime(liveRooms.accounts.get(userId)?.user ?? storedUser, now);
    const user = mergeAirtime(storedUser, cachedAirtime, now);
    liveRooms.accounts.set(userId, { user, blockerIds });
  }
}

/** Reads the account into `liveRooms.accounts`, unless it is there. */
export function loadAccount(context: LiveContext, userId: string): Promise<void> {
  const { accounts, queue } = context.liveRooms;
  return queue.run(`account:${userId}`, () =>
    accounts.has(userId) ? undefined : readAccount(context, userId),
  );
}

/** Reads the account again, if it is in `liveRooms.accounts`. */
export function reloadAccount(context: LiveContext, userId: string): Promise<void> {
  const { accounts, queue } = context.liveRooms;
  return queue.run(`account:${userId}`, () =>
    accounts.has(userId) ? readAccount(context, userId) : undefined,
  );
}

/** Calls `applyAirtime` on every instance, since the user's rooms can be on any of them. */
export function publishAirtime({ cluster }: LiveContext, userId: string, airtime: Airtime): void {
  const { airtimeTodayMs, airtimeDate, airtimeResetsAt } = airtime;
  cluster.publish('airtimeChanged', userId, airtimeTodayMs, airtimeDate, airtimeResetsAt.getTime());
}

export function applyAirtime(
  { clock, liveRooms }: LiveContext,
  userId: string,
  airtime: Airtime,
): void {
  const account = liveRooms.accounts.get(userId);
  if (account) {
    account.user = mergeAirtime(account.user, airtime, clock.now());
  }
}
