// The entry point of the child process that `runAudioTask` forks.

import { once } from 'node:events';

/** Loaded on demand, because loading the encoder takes longer than splitting a short recording. */
const taskLoaders = {
  mixRecording: async () => (await import('./mixRecording.js')).mixRecording,
  splitRecording: async () => (await import('./splitRecording.js')).splitRecording,
  splitTurn: async () => (await import('./splitTurn.js')).splitTurn,
};

export type AudioTasks = {
  [Name in keyof typeof taskLoaders]: Awaited<ReturnType<(typeof taskLoaders)[Name]>>;
};

// The channel also closes when the server is killed.
process.once('disconnect', () => process.exit());

const taskName = process.argv[2] as keyof AudioTasks;
const [input] = (await once(process, 'message')) as [never];
try {
  const runTask = await taskLoaders[taskName]();
  process.send?.(await runTask(input));
} catch (error) {
  process.send?.(new Error(`${taskName} failed`, { cause: error }));
}
