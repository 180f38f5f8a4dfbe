import { ApiError } from '../../errors.js';
import { KeyedQueue } from '../../lib/KeyedQueue.js';
import type { WorkerSettings } from '../workerSettings.js';
import { createCommands } from './commands.js';
import type { CommandMessage, WorkerMessage } from './protocol.js';

function sendMessage(message: WorkerMessage): void {
  // A write fails only when the channel has closed, which the `disconnect` listener handles.
  process.send?.(message, undefined, undefined, () => undefined);
}

function logError(error: unknown): void {
  sendMessage({ type: 'error', error });
}

const settings = JSON.parse(process.argv[2] ?? '') as WorkerSettings;
let connectionCount = 0;

const roomQueue = new KeyedQueue();
const commands = createCommands({
  settings,
  counters: { sentPacketCount: 0, failedPacketCount: 0, shedPacketCount: 0 },
  getNextPortRange: () => settings.portRanges[connectionCount++ % settings.portRanges.length],
  emit: (name, payload) => sendMessage({ type: 'event', name, payload }),
  logError,
});

async function runCommand({ requestId, name, input }: CommandMessage): Promise<void> {
  try {
    const result: unknown = await commands[name](input as never);
    sendMessage({ type: 'result', requestId, result });
  } catch (error) {
    const code = error instanceof ApiError ? error.code : undefined;
    sendMessage({ type: 'failure', requestId, error: error as Error, code });
  }
}

process.on('message', (message: CommandMessage) => {
  void roomQueue.run(message.input?.roomId ?? '', () => runCommand(message));
});
// The channel also closes when the server process is killed.
process.on('disconnect', () => void commands.closeAllRooms().finally(() => process.exit(0)));
// Ctrl-C signals the whole process group, and the server stops its workers last.
process.on('SIGINT', () => undefined);
