import type { RoomRow } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import { containsProfanity } from '../../lib/containsProfanity.js';
import type { RoomUpdate } from '../../schemas/rooms.js';

/** The name is the only text of users that Discover shows. */
export function assertPublicName(name: string): void {
  if (containsProfanity(name)) {
    throw new ApiError('name_not_allowed', 'name has a word that a public room cannot have');
  }
}

/** A room that is already public keeps its name, even one that the filter would refuse. */
export function assertListingAllowed(
  room: RoomRow,
  { hidden = room.hidden, name = room.name }: RoomUpdate,
): void {
  if (hidden) {
    return;
  }
  if (room.isHiddenByOperator) {
    throw new ApiError('hidden_by_operator', `The operator has hidden room ${room.id}`);
  }
  if (room.hidden || name !== room.name) {
    assertPublicName(name);
  }
}
