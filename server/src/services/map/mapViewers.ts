import type { Database } from '../../db/client.js';
import { listActiveUserIds } from '../../repositories/locations.js';
import type { RoomAccess } from '../../repositories/rooms.js';
import { type Role, roleSchema } from '../../schemas/members.js';
import { hasPermission } from '../access/permissions.js';

/** Filtering by these in SQL avoids loading a podium's thousands of listeners. */
export function listMapRoles(access: RoomAccess): Role[] {
  return roleSchema.options.filter(role =>
    hasPermission(
      { ...access, membership: { ...access.membership, role, status: 'active' } },
      'useMap',
    ),
  );
}

/** Returns the members who may receive pins. `access` is that of any member. */
export function listMapViewerIds(db: Database, access: RoomAccess): Promise<string[]> {
  return listActiveUserIds(db, access.room.id, listMapRoles(access));
}

/** Returns the members who may receive the position of `sharerId`. */
export function listPositionViewerIds(
  db: Database,
  access: RoomAccess,
  sharerId: string,
): Promise<string[]> {
  return listActiveUserIds(db, access.room.id, listMapRoles(access), sharerId);
}
