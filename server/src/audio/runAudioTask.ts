import { fork } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { AudioTasks } from './main.js';

const MODULE_PATH = path.parse(fileURLToPath(import.meta.url));
const ENTRY_PATH = path.join(MODULE_PATH.dir, `main${MODULE_PATH.ext}`);

type TaskResult<Name extends keyof AudioTasks> = Awaited<ReturnType<AudioTasks[Name]>>;

/** Runs a task in a child process, so that decoding and encoding never delay a floor grant. */
export function runAudioTask<Name extends keyof AudioTasks>(
  taskName: Name,
  input: Parameters<AudioTasks[Name]>[0],
  options: { execArgv?: string[]; signal?: AbortSignal },
): Promise<TaskResult<Name>> {
  return new Promise((resolve, reject) => {
    const child = fork(ENTRY_PATH, [taskName, JSON.stringify(input)], {
      ...options,
      serialization: 'advanced',
    });
    child.once('message', result => {
      if (result instanceof Error) {
        reject(result);
      } else {
        resolve(result as TaskResult<Name>);
      }
      child.disconnect();
    });
    child.once('error', reject);
    child.once('exit', (exitCode, signalName) =>
      reject(new Error(`${taskName} exited with ${signalName ?? exitCode} and no result`)),
    );
  });
}
