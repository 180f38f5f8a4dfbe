import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { isCreatedBefore, orderNewestFirst } from '../db/creationOrder.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { type RecordingRow, recordings } from '../db/tables/recordings.js';
import { rooms } from '../db/tables/rooms.js';
import type { CreationKey } from '../schemas/creationKey.js';
import type { RecordingKey } from '../schemas/recordings.js';
import { isRoomNotDeleted } from './rooms.js';

const isActive = eq(recordings.state, 'recording');

export function insertRecording(
  db: Database,
  recording: typeof recordings.$inferInsert,
): Promise<RecordingRow> {
  const roomName = sql`(select name from ${rooms} where id = ${recording.roomId})`;
  return db
    .insert(recordings)
    .values({ ...recording, roomName })
    .returning()
    .then(getOnlyRow);
}

export async function findRecording(
  db: Database,
  { roomId, recordingId }: RecordingKey,
): Promise<RecordingRow | undefined> {
  const [recording] = await db
    .select()
    .from(recordings)
    .where(and(eq(recordings.id, recordingId), eq(recordings.roomId, roomId)));
  return recording;
}

const queryActiveRecording = definePreparedQuery('find_active_recording', db =>
  db
    .select()
    .from(recordings)
    .where(and(eq(recordings.roomId, sql.placeholder('roomId')), isActive)),
);

export async function findActiveRecording(
  db: Database,
  roomId: string,
): Promise<RecordingRow | undefined> {
  const [recording] = await queryActiveRecording(db, { roomId });
  return recording;
}

export function listActiveRecordings(db: Database, startedBefore: Date): Promise<RecordingRow[]> {
  return db
    .select()
    .from(recordings)
    .where(and(isActive, lte(recordings.createdAt, startedBefore)));
}

export async function findSharedRecording(db: Database, shareToken: string, now: Date) {
  const [row] = await db
    .select({ recording: recordings, roomName: rooms.name })
    .from(recordings)
    .innerJoin(rooms, and(eq(rooms.id, recordings.roomId), isRoomNotDeleted))
    .where(and(eq(recordings.shareToken, shareToken), gt(recordings.shareExpiresAt, now)));
  return row;
}

export function listRecordings(
  db: Database,
  roomId: string,
  before: CreationKey | undefined,
  limit: number,
): Promise<RecordingRow[]> {
  return db
    .select()
    .from(recordings)
    .where(and(eq(recordings.roomId, roomId), isCreatedBefore(recordings, before)))
    .orderBy(...orderNewestFirst(recordings))
    .limit(limit);
}

export async function updateRecording(
  db: Database,
  recordingId: string,
  changes: Partial<RecordingRow>,
): Promise<void> {
  await db.update(recordings).set(changes).where(eq(recordings.id, recordingId));
}

export async function deleteRecording(db: Database, recordingId: string): Promise<void> {
  await db.delete(recordings).where(eq(recordings.id, recordingId));
}
