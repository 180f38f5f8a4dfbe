import type { Database } from '../db/client.js';
import { listActiveUserIds } from '../repositories/locations.js';
import type { RoomAccess } from '../repositories/rooms.js';
import { roleSchema } from '../schemas/members.js';
import { hasPermission } from './permissions.js';

/** Returns the members who may receive positions and pins. `access` is that of any member. */
export function listMapViewerIds(db: Database, access: RoomAccess): Promise<string[]> {
  // Filtering by role in SQL avoids loading a broadcast's thousands of listeners.
  const roles = roleSchema.options.filter(role =>
    hasPermission(
      { ...access, membership: { ...access.membership, role, status: 'active' } },
      'useMap',
    ),
  );
  return listActiveUserIds(db, access.room.id, roles);
}
