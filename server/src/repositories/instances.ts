import { eq, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { roomPlacements } from '../db/tables/cluster.js';
import { rooms } from '../db/tables/rooms.js';

const CHANNEL = 'squelch_cluster';
/** The first key of the advisory lock that each instance holds. The second is its id. */
const INSTANCE_LOCK_CLASS = 7301;

const runningInstanceIds = sql`
  select objid::integer as id from pg_locks
  where locktype = 'advisory' and classid = ${INSTANCE_LOCK_CLASS} and objsubid = 2
    and database = (select oid from pg_database where datname = current_database())`;

/** Marks the instance as running and subscribes it, until `connection` ends or stays idle. */
export async function registerInstance(
  connection: Database,
  instanceId: number,
  idleTimeoutMs: number,
): Promise<void> {
  await connection.execute(sql`listen ${sql.identifier(CHANNEL)}`);
  await connection.execute(sql`
    select
      set_config('idle_session_timeout', ${idleTimeoutMs}, false),
      set_config('tcp_user_timeout', ${idleTimeoutMs}, false),
      pg_advisory_lock(${INSTANCE_LOCK_CLASS}, ${instanceId})`);
}

export async function listInstanceIds(db: Database): Promise<number[]> {
  const { rows } = await db.execute<{ id: number }>(runningInstanceIds);
  return rows.map(row => row.id);
}

/** Sends all of `payloads` in one transaction. */
export async function notifyInstances(db: Database, payloads: string[]): Promise<void> {
  await db.execute(
    sql`select pg_notify(${CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) payload`,
  );
}

/**
 * Gives the room to `instanceId` unless a running instance has it. Returns the room's instance, or
 * `undefined` if the room does not exist.
 */
export async function claimRoom(
  db: Database,
  roomId: string,
  instanceId: number,
): Promise<number | undefined> {
  const currentId = roomPlacements.instanceId;
  const [placement] = await db
    .insert(roomPlacements)
    .select(
      db
        .select({ roomId: rooms.id, instanceId: sql`${instanceId}::integer`.as('instance_id') })
        .from(rooms)
        .where(eq(rooms.id, roomId))
        .for('key share'),
    )
    .onConflictDoUpdate({
      target: roomPlacements.roomId,
      set: {
        instanceId: sql`
          case when ${currentId} in (${runningInstanceIds}) then ${currentId} else ${instanceId} end`,
      },
    })
    .returning();
  return placement?.instanceId;
}
