import { EventEmitter } from 'node:events';

import type { Logger } from 'pino';

import type { DomainEvents } from '../context.js';
import type { ClusterBus } from './ClusterBus.js';
import type { RoomRouter } from './RoomRouter.js';

/** Where the listeners of each event run. A `room` event's first argument is the room id. */
const TARGET_INSTANCES: Record<keyof DomainEvents, 'local' | 'room' | 'all'> = {
  userConnected: 'all',
  // The hub of each instance emits it, wherever the socket was.
  userDisconnected: 'local',
  sessionEnded: 'local',
  userChanged: 'all',
  membershipChanged: 'room',
  roomChanged: 'room',
  // The room's placement is deleted with it.
  roomDeleted: 'all',
};

/** Delivers each domain event to the instances whose in-memory state it concerns. */
export class DomainEventBus {
  readonly #emitter = new EventEmitter();

  constructor(
    private readonly cluster: ClusterBus,
    private readonly roomRouter: RoomRouter,
    private readonly logger: Logger,
  ) {
    cluster.on('domainEvent', (name, args) => this.emitLocally(name, args));
  }

  on<Name extends keyof DomainEvents>(
    name: Name,
    listener: (...args: DomainEvents[Name]) => void,
  ): void {
    this.#emitter.on(name, listener as (...args: unknown[]) => void);
  }

  emit<Name extends keyof DomainEvents>(name: Name, ...args: DomainEvents[Name]): void {
    const target = this.cluster.usesNats ? TARGET_INSTANCES[name] : 'local';
    if (target === 'local') {
      this.emitLocally(name, args);
    } else if (target === 'all') {
      this.cluster.publish('domainEvent', name, args);
    } else {
      this.roomRouter
        .runCommand('emitDomainEvent', args[0], name, args)
        .catch((error: unknown) =>
          this.logger.warn({ err: error, event: name }, 'A domain event was not delivered'),
        );
    }
  }

  emitLocally(name: keyof DomainEvents, args: unknown[]): void {
    this.#emitter.emit(name, ...args);
  }
}
