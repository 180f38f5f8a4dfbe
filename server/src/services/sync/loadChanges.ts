import type { ServerContext } from '../../context.js';
import { hashContent } from '../../lib/hash.js';
import { listBlockedProfiles } from '../../repositories/blocks.js';
import { listVisibleEmergencies } from '../../repositories/emergencies.js';
import { findSyncSummary } from '../../repositories/syncSummaries.js';
import type { Room } from '../../schemas/rooms.js';
import type { SyncChanges, SyncCursors } from '../../schemas/sync.js';
import { syncProfiles } from '../accounts/profileChanges.js';
import { requireUser, toUser } from '../accounts/users.js';
import { syncChats } from '../chat/resume.js';
import { syncRoomKeys } from '../encryption/roomKeys.js';
import { listReceivedInvites } from '../joining/addressedInvites.js';
import { syncNotifications } from '../notifications/userNotifications.js';
import { loadRooms } from '../rooms/rooms.js';

/** A limit of its own, so that an unsteady connection cannot use up that of other requests. */
export const SYNC_RATE_LIMIT = { name: 'synchronizations', maxCount: 300, windowSec: 60 };

/** For a part that is sent whole. Returns `undefined` if it was not requested or has not changed. */
async function loadIfChanged<Value>(
  knownHash: string | undefined,
  loadValue: () => Promise<Value> | Value,
): Promise<Value | undefined> {
  if (knownHash === undefined) {
    return undefined;
  }
  const value = await loadValue();
  return hashContent(value) === knownHash ? undefined : value;
}

function diffRooms(rooms: Room[], knownHashes: Record<string, string>): SyncChanges['rooms'] {
  const roomIds = new Set(rooms.map(room => room.id));
  return {
    items: rooms.filter(room => hashContent(room) !== knownHashes[room.id]),
    removedIds: Object.keys(knownHashes).filter(roomId => !roomIds.has(roomId)),
  };
}

/**
 * Everything that a phone fetches on connecting. A feature adds its part here and in
 * `schemas/sync.ts`. The parts run in sequence, so that a phone takes one database connection.
 */
export async function loadChanges(
  context: ServerContext,
  userId: string,
  cursors: SyncCursors,
): Promise<SyncChanges> {
  const summary = requireUser(
    await findSyncSummary(context.db, {
      userId,
      profilesSince: new Date(cursors.profiles?.changedSince ?? 0),
      notificationsSince: new Date(cursors.notifications?.createdSince ?? 0),
    }),
  );
  const { user, hasBlocks, hasEmergencies, hasInvites, hasProfileChanges } = summary;
  const hasNotifications = summary.hasNewNotifications || summary.hasAlerts || hasInvites;
  const rooms = await loadRooms(context.db, userId);
  const visibleRooms = rooms.filter(room => room.permissions.includes('view'));
  const roomIds = visibleRooms.map(room => room.id);
  const encryptedRoomIds = visibleRooms.filter(room => room.encrypted).map(room => room.id);
  return {
    user: await loadIfChanged(cursors.user, () => toUser(user, context.clock.now())),
    blockedUsers: await loadIfChanged(cursors.blockedUsers, () =>
      hasBlocks ? listBlockedProfiles(context.db, userId) : [],
    ),
    invites: await loadIfChanged(cursors.invites, async () =>
      hasInvites ? (await listReceivedInvites(context, userId)).items : [],
    ),
    emergencies: await loadIfChanged(cursors.emergencies, () =>
      hasEmergencies ? listVisibleEmergencies(context.db, userId) : [],
    ),
    rooms: cursors.rooms && diffRooms(rooms, cursors.rooms),
    chats: cursors.chats && (await syncChats(context, userId, roomIds, cursors.chats)),
    profiles:
      cursors.profiles &&
      (await syncProfiles(context, roomIds, cursors.profiles, hasProfileChanges)),
    keys: cursors.keys && (await syncRoomKeys(context, userId, encryptedRoomIds, cursors.keys)),
    notifications:
      cursors.notifications &&
      (await syncNotifications(context, userId, cursors.notifications, hasNotifications)),
  };
}
