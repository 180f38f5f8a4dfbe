import { type SQL, sql } from 'drizzle-orm';

import { messages } from '../db/tables/messages.js';
import { memberships } from '../db/tables/rooms.js';

// Fragments for a prepared query that has a row of `memberships` and the placeholder `now`.

/** Enough for the app to count unread messages up to "99+". */
export const RECENT_MESSAGE_COUNT = 100;

/** The last condition is that of the partial index. */
export const isUnreadMention = sql`sequence > ${memberships.lastReadSequence}
  and mentions @> array[${memberships.userId}] and mentions <> '{}'`;

/** Selects the newest visible messages of the membership's room that meet `condition`. */
export function selectNewestMessages(
  limit: number,
  condition: SQL = sql`true`,
  columns: SQL = sql`id`,
): SQL {
  return sql`select ${columns} from ${messages} newest
    where newest.room_id = ${memberships.roomId} and removed_at is null
      and (expires_at is null or expires_at > ${sql.placeholder('now')}) and ${condition}
    order by sequence desc limit ${sql.raw(String(limit))}`;
}
