import path from 'node:path';
import { fileURLToPath } from 'node:url';

const MODULE_PATH = path.parse(fileURLToPath(import.meta.url));

/** The entry points of the server's child processes, relative to `main`. */
export const WORKER_ENTRIES = {
  audio: 'audio/main',
  relay: 'relay/worker/main',
  streetMap: 'streetMap/worker',
};

/** Returns the worker's script in `buildDirectory`, or by default the one beside the running code. */
export function getWorkerPath(name: keyof typeof WORKER_ENTRIES, buildDirectory?: string): string {
  return buildDirectory
    ? path.join(buildDirectory, `${WORKER_ENTRIES[name]}.js`)
    : path.join(MODULE_PATH.dir, `${WORKER_ENTRIES[name]}${MODULE_PATH.ext}`);
}
