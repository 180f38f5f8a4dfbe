import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { z } from 'zod';

import type { FileStorage } from '../../integrations/FileStorage.js';
import { type RecordingKey, recordingKeySchema } from '../../schemas/recordings.js';

/** Without a `recordingId`, it deletes the files of all the room's recordings. */
export const deleteRecordingFilesJob = {
  name: 'deleteRecordingFiles',
  payloadSchema: recordingKeySchema.partial({ recordingId: true }),
  maxAttempts: 12,
};

type DirectoryKey = z.infer<typeof deleteRecordingFilesJob.payloadSchema>;

function getDirectory(storage: FileStorage, { roomId, recordingId = '' }: DirectoryKey): string {
  return storage.getPath(path.join('recordings', roomId, recordingId));
}

/** Holds the relay's packet files and all temporary files, until the transcript is complete. */
export function getPacketDirectory(storage: FileStorage, key: RecordingKey): string {
  return path.join(getDirectory(storage, key), 'packets');
}

export function getAudioPath(storage: FileStorage, key: RecordingKey): string {
  return path.join(getDirectory(storage, key), 'audio.m4a');
}

export function deleteRecordingFiles(storage: FileStorage, key: DirectoryKey): Promise<void> {
  return rm(getDirectory(storage, key), { recursive: true, force: true });
}
