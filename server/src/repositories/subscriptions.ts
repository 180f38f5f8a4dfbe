import { and, desc, eq, lte, ne, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { type SubscriptionRow, subscriptions } from '../db/tables/subscriptions.js';

export type PurchaseKey = Pick<SubscriptionRow, 'store' | 'purchaseId'>;

const isActive = eq(subscriptions.status, 'active');

function hasKey({ store, purchaseId }: PurchaseKey) {
  return and(eq(subscriptions.store, store), eq(subscriptions.purchaseId, purchaseId));
}

/** Takes an advisory lock until the transaction ends, because the row may not exist yet. */
export async function lockSubscription(
  db: Database,
  key: PurchaseKey,
): Promise<SubscriptionRow | undefined> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key.purchaseId}, 0))`);
  const [subscription] = await db.select().from(subscriptions).where(hasKey(key));
  return subscription;
}

export async function upsertSubscription(db: Database, row: SubscriptionRow): Promise<void> {
  await db
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({ target: [subscriptions.store, subscriptions.purchaseId], set: row });
}

/** Returns the id of the subscriber, or `undefined` if there is no such row or it is `replaced`. */
export async function endSubscription(
  db: Database,
  key: PurchaseKey,
  status: 'inactive' | 'replaced',
): Promise<string | undefined> {
  const [subscription] = await db
    .update(subscriptions)
    .set({ status })
    .where(and(hasKey(key), ne(subscriptions.status, 'replaced')))
    .returning();
  return subscription?.userId;
}

export async function findHighestActiveSubscription(
  db: Database,
  userId: string,
): Promise<SubscriptionRow | undefined> {
  const [subscription] = await db
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), isActive))
    .orderBy(desc(subscriptions.tier), desc(subscriptions.expiresAt))
    .limit(1);
  return subscription;
}

export function listOverdueSubscriptions(db: Database, now: Date): Promise<SubscriptionRow[]> {
  return db
    .select()
    .from(subscriptions)
    .where(and(isActive, lte(subscriptions.expiresAt, now)));
}
