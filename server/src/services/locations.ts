import { clamp, subDays, subSeconds } from 'date-fns';

import type { ServerContext } from '../context.js';
import type { LocationContent, LocationRow } from '../db/tables/map.js';
import { snapToCell } from '../lib/snapToCell.js';
import * as locationRepository from '../repositories/locations.js';
import { updateMembership } from '../repositories/memberships.js';
import { findRoom, findRoomAccess } from '../repositories/rooms.js';
import type { LocationMode, LocationUpdate, MemberLocation } from '../schemas/map.js';
import type { Membership } from '../schemas/members.js';
import { requireRoomEncryption } from './encryption/currentKey.js';
import { listMapRoles, listMapViewerIds } from './mapViewers.js';
import { toMembership } from './members.js';
import { hasPermission, requirePermission } from './permissions.js';

const UPDATE_INTERVAL_SEC = 15;

function toMemberLocation(row: LocationRow): MemberLocation {
  const { roomId, userId, content, mode } = row;
  return { roomId, userId, ...content, mode, updatedAt: row.updatedAt.toISOString() };
}

function toLocationContent(update: LocationUpdate, mode: LocationMode): LocationContent {
  if (update.type === 'loc.updateEncrypted') {
    return { envelope: update.envelope };
  }
  const { lat, lng, accuracyM } = update;
  return mode === 'exact' ? { lat, lng, accuracyM } : snapToCell({ lat, lng });
}

async function findOwnerAccess({ db }: ServerContext, roomId: string) {
  const room = await findRoom(db, roomId);
  return room && findRoomAccess(db, room.ownerId, roomId);
}

async function publishRemoval(context: ServerContext, roomId: string, userId: string) {
  const ownerAccess = await findOwnerAccess(context, roomId);
  if (ownerAccess) {
    const viewerIds = await listMapViewerIds(context.db, ownerAccess);
    context.hub.sendToUsers(viewerIds, { type: 'loc.removed', roomId, userId });
  }
}

export async function listLocations(
  { db }: ServerContext,
  viewerId: string,
  roomId: string,
): Promise<MemberLocation[]> {
  const access = await requirePermission(db, viewerId, roomId, 'useMap');
  const rows = await locationRepository.listLocations(db, roomId, listMapRoles(access));
  return rows.map(toMemberLocation);
}

/** A change of mode deletes the stored position, which may be more exact than the new mode. */
export async function setLocationMode(
  context: ServerContext,
  userId: string,
  roomId: string,
  locationMode: LocationMode,
): Promise<Membership> {
  const { membership, isRemoved } = await context.db.transaction(async transaction => {
    await locationRepository.lockLocationMode(transaction, roomId, userId);
    const access = await requirePermission(transaction, userId, roomId, 'useMap');
    return {
      membership: await updateMembership(transaction, roomId, userId, { locationMode }),
      isRemoved:
        access.membership.locationMode !== locationMode &&
        (await locationRepository.deleteLocation(transaction, roomId, userId)),
    };
  });
  if (isRemoved) {
    await publishRemoval(context, roomId, userId);
  }
  return toMembership(membership);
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
    const mode = access.membership.locationMode;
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
    return row && { row, viewerIds: await listMapViewerIds(transaction, access) };
  });

  // No query runs between the commit and the event, so a later removal cannot overtake it.
  if (result) {
    const location = toMemberLocation(result.row);
    hub.sendToUsers(result.viewerIds, { type: 'loc.updated', roomId, location });
  }
}

/** Ends the sharing of a user who may no longer use the room's map. */
async function revokeMemberSharing(context: ServerContext, roomId: string, userId: string) {
  const { db } = context;
  const access = await findRoomAccess(db, userId, roomId);
  if (access && hasPermission(access, 'useMap')) {
    return;
  }
  if (access && access.membership.locationMode !== 'off') {
    await updateMembership(db, roomId, userId, { locationMode: 'off' });
  }
  // Deleting a membership has already deleted its position.
  if (!access || (await locationRepository.deleteLocation(db, roomId, userId))) {
    await publishRemoval(context, roomId, userId);
  }
}

/** A change of the room's mode can take the map from many members at once. */
async function revokeRoomSharing(context: ServerContext, roomId: string) {
  const memberships = await locationRepository.listMembershipsWithLocation(context.db, roomId);
  const ownerAccess = memberships.length > 0 && (await findOwnerAccess(context, roomId));
  for (const membership of memberships) {
    if (ownerAccess && !hasPermission({ ...ownerAccess, membership }, 'useMap')) {
      await revokeMemberSharing(context, roomId, membership.userId);
    }
  }
}

export function startLocationRevocation(context: ServerContext): void {
  const logError = (error: unknown) =>
    context.logger.error({ err: error }, 'Revoking location sharing failed');
  context.domainEvents.on('membershipChanged', (roomId, userId) => {
    revokeMemberSharing(context, roomId, userId).catch(logError);
  });
  context.domainEvents.on('roomChanged', roomId => {
    revokeRoomSharing(context, roomId).catch(logError);
  });
}
