import type { ErrorCode } from '../../src/errors.js';
import type { ServerEvent } from '../../src/schemas/events.js';
import type { NewRoom } from '../../src/schemas/rooms.js';
import type { TestServer } from '../startTestServer.js';
import type { TestUser } from '../TestUser.js';

export const OWNER = ['host'] as const;
export const MODERATORS = [...OWNER, 'cohost'] as const;
export const STAGE_ROLES = [...MODERATORS, 'presenter'] as const;
export const NON_LISTENERS = [...STAGE_ROLES, 'member'] as const;
export const ALL_ROLES = [...NON_LISTENERS, 'listener'] as const;
export const NON_MEMBERS = ['removed', 'banned', 'neverJoined'] as const;
export const ALL_ACTORS = [...ALL_ROLES, 'waiting', ...NON_MEMBERS] as const;

export type ActorName = (typeof ALL_ACTORS)[number];

/** A room that exists for one attempt. */
export interface RoomFixture {
  server: TestServer;
  roomId: string;
  host: TestUser;
  /** An active member who is never the actor. */
  otherMember: TestUser;
  /** The user who makes the attempt. Is an active member until `prepare` has returned. */
  actor: TestUser;
}

export interface RoomRow {
  /** An `operationId`, or the `type` of a client event. */
  name: string;
  /** Distinguishes the rows of one name. */
  variant?: string;
  /** Defaults to a hidden walkie room. Every user has the premium tier. */
  room?: Partial<Omit<NewRoom, 'password'>>;
  allowed: readonly ActorName[];
  /** Path parameters other than `roomId`, and the fields of the query, body or event. */
  input?: object;
  /** Creates what the attempt acts on, and returns more `input`. */
  prepare?: (fixture: RoomFixture) => Promise<object> | object;
  /** Defaults to `room_not_found` for non-members and `forbidden` for the others. */
  denialCode?: ErrorCode;
  /** An event that the server sends instead of a `forbidden` error. */
  denialEvent?: ServerEvent['type'];
  /** The error that an allowed actor gets, where success needs more than `prepare` sets up. */
  allowedCode?: ErrorCode;
}

/** An operation or event that concerns no single room. */
interface UnscopedRow {
  name: string;
  scope: 'public' | 'account';
}

export type PermissionRow = RoomRow | UnscopedRow;
