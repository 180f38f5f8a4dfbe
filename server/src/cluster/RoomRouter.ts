import type { Logger } from 'pino';

import type { Database } from '../db/client.js';
import { ApiError } from '../errors.js';
import { KeyedQueue } from '../lib/KeyedQueue.js';
import { reportError } from '../lib/reportError.js';
import { claimRoom } from '../repositories/instances.js';
import type { ClusterBus } from './ClusterBus.js';
import type { CommandRequest, CommandResponse, RoomCommands } from './ClusterMessages.js';
import type { InstanceLease } from './InstanceLease.js';
import type { NatsClient } from './NatsClient.js';
import type { PeerMonitor } from './PeerMonitor.js';

type CommandResult<Name extends keyof RoomCommands> = Awaited<ReturnType<RoomCommands[Name]>>;

interface RouterOptions {
  cluster: ClusterBus;
  nats: NatsClient | undefined;
  lease: InstanceLease;
  peers: PeerMonitor;
  db: Database;
  logger: Logger;
}

function createUnavailableError(instanceId: number): ApiError {
  return new ApiError('service_unavailable', `Instance ${instanceId} is unavailable`);
}

/** Runs commands on a room's instance: the first that needed the room, for as long as its lease lasts. */
export class RoomRouter {
  readonly #instanceIdsByRoom = new Map<string, number>();
  readonly #lookups = new KeyedQueue();
  readonly #servedRequests = new Set<Promise<void>>();
  #commands: RoomCommands | undefined;
  #unsubscribe: (() => void) | undefined;

  constructor(private readonly options: RouterOptions) {
    options.cluster.on('roomRemoved', roomId => this.#instanceIdsByRoom.delete(roomId));
    options.lease.on('acquired', () => this.#subscribeToRequests());
  }

  setCommands(commands: RoomCommands): void {
    this.#commands = commands;
  }

  /** Returns the instance to which the room's last command went. */
  getInstanceId(roomId: string): number | undefined {
    return this.#instanceIdsByRoom.get(roomId);
  }

  /**
   * The first of `args` is the room id. Commands for one room start in call order. A command that
   * fails with `service_unavailable` can still have run.
   */
  async runCommand<Name extends keyof RoomCommands>(
    name: Name,
    ...args: Parameters<RoomCommands[Name]>
  ): Promise<CommandResult<Name>> {
    const [roomId] = args;
    const instanceId = await this.#lookups.run(roomId, () => this.#locateRoom(roomId));
    const senderId = this.options.lease.instanceId;
    const result =
      instanceId === senderId
        ? this.#runLocally(name, args)
        : this.#sendRequest(instanceId, { senderId, name, args });
    return (await result) as CommandResult<Name>;
  }

  /** Refuses further commands from other instances, and waits for those in progress. */
  async drain(): Promise<void> {
    this.#unsubscribe?.();
    await Promise.all(this.#servedRequests);
  }

  async #locateRoom(roomId: string): Promise<number> {
    const { db, lease, peers } = this.options;
    lease.requireValidity();
    const cachedId = this.#instanceIdsByRoom.get(roomId);
    if (cachedId !== undefined && (cachedId === lease.instanceId || peers.isRunning(cachedId))) {
      return cachedId;
    }
    const instanceId = await claimRoom(db, roomId, lease.instanceId);
    if (instanceId === undefined) {
      // The room does not exist, which the command reports in its own way.
      return lease.instanceId;
    }
    this.#instanceIdsByRoom.set(roomId, instanceId);
    return instanceId;
  }

  #runLocally(name: keyof RoomCommands, args: unknown[]): unknown {
    if (!this.#commands) {
      throw new Error(`Command ${name} was run before setCommands`);
    }
    this.options.lease.requireValidity();
    return (this.#commands[name] as (...args: unknown[]) => unknown)(...args);
  }

  async #sendRequest(instanceId: number, request: CommandRequest): Promise<unknown> {
    const { nats, logger } = this.options;
    const response = await nats
      ?.request<CommandResponse>(`instance.${instanceId}`, request)
      .catch((error: unknown) => {
        logger.warn({ err: error, instanceId, command: request.name }, 'A command got no reply');
      });
    if (!response) {
      throw createUnavailableError(instanceId);
    }
    if (response.error) {
      throw new ApiError(response.error.code, response.error.message);
    }
    return response.result;
  }

  #subscribeToRequests(): void {
    const { nats, lease } = this.options;
    this.#unsubscribe?.();
    this.#unsubscribe = nats?.subscribe<CommandRequest>(
      `instance.${lease.instanceId}`,
      (request, sendReply) => {
        const servedRequest = this.#serveRequest(request).then(response => {
          sendReply(response);
          this.#servedRequests.delete(servedRequest);
        });
        this.#servedRequests.add(servedRequest);
      },
    );
  }

  async #serveRequest({ senderId, name, args }: CommandRequest): Promise<CommandResponse> {
    try {
      if (this.options.peers.isRemoved(senderId)) {
        throw createUnavailableError(senderId);
      }
      return { result: await this.#runLocally(name, args) };
    } catch (error) {
      return { error: reportError(this.options.logger, error).toJSON() };
    }
  }
}
