import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { MembershipRow } from '../../db/tables/rooms.js';
import { revokeInvitesOfCreator } from '../../repositories/invites.js';
import { deleteMeetPinsOfCreator, type MeetPinKey } from '../../repositories/meetPins.js';

/**
 * For a removal, a ban and an account deletion. Pass the result to `publishMeetPinRemovals` after the
 * commit.
 */
export async function revokeInvitesAndMeetPins(
  transaction: Database,
  { roomId, userId }: MembershipRow,
): Promise<MeetPinKey[]> {
  await revokeInvitesOfCreator(transaction, roomId, userId);
  return deleteMeetPinsOfCreator(transaction, roomId, userId);
}

export function publishMeetPinRemovals({ hub }: ServerContext, pins: MeetPinKey[]): void {
  pins.forEach(pin => hub.sendToRoom(pin.roomId, { type: 'pin.removed', ...pin }));
}
