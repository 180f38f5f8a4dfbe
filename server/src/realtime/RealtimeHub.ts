import type { WebSocket } from 'ws';

import type { CloseReason } from '../schemas/connection.js';
import type { ServerEvent } from '../schemas/events.js';
import { FrameWriter, type Recipient } from './FrameWriter.js';

const POLICY_VIOLATION_CLOSE_CODE = 1008;

interface Connection extends Recipient {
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

/** Holds one connection per user and fans events out to users and rooms. */
export class RealtimeHub {
  readonly #connections = new Map<string, Connection>();
  readonly #userIdsByRoom = new Map<string, Set<string>>();
  readonly #frameWriter = new FrameWriter();

  addConnection(userId: string, recipient: Recipient): void {
    this.removeConnection(userId);
    this.#connections.set(userId, { ...recipient, subscriptions: new Map() });
  }

  removeConnection(userId: string): void {
    for (const roomId of this.#connections.get(userId)?.subscriptions.keys() ?? []) {
      this.setSubscription(userId, roomId, false);
    }
    this.#connections.delete(userId);
  }

  closeConnection(userId: string, reason: CloseReason): void {
    const socket = this.getSocket(userId);
    if (socket) {
      closeSocket(socket, reason);
    }
  }

  getSocket(userId: string): WebSocket | undefined {
    return this.#connections.get(userId)?.socket;
  }

  isConnected(userId: string): boolean {
    return this.#connections.has(userId);
  }

  /** Skips the rooms whose membership changed after `roomIds` was queried. */
  addInitialSubscriptions(userId: string, roomIds: string[]): void {
    const subscriptions = this.#connections.get(userId)?.subscriptions;
    for (const roomId of roomIds.filter(id => !subscriptions?.has(id))) {
      this.setSubscription(userId, roomId, true);
    }
  }

  setSubscription(userId: string, roomId: string, isSubscribed: boolean): void {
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

  removeRoom(roomId: string): void {
    this.#userIdsByRoom.delete(roomId);
  }

  sendToUser(userId: string, event: ServerEvent): void {
    this.sendToUsers([userId], event);
  }

  sendToUsers(userIds: Iterable<string>, event: ServerEvent): void {
    const connections = [...userIds].flatMap(userId => this.#connections.get(userId) ?? []);
    this.#frameWriter.sendFrame(connections, serializeEvent(event));
  }

  /** Sends to the room's connected active members. */
  sendToRoom(roomId: string, event: ServerEvent): void {
    this.sendToUsers(this.#userIdsByRoom.get(roomId) ?? [], event);
  }
}
