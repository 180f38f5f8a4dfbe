import pg from 'pg';

import { createClientDatabase, type Database } from '../db/client.js';
import { setSessionTimeout } from '../repositories/instances.js';
import { SESSION_TIMEOUT_MS } from './timeouts.js';

/** The PostgreSQL connection, outside the pool, that holds an instance's lock. */
export interface DatabaseSession {
  db: Database;
  close(): Promise<void>;
}

export async function openDatabaseSession(
  databaseUrl: string,
  connectionTimeoutMs: number,
  onError: (session: DatabaseSession, error: Error) => void,
): Promise<DatabaseSession> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: connectionTimeoutMs,
    query_timeout: SESSION_TIMEOUT_MS,
  });
  const session = { db: createClientDatabase(client), close: () => client.end() };
  client.on('error', error => onError(session, error));
  try {
    await client.connect();
    await setSessionTimeout(session.db, SESSION_TIMEOUT_MS);
  } catch (error) {
    void session.close();
    throw error;
  }
  return session;
}
