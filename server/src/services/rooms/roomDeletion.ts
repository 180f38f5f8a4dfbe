import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { listInviteeIds } from '../../repositories/addressedInvites.js';
import { listRoomFileIds } from '../../repositories/files.js';
import { enqueueJob } from '../../repositories/jobQueue.js';
import { listWaitingUserIds } from '../../repositories/memberships.js';
import { deleteResolvedRoomReports } from '../../repositories/reports.js';
import * as roomRepository from '../../repositories/rooms.js';
import { roomParamsSchema } from '../../schemas/common.js';
import { requirePermission } from '../access/permissions.js';
import { deleteAttachments } from '../files/files.js';
import { deleteRecordingFilesJob } from '../files/recordingFiles.js';
import { removeReplayTurns } from './replayRetention.js';
import { runRoomTransaction } from './roomTransactions.js';

export const eraseRoomJob = { name: 'eraseRoom', payloadSchema: roomParamsSchema, maxAttempts: 25 };

/** Waiting and invited users receive no room event, so they are told individually. */
export interface RoomDeletion {
  roomId: string;
  waitingUserIds: string[];
  inviteeIds: string[];
}

/** Call before `eraseRoom`. */
export async function loadRoomDeletion(db: Database, roomId: string): Promise<RoomDeletion> {
  return {
    roomId,
    waitingUserIds: await listWaitingUserIds(db, roomId),
    inviteeIds: await listInviteeIds(db, { roomId }),
  };
}

/**
 * Deletes the room's rows and files, except its open reports and the files that they hold. Its time
 * grows with the room's history.
 */
export async function eraseRoom(transaction: Database, roomId: string, now: Date): Promise<void> {
  await roomRepository.lockRoom(transaction, roomId);
  await deleteResolvedRoomReports(transaction, roomId);
  await deleteAttachments(transaction, await listRoomFileIds(transaction, roomId), now);
  await enqueueJob(transaction, deleteRecordingFilesJob, { roomId });
  await removeReplayTurns(transaction, { roomId });
  await roomRepository.deleteRoom(transaction, roomId);
}

/** Call after the commit. */
export function publishRoomDeletion(
  context: ServerContext,
  { roomId, waitingUserIds, inviteeIds }: RoomDeletion,
): void {
  context.hub.sendToUsers(inviteeIds, { type: 'invites.changed' });
  context.hub.sendToUsers(waitingUserIds, { type: 'room.deleted', roomId });
  context.hub.sendToRoom(roomId, { type: 'room.deleted', roomId });
  context.hub.removeRoom(roomId);
  context.domainEvents.emit('roomDeleted', roomId);
}

/** Ends all access to the room at once, and leaves `eraseRoom` to a job. */
async function markRoomDeleted(
  transaction: Database,
  roomId: string,
  deletedAt: Date,
): Promise<RoomDeletion> {
  await roomRepository.updateRoom(transaction, roomId, { deletedAt });
  await enqueueJob(transaction, eraseRoomJob, { roomId });
  return loadRoomDeletion(transaction, roomId);
}

export async function deleteRoom(
  context: ServerContext,
  userId: string,
  roomId: string,
): Promise<void> {
  const deletion = await runRoomTransaction(context, roomId, async transaction => {
    await requirePermission(transaction, userId, roomId, 'deleteRoom');
    return markRoomDeleted(transaction, roomId, context.clock.now());
  });
  publishRoomDeletion(context, deletion);
}

export async function deleteRoomAsOperator(context: ServerContext, roomId: string): Promise<void> {
  const deletion = await runRoomTransaction(context, roomId, transaction =>
    markRoomDeleted(transaction, roomId, context.clock.now()),
  );
  publishRoomDeletion(context, deletion);
}
