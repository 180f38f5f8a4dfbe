import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { enqueueJob } from '../../repositories/jobQueue.js';
import * as recordingRepository from '../../repositories/recordings.js';
import { creationKeySchema, getCreationKey } from '../../schemas/creationKey.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../schemas/pagination.js';
import type { Recording, RecordingKey, RecordingListItem } from '../../schemas/recordings.js';
import { hasPermission, requirePermission } from '../access/permissions.js';
import { deleteRecordingFilesJob, getAudioPath } from '../files/recordingFiles.js';
import {
  loadRecordingTexts,
  publishRecordingChange,
  requireAudio,
  requireRecording,
  toRecordingListItem,
} from './recordingViews.js';
import { getActiveShareLink } from './sharing.js';

export async function listRecordings(
  { db }: ServerContext,
  userId: string,
  roomId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<RecordingListItem>> {
  await requirePermission(db, userId, roomId, 'view');
  const before = decodeCursor(creationKeySchema, cursor);
  const rows = await recordingRepository.listRecordings(db, roomId, before, limit + 1);
  return buildPage(rows.map(toRecordingListItem), limit, getCreationKey);
}

export async function getRecording(
  context: ServerContext,
  userId: string,
  key: RecordingKey,
): Promise<Recording> {
  const { access, recording } = await requireRecording(context.db, userId, key, 'view');
  const shareLink = hasPermission(access, 'record') ? getActiveShareLink(context, recording) : null;
  return {
    ...toRecordingListItem(recording),
    ...(await loadRecordingTexts(context.db, recording)),
    aiState: recording.aiState,
    waveform: recording.waveform,
    shareToken: shareLink && recording.shareToken,
    shareLink,
  };
}

export async function getReadableAudioPath(
  { db, storage }: ServerContext,
  userId: string,
  key: RecordingKey,
): Promise<string> {
  const { recording } = await requireRecording(db, userId, key, 'view');
  requireAudio(recording);
  return getAudioPath(storage, key);
}

export async function deleteRecording(
  context: ServerContext,
  userId: string,
  key: RecordingKey,
): Promise<void> {
  await context.db.transaction(async transaction => {
    const { recording } = await requireRecording(transaction, userId, key, 'record');
    if (recording.state === 'recording') {
      throw new ApiError('recording_not_ready', `Recording ${recording.id} has not been stopped`);
    }
    await recordingRepository.deleteRecording(transaction, recording.id);
    await enqueueJob(transaction, deleteRecordingFilesJob, key);
  });
  publishRecordingChange(context, key);
}
