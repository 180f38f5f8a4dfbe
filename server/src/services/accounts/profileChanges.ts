import { subSeconds } from 'date-fns/subSeconds';

import type { ServerContext } from '../../context.js';
import { listActiveRoomIds } from '../../repositories/memberships.js';
import { listRoomIdsOfAuthor } from '../../repositories/messages.js';
import { listChangedProfiles } from '../../repositories/profileChanges.js';
import type { ProfileCursor, SyncChanges } from '../../schemas/sync.js';
import type { Profile } from '../../schemas/users.js';
import { publishMemberListChange } from '../rooms/members.js';

/** Covers a change that commits after the query, and the clocks of other instances. */
const CURSOR_OVERLAP_SEC = 30;

export async function publishProfileChange(
  context: ServerContext,
  { id, displayName, avatarUrl }: Profile,
): Promise<void> {
  const { db, hub } = context;
  const activeRoomIds = await listActiveRoomIds(db, id);
  activeRoomIds.forEach(roomId => publishMemberListChange(context, roomId));
  for (const roomId of new Set([...activeRoomIds, ...(await listRoomIdsOfAuthor(db, id))])) {
    hub.sendToRoom(roomId, { type: 'profile.updated', profile: { id, displayName, avatarUrl } });
  }
}

/** A phone without a cursor has no messages yet, and so no outdated names. */
export async function syncProfiles(
  { db, clock }: ServerContext,
  roomIds: string[],
  { changedSince }: ProfileCursor,
  hasChanges: boolean,
): Promise<SyncChanges['profiles']> {
  return {
    nextChangedSince: subSeconds(clock.now(), CURSOR_OVERLAP_SEC).toISOString(),
    items:
      hasChanges && changedSince
        ? await listChangedProfiles(db, roomIds, new Date(changedSince))
        : [],
  };
}
