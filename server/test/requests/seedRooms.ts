import { readFile } from 'node:fs/promises';

import { sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../../src/db/client.js';
import type { RoomMode } from '../../src/schemas/rooms.js';

/** At ten times these counts, the rooms are just below the limits of the premium tier. */
const BASELINE_COUNTS = { users: 2000, rooms: 1000, members: 9, listeners: 490, messages: 5000 };
/** Gives every list a second page at a `limit` of 1, even one that omits the author. */
const MIN_COUNT = 3;

export type SeededRoom = {
  roomId: string;
  /** Every seeded member has read the message and reacted to it. */
  popularMessageId: string;
  /** Every seeded member has answered the scheduled event. */
  popularEventId: string;
  /** The room's data, as a multiple of the baseline counts. */
  scale: number;
};

export type SeededRooms = Record<RoomMode | 'encrypted', SeededRoom>;

function scaleCount(count: number, scale: number): number {
  return Math.max(MIN_COUNT, Math.round(count * scale));
}

/** Adds one more set of rooms to a database that `seedData` has filled. */
export async function seedRooms(db: Database, scale: number): Promise<SeededRooms> {
  const { members, listeners, messages } = BASELINE_COUNTS;

  async function seedRoom(mode: RoomMode, memberCount: number, messageCount: number) {
    const { rows } = await db.execute<Omit<SeededRoom, 'scale'>>(sql`
      select * from seed_room(
        ${mode},
        member_count => ${scaleCount(memberCount, scale)},
        message_count => ${scaleCount(messageCount, scale)},
        item_count => ${scaleCount(messageCount / 100, scale)})`);
    return { ...getOnlyRow(rows), scale };
  }

  return {
    podium: await seedRoom('podium', listeners, messages),
    walkie: await seedRoom('walkie', members, messages / 50),
    conference: await seedRoom('conference', members, messages / 50),
    encrypted: await seedRoom('walkie', members, messages / 50),
  };
}

/** Fills the database with `scale` times the baseline data, and returns the rooms that cases use. */
export async function seedData(db: Database, scale: number): Promise<SeededRooms> {
  const userCount = scaleCount(BASELINE_COUNTS.users, scale);
  const roomCount = scaleCount(BASELINE_COUNTS.rooms, scale);
  await db.execute(sql.raw(await readFile(new URL('seedFunctions.sql', import.meta.url), 'utf8')));
  await db.execute(sql`select seed_background(${userCount}, ${roomCount})`);
  const rooms = await seedRooms(db, scale);
  await db.execute(sql`vacuum analyze`);
  return rooms;
}
