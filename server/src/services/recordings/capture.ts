import { mkdir } from 'node:fs/promises';

import { subSeconds } from 'date-fns/subSeconds';

import type { ServerContext } from '../../context.js';
import type { RecordingRow } from '../../db/tables/recordings.js';
import { ApiError } from '../../errors.js';
import { enqueueJob } from '../../repositories/jobQueue.js';
import { listModeratorIds } from '../../repositories/memberships.js';
import * as recordingRepository from '../../repositories/recordings.js';
import { updateRoom } from '../../repositories/rooms.js';
import type { AbortReason, RecordingListItem } from '../../schemas/recordings.js';
import { requirePermission } from '../access/permissions.js';
import { TIER_LIMITS } from '../access/tiers.js';
import { requireDiskSpace } from '../files/diskSpace.js';
import { getPacketDirectory } from '../files/recordingFiles.js';
import { publishRoomChange } from '../rooms/rooms.js';
import { runRoomTransaction } from '../rooms/roomTransactions.js';
import { processRecordingJob } from './processing.js';
import { getRecordingKey, publishRecordingChange, toRecordingListItem } from './recordingViews.js';

const MIN_DURATION_SEC = 1;
const MAX_DURATION_SEC = 4 * 3600;
/** A host can start a recording before anyone has joined. */
const FIRST_JOIN_TIMEOUT_SEC = 300;
/** The packets of a few minutes. */
const MIN_FREE_BYTES = 1024 ** 2;
const START_RATE_LIMIT = { name: 'new recordings', maxCount: 60, windowSec: 3600 };

/** The live room reacts to `roomChanged` by starting or stopping the capture in the relay. */
function publishRecordingToggle(
  context: ServerContext,
  recording: RecordingRow,
  recordingStartedAt: string | null,
): void {
  const { roomId } = recording;
  context.hub.sendToRoom(roomId, { type: 'recording.toggled', roomId, recordingStartedAt });
  publishRecordingChange(context, getRecordingKey(recording));
  publishRoomChange(context, roomId);
}

/** Returns the active recording if another host has already started one. */
export async function startRecording(
  context: ServerContext,
  userId: string,
  roomId: string,
): Promise<RecordingListItem> {
  await context.rateLimiter.consume(START_RATE_LIMIT, userId);
  const recording = await runRoomTransaction(context, roomId, async transaction => {
    const { ownerTier } = await requirePermission(transaction, userId, roomId, 'record');
    const activeRecording = await recordingRepository.findActiveRecording(transaction, roomId);
    if (activeRecording) {
      return activeRecording;
    }
    if (!TIER_LIMITS[ownerTier].recordings) {
      throw new ApiError('plan_required', `Tier "${ownerTier}" does not include recordings`);
    }
    await requireDiskSpace(context, 'recording', MIN_FREE_BYTES);
    const createdAt = context.clock.now();
    const row = await recordingRepository.insertRecording(transaction, { roomId, createdAt });
    await updateRoom(transaction, roomId, { recordingStartedAt: createdAt });
    await mkdir(getPacketDirectory(context.storage, getRecordingKey(row)), { recursive: true });
    return row;
  });
  publishRecordingToggle(context, recording, recording.createdAt.toISOString());
  return toRecordingListItem(recording);
}

/** Ends the room's active recording, if it has one, and queues its processing. */
export async function finishRecording(context: ServerContext, roomId: string): Promise<void> {
  const recording = await runRoomTransaction(context, roomId, async transaction => {
    const row = await recordingRepository.findActiveRecording(transaction, roomId);
    if (row) {
      const elapsedSec = (context.clock.now().getTime() - row.createdAt.getTime()) / 1000;
      await recordingRepository.updateRecording(transaction, row.id, {
        state: 'processing',
        durationSec: Math.min(Math.max(elapsedSec, MIN_DURATION_SEC), MAX_DURATION_SEC),
      });
      await updateRoom(transaction, roomId, { recordingStartedAt: null });
      await enqueueJob(transaction, processRecordingJob, getRecordingKey(row));
    }
    return row;
  });
  if (recording) {
    publishRecordingToggle(context, recording, null);
  }
}

/** Ends a recording whose capture failed, and tells the hosts why. */
export async function abortRecording(
  context: ServerContext,
  roomId: string,
  reason: AbortReason,
): Promise<void> {
  await finishRecording(context, roomId);
  const hostIds = await listModeratorIds(context.db, roomId);
  context.hub.sendToUsers(hostIds, { type: 'recording.aborted', roomId, reason });
}

export async function stopRecording(
  context: ServerContext,
  userId: string,
  roomId: string,
): Promise<void> {
  await requirePermission(context.db, userId, roomId, 'record');
  await finishRecording(context, roomId);
}

export async function finishOverlongRecordings(context: ServerContext): Promise<void> {
  const cutoff = subSeconds(context.clock.now(), MAX_DURATION_SEC);
  for (const { roomId } of await recordingRepository.listActiveRecordings(context.db, cutoff)) {
    await finishRecording(context, roomId);
  }
}

/** Finds the recordings of rooms that nobody joined, or returned to after a restart. */
export async function watchRecordedRooms({ clock, db, roomRouter }: ServerContext): Promise<void> {
  const cutoff = subSeconds(clock.now(), FIRST_JOIN_TIMEOUT_SEC);
  for (const { roomId } of await recordingRepository.listActiveRecordings(db, cutoff)) {
    await roomRouter.runCommand('watchVacancy', roomId);
  }
}
