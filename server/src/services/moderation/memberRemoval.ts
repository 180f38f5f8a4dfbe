import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { MembershipRow } from '../../db/tables/rooms.js';
import { listInviteeIds } from '../../repositories/addressedInvites.js';
import { revokeInvitesOfCreator } from '../../repositories/invites.js';
import { deleteMeetPinsOfCreator, type MeetPinKey } from '../../repositories/meetPins.js';

export interface Revocation {
  inviteeIds: string[];
  pins: MeetPinKey[];
}

/**
 * For a removal, a ban and an account deletion. Pass the result to `publishRevocation` after the
 * commit.
 */
export async function revokeInvitesAndMeetPins(
  transaction: Database,
  { roomId, userId }: MembershipRow,
): Promise<Revocation> {
  const inviteeIds = await listInviteeIds(transaction, { roomId, creatorId: userId });
  await revokeInvitesOfCreator(transaction, roomId, userId);
  return { inviteeIds, pins: await deleteMeetPinsOfCreator(transaction, roomId, userId) };
}

export function publishRevocation({ hub }: ServerContext, { inviteeIds, pins }: Revocation): void {
  hub.sendToUsers(inviteeIds, { type: 'invites.changed' });
  pins.forEach(pin => hub.sendToRoom(pin.roomId, { type: 'pin.removed', ...pin }));
}
