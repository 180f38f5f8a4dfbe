import { eq } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { suspendedEmails } from '../db/tables/auth.js';

export async function insertSuspendedEmail(
  db: Database,
  emailHash: string,
  createdAt: Date,
): Promise<void> {
  await db.insert(suspendedEmails).values({ emailHash, createdAt });
}

export async function isEmailSuspended(db: Database, emailHash: string): Promise<boolean> {
  return (await db.$count(suspendedEmails, eq(suspendedEmails.emailHash, emailHash))) > 0;
}

export async function deleteSuspendedEmail(db: Database, emailHash: string): Promise<void> {
  await db.delete(suspendedEmails).where(eq(suspendedEmails.emailHash, emailHash));
}
