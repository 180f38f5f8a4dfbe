import { and, eq, exists, not, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { blocks } from '../db/tables/blocks.js';
import { emergencies } from '../db/tables/emergencies.js';
import { invites } from '../db/tables/invites.js';
import { memberships } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';

const querySyncSummary = definePreparedQuery('find_sync_summary', db => {
  const userId = sql.placeholder('userId');
  const ownBlocks = db.select().from(blocks).where(eq(blocks.blockerId, userId));
  const receivedInvites = db
    .select()
    .from(invites)
    .where(and(eq(invites.inviteeId, userId), not(invites.revoked)));
  const roomEmergencies = db
    .select({ id: emergencies.id })
    .from(emergencies)
    .innerJoin(memberships, eq(memberships.roomId, emergencies.roomId))
    .where(eq(memberships.userId, userId));
  return db
    .select({
      user: users,
      hasBlocks: exists(ownBlocks).mapWith(Boolean),
      hasInvites: exists(receivedInvites).mapWith(Boolean),
      hasEmergencies: exists(roomEmergencies).mapWith(Boolean),
    })
    .from(users)
    .where(eq(users.id, userId));
});

/**
 * Returns the user, with a flag for each list that is usually empty. A false flag saves the list's
 * statement. A true one can stem from a row that the list omits, such as an expired invite.
 */
export async function findSyncSummary(db: Database, userId: string) {
  const [summary] = await querySyncSummary(db, { userId });
  return summary;
}
