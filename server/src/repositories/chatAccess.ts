import { and, asc, desc, eq, gt, lt, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { selectJsonRow } from '../db/jsonRow.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { type MessageRow, messages } from '../db/tables/messages.js';
import { memberships, rooms } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import { type MessageJson, parseMessageJson, selectMessageJson } from './messageJson.js';
import { isVisibleIn } from './messages.js';
import { accessColumns, isRoomNotDeleted, type RoomAccess } from './rooms.js';

const MAX_SEQUENCE = 2 ** 31 - 1;

interface MemberKey {
  userId: string;
  roomId: string;
}

interface PageFilter extends MemberKey {
  now: Date;
  limit: number;
  direction: 'older' | 'newer';
  /** Exclusive. */
  fromSequence: number | undefined;
}

/** The chat's two most frequent operations read their data together with the member's access. */
function defineAccessQuery<Data>(name: string, subquery: SQL<Data>) {
  const queryAccess = definePreparedQuery(name, db =>
    db
      .select({ ...accessColumns, data: sql`${subquery}` })
      .from(memberships)
      .innerJoin(rooms, and(eq(rooms.id, memberships.roomId), isRoomNotDeleted))
      .innerJoin(users, eq(users.id, rooms.ownerId))
      .where(
        and(
          eq(memberships.roomId, sql.placeholder('roomId')),
          eq(memberships.userId, sql.placeholder('userId')),
        ),
      ),
  );
  return async (db: Database, values: MemberKey) => {
    const [row] = await queryAccess(db, { ...values });
    return { access: row as RoomAccess | undefined, data: (row?.data ?? null) as Data | null };
  };
}

const querySenderAccess = defineAccessQuery(
  'find_sender_access',
  selectJsonRow<Pick<MessageRow, 'id' | 'roomId'>>(
    { id: messages.id, roomId: messages.roomId },
    sql`from ${messages} where ${messages.authorId} = ${sql.placeholder('userId')}
      and ${messages.clientMessageId} = ${sql.placeholder('clientMessageId')}`,
  ),
);

/** `duplicate` is the message that the user has already sent with `clientMessageId`, in any room. */
export async function findSenderAccess(db: Database, key: MemberKey & { clientMessageId: string }) {
  const { access, data: duplicate } = await querySenderAccess(db, key);
  return { access, duplicate };
}

function definePageQuery(direction: PageFilter['direction']) {
  const [isBeyond, sortBy] = direction === 'older' ? [lt, desc] : [gt, asc];
  const condition = and(
    isVisibleIn(sql.placeholder('roomId'), sql.placeholder('now')),
    isBeyond(messages.sequence, sql.placeholder('fromSequence')),
  );
  // If PostgreSQL sees the value of the limit, it plans the statement again for every page.
  const limit = sql`(select ${sql.placeholder('limit')}::int)`;
  return defineAccessQuery<MessageJson[]>(
    `list_${direction}_messages`,
    sql`(select json_agg(page.message) from (
      select ${selectMessageJson(sql.placeholder('userId'))} as message from ${messages}
      where ${condition} order by ${sortBy(messages.sequence)} limit ${limit}
    ) page)`,
  );
}

const PAGE_QUERIES = { older: definePageQuery('older'), newer: definePageQuery('newer') };

/** The caller must check `access` before it uses `rows`. */
export async function findHistoryPage(db: Database, filter: PageFilter) {
  const { direction, fromSequence = direction === 'older' ? MAX_SEQUENCE : 0 } = filter;
  const values = { ...filter, fromSequence };
  const { access, data } = await PAGE_QUERIES[direction](db, values);
  return { access, rows: (data ?? []).map(parseMessageJson) };
}
