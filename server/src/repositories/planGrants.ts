import { lte } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { type UserRow, users } from '../db/tables/users.js';

/** Returns the users whose grant it removed. Their `tier` is unchanged. */
export function clearExpiredGrants(db: Database, now: Date): Promise<UserRow[]> {
  return db
    .update(users)
    .set({ grantedTier: null, grantExpiresAt: null })
    .where(lte(users.grantExpiresAt, now))
    .returning();
}
