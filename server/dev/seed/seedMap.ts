import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../src/context.js';
import type { UserRow } from '../../src/db/tables/users.js';
import { upsertMeetPin } from '../../src/repositories/meetPins.js';
import { findRoom } from '../../src/repositories/rooms.js';
import { updateLocation } from '../../src/services/map/locations.js';
import { setLocationMode } from '../../src/services/map/locationSharing.js';
import { getPlanCoordinates, seedSite } from './seedSite.js';

/** In Subiaco, Perth. */
const SITE_CENTER = { lat: -31.9462, lng: 115.8305 };

/** The free login shares nothing, and so starts as a new user does. */
const SEED_POSITIONS = [
  { tier: 'pro', mode: 'exact', ...getPlanCoordinates(SITE_CENTER, 410, 360) },
  { tier: 'premium', mode: 'approx', lat: -31.944, lng: 115.819 },
] as const;

const SEED_MEET_PIN = { label: 'Gate B', ...getPlanCoordinates(SITE_CENTER, 965, 330) };

/** Adds a site, positions and a pin to a room that was just created with `users` as its members. */
export async function seedMap(context: ServerContext, roomId: string, users: UserRow[]) {
  const room = await findRoom(context.db, roomId);
  if (room) {
    await seedSite(context, roomId, room.ownerId, SITE_CENTER);
  }
  for (const { tier, mode, ...point } of SEED_POSITIONS) {
    const userId = users.find(user => user.tier === tier)?.id;
    if (!userId) {
      continue;
    }
    await setLocationMode(context, userId, roomId, { mode, expiresAt: null });
    await updateLocation(context, userId, {
      type: 'loc.update',
      roomId,
      ...point,
      accuracyM: 8,
    });
    if (mode === 'exact') {
      const createdAt = context.clock.now();
      await upsertMeetPin(context.db, {
        content: SEED_MEET_PIN,
        id: randomUUID(),
        roomId,
        creatorId: userId,
        createdAt,
      });
    }
  }
}
