// The entry point of the child process that `runAudioTask` forks.

/** Loaded on demand, because loading the encoder takes longer than splitting a short recording. */
const taskLoaders = {
  mixRecording: async () => (await import('./mixRecording.js')).mixRecording,
  splitRecording: async () => (await import('./splitRecording.js')).splitRecording,
};

export type AudioTasks = {
  [Name in keyof typeof taskLoaders]: Awaited<ReturnType<(typeof taskLoaders)[Name]>>;
};

// The channel also closes when the server is killed.
process.once('disconnect', () => process.exit());

const [taskName, inputJson] = process.argv.slice(2) as [keyof AudioTasks, string];
try {
  const runTask = await taskLoaders[taskName]();
  process.send?.(await runTask(JSON.parse(inputJson) as never));
} catch (error) {
  process.send?.(new Error(`${taskName} failed`, { cause: error }));
}
