import { Socket } from 'node:net';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { DatabaseConnectionError } from './connectionErrors.js';

/** The pool or an open transaction. Repositories accept either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CASING = 'snake_case';
/** Kept open while idle, so that a press after a quiet period does not wait for a new connection. */
const MIN_CONNECTION_COUNT = 4;
const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 10_000;
/** The default page cost assumes a spinning disk, and scans 20,000 users to join 100 members. */
const SESSION_OPTIONS = '-c random_page_cost=1.1';

export function createPool(databaseUrl: string, logger: Logger) {
  const sockets = new Set<Socket>();
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    min: MIN_CONNECTION_COUNT,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: SESSION_OPTIONS,
    stream() {
      const socket = new Socket();
      sockets.add(socket);
      return socket.once('close', () => sockets.delete(socket));
    },
  });
  // The pool attaches the whole client to its errors, so only the message is logged.
  const logConnectionError = (error: Error) =>
    logger.warn({ reason: error.message }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  return Object.assign(pool, {
    /** Fails the queries in progress, which would wait for minutes on an unreachable host. */
    destroySockets: () => sockets.forEach(socket => socket.destroy()),
  });
}

export function createDatabase(pool: pg.Pool) {
  const db = drizzle({ client: pool, casing: CASING });
  const databasesByClient = new WeakMap<pg.PoolClient, Database>();

  // Drizzle's own method never releases a client whose BEGIN fails, so an outage would drain the pool.
  db.transaction = async (runTransaction, config) => {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseConnectionError(error);
    });
    const clientDatabase = databasesByClient.get(client) ?? drizzle({ client, casing: CASING });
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
