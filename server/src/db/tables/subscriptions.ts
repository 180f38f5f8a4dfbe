import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { tier, users } from './users.js';

export const storeName = pgEnum('store_name', ['app_store', 'play_store']);
export const subscriptionStatus = pgEnum('subscription_status', ['active', 'inactive', 'replaced']);

/** The last known state of each store subscription. `users.tier` is derived from the active rows. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: storeName().notNull(),
    purchaseId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tier: tier().notNull(),
    status: subscriptionStatus().notNull(),
    willRenew: boolean().notNull(),
    expiresAt: timestamptz().notNull(),
    /** When the store was asked. An older answer never overwrites a newer one. */
    checkedAt: timestamptz().notNull(),
  },
  table => [
    primaryKey({ name: 'subscriptions_pkey', columns: [table.store, table.purchaseId] }),
    index('subscriptions_user_index').on(table.userId),
    index('subscriptions_expiry_index')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'active'`),
  ],
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;
