import { Socket } from 'node:net';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { DatabaseConnectionError } from './connectionErrors.js';

/** The pool or an open transaction. Repositories accept either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CASING = 'snake_case';
/** Kept open while idle, so that a join after a quiet period does not wait for a new connection. */
const MIN_CONNECTION_COUNT = 4;
export const DEFAULT_POOL_SIZE = 20;
const CONNECTION_TIMEOUT_MS = 10_000;
/** Sent as statements, because PgBouncer refuses the `options` start-up parameter. */
const SESSION_SETTINGS = [
  // The default page cost assumes a spinning disk, and scans 20,000 users to join 100 members.
  'set random_page_cost = 1.1',
  // The estimate for subqueries that rarely run would trigger compilation, which outlasts any query.
  'set jit = off',
  // Releases the row locks of a frozen or unreachable instance before its rooms move.
  "set idle_in_transaction_session_timeout = '12s'",
].join('; ');

export function createPool(databaseUrl: string, logger: Logger, poolSize = DEFAULT_POOL_SIZE) {
  const sockets = new Set<Socket>();
  let isAvailable = true;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    min: MIN_CONNECTION_COUNT,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits the result.
    onConnect: client => client.query(SESSION_SETTINGS),
    stream() {
      const socket = new Socket();
      sockets.add(socket);
      if (!isAvailable) {
        // `pg` connects the socket after this function has returned.
        process.nextTick(() => socket.destroy(new Error('The database is unavailable')));
      }
      return socket.once('close', () => sockets.delete(socket));
    },
  });
  // The pool attaches the whole client to its errors, so only the message is logged.
  const logConnectionError = (error: Error) =>
    logger.warn({ reason: error.message }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  return Object.assign(pool, {
    /** While `false`, every query fails at once. It would wait for minutes on an unreachable host. */
    setAvailability(isDatabaseAvailable: boolean): void {
      isAvailable = isDatabaseAvailable;
      if (!isAvailable) {
        sockets.forEach(socket => socket.destroy());
      }
    },
  });
}

export function createClientDatabase(client: pg.Client | pg.PoolClient): Database {
  return drizzle({ client, casing: CASING });
}

export function createDatabase(pool: pg.Pool) {
  const db = drizzle({ client: pool, casing: CASING });
  const databasesByClient = new WeakMap<pg.PoolClient, Database>();

  // Drizzle's own method never releases a client whose BEGIN fails, so an outage would drain the pool.
  db.transaction = async (runTransaction, config) => {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseConnectionError(error);
    });
    const clientDatabase = databasesByClient.get(client) ?? createClientDatabase(client);
    databasesByClient.set(client, clientDatabase);
    return clientDatabase.transaction(runTransaction, config).finally(() => client.release());
  };
  return db;
}

/** Returns the row of a statement that always yields one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('Expected 1 row, received 0');
  }
  return row;
}
