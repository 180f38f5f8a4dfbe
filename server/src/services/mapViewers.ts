import type { Database } from '../db/client.js';
import { listActiveUserIds } from '../repositories/locations.js';
import type { RoomAccess } from '../repositories/rooms.js';
import { type Role, roleSchema } from '../schemas/members.js';
import { hasPermission } from './permissions.js';

/** Filtering by these in SQL avoids loading a broadcast's thousands of listeners. */
export function listMapRoles(access: RoomAccess): Role[] {
  return roleSchema.options.filter(role =>
    hasPermission(
      { ...access, membership: { ...access.membership, role, status: 'active' } },
      'useMap',
    ),
  );
}

/** Returns the members who may receive positions and pins. `access` is that of any member. */
export function listMapViewerIds(db: Database, access: RoomAccess): Promise<string[]> {
  return listActiveUserIds(db, access.room.id, listMapRoles(access));
}
