import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';

import { startServerProcess } from '../test/startServerProcess.js';
import { startTestServer } from '../test/startTestServer.js';
import { parseConfig } from './config.js';

it('exits with code 0 on SIGTERM while a client is connected', async () => {
  const server = await startServerProcess();
  onTestFinished(() => server.stop());
  const user = await server.createUser();
  await user.connect();

  expect(await server.kill('SIGTERM')).toBe(0);
});

it('runs its queries on at most DATABASE_POOL_SIZE connections', async () => {
  const server = await startTestServer({ variables: { DATABASE_POOL_SIZE: '9' } });
  onTestFinished(() => server.stop());

  const results = await Promise.all(
    Array.from({ length: 30 }, () =>
      server.context.db.execute(sql`select pg_backend_pid() as pid, pg_sleep(0.05)`),
    ),
  );

  expect(new Set(results.map(({ rows }) => rows[0].pid)).size).toBeLessThanOrEqual(9);
});

it('names a missing environment variable', () => {
  expect(() => parseConfig({})).toThrow('DATABASE_URL');
});
