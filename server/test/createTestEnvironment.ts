import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { eq } from 'drizzle-orm';
import type pg from 'pg';

import { createDatabaseIfAbsent, dropDatabase, replaceDatabaseName } from '../dev/databases.js';
import { readDevelopmentEnvironment } from '../dev/environment.js';
import { createDatabase, createPool, DEFAULT_POOL_SIZE, getOnlyRow } from '../src/db/client.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { sessions } from '../src/db/tables/auth.js';
import { type UserRow, users } from '../src/db/tables/users.js';
import { hashSha256 } from '../src/lib/hash.js';
import { createLogger } from '../src/lib/logger.js';
import { TestUser } from './TestUser.js';

/** Vitest lowers it. Benchmarks keep the production default. */
const POOL_SIZE = Number(process.env.TEST_POOL_SIZE ?? DEFAULT_POOL_SIZE);

export type BeforeMigration = (pool: pg.Pool, mediaDirectory: string) => Promise<void>;

/** Creates a migrated database and a media directory, and the variables that point a server at them. */
export async function createTestEnvironment(beforeMigration?: BeforeMigration) {
  const databaseName = `squelch_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(readDevelopmentEnvironment().DATABASE_URL, databaseName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'squelch-media-'));
  const logger = createLogger('silent');
  // `beforeMigration` needs an empty database, and a benchmark runs without `setUpTestRun`.
  const templateName = beforeMigration ? undefined : process.env.TEST_TEMPLATE_DATABASE;
  await createDatabaseIfAbsent(databaseUrl, templateName);
  const pool = createPool(databaseUrl, logger, POOL_SIZE);
  await beforeMigration?.(pool, mediaDirectory);
  await migrateDatabase(databaseUrl, logger);
  const db = createDatabase(pool);

  async function createSession(
    serverUrl: string,
    user: UserRow,
    now = new Date(),
  ): Promise<TestUser> {
    const token = randomUUID();
    await db
      .insert(sessions)
      .values({ tokenHash: hashSha256(token), userId: user.id, createdAt: now, lastUsedAt: now });
    return new TestUser(serverUrl, user.id, user.email, token);
  }

  return {
    db,
    variables: {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: String(POOL_SIZE),
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://squelch.app',
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'no-reply@squelch.test',
      MEDIA_DIRECTORY: mediaDirectory,
      MEDIA_RESERVE_MB: '1',
      RELAY_BIND_ADDRESS: '127.0.0.1',
      RELAY_WORKER_COUNT: '1',
      RELAY_EDGE_WORKER_COUNT: '1',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    },

    async createUser(
      serverUrl: string,
      fields: Partial<UserRow> = {},
      now?: Date,
    ): Promise<TestUser> {
      const user = await db
        .insert(users)
        .values({
          email: `${randomUUID()}@squelch.test`,
          displayName: 'Alex',
          aiConsent: true,
          aiConsentProviderName: 'Example AI',
          createdAt: new Date(),
          ...fields,
        })
        .returning()
        .then(getOnlyRow);
      return createSession(serverUrl, user, now);
    },

    /** Signs in an existing user who has no session. */
    async signInUser(serverUrl: string, userId: string): Promise<TestUser> {
      const user = await db.select().from(users).where(eq(users.id, userId)).then(getOnlyRow);
      return createSession(serverUrl, user);
    },

    async destroy(): Promise<void> {
      await pool.end();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
