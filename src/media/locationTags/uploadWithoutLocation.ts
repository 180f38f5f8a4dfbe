import { concatBytes } from '@noble/hashes/utils.js';

import { RequestError } from '../../api/errors';
import type { MediaFile } from '../../api/generated';
import { type BinaryFiles, readChunks } from '../../platform/binaryFiles';
import type { LocalFile } from '../../platform/files';
import { findLocationStripper, SIGNATURE_LENGTH } from './findLocationStripper';

const CHUNK_LENGTH = 1024 * 1024;

/** Resolves with null for a file that is neither a photo nor a video. */
async function readStrippedContent(
  binaryFiles: BinaryFiles,
  uri: string,
): Promise<Uint8Array | null> {
  const stripLocation = findLocationStripper(await binaryFiles.readBytes(uri, 0, SIGNATURE_LENGTH));
  if (!stripLocation) {
    return null;
  }
  const chunks: Uint8Array[] = [];
  await readChunks(binaryFiles, uri, CHUNK_LENGTH, chunk => void chunks.push(chunk));
  try {
    return stripLocation(concatBytes(...chunks));
  } catch (error) {
    throw new RequestError('malformed_media', `Location tags cannot be removed: ${String(error)}`);
  }
}

/** Passes `uploadFile` a temporary copy of a photo or video, and any other file as it is. */
export async function uploadWithoutLocation(
  binaryFiles: BinaryFiles,
  file: LocalFile,
  uploadFile: (file: LocalFile) => Promise<MediaFile>,
): Promise<MediaFile> {
  const content = await readStrippedContent(binaryFiles, file.uri);
  if (!content) {
    return uploadFile(file);
  }
  const copy = binaryFiles.createTemporaryFile();
  try {
    for (let offset = 0; offset < content.length; offset += CHUNK_LENGTH) {
      copy.appendBytes(content.slice(offset, offset + CHUNK_LENGTH));
    }
    return await uploadFile({ ...file, uri: copy.getUri(), sizeBytes: content.length });
  } finally {
    binaryFiles.deleteFile(copy.getUri());
  }
}
