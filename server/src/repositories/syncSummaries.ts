import { and, eq, gt, gte, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { selectTableRow } from '../db/jsonRow.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { blocks } from '../db/tables/blocks.js';
import { emergencies } from '../db/tables/emergencies.js';
import { invites } from '../db/tables/invites.js';
import { notifications } from '../db/tables/notifications.js';
import { memberships } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';

interface SummaryFilter {
  userId: string;
  profilesSince: Date;
  notificationsSince: Date;
}

const userId = sql.placeholder('userId');

function hasRow(source: SQLWrapper, condition: SQL | undefined): SQL<boolean> {
  return sql`exists (select from ${source} where ${condition})`;
}

/** The limit makes PostgreSQL search each room's index, and never scan the whole of `table`. */
function hasRowInUserRooms(table: typeof emergencies | typeof notifications, condition?: SQL) {
  const isMatch = and(eq(table.roomId, memberships.roomId), condition);
  return hasRow(
    sql`${memberships}, lateral (select from ${table} where ${isMatch} limit 1) first_match`,
    eq(memberships.userId, userId),
  );
}

const querySyncSummary = definePreparedQuery('find_sync_summary', db =>
  db
    .select({
      user: selectTableRow(users),
      hasBlocks: hasRow(blocks, eq(blocks.blockerId, userId)),
      hasInvites: hasRow(invites, and(eq(invites.inviteeId, userId), not(invites.revoked))),
      hasEmergencies: hasRowInUserRooms(emergencies),
      hasAlerts: hasRowInUserRooms(notifications, sql`${notifications.kind} = 'alert'`),
      hasNewNotifications: hasRowInUserRooms(
        notifications,
        gte(notifications.createdAt, sql.placeholder('notificationsSince')),
      ),
      // Not `exists`, for which PostgreSQL may scan every user instead of reading the index.
      hasProfileChanges: gt(
        sql`(select max(${users.profileChangedAt}) from ${users})`,
        sql.placeholder('profilesSince'),
      ).mapWith(Boolean),
    })
    .from(users)
    .where(eq(users.id, userId)),
);

/**
 * Returns the user, with a flag for each list that is usually empty. A false flag saves the list's
 * statement. A true one can stem from a row that the list omits, such as an expired invite.
 */
export async function findSyncSummary(db: Database, filter: SummaryFilter) {
  const [summary] = await querySyncSummary(db, { ...filter });
  return summary;
}
