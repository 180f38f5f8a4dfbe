import { sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { keyEpochs, keyGrants, replacedKeys } from '../db/tables/encryption.js';
import { memberships, rooms } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import { ITEM_SOURCES } from './keyGrants.js';

const grantableItemLists = Object.values(ITEM_SOURCES).map(
  ({ table, envelope }) =>
    sql`array(select (id, ${envelope}) from ${table} where room_id = rooms.id order by 1)`,
);

/** Covers every source of `RoomKeys`. It only detects changes, so the hash need not be secure. */
const version = sql<string>`md5(concat(
  rooms.mode,
  (select max(epoch) from ${keyEpochs} where room_id = rooms.id),
  array(
    select (users.id, identity_key, display_name, avatar_url, role)
    from ${memberships} join ${users} on users.id = user_id
    where room_id = rooms.id and status = 'active' order by 1
  ),
  array(
    select (user_id, identity_key, last_read_sequence)
    from ${replacedKeys} where room_id = rooms.id order by 1
  ),
  ${sql.join(grantableItemLists, sql`, `)},
  array(select (item_id, key_epoch) from ${keyGrants} where room_id = rooms.id order by 1)
))`;

const queryKeyVersions = definePreparedQuery('list_key_versions', db =>
  db
    .select({ roomId: rooms.id, version })
    .from(rooms)
    .where(sql`${rooms.id} = any(${sql.placeholder('roomIds')})`),
);

export function listKeyVersions(db: Database, roomIds: string[]) {
  return queryKeyVersions(db, { roomIds });
}
