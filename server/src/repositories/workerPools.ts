import { lt, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { workerPools } from '../db/tables/workerPools.js';

export async function recordHeartbeat(db: Database, poolIds: string[]): Promise<void> {
  await db
    .insert(workerPools)
    .values(poolIds.map(id => ({ id })))
    .onConflictDoUpdate({ target: workerPools.id, set: { heartbeatAt: sql`now()` } });
}

/** Unlocks the jobs of every pool without a heartbeat in `timeoutSec`, by PostgreSQL's clock. */
export async function unlockOrphanedJobs(db: Database, timeoutSec: number): Promise<void> {
  const cutoff = sql`now() - make_interval(secs => ${timeoutSec})`;
  await db.delete(workerPools).where(lt(workerPools.heartbeatAt, cutoff));
  // A new pool can lock a job before its first heartbeat, so a recent lock is never released.
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${cutoff} and locked_by not in (select id from ${workerPools})
    having count(*) > 0`);
}
