import { type ChildProcess, fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

import type { Logger } from 'pino';

import { ApiError } from '../errors.js';
import { getWorkerPath } from '../workerPaths.js';
import type { RelayEvents } from './MediaRelay.js';
import type {
  CommandInput,
  CommandMessage,
  CommandName,
  CommandResult,
  WorkerMessage,
} from './worker/protocol.js';
import type { WorkerSettings } from './workerSettings.js';

const RESTART_DELAY_MS = 1000;
const STOP_TIMEOUT_MS = 2000;

export interface WorkerProcessOptions {
  settings: WorkerSettings;
  logger: Logger;
  buildDirectory?: string;
}

interface WorkerProcessEvents {
  event: [name: keyof RelayEvents, payload: unknown];
  crashed: [];
}

interface PendingRequest {
  resolve(result: unknown): void;
  reject(error: Error): void;
}

/** The server's handle on one worker. The first command starts the process; a crash restarts it. */
export class WorkerProcess extends EventEmitter<WorkerProcessEvents> {
  readonly #pendingRequests = new Map<number, PendingRequest>();
  #child: ChildProcess | undefined;
  #restartTimer: NodeJS.Timeout | undefined;
  #nextRequestId = 0;
  #isStopped = false;

  constructor(private readonly options: WorkerProcessOptions) {
    super();
  }

  get isRunning(): boolean {
    return this.#child !== undefined;
  }

  request<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
  ): Promise<CommandResult<Name>> {
    return new Promise((resolve, reject) => {
      if (this.#isStopped) {
        throw new Error(`Cannot run ${name}: the relay has stopped`);
      }
      const message: CommandMessage = { requestId: this.#nextRequestId++, name, input };
      this.#pendingRequests.set(message.requestId, { resolve, reject });
      (this.#child ?? this.#spawn()).send(message, error => error && reject(error));
    });
  }

  /** Like `request`, for a caller that needs no result. A failure is logged. */
  send<Name extends CommandName>(name: Name, input: CommandInput<Name>): void {
    void this.sendAndWait(name, input);
  }

  /** Resolves when the command has run or failed. A failure is logged. */
  async sendAndWait<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
  ): Promise<void> {
    await this.request(name, input).catch((error: unknown) => this.logFailure(name, error));
  }

  logFailure(command: CommandName, error: unknown): void {
    const level = this.#isStopped ? 'debug' : 'error';
    this.options.logger[level]({ err: error, command }, 'Relay command failed');
  }

  async stop(): Promise<void> {
    this.#isStopped = true;
    this.removeAllListeners();
    clearTimeout(this.#restartTimer);
    const child = this.#child;
    if (!child) {
      return;
    }
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    if (child.connected) {
      child.disconnect();
    }
    await once(child, 'exit');
    clearTimeout(killTimer);
  }

  #spawn(): ChildProcess {
    const { settings, buildDirectory } = this.options;
    clearTimeout(this.#restartTimer);
    const child = fork(getWorkerPath('relay', buildDirectory), [JSON.stringify(settings)], {
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    child.on('message', (message: WorkerMessage) => this.#handleMessage(message));
    child.on('error', error => this.#handleExit(child, error));
    child.on('exit', (exitCode, signal) => {
      this.#handleExit(child, new Error(`Relay worker exited with ${signal ?? exitCode}`));
    });
    this.#child = child;
    return child;
  }

  #handleMessage(message: WorkerMessage): void {
    switch (message.type) {
      case 'result':
        this.#takeRequest(message.requestId)?.resolve(message.result);
        break;
      case 'failure': {
        const { requestId, code, error } = message;
        this.#takeRequest(requestId)?.reject(code ? new ApiError(code, error.message) : error);
        break;
      }
      case 'event':
        this.emit('event', message.name, message.payload);
        break;
      case 'error':
        this.options.logger.error({ err: message.error }, 'Relay worker reported an error');
        break;
    }
  }

  #takeRequest(requestId: number): PendingRequest | undefined {
    const request = this.#pendingRequests.get(requestId);
    this.#pendingRequests.delete(requestId);
    return request;
  }

  #handleExit(child: ChildProcess, error: Error): void {
    if (this.#child !== child) {
      return;
    }
    this.#child = undefined;
    this.#pendingRequests.forEach(request => request.reject(error));
    this.#pendingRequests.clear();
    if (!this.#isStopped) {
      this.options.logger.error({ err: error }, 'Relay worker crashed');
      this.#restartTimer = setTimeout(() => this.#spawn(), RESTART_DELAY_MS);
      this.emit('crashed');
    }
  }
}
