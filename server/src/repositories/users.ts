import { eq, lte, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { addFoldedName } from '../db/nameSearch.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { type UserRow, users } from '../db/tables/users.js';
import type { Profile } from '../schemas/users.js';

export const profileColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarUrl: users.avatarUrl,
};

const queryUser = definePreparedQuery('find_user', db =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function findUser(db: Database, userId: string): Promise<UserRow | undefined> {
  const [user] = await queryUser(db, { userId });
  return user;
}

const lockUserRow = definePreparedQuery('lock_user', db =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update'),
);

export async function lockUser(db: Database, userId: string): Promise<UserRow | undefined> {
  const [user] = await lockUserRow(db, { userId });
  return user;
}

const queryProfiles = definePreparedQuery('find_profiles', db =>
  db
    .select(profileColumns)
    .from(users)
    .where(sql`${users.id} = any(${sql.placeholder('userIds')})`),
);

export function findProfiles(db: Database, userIds: string[]): Promise<Profile[]> {
  return queryProfiles(db, { userIds });
}

/** Returns the user with `email`, created if absent, and locks the row. */
export function upsertUser(db: Database, email: string, createdAt: Date): Promise<UserRow> {
  return db
    .insert(users)
    .values({ email, createdAt })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning()
    .then(getOnlyRow);
}

export function updateUser(
  db: Database,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  return db
    .update(users)
    .set(addFoldedName(changes, changes.displayName))
    .where(eq(users.id, userId))
    .returning()
    .then(getOnlyRow);
}

/** Returns the users whose plan grant it removed. Their `tier` is unchanged. */
export function clearExpiredGrants(db: Database, now: Date): Promise<UserRow[]> {
  return db
    .update(users)
    .set({ grantedTier: null, grantExpiresAt: null })
    .where(lte(users.grantExpiresAt, now))
    .returning();
}
