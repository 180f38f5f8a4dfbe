import { randomUUID } from 'node:crypto';

import type { Logger } from 'pino';

import type { Database } from '../db/client.js';
import { ApiError } from '../errors.js';
import { KeyedQueue } from '../lib/KeyedQueue.js';
import { reportError } from '../lib/reportError.js';
import { claimRoom } from '../repositories/instances.js';
import type { ClusterBus } from './ClusterBus.js';
import type { CommandRequest, CommandResponse, RoomCommands } from './ClusterMessages.js';

type CommandResult<Name extends keyof RoomCommands> = Awaited<ReturnType<RoomCommands[Name]>>;

interface PendingRequest {
  instanceId: number;
  resolve(result: unknown): void;
  reject(error: ApiError): void;
}

function createUnavailableError(instanceId: number): ApiError {
  return new ApiError('service_unavailable', `The room's instance ${instanceId} has stopped`);
}

/** Runs commands on a room's instance: the first that needed the room, for as long as it lives. */
export class RoomRouter {
  readonly #instanceIdsByRoom = new Map<string, number>();
  readonly #lookups = new KeyedQueue();
  readonly #pendingRequests = new Map<string, PendingRequest>();
  readonly #servedRequests = new KeyedQueue();
  #commands: RoomCommands | undefined;
  #isDraining = false;

  constructor(
    private readonly cluster: ClusterBus,
    private readonly db: Database,
    private readonly logger: Logger,
  ) {
    cluster.on('commandRequest', request => {
      if (request.instanceId === cluster.instanceId) {
        void this.#servedRequests.run(request.requestId, () => this.#serveRequest(request));
      }
    });
    cluster.on('commandResponse', response => this.#settleRequest(response));
    cluster.on('roomRemoved', roomId => this.#instanceIdsByRoom.delete(roomId));
    cluster.on('instancesChanged', () => {
      for (const [requestId, { instanceId }] of this.#pendingRequests) {
        if (!cluster.hasInstance(instanceId)) {
          this.#settleRequest({ requestId, error: createUnavailableError(instanceId) });
        }
      }
    });
  }

  setCommands(commands: RoomCommands): void {
    this.#commands = commands;
  }

  /** The first of `args` is the room id. Commands for one room start in call order. */
  async runCommand<Name extends keyof RoomCommands>(
    name: Name,
    ...args: Parameters<RoomCommands[Name]>
  ): Promise<CommandResult<Name>> {
    const [roomId] = args;
    const instanceId = await this.#lookups.run(roomId, () => this.#locateRoom(roomId));
    const result =
      instanceId === this.cluster.instanceId
        ? this.#runLocally(name, args)
        : this.#sendRequest({ requestId: randomUUID(), instanceId, name, args });
    return (await result) as CommandResult<Name>;
  }

  /** Refuses further commands from other instances, and waits for those in progress. */
  drain(): Promise<void> {
    this.#isDraining = true;
    return this.#servedRequests.waitUntilIdle();
  }

  async #locateRoom(roomId: string): Promise<number> {
    this.cluster.requireConnection();
    const cachedId = this.#instanceIdsByRoom.get(roomId);
    if (cachedId !== undefined && this.cluster.hasInstance(cachedId)) {
      return cachedId;
    }
    const instanceId = await claimRoom(this.db, roomId, this.cluster.instanceId);
    if (instanceId === undefined) {
      // The room does not exist, which the command reports in its own way.
      return this.cluster.instanceId;
    }
    this.#instanceIdsByRoom.set(roomId, instanceId);
    return instanceId;
  }

  #runLocally(name: keyof RoomCommands, args: unknown[]): unknown {
    if (!this.#commands) {
      throw new Error(`Command ${name} was run before setCommands`);
    }
    return (this.#commands[name] as (...args: unknown[]) => unknown)(...args);
  }

  #sendRequest(request: CommandRequest): Promise<unknown> {
    const { requestId, instanceId } = request;
    if (!this.cluster.hasInstance(instanceId)) {
      throw createUnavailableError(instanceId);
    }
    return new Promise((resolve, reject) => {
      this.#pendingRequests.set(requestId, { instanceId, resolve, reject });
      this.cluster.publishToPeers('commandRequest', request);
    });
  }

  async #serveRequest({ requestId, instanceId, name, args }: CommandRequest): Promise<void> {
    const response: CommandResponse = { requestId };
    try {
      if (this.#isDraining) {
        throw createUnavailableError(instanceId);
      }
      response.result = await this.#runLocally(name, args);
    } catch (error) {
      response.error = reportError(this.logger, error).toJSON();
    }
    this.cluster.publishToPeers('commandResponse', response);
  }

  #settleRequest({ requestId, result, error }: CommandResponse): void {
    const request = this.#pendingRequests.get(requestId);
    this.#pendingRequests.delete(requestId);
    if (error) {
      request?.reject(new ApiError(error.code, error.message));
    } else {
      request?.resolve(result);
    }
  }
}
