import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../src/context.js';
import type { UserRow } from '../../src/db/tables/users.js';
import { upsertMeetPin } from '../../src/repositories/meetPins.js';
import { updateLocation } from '../../src/services/map/locations.js';
import { setLocationMode } from '../../src/services/map/locationSharing.js';

/** In Subiaco, Perth. The free login shares nothing, and so starts as a new user does. */
const SEED_POSITIONS = [
  { tier: 'pro', mode: 'exact', lat: -31.9492, lng: 115.8312 },
  { tier: 'premium', mode: 'approx', lat: -31.944, lng: 115.819 },
] as const;

const SEED_MEET_PIN = { label: 'Gate B', lat: -31.9437, lng: 115.8302 };

/** Adds positions and a pin to a room that was just created with `users` as its members. */
export async function seedMap(context: ServerContext, roomId: string, users: UserRow[]) {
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
