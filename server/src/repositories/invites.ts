import { and, eq, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { type InviteRow, invites } from '../db/tables/invites.js';

export function insertInvite(
  db: Database,
  invite: typeof invites.$inferInsert,
): Promise<InviteRow> {
  return db.insert(invites).values(invite).returning().then(getOnlyRow);
}

export async function lockInvite(db: Database, code: string): Promise<InviteRow | undefined> {
  const [invite] = await db.select().from(invites).where(eq(invites.code, code)).for('update');
  return invite;
}

export async function updateInvite(
  db: Database,
  inviteId: string,
  changes: Partial<InviteRow>,
): Promise<void> {
  await db.update(invites).set(changes).where(eq(invites.id, inviteId));
}

export async function addInviteUses(db: Database, inviteId: string, delta: 1 | -1): Promise<void> {
  await db
    .update(invites)
    .set({ uses: sql`${invites.uses} + ${delta}` })
    .where(eq(invites.id, inviteId));
}

export async function revokeInvitesOfCreator(
  db: Database,
  roomId: string,
  creatorId: string,
): Promise<void> {
  await db
    .update(invites)
    .set({ revoked: true })
    .where(and(eq(invites.roomId, roomId), eq(invites.creatorId, creatorId)));
}
