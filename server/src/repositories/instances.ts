import {
  and,
  eq,
  getTableColumns,
  inArray,
  ne,
  notExists,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { instances, roomPlacements } from '../db/tables/cluster.js';
import { rooms } from '../db/tables/rooms.js';

/** The first key of the advisory lock that each instance holds. The second is its id. */
const INSTANCE_LOCK_CLASS = 7301;

const lockedInstanceIds = sql`
  select objid::integer from pg_locks
  where locktype = 'advisory' and classid = ${INSTANCE_LOCK_CLASS} and objsubid = 2
    and mode = 'ShareLock'
    and database = (select oid from pg_database where datname = current_database())`;

export type InstanceStatus = typeof instances.$inferSelect & { isLocked: boolean };

/** Makes PostgreSQL close `session`, and so release its locks, after `timeoutMs` of silence. */
export async function setSessionTimeout(session: Database, timeoutMs: number): Promise<void> {
  await session.execute(sql`
    select
      set_config('idle_session_timeout', ${timeoutMs}, false),
      set_config('idle_in_transaction_session_timeout', ${timeoutMs}, false),
      set_config('tcp_user_timeout', ${timeoutMs}, false)`);
}

/** Lasts until `session` ends. It is shared, so that a broken session does not block its successor. */
export async function lockInstance(session: Database, instanceId: number): Promise<void> {
  await session.execute(sql`select pg_advisory_lock_shared(${INSTANCE_LOCK_CLASS}, ${instanceId})`);
}

export function listInstances(db: Database): Promise<InstanceStatus[]> {
  const isLocked = sql<boolean>`${instances.id} in (${lockedInstanceIds})`;
  return db.select({ ...getTableColumns(instances), isLocked }).from(instances);
}

/**
 * Adds and locks an instance, and returns its id. Returns `undefined` if another instance is
 * running and one of the two does not use NATS.
 */
export function registerInstance(
  session: Database,
  usesNats: boolean,
): Promise<number | undefined> {
  return session.transaction(async transaction => {
    await transaction.execute(sql`lock table ${instances} in share row exclusive mode`);
    const rows = await listInstances(transaction);
    const incompatibleRows = rows.filter(row => !usesNats || !row.usesNats);
    if (incompatibleRows.some(row => row.isLocked)) {
      return undefined;
    }
    const incompatibleIds = incompatibleRows.map(row => row.id);
    await transaction.delete(instances).where(inArray(instances.id, incompatibleIds));
    const { id } = await transaction
      .insert(instances)
      .values({ usesNats, hasNats: usesNats })
      .returning()
      .then(getOnlyRow);
    await lockInstance(transaction, id);
    return id;
  });
}

export async function setHasNats(
  db: Database,
  instanceId: number,
  hasNats: boolean,
): Promise<void> {
  await db.update(instances).set({ hasNats }).where(eq(instances.id, instanceId));
}

/** Also frees the instance's rooms. */
export async function deleteInstance(db: Database, instanceId: number): Promise<void> {
  await db.delete(instances).where(eq(instances.id, instanceId));
}

/** Like `deleteInstance`, unless the instance has regained its lock. Returns whether it deleted. */
export async function deleteUnlockedInstance(db: Database, instanceId: number): Promise<boolean> {
  const isUnlocked = sql`pg_try_advisory_xact_lock(${INSTANCE_LOCK_CLASS}, ${instanceId})`;
  const { rowCount } = await db
    .delete(instances)
    .where(and(eq(instances.id, instanceId), isUnlocked));
  return rowCount === 1;
}

const insertPlacement = definePreparedQuery('claim_room', db =>
  db
    .insert(roomPlacements)
    .select(
      db
        .select({
          roomId: rooms.id,
          instanceId: sql`${sql.placeholder('instanceId')}::integer`.as('instance_id'),
        })
        .from(rooms)
        .where(eq(rooms.id, sql.placeholder('roomId')))
        .for('key share'),
    )
    // Unlike `do nothing`, this returns the existing row.
    .onConflictDoUpdate({
      target: roomPlacements.roomId,
      set: { instanceId: sql`${roomPlacements.instanceId}` },
    })
    .returning(),
);

/**
 * Gives the room to `instanceId` unless an instance has it. Returns the room's instance, or
 * `undefined` if the room does not exist.
 */
export async function claimRoom(
  db: Database,
  roomId: string,
  instanceId: number,
): Promise<number | undefined> {
  const [placement] = await insertPlacement(db, { roomId, instanceId });
  return placement?.instanceId;
}

/** The condition that fences a write of live state: false once the room is on another instance. */
export function hasNoOtherInstance(
  db: Database,
  roomId: Placeholder,
  instanceId: Placeholder,
): SQL {
  return notExists(
    db
      .select()
      .from(roomPlacements)
      .where(and(eq(roomPlacements.roomId, roomId), ne(roomPlacements.instanceId, instanceId))),
  );
}
