import type { WebSocket } from 'ws';

import type { ClusterBus } from '../cluster/ClusterBus.js';
import type { DomainEventBus } from '../cluster/DomainEventBus.js';
import type { CloseReason } from '../schemas/connection.js';
import type { ServerEvent } from '../schemas/events.js';
import { FrameWriter, type Recipient } from './FrameWriter.js';

const POLICY_VIOLATION_CLOSE_CODE = 1008;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;
/** An event for more users is published once, to every instance, since most have one of them. */
const MAX_USER_SUBJECT_COUNT = 20;
const DEFERRABLE_EVENT_TYPES = new Set<ServerEvent['type']>(['chat.message', 'chat.ack']);

interface Connection extends Recipient {
  openedAtMs: number;
  roomIds: Set<string>;
  /** Counts membership changes, so that a query result that is older than one is not applied. */
  changeCount: number;
}

function serializeEvent(event: ServerEvent): Buffer {
  return Buffer.from(JSON.stringify(event));
}

export function closeSocket(socket: WebSocket, reason: CloseReason): void {
  socket.send(serializeEvent({ type: 'connection.closing', reason }), { binary: false });
  socket.close(POLICY_VIOLATION_CLOSE_CODE, reason);
}

/** The time is an event, because a phone's WebSocket cannot read the headers of an HTTP response. */
export function deferSocket(socket: WebSocket, retryAfterMs: number): void {
  socket.send(serializeEvent({ type: 'connection.deferred', retryAfterMs }), { binary: false });
  socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
}

/**
 * Keeps one connection per user across all instances, and fans events out to users and rooms. It
 * subscribes to the subjects of its own connections' users and rooms only.
 */
export class RealtimeHub {
  readonly #connections = new Map<string, Connection>();
  readonly #userIdsByRoom = new Map<string, Set<string>>();
  readonly #frameWriter = new FrameWriter();
  /** Covers every instance, so that a late message about an old connection spares a newer one. */
  readonly #openedAtMsByUser = new Map<string, number>();
  #revocationCount = 0;

  constructor(
    private readonly cluster: ClusterBus,
    domainEvents: DomainEventBus,
  ) {
    cluster.on('usersEvent', (userIds, event) => this.#sendLocally(userIds, event));
    cluster.on('roomEvent', (...delivery) => this.#sendToRoomLocally(...delivery));
    cluster.on('subscriptionChanged', (...change) => this.#applySubscription(...change));
    cluster.on('roomRemoved', roomId => {
      this.#userIdsByRoom
        .get(roomId)
        ?.forEach(userId => this.#applySubscription(userId, roomId, false));
    });
    cluster.on('connectionRevoked', (...revocation) => {
      this.#revocationCount += 1;
      this.#closeOlderConnection(...revocation);
    });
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

  /** Counts the ended sessions, so that a query result that is older than one is not trusted. */
  get revocationCount(): number {
    return this.#revocationCount;
  }

  /** Replaces the user's previous connection. */
  addConnection(userId: string, recipient: Recipient): void {
    const openedAtMs = this.#getNextTimeMs(userId);
    this.cluster.publish('connectionOpened', userId, openedAtMs);
    this.#connections.set(userId, { ...recipient, openedAtMs, roomIds: new Set(), changeCount: 0 });
    this.cluster.subscribe(`user.${userId}`);
  }

  /** Does nothing if `socket` has been replaced. */
  removeConnection(userId: string, socket: WebSocket): void {
    const connection = this.#connections.get(userId);
    if (connection?.socket !== socket) {
      return;
    }
    for (const roomId of connection.roomIds) {
      this.#applySubscription(userId, roomId, false);
    }
    this.#connections.delete(userId);
    this.cluster.unsubscribe(`user.${userId}`);
    this.cluster.publish('connectionClosed', userId, connection.openedAtMs);
  }

  closeConnection(userId: string, reason: CloseReason): void {
    this.cluster.publish('connectionRevoked', userId, this.#getNextTimeMs(userId), reason);
  }

  /** Returns the user's socket if it is on this instance. */
  getSocket(userId: string): WebSocket | undefined {
    return this.#connections.get(userId)?.socket;
  }

  /** Returns the users whose socket is on this instance. */
  listUserIds(): string[] {
    return [...this.#connections.keys()];
  }

  /** Returns the rooms that `socket` is subscribed to, or `undefined` if it has closed. */
  listRoomIds(userId: string, socket: WebSocket): string[] | undefined {
    const connection = this.#connections.get(userId);
    return connection?.socket === socket ? [...connection.roomIds] : undefined;
  }

  /** Replaces the subscriptions of `socket`, unless it has closed. */
  async loadSubscriptions(
    userId: string,
    socket: WebSocket,
    queryRoomIds: () => Promise<string[]>,
  ): Promise<void> {
    const connection = this.#connections.get(userId);
    if (connection?.socket !== socket) {
      return;
    }
    // A change that the query misses must arrive on the user's subject.
    await this.cluster.waitForSubscriptions();
    const { changeCount } = connection;
    const roomIds = new Set(await queryRoomIds());
    if (this.getSocket(userId) !== socket || connection.changeCount !== changeCount) {
      return this.loadSubscriptions(userId, socket, queryRoomIds);
    }
    for (const roomId of [...connection.roomIds, ...roomIds]) {
      this.#applySubscription(userId, roomId, roomIds.has(roomId));
    }
    await this.cluster.waitForSubscriptions();
  }

  setSubscription(userId: string, roomId: string, isSubscribed: boolean): void {
    const change = [userId, roomId, isSubscribed] as const;
    this.cluster.publishToSubject(`user.${userId}`, 'subscriptionChanged', ...change);
    this.#applySubscription(...change);
  }

  removeRoom(roomId: string): void {
    this.cluster.publish('roomRemoved', roomId);
  }

  sendToUser(userId: string, event: ServerEvent): void {
    this.sendToUsers([userId], event);
  }

  sendToUsers(userIds: Iterable<string>, event: ServerEvent): void {
    const absentUserIds = this.#sendLocally(userIds, event);
    if (absentUserIds.length > MAX_USER_SUBJECT_COUNT) {
      this.cluster.publishToPeers('usersEvent', absentUserIds, event);
    } else {
      for (const userId of absentUserIds) {
        this.cluster.publishToSubject(`user.${userId}`, 'usersEvent', [userId], event);
      }
    }
  }

  /** Sends to the room's connected active members. */
  sendToRoom(roomId: string, event: ServerEvent, excludedUserIds: string[] = []): void {
    this.cluster.publishToSubject(`room.${roomId}`, 'roomEvent', roomId, event, excludedUserIds);
    this.#sendToRoomLocally(roomId, event, excludedUserIds);
  }

  #sendToRoomLocally(roomId: string, event: ServerEvent, excludedUserIds: string[] = []): void {
    const userIds = [...(this.#userIdsByRoom.get(roomId) ?? [])];
    this.#sendLocally(
      userIds.filter(userId => !excludedUserIds.includes(userId)),
      event,
    );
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
    const frame = serializeEvent(event);
    if (DEFERRABLE_EVENT_TYPES.has(event.type)) {
      this.#frameWriter.deferFrame(recipients, frame);
    } else {
      this.#frameWriter.sendFrame(recipients, frame);
    }
    return absentUserIds;
  }

  #applySubscription(userId: string, roomId: string, isSubscribed: boolean): void {
    const connection = this.#connections.get(userId);
    if (!connection) {
      return;
    }
    connection.changeCount += 1;
    const userIds = this.#userIdsByRoom.get(roomId) ?? new Set();
    if (isSubscribed) {
      connection.roomIds.add(roomId);
      this.#userIdsByRoom.set(roomId, userIds.add(userId));
      this.cluster.subscribe(`room.${roomId}`);
      return;
    }
    connection.roomIds.delete(roomId);
    if (userIds.delete(userId) && userIds.size === 0) {
      this.#userIdsByRoom.delete(roomId);
      this.cluster.unsubscribe(`room.${roomId}`);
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
