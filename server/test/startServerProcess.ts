import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { levels } from 'pino';

import type { UserRow } from '../src/db/tables/users.js';
import { createTestEnvironment } from './createTestEnvironment.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const TEST_BUILD_ARGUMENTS = [`${process.env.TEST_BUILD_DIRECTORY}/main.js`];

interface LogEntry {
  level: number;
  msg: string;
  port: number;
}

/** Runs the production entry point, and resolves when it is listening. */
export function spawnServer(
  variables: Record<string, string>,
  nodeArguments = TEST_BUILD_ARGUMENTS,
): Promise<{ child: ChildProcess; port: number }> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...variables, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    child.once('exit', exitCode => reject(new Error(`The server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line) as LogEntry;
      if (entry.msg === 'Server is listening') {
        resolve({ child, port: entry.port });
      } else if (levels.labels[entry.level] === 'error') {
        console.error(line);
      }
    });
  });
}

/** Starts the server as a child process, for tests that kill it and for benchmarks. */
export async function startServerProcess(
  extraVariables: Record<string, string> = {},
  nodeArguments = TEST_BUILD_ARGUMENTS,
) {
  const environment = await createTestEnvironment();
  const variables = { ...environment.variables, ...extraVariables };
  let server = await spawnServer(variables, nodeArguments);
  const url = `http://127.0.0.1:${server.port}`;

  async function kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    if (server.child.kill(signal)) {
      await once(server.child, 'exit');
    }
    return server.child.exitCode;
  }

  return {
    url,
    variables,
    db: environment.db,
    kill,
    getPid: () => server.child.pid,
    createUser: (fields?: Partial<UserRow>) => environment.createUser(url, fields),

    /** Kills the process if it is running, and starts another on the same port and database. */
    async restart(changedVariables: Record<string, string> = {}): Promise<void> {
      await kill();
      Object.assign(variables, changedVariables);
      server = await spawnServer({ ...variables, PORT: String(server.port) }, nodeArguments);
    },

    async stop(): Promise<void> {
      await kill('SIGTERM');
      await environment.destroy();
    },
  };
}
