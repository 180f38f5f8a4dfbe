import type { WebSocket } from 'ws';

import type { ClusterBus } from '../cluster/ClusterBus.js';
import type { DomainEventBus } from '../cluster/DomainEventBus.js';
import type { CloseReason } from '../schemas/connection.js';
import type { ServerEvent } from '../schemas/events.js';
import { FrameWriter, type Recipient } from './FrameWriter.js';

const POLICY_VIOLATION_CLOSE_CODE = 1008;

interface Connection extends Recipient {
  openedAtMs: number;
  /** `false` marks a room that the user left, which an older query result must not restore. */
  subscriptions: Map<string, boolean>;
}

function serializeEvent(event: ServerEvent): Buffer {
  return Buffer.from(JSON.stringify(event));
}

export function closeSocket(socket: WebSocket, reason: CloseReason): void {
  socket.send(serializeEvent({ type: 'connection.closing', reason }), { binary: false });
  socket.close(POLICY_VIOLATION_CLOSE_CODE, reason);
}

/** Keeps one connection per user across all instances, and fans events out to users and rooms. */
export class RealtimeHub {
  readonly #connections = new Map<string, Connection>();
  readonly #userIdsByRoom = new Map<string, Set<string>>();
  readonly #frameWriter = new FrameWriter();
  /** Covers every instance, so that a late message about an old connection spares a newer one. */
  readonly #openedAtMsByUser = new Map<string, number>();

  constructor(
    private readonly cluster: ClusterBus,
    domainEvents: DomainEventBus,
  ) {
    cluster.on('usersEvent', (userIds, event) => this.#sendLocally(userIds, event));
    cluster.on('roomEvent', (roomId, event, excludedUserIds = []) => {
      const userIds = [...(this.#userIdsByRoom.get(roomId) ?? [])];
      this.#sendLocally(
        userIds.filter(userId => !excludedUserIds.includes(userId)),
        event,
      );
    });
    cluster.on('subscriptionChanged', (...change) => this.#applySubscription(...change));
    cluster.on('roomRemoved', roomId => this.#userIdsByRoom.delete(roomId));
    cluster.on('connectionRevoked', (...revocation) => this.#closeOlderConnection(...revocation));
    cluster.on('connectionOpened', (userId, openedAtMs) => {
      if (openedAtMs >= this.#getOpenedAtMs(userId)) {
        this.#openedAtMsByUser.set(userId, openedAtMs);
        this.#closeOlderConnection(userId, openedAtMs, 'connection_replaced');
        domainEvents.emit('userDisconnected', userId);
      }
    });
    cluster.on('connectionClosed', (userId, openedAtMs) => {
      if (openedAtMs >= this.#getOpenedAtMs(userId)) {
        this.#openedAtMsByUser.delete(userId);
        domainEvents.emit('userDisconnected', userId);
      }
    });
  }

  get connectionCount(): number {
    return this.#connections.size;
  }

  /** Replaces the user's previous connection. */
  addConnection(userId: string, recipient: Recipient): void {
    const openedAtMs = this.#getNextTimeMs(userId);
    this.cluster.publish('connectionOpened', userId, openedAtMs);
    this.#connections.set(userId, { ...recipient, openedAtMs, subscriptions: new Map() });
  }

  /** Does nothing if `socket` has been replaced. */
  removeConnection(userId: string, socket: WebSocket): void {
    const connection = this.#connections.get(userId);
    if (connection?.socket !== socket) {
      return;
    }
    for (const roomId of connection.subscriptions.keys()) {
      this.#applySubscription(userId, roomId, false);
    }
    this.#connections.delete(userId);
    this.cluster.publish('connectionClosed', userId, connection.openedAtMs);
  }

  closeConnection(userId: string, reason: CloseReason): void {
    this.cluster.publish('connectionRevoked', userId, this.#getNextTimeMs(userId), reason);
  }

  /** Returns the user's socket if it is on this instance. */
  getSocket(userId: string): WebSocket | undefined {
    return this.#connections.get(userId)?.socket;
  }

  /** Skips the rooms whose membership changed after `roomIds` was queried. */
  addInitialSubscriptions(userId: string, roomIds: string[]): void {
    const subscriptions = this.#connections.get(userId)?.subscriptions;
    for (const roomId of roomIds.filter(id => !subscriptions?.has(id))) {
      this.#applySubscription(userId, roomId, true);
    }
  }

  setSubscription(userId: string, roomId: string, isSubscribed: boolean): void {
    this.cluster.publish('subscriptionChanged', userId, roomId, isSubscribed);
  }

  removeRoom(roomId: string): void {
    this.cluster.publish('roomRemoved', roomId);
  }

  sendToUser(userId: string, event: ServerEvent): void {
    this.sendToUsers([userId], event);
  }

  sendToUsers(userIds: Iterable<string>, event: ServerEvent): void {
    const absentUserIds = this.#sendLocally(userIds, event);
    if (absentUserIds.length > 0) {
      this.cluster.publishToPeers('usersEvent', absentUserIds, event);
    }
  }

  /** Sends to the room's connected active members. */
  sendToRoom(roomId: string, event: ServerEvent, excludedUserIds: string[] = []): void {
    this.cluster.publish('roomEvent', roomId, event, excludedUserIds);
  }

  /** Returns the users who have no connection on this instance. */
  #sendLocally(userIds: Iterable<string>, event: ServerEvent): string[] {
    const recipients: Recipient[] = [];
    const absentUserIds: string[] = [];
    for (const userId of userIds) {
      const connection = this.#connections.get(userId);
      if (connection) {
        recipients.push(connection);
      } else {
        absentUserIds.push(userId);
      }
    }
    this.#frameWriter.sendFrame(recipients, serializeEvent(event));
    return absentUserIds;
  }

  #applySubscription(userId: string, roomId: string, isSubscribed: boolean): void {
    const connection = this.#connections.get(userId);
    if (!connection) {
      return;
    }
    connection.subscriptions.set(roomId, isSubscribed);
    const userIds = this.#userIdsByRoom.get(roomId) ?? new Set();
    if (isSubscribed) {
      this.#userIdsByRoom.set(roomId, userIds.add(userId));
    } else if (userIds.delete(userId) && userIds.size === 0) {
      this.#userIdsByRoom.delete(roomId);
    }
  }

  #closeOlderConnection(userId: string, timeMs: number, reason: CloseReason): void {
    const connection = this.#connections.get(userId);
    if (connection && connection.openedAtMs < timeMs) {
      closeSocket(connection.socket, reason);
      this.removeConnection(userId, connection.socket);
    }
  }

  #getOpenedAtMs(userId: string): number {
    return this.#openedAtMsByUser.get(userId) ?? 0;
  }

  /** Later than the user's known connection, even if its instance's clock is ahead. */
  #getNextTimeMs(userId: string): number {
    return Math.max(Date.now(), this.#getOpenedAtMs(userId) + 1);
  }
}
