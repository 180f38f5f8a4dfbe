import { type Placeholder, sql } from 'drizzle-orm';

import type { Database } from './client.js';

/** Precedes every id, so it starts a prepared query that pages by id. */
export const NIL_UUID = '00000000-0000-0000-0000-000000000000';

type PlaceholderValues = Record<string, unknown>;

interface PreparedQuery<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

/**
 * For a query on a hot path: Drizzle builds its SQL, and PostgreSQL parses it, once per connection.
 * `name` must be unique.
 */
export function definePreparedQuery<Result>(
  name: string,
  buildQuery: (db: Database) => { prepare(name: string): PreparedQuery<Result> },
): (db: Database, values: PlaceholderValues) => Promise<Result> {
  // Each transaction is a new `Database`, but those of one connection share a session.
  const queriesBySession = new WeakMap<object, PreparedQuery<Result>>();
  return (db, values) => {
    const { session } = db._;
    const query = queriesBySession.get(session) ?? buildQuery(db).prepare(name);
    queriesBySession.set(session, query);
    return query.execute(values);
  };
}

/** Returns the values of a prepared insert: one placeholder per column, with the column's name. */
export function createPlaceholders<Name extends string>(names: Name[]): Record<Name, Placeholder> {
  const entries = names.map(name => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries) as Record<Name, Placeholder>;
}
