import type { LiveContext } from '../../src/context.js';
import { upsertMembership } from '../../src/repositories/memberships.js';
import { findRoom, insertRoom } from '../../src/repositories/rooms.js';
import { updateUser, upsertUser } from '../../src/repositories/users.js';
import { INPUT_LIMITS } from '../../src/schemas/limits.js';
import { seedAccess } from './seedAccess.js';
import { seedContacts } from './seedContacts.js';
import { seedEngagement } from './seedEngagement.js';
import { seedMap } from './seedMap.js';
import { seedMessages } from './seedMessages.js';
import { seedPodium } from './seedPodium.js';
import { seedRecording } from './seedRecording.js';
import { seedReplay } from './seedReplay.js';
import { TEST_LOGINS } from './testLogins.js';

export const WALKIE_ROOM_ID = '5c0e1c40-0000-4000-8000-000000000001';
export const MEDICS_ROOM_ID = '5c0e1c40-0000-4000-8000-000000000002';
export const GATES_ROOM_ID = '5c0e1c40-0000-4000-8000-000000000003';
const CONFERENCE_ROOM_ID = '5c0e1c40-0000-4000-8000-00000000000c';
const PODIUM_ROOM_ID = '5c0e1c40-0000-4000-8000-00000000000b';
const ENCRYPTED_ROOM_ID = '5c0e1c40-0000-4000-8000-00000000000e';

const SEED_ROOMS = [
  {
    id: WALKIE_ROOM_ID,
    name: 'Main Stage Crew',
    color: 'indigo',
    icon: 'music',
    mode: 'walkie',
    ownerTier: 'premium',
  },
  {
    id: MEDICS_ROOM_ID,
    name: 'Medics',
    color: 'pink',
    icon: 'medical',
    mode: 'walkie',
    ownerTier: 'premium',
    // A public room has no emergencies.
    hidden: true,
  },
  {
    id: GATES_ROOM_ID,
    name: 'Gates',
    color: 'blue',
    icon: 'shield',
    mode: 'walkie',
    ownerTier: 'pro',
    hidden: true,
  },
  {
    id: CONFERENCE_ROOM_ID,
    name: 'Production Sync',
    color: 'teal',
    mode: 'conference',
    ownerTier: 'premium',
  },
  { id: PODIUM_ROOM_ID, name: 'Safety Briefing', color: 'plum', mode: 'podium', ownerTier: 'pro' },
  {
    id: ENCRYPTED_ROOM_ID,
    name: 'Road Trip',
    color: 'olive',
    icon: 'mountain',
    mode: 'walkie',
    ownerTier: 'free',
    encrypted: true,
    replayMinutes: 0,
  },
] as const;

/** Adds the test logins and their rooms where they are absent, and keeps all other data. */
export async function seedDatabase(context: LiveContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const users = await Promise.all(
    TEST_LOGINS.map(async ({ email, ...profile }) => {
      const user = await upsertUser(db, email, now);
      return user.displayName
        ? user
        : updateUser(db, user.id, { ...profile, aiConsentProviderName: context.aiProviderName });
    }),
  );

  for (const { ownerTier, ...room } of SEED_ROOMS) {
    const owner = users.find(user => user.tier === ownerTier);
    if (!owner || (await findRoom(db, room.id))) {
      continue;
    }
    await insertRoom(db, {
      hidden: false,
      ...room,
      ownerId: owner.id,
      turnLimitSec: INPUT_LIMITS.turnLimitDefaultSec,
      createdAt: now,
    });
    for (const user of users) {
      const role = user === owner ? 'host' : 'member';
      await upsertMembership(db, {
        roomId: room.id,
        userId: user.id,
        role,
        status: 'active',
        joinedAt: now,
      });
    }
    // Only phones hold keys, so the server cannot seed this room's content.
    if (room.id === ENCRYPTED_ROOM_ID) {
      continue;
    }
    if (room.id === WALKIE_ROOM_ID) {
      await seedAccess(context, room.id);
      await seedContacts(context, users);
      await seedMap(context, room.id, users);
      await seedMessages(context, room.id, users);
      await seedRecording(context, room.id, users);
      await seedReplay(context, room.id, users);
    }
    if (room.id === PODIUM_ROOM_ID) {
      await seedPodium(context, room.id, owner.id);
    }
    const memberIds = users.filter(user => user !== owner).map(user => user.id);
    await seedEngagement(context, { roomId: room.id, hostId: owner.id, memberIds });
  }
}
