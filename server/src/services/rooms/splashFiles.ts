import type { Database } from '../../db/client.js';
import type { RoomRow } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import { type RoomAccess, updateRoom } from '../../repositories/rooms.js';
import { getFileId, type MediaFile } from '../../schemas/files.js';
import { attachFile, deleteFiles } from '../files/files.js';

const SPLASH_FIELDS = ['splashStartUrl', 'splashEndUrl', 'splashMusicUrl'] as const;
/** What both iOS and Android play. Many M4A files have the signature of an MP4 video. */
const MUSIC_MIME_TYPES = [
  'audio/aac',
  'audio/flac',
  'audio/mp4',
  'audio/mpeg',
  'audio/wav',
  'audio/x-m4a',
  'video/mp4',
];

type SplashField = (typeof SPLASH_FIELDS)[number];

function requireFileType(field: SplashField, { mime, thumbnailUrl }: MediaFile): void {
  if (field === 'splashMusicUrl' && !MUSIC_MIME_TYPES.includes(mime)) {
    throw new ApiError('invalid_audio', `${field} has unsupported type ${mime}`);
  }
  if (field !== 'splashMusicUrl' && !thumbnailUrl) {
    throw new ApiError('invalid_image', `${field} has unsupported type ${mime}`);
  }
}

/** Attaches the uploads in `urls` and deletes the files that they replace. The caller stores `urls`. */
export async function replaceSplashFiles(
  transaction: Database,
  { room, membership }: RoomAccess,
  urls: Partial<Pick<RoomRow, SplashField>>,
): Promise<void> {
  for (const field of SPLASH_FIELDS) {
    const url = urls[field];
    if (url === undefined || url === room[field]) {
      continue;
    }
    const file = url
      ? await attachFile(transaction, membership.userId, url, { roomId: room.id })
      : null;
    if (file) {
      requireFileType(field, file);
    }
    if (room[field]) {
      await deleteFiles(transaction, [getFileId(room[field])]);
    }
    if (field === 'splashMusicUrl') {
      await updateRoom(transaction, room.id, { splashMusicName: file?.name ?? null });
    }
  }
}
