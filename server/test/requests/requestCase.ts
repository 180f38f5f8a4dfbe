import type { ActorName, RoomFixture, RoomRow } from '../permissions/permissionRow.js';
import type { TestSocket } from '../TestSocket.js';
import type { SeededRoom } from './seedRooms.js';

export interface CaseFixture extends RoomFixture, SeededRoom {
  /** Returns the actor's open socket, on which the event of the case is sent. */
  getSocket: () => Promise<TestSocket>;
}

/** A request that succeeds. `room` defaults to the seeded podium, which is the largest room. */
export interface RequestCase extends Pick<RoomRow, 'name' | 'variant' | 'room' | 'input'> {
  /** Defaults to the host. */
  actorName?: Exclude<ActorName, 'waiting' | 'removed' | 'banned'>;
  /** For a request that one user cannot repeat, such as signing out or joining. */
  needsNewActor?: boolean;
  /** Runs before each request, and returns more `input`. */
  prepare?: (fixture: CaseFixture) => Promise<object | void> | object;
}

export function getCaseTitle({ name, variant }: RequestCase): string {
  return variant ? `${name} ${variant}` : name;
}
