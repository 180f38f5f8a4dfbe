import { nanoid } from '@reduxjs/toolkit';

import type { PickedFile } from '../../../platform/photoPicker';
import type { PlatformServices } from '../../../platform/services';
import type { QueuedFile } from '../../base/files/toStoredFile';
import { isVideo } from './attachments';

const POSTER_MAX_WIDTH_PX = 640;

/** Copies a file into the `FileStore`. A video that the phone can decode is followed by its poster. */
export async function importPickedFile(
  { binaryFiles, fileStore, videoFiles }: PlatformServices,
  { uri, durationSec, ...metadata }: PickedFile,
): Promise<QueuedFile[]> {
  const file = { ...metadata, key: nanoid() };
  await fileStore.importFile(uri, file);
  const video = isVideo(file) && (await fileStore.findFile(file));
  const thumbnail =
    video && (await videoFiles.createThumbnail(video.uri, POSTER_MAX_WIDTH_PX).catch(() => null));
  if (!thumbnail) {
    return [file];
  }
  const poster: QueuedFile = {
    key: nanoid(),
    name: `${file.name}.jpg`,
    mime: 'image/jpeg',
    sizeBytes: thumbnail.sizeBytes,
    role: { type: 'poster', durationMs: Math.round((durationSec ?? 0) * 1000) },
  };
  await fileStore.importFile(thumbnail.uri, poster);
  binaryFiles.deleteFile(thumbnail.uri);
  return [file, poster];
}
