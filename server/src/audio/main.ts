// The entry point of the child process that `runAudioTask` forks.
import { mixRecording } from './mixRecording.js';
import { splitRecording } from './splitRecording.js';

const tasks = { mixRecording, splitRecording };

export type AudioTasks = typeof tasks;

// The channel also closes when the server is killed.
process.once('disconnect', () => process.exit());

const [taskName, inputJson] = process.argv.slice(2) as [keyof AudioTasks, string];
const result = await tasks[taskName](JSON.parse(inputJson) as never);
process.send?.(result);
