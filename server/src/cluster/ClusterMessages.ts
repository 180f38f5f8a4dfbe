import type { DomainEvents } from '../context.js';
import type { ErrorCode } from '../errors.js';
import type { CloseReason } from '../schemas/connection.js';
import type { RoomClientEvent, ServerEvent } from '../schemas/events.js';

/**
 * Work that needs a room's in-memory state, and so runs on the room's instance. The names travel
 * between instances, which run different releases during a rolling upgrade.
 */
export interface RoomCommands {
  handleClientEvent(roomId: string, userId: string, event: RoomClientEvent): Promise<void> | void;
  emitDomainEvent(roomId: string, name: keyof DomainEvents, args: unknown[]): void;
  applyBroadcastEnd(roomId: string): void;
  leaveAudio(roomId: string, userId: string): Promise<void>;
  findOpenTurnId(roomId: string): Promise<string | undefined>;
  listListenerIds(roomId: string): Promise<string[]>;
  pauseAudio(roomId: string, userId: string): Promise<void>;
  publishRoomState(roomId: string): void;
  watchVacancy(roomId: string): Promise<void>;
  /** These three reach the turns that the relay holds in memory for Replay. */
  listMemoryTurnIds(roomId: string): Promise<string[]>;
  /** Returns Base64. */
  readMemoryTurn(roomId: string, turnId: string): Promise<string | undefined>;
  discardReplayTurns(roomId: string, turnIds: string[]): void;
}

export interface CommandRequest {
  senderId: number;
  name: keyof RoomCommands;
  args: unknown[];
}

export interface CommandResponse {
  result?: unknown;
  error?: { code: ErrorCode; message: string };
}

/** What instances tell each other. The arguments travel as JSON. */
export interface ClusterMessages {
  usersEvent: [userIds: string[], event: ServerEvent];
  roomEvent: [roomId: string, event: ServerEvent, excludedUserIds?: string[]];
  subscriptionChanged: [userId: string, roomId: string, isSubscribed: boolean];
  roomRemoved: [roomId: string];

  airtimeChanged: [userId: string, todayMs: number, date: string, resetsAtMs: number];
  connectionOpened: [userId: string, openedAtMs: number];
  connectionClosed: [userId: string, openedAtMs: number];
  connectionRevoked: [userId: string, revokedAtMs: number, reason: CloseReason];
  audibleRoomChanged: [userId: string, roomId: string, keptRoomIds: string[]];
  floorRoomChanged: [userId: string, roomId: string];

  domainEvent: [name: keyof DomainEvents, args: unknown[]];
}
