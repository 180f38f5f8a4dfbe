import { fork } from 'node:child_process';
import { constants, setPriority } from 'node:os';

import { getWorkerPath } from '../workerPaths.js';
import type { AudioTasks } from './main.js';

type TaskResult<Name extends keyof AudioTasks> = Awaited<ReturnType<AudioTasks[Name]>>;

/** Runs a task in a low-priority process, so that requests and live audio get the CPU first. */
export function runAudioTask<Name extends keyof AudioTasks>(
  taskName: Name,
  input: Parameters<AudioTasks[Name]>[0],
  { buildDirectory, signal }: { buildDirectory?: string; signal?: AbortSignal },
): Promise<TaskResult<Name>> {
  return new Promise((resolve, reject) => {
    const child = fork(getWorkerPath('audio', buildDirectory), [taskName], {
      signal,
      serialization: 'advanced',
    });
    if (child.pid) {
      setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
    }
    child.once('message', result => {
      if (result instanceof Error) {
        reject(result);
      } else {
        resolve(result as TaskResult<Name>);
      }
      child.disconnect();
    });
    child.on('error', reject);
    child.once('exit', (exitCode, signalName) =>
      reject(new Error(`${taskName} exited with ${signalName ?? exitCode} and no result`)),
    );
    child.send(input);
  });
}
