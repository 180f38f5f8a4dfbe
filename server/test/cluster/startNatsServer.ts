import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const USER = 'squelch';
const PASSWORD = 'p@ss/word';
const RANDOM_PORT = '-1';

function spawnNats(port: string): Promise<{ child: ChildProcess; port: string }> {
  const options = ['--addr', '127.0.0.1', '--port', port, '--user', USER, '--pass', PASSWORD];
  const child = spawn('nats-server', options, {
    // Debian installs it in /usr/sbin, which is only on root's PATH.
    env: { PATH: [process.env.PATH, '/usr/sbin'].join(path.delimiter) },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  return new Promise((resolve, reject) => {
    child.once('error', cause => reject(new Error('These tests need nats-server', { cause })));
    child.once('exit', exitCode => reject(new Error(`nats-server exited with code ${exitCode}`)));
    createInterface(child.stderr).on('line', line => {
      const boundPort = /Listening for client connections on .+:(\d+)/.exec(line)?.[1];
      if (boundPort) {
        resolve({ child, port: boundPort });
      }
    });
  });
}

/** Starts a NATS server on loopback, as a child process. */
export async function startNatsServer() {
  let server = await spawnNats(RANDOM_PORT);

  async function kill(): Promise<void> {
    if (server.child.kill('SIGKILL')) {
      await once(server.child, 'exit');
    }
  }

  return {
    url: `nats://${USER}:${encodeURIComponent(PASSWORD)}@127.0.0.1:${server.port}`,
    kill,

    /** Kills the process if it is running, and starts another on the same port. */
    async restart(): Promise<void> {
      await kill();
      server = await spawnNats(server.port);
    },
  };
}
