import { and, desc, eq } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { type MeetPinRow, meetPins } from '../db/tables/map.js';

/** Replaces the creator's earlier pin in the room. */
export function upsertMeetPin(db: Database, pin: MeetPinRow): Promise<MeetPinRow> {
  return db
    .insert(meetPins)
    .values(pin)
    .onConflictDoUpdate({ target: [meetPins.roomId, meetPins.creatorId], set: pin })
    .returning()
    .then(getOnlyRow);
}

export async function findMeetPin(
  db: Database,
  roomId: string,
  pinId: string,
): Promise<MeetPinRow | undefined> {
  const [pin] = await db
    .select()
    .from(meetPins)
    .where(and(eq(meetPins.roomId, roomId), eq(meetPins.id, pinId)));
  return pin;
}

export function listMeetPins(db: Database, roomId: string): Promise<MeetPinRow[]> {
  return db
    .select()
    .from(meetPins)
    .where(eq(meetPins.roomId, roomId))
    .orderBy(desc(meetPins.createdAt));
}

export async function deleteMeetPin(db: Database, pinId: string): Promise<void> {
  await db.delete(meetPins).where(eq(meetPins.id, pinId));
}

export interface MeetPinKey {
  roomId: string;
  pinId: string;
}

export function deleteMeetPinsOfCreator(
  db: Database,
  roomId: string,
  creatorId: string,
): Promise<MeetPinKey[]> {
  return db
    .delete(meetPins)
    .where(and(eq(meetPins.roomId, roomId), eq(meetPins.creatorId, creatorId)))
    .returning({ roomId: meetPins.roomId, pinId: meetPins.id });
}
