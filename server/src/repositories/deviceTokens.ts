import { eq } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { users } from '../db/tables/users.js';

/** Matches by token, so that a newer token which the user saved in the meantime is kept. */
export async function clearDeviceToken(
  db: Database,
  column: 'pushToken' | 'pttToken',
  token: string,
): Promise<void> {
  await db
    .update(users)
    .set({ [column]: null })
    .where(eq(users[column], token));
}
