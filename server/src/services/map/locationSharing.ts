import { addHours, min } from 'date-fns';

import type { ServerContext } from '../../context.js';
import type { MembershipRow } from '../../db/tables/rooms.js';
import { createItemVersion } from '../../repositories/itemVersions.js';
import * as locationRepository from '../../repositories/locations.js';
import { updateMembership } from '../../repositories/memberships.js';
import { findRoom, findRoomAccess } from '../../repositories/rooms.js';
import type { LocationMode, LocationModeUpdate } from '../../schemas/map.js';
import type { Membership } from '../../schemas/members.js';
import { hasPermission, requirePermission } from '../access/permissions.js';
import { toMembership } from '../rooms/members.js';
import { listPositionViewerIds } from './mapViewers.js';

type LocationSharing = Pick<MembershipRow, 'locationMode' | 'locationExpiresAt'>;

export const MAX_SHARING_HOURS = 8;
const NO_SHARING: LocationSharing = { locationMode: 'off', locationExpiresAt: null };

/** Returns `off` from the expiry on, also before `endExpiredSharing` has stored that. */
export function getLocationMode(
  { locationMode, locationExpiresAt }: LocationSharing,
  now: Date,
): LocationMode {
  return locationExpiresAt && locationExpiresAt <= now ? 'off' : locationMode;
}

function toLocationSharing({ mode, expiresAt }: LocationModeUpdate, now: Date): LocationSharing {
  const maxExpiry = addHours(now, MAX_SHARING_HOURS);
  const locationExpiresAt = expiresAt === null ? null : min([expiresAt ?? maxExpiry, maxExpiry]);
  const sharing = { locationMode: mode, locationExpiresAt };
  return getLocationMode(sharing, now) === 'off' ? NO_SHARING : sharing;
}

async function findOwnerAccess({ db }: ServerContext, roomId: string) {
  const room = await findRoom(db, roomId);
  return room && findRoomAccess(db, room.ownerId, roomId);
}

async function publishLocationRemoval(
  context: ServerContext,
  roomId: string,
  userId: string,
  version: number,
) {
  const ownerAccess = await findOwnerAccess(context, roomId);
  if (ownerAccess) {
    const viewerIds = await listPositionViewerIds(context.db, ownerAccess, userId);
    context.hub.sendToUsers(viewerIds, { type: 'loc.removed', roomId, userId, version });
  }
}

/** A change of mode deletes the stored position, which may be more exact than the new mode. */
export async function setLocationMode(
  context: ServerContext,
  userId: string,
  roomId: string,
  update: LocationModeUpdate,
): Promise<Membership> {
  const now = context.clock.now();
  const sharing = toLocationSharing(update, now);
  const { membership, isRemoved, version } = await context.db.transaction(async transaction => {
    await locationRepository.lockLocationMode(transaction, roomId, userId);
    const access = await requirePermission(transaction, userId, roomId, 'useMap');
    const keepsPosition =
      sharing.locationMode !== 'off' &&
      sharing.locationMode === getLocationMode(access.membership, now);
    return {
      membership: await updateMembership(transaction, roomId, userId, sharing),
      isRemoved:
        !keepsPosition && (await locationRepository.deleteLocation(transaction, roomId, userId)),
      version: await createItemVersion(transaction),
    };
  });
  if (isRemoved) {
    await publishLocationRemoval(context, roomId, userId, version);
  }
  return toMembership(membership);
}

export async function endExpiredSharing(context: ServerContext): Promise<void> {
  const { db, hub, clock } = context;
  const now = clock.now();
  for (const { roomId, userId } of await locationRepository.listExpiredShares(db, now)) {
    const result = await db.transaction(async transaction => {
      // The member may have renewed the sharing since it was listed.
      const sharing = await locationRepository.lockLocationMode(transaction, roomId, userId);
      if (!sharing || getLocationMode(sharing, now) !== 'off') {
        return undefined;
      }
      await locationRepository.deleteLocation(transaction, roomId, userId);
      const row = await updateMembership(transaction, roomId, userId, NO_SHARING);
      return { membership: toMembership(row), version: await createItemVersion(transaction) };
    });
    if (result) {
      const { membership, version } = result;
      hub.sendToUser(userId, { type: 'membership.updated', roomId, membership });
      await publishLocationRemoval(context, roomId, userId, version);
    }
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
    await updateMembership(db, roomId, userId, NO_SHARING);
  }
  // Deleting a membership has already deleted its position.
  if (!access || (await locationRepository.deleteLocation(db, roomId, userId))) {
    await publishLocationRemoval(context, roomId, userId, await createItemVersion(db));
  }
}

/** A change of the room's mode can take the map from many members at once. */
async function revokeRoomSharing(context: ServerContext, roomId: string) {
  const memberships = await locationRepository.listRoomShares(context.db, roomId);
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
