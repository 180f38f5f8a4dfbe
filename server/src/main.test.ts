import { expect, it, onTestFinished } from 'vitest';

import { startServerProcess } from '../test/startServerProcess.js';
import { parseConfig } from './config.js';

it('exits with code 0 on SIGTERM while a client is connected', async () => {
  const server = await startServerProcess();
  onTestFinished(() => server.stop());
  const user = await server.createUser();
  await user.connect();

  expect(await server.kill('SIGTERM')).toBe(0);
});

it('names a missing environment variable', () => {
  expect(() => parseConfig({})).toThrow('DATABASE_URL');
});
