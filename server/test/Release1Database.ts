import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { createDatabase, getOnlyRow } from '../src/db/client.js';

/** Values by SQL column name, because `src/db/tables/` describes the current schema. */
type Columns = Record<string, unknown>;

/** A database with the schema of release 1.0, which is migration 0000. */
export class Release1Database {
  private constructor(readonly pool: pg.Pool) {}

  static async create(pool: pg.Pool): Promise<Release1Database> {
    const directory = await mkdtemp(path.join(tmpdir(), 'squelch-migrations-'));
    await cp(new URL('../migrations', import.meta.url), directory, { recursive: true });
    const journalPath = path.join(directory, 'meta/_journal.json');
    const { entries } = JSON.parse(await readFile(journalPath, 'utf8')) as { entries: unknown[] };
    await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, 1) }));
    await pool.query('create extension pg_trgm');
    await migrate(createDatabase(pool), { migrationsFolder: directory });
    await rm(directory, { recursive: true });
    return new Release1Database(pool);
  }

  /** Returns the row's `id`, if the table has one. */
  async insertRow(table: string, columns: Columns): Promise<string> {
    const names = Object.keys(columns).map(name => pg.escapeIdentifier(name));
    const placeholders = names.map((_, index) => `$${index + 1}`);
    const { rows } = await this.pool.query<{ id: string }>(
      `insert into ${table} (${names.join()}) values (${placeholders.join()}) returning *`,
      Object.values(columns),
    );
    return getOnlyRow(rows).id;
  }

  insertUser(columns: Columns = {}): Promise<string> {
    return this.insertRow('users', {
      email: `${randomUUID()}@squelch.test`,
      display_name: 'Alex',
      created_at: new Date(),
      ...columns,
    });
  }

  /** Also inserts the owner's membership. */
  async insertRoom(ownerId: string, columns: Columns = {}): Promise<string> {
    const roomId = await this.insertRow('rooms', {
      name: 'Main Stage Crew',
      mode: 'walkie',
      owner_id: ownerId,
      turn_limit_sec: 30,
      created_at: new Date(),
      ...columns,
    });
    await this.insertMembership(roomId, ownerId, { role: 'host' });
    return roomId;
  }

  async insertMembership(roomId: string, userId: string, columns: Columns = {}): Promise<void> {
    await this.insertRow('memberships', {
      room_id: roomId,
      user_id: userId,
      role: 'member',
      status: 'active',
      joined_at: new Date(),
      ...columns,
    });
  }
}
