import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { parseConfig } from '../src/config.js';
import { readDevelopmentEnvironment } from './environment.js';

const directory = await mkdtemp(path.join(tmpdir(), 'squelch-environment-'));
afterAll(() => rm(directory, { recursive: true }));

async function writeEnvFile(text) {
  const envFilePath = path.join(directory, '.env');
  await writeFile(envFilePath, text);
  return envFilePath;
}

it('derives PUBLIC_URL from the HOST and PORT of .env', async () => {
  const envFilePath = await writeEnvFile('HOST=192.168.1.20\nPORT=4000');

  expect(readDevelopmentEnvironment({}, envFilePath).PUBLIC_URL).toBe('http://192.168.1.20:4000');
});

it("prefers the shell's variable to that of .env", async () => {
  const envFilePath = await writeEnvFile('LOG_LEVEL=debug');

  expect(readDevelopmentEnvironment({ LOG_LEVEL: 'error' }, envFilePath).LOG_LEVEL).toBe('error');
});

it('has the same configuration with a copy of .env.example as with no .env', () => {
  const withExample = readDevelopmentEnvironment({}, new URL('../.env.example', import.meta.url));
  const withoutFile = readDevelopmentEnvironment({}, path.join(directory, 'absent'));

  expect(parseConfig(withExample)).toEqual(parseConfig(withoutFile));
});
