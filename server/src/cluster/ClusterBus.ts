import { EventEmitter } from 'node:events';

import type { ClusterMessages } from './ClusterMessages.js';
import type { InstanceLease } from './InstanceLease.js';
import type { NatsClient } from './NatsClient.js';
import type { PeerMonitor } from './PeerMonitor.js';

export type Subject = 'all' | `room.${string}` | `user.${string}`;

type BusMessage = [senderId: number, name: string, args: unknown[]];

/** Carries messages between instances. Without NATS, it reaches this instance only. */
export class ClusterBus extends EventEmitter<ClusterMessages> {
  readonly #unsubscribeFunctions = new Map<Subject, () => void>();

  constructor(
    private readonly nats: NatsClient | undefined,
    private readonly lease: InstanceLease,
    private readonly peers: PeerMonitor,
  ) {
    super();
    this.subscribe('all');
  }

  get usesNats(): boolean {
    return this.nats !== undefined;
  }

  /** Emits the messages that peers publish to `subject`, except those of a removed instance. */
  subscribe(subject: Subject): void {
    if (this.nats && !this.#unsubscribeFunctions.has(subject)) {
      const unsubscribe = this.nats.subscribe<BusMessage>(subject, ([senderId, name, args]) => {
        if (!this.peers.isRemoved(senderId)) {
          this.#emitMessage(name, args);
        }
      });
      this.#unsubscribeFunctions.set(subject, unsubscribe);
    }
  }

  unsubscribe(subject: Subject): void {
    this.#unsubscribeFunctions.get(subject)?.();
    this.#unsubscribeFunctions.delete(subject);
  }

  async waitForSubscriptions(): Promise<void> {
    await this.nats?.flush();
  }

  /** Emits the message on every instance, and synchronously on this one. */
  publish<Name extends keyof ClusterMessages>(name: Name, ...args: ClusterMessages[Name]): void {
    this.publishToPeers(name, ...args);
    this.#emitMessage(name, args);
  }

  publishToPeers<Name extends keyof ClusterMessages>(
    name: Name,
    ...args: ClusterMessages[Name]
  ): void {
    this.publishToSubject('all', name, ...args);
  }

  /** Emits the message on the other instances that subscribe to `subject`. */
  publishToSubject<Name extends keyof ClusterMessages>(
    subject: Subject,
    name: Name,
    ...args: ClusterMessages[Name]
  ): void {
    this.nats?.publish(subject, [this.lease.instanceId, name, args] satisfies BusMessage);
  }

  #emitMessage(name: string, args: unknown[]): void {
    (this as EventEmitter).emit(name, ...args);
  }
}
