import { clamp, subDays, subSeconds } from 'date-fns';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { LocationContent } from '../../db/tables/map.js';
import { snapToCell } from '../../lib/snapToCell.js';
import { createItemVersion } from '../../repositories/itemVersions.js';
import * as locationRepository from '../../repositories/locations.js';
import { findRoomAccess, type RoomAccess } from '../../repositories/rooms.js';
import type { LocationMode, LocationUpdate, MemberLocation } from '../../schemas/map.js';
import { hasPermission, requirePermission } from '../access/permissions.js';
import { requireRoomEncryption } from '../encryption/currentKey.js';
import { getLocationMode } from './locationSharing.js';
import { listMapRoles, listPositionViewerIds } from './mapViewers.js';

const UPDATE_INTERVAL_SEC = 15;

function toMemberLocation(row: locationRepository.SharedLocationRow): MemberLocation {
  const { roomId, userId, content, mode } = row;
  const expiresAt = row.expiresAt?.toISOString() ?? null;
  return { roomId, userId, ...content, mode, updatedAt: row.updatedAt.toISOString(), expiresAt };
}

function toLocationContent(update: LocationUpdate, mode: LocationMode): LocationContent {
  if (update.type === 'loc.updateEncrypted') {
    return { envelope: update.envelope };
  }
  const { lat, lng, accuracyM } = update;
  return mode === 'exact' ? { lat, lng, accuracyM } : snapToCell({ lat, lng });
}

async function listVisibleLocations(db: Database, access: RoomAccess, now: Date) {
  const { roomId, userId: viewerId } = access.membership;
  const roles = listMapRoles(access);
  const rows = await locationRepository.listLocations(db, { roomId, roles, viewerId, now });
  return rows.map(toMemberLocation);
}

export async function listLocations(
  { db, clock }: ServerContext,
  viewerId: string,
  roomId: string,
): Promise<MemberLocation[]> {
  const access = await requirePermission(db, viewerId, roomId, 'useMap');
  return listVisibleLocations(db, access, clock.now());
}

export async function updateLocation(
  { db, hub, clock }: ServerContext,
  userId: string,
  update: LocationUpdate,
): Promise<void> {
  const { roomId, measuredAt } = update;
  const now = clock.now();
  // A phone with a wrong clock must not store a position that looks fresh for ever.
  const updatedAt = clamp(measuredAt ?? now, { start: subDays(now, 1), end: now });

  const result = await db.transaction(async transaction => {
    await locationRepository.lockLocationMode(transaction, roomId, userId);
    const access = await requirePermission(transaction, userId, roomId, 'useMap');
    await requireRoomEncryption(transaction, access.room, update);
    const mode = getLocationMode(access.membership, now);
    // An envelope cannot be snapped, and one that was sealed under an earlier mode may be exact.
    if (mode === 'off' || (update.type === 'loc.updateEncrypted' && update.mode !== mode)) {
      return undefined;
    }
    const content = toLocationContent(update, mode);
    const row = await locationRepository.upsertLocation(
      transaction,
      { roomId, userId, content, mode, updatedAt, receivedAt: now },
      subSeconds(now, UPDATE_INTERVAL_SEC),
    );
    if (!row) {
      return undefined;
    }
    const viewerIds = await listPositionViewerIds(transaction, access, userId);
    return {
      location: toMemberLocation({ ...row, expiresAt: access.membership.locationExpiresAt }),
      viewerIds,
      version: await createItemVersion(transaction),
    };
  });

  if (result) {
    const { location, viewerIds, version } = result;
    hub.sendToUsers(viewerIds, { type: 'loc.updated', roomId, location, version });
  }
}

/** Shows or removes the positions of `userId` on the maps of `viewerId`, after a block has changed. */
export async function republishLocations(
  { db, hub, clock }: ServerContext,
  userId: string,
  viewerId: string,
): Promise<void> {
  for (const { roomId } of await locationRepository.listSharesInCommonRooms(db, userId, viewerId)) {
    const { visibleLocations, version } = await db.transaction(async transaction => {
      // Waits for an update that listed its viewers before the change.
      await locationRepository.lockLocationMode(transaction, roomId, userId);
      const access = await findRoomAccess(transaction, viewerId, roomId);
      return {
        version: await createItemVersion(transaction),
        visibleLocations:
          access && hasPermission(access, 'useMap')
            ? await listVisibleLocations(transaction, access, clock.now())
            : undefined,
      };
    });
    const location = visibleLocations?.find(candidate => candidate.userId === userId);
    if (location) {
      hub.sendToUser(viewerId, { type: 'loc.updated', roomId, location, version });
    } else if (visibleLocations) {
      hub.sendToUser(viewerId, { type: 'loc.removed', roomId, userId, version });
    }
  }
}
