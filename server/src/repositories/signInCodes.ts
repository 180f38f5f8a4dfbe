import { and, eq, lt } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { signInCodes } from '../db/tables/auth.js';

type SignInCodeRow = typeof signInCodes.$inferSelect;

export async function upsertCode(db: Database, code: SignInCodeRow): Promise<void> {
  await db
    .insert(signInCodes)
    .values(code)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: code });
}

export async function deleteMatchingCode(
  db: Database,
  emailHash: string,
  codeHash: string,
): Promise<SignInCodeRow | undefined> {
  const [code] = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash)))
    .returning();
  return code;
}

export async function deleteCodesExpiredBefore(db: Database, cutoff: Date): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, cutoff));
}
