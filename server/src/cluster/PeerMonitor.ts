import { EventEmitter } from 'node:events';

import type { Database } from '../db/client.js';
import * as instanceRepository from '../repositories/instances.js';
import type { NatsClient } from './NatsClient.js';
import { LEASE_TIMEOUT_MS, PEER_TIMEOUT_MS, SESSION_TIMEOUT_MS } from './timeouts.js';

const HEARTBEAT_SUBJECT = 'heartbeat';

/** `stopped`: it shut down and has sent everything. `failed`: it gave up its lease. */
export type Departure = 'stopped' | 'failed';

interface Heartbeat {
  instanceId: number;
  /** A gap tells the receiver that messages can have been lost. */
  sequenceNumber: number;
  hasDatabase: boolean;
  /** Set in the last heartbeat, when the sender has closed its rooms. */
  departure?: Departure;
}

interface Peer extends Heartbeat {
  hasNats: boolean;
  discoveredAtMs: number;
  heartbeatAtMs: number;
  lockedAtMs: number;
}

interface PeerEvents {
  /** PostgreSQL no longer lists the instance, so its rooms are free. */
  peerRemoved: [instanceId: number];
  /** Repeats while a peer can commit changes but cannot announce them. */
  peerUnreachable: [];
  /** An event or a domain event can have been lost, so state must be read again. */
  messagesLost: [];
}

/** Follows the other instances by their NATS heartbeats and PostgreSQL locks, and removes dead ones. */
export class PeerMonitor extends EventEmitter<PeerEvents> {
  readonly #peers = new Map<number, Peer>();
  readonly #removedIds = new Set<number>();
  #sequenceNumber = 0;

  constructor(private readonly nats: NatsClient | undefined) {
    super();
    nats?.subscribe<Heartbeat>(HEARTBEAT_SUBJECT, heartbeat => this.#receiveHeartbeat(heartbeat));
    nats?.on('reconnected', () => this.reportMessageLoss());
  }

  get peerCount(): number {
    return this.#peers.size;
  }

  isRunning(instanceId: number): boolean {
    const peer = this.#peers.get(instanceId);
    return peer !== undefined && !peer.departure;
  }

  isRemoved(instanceId: number): boolean {
    return this.#removedIds.has(instanceId);
  }

  hasPeerWith(service: 'hasDatabase' | 'hasNats'): boolean {
    return this.#listRunningPeers().some(peer => peer[service]);
  }

  /** Returns the last time at which this instance was in contact with every peer. */
  getContactTimeMs(): number {
    return Math.min(performance.now(), ...this.#listRunningPeers().map(peer => peer.heartbeatAtMs));
  }

  sendHeartbeat(heartbeat: Omit<Heartbeat, 'sequenceNumber'>): void {
    this.nats?.publish(HEARTBEAT_SUBJECT, { ...heartbeat, sequenceNumber: ++this.#sequenceNumber });
  }

  /** Emits `messagesLost` here, and on each peer with the next heartbeat that reaches it. */
  reportMessageLoss(): void {
    this.#sequenceNumber += 1;
    this.emit('messagesLost');
  }

  /** A restart of PostgreSQL releases every lock, which a peer can take a session timeout to notice. */
  postponeRemovals(): void {
    for (const peer of this.#peers.values()) {
      peer.lockedAtMs = performance.now() + SESSION_TIMEOUT_MS;
    }
  }

  /** `rows` are the other instances, from a query that started at `queriedAtMs`. */
  async applyRows(
    db: Database,
    rows: instanceRepository.InstanceStatus[],
    queriedAtMs: number,
  ): Promise<void> {
    for (const peer of this.#peers.values()) {
      if (peer.discoveredAtMs < queriedAtMs && !rows.some(row => row.id === peer.instanceId)) {
        this.#removePeer(peer);
      }
    }
    for (const { id, isLocked, hasNats } of rows) {
      const peer = this.#getOrAddPeer(id);
      peer.hasNats = isLocked && hasNats;
      if (peer.departure) {
        await instanceRepository.deleteInstance(db, id);
        this.#removePeer(peer);
      } else if (isLocked) {
        peer.lockedAtMs = performance.now();
        if (queriedAtMs - peer.heartbeatAtMs > LEASE_TIMEOUT_MS) {
          this.emit('peerUnreachable');
        }
      } else if (
        queriedAtMs - Math.max(peer.lockedAtMs, peer.heartbeatAtMs) > PEER_TIMEOUT_MS &&
        (await instanceRepository.deleteUnlockedInstance(db, id))
      ) {
        this.#removePeer(peer);
      }
    }
  }

  #listRunningPeers(): Peer[] {
    return [...this.#peers.values()].filter(peer => !peer.departure);
  }

  #getOrAddPeer(instanceId: number): Peer {
    const nowMs = performance.now();
    const peer = this.#peers.get(instanceId) ?? {
      instanceId,
      sequenceNumber: 0,
      hasDatabase: false,
      hasNats: false,
      discoveredAtMs: nowMs,
      heartbeatAtMs: nowMs,
      lockedAtMs: nowMs,
    };
    this.#peers.set(instanceId, peer);
    return peer;
  }

  #receiveHeartbeat(heartbeat: Heartbeat): void {
    if (this.isRemoved(heartbeat.instanceId)) {
      return;
    }
    const peer = this.#getOrAddPeer(heartbeat.instanceId);
    const hasGap = heartbeat.sequenceNumber !== peer.sequenceNumber + 1;
    Object.assign(peer, heartbeat, { heartbeatAtMs: performance.now() });
    if (hasGap) {
      this.emit('messagesLost');
    }
  }

  #removePeer({ instanceId, departure }: Peer): void {
    this.#peers.delete(instanceId);
    this.#removedIds.add(instanceId);
    this.emit('peerRemoved', instanceId);
    if (departure !== 'stopped') {
      this.emit('messagesLost');
    }
  }
}
