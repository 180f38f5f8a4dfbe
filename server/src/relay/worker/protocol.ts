import type { ErrorCode } from '../../errors.js';
import type { RelayEvents } from '../MediaRelay.js';
import type { createCommands } from './commands.js';

type Commands = ReturnType<typeof createCommands>;

export type CommandName = keyof Commands;
export type CommandInput<Name extends CommandName> = Parameters<Commands[Name]>[0];
export type CommandResult<Name extends CommandName> = Awaited<ReturnType<Commands[Name]>>;

/** From the server process to a worker. */
export interface CommandMessage {
  requestId: number;
  name: CommandName;
  input: CommandInput<CommandName>;
}

/** From a worker to the server process. */
export type WorkerMessage =
  | { type: 'result'; requestId: number; result: unknown }
  | { type: 'failure'; requestId: number; error: Error; code?: ErrorCode }
  | { type: 'event'; name: keyof RelayEvents; payload: unknown }
  | { type: 'error'; error: unknown };
