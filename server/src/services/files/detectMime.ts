import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { fileTypeFromFile } from 'file-type';
import { FilePathSource, Input, MP4, QTFF } from 'mediabunny';

import { ApiError } from '../../errors.js';
import { ENCRYPTED_FILE_MIME } from '../../schemas/encryption.js';
import { IMAGE_MIME_TYPES } from './images.js';

/** PDF readers and MP3 players skip this much before a file's header. */
const MAX_HEADER_OFFSET = 1024;

/** Formats without a content signature, for which the declared type is harmless. */
const PLAIN_TEXT_MIME_TYPES = new Set([
  'text/plain',
  'text/csv',
  'text/markdown',
  'application/json',
]);

/** The brand of these containers does not tell whether they hold a picture. */
const ISO_VIDEO_MIME_TYPES = new Set([
  'video/3gpp',
  'video/3gpp2',
  'video/mp4',
  'video/quicktime',
  'video/x-m4v',
]);

async function hasOnlyAacAudio(filePath: string): Promise<boolean> {
  const input = new Input({ source: new FilePathSource(filePath), formats: [MP4, QTFF] });
  try {
    const tracks = await input.getTracks();
    const codecs = await Promise.all(tracks.map(track => track.getCodec()));
    return codecs.length > 0 && codecs.every(codec => codec === 'aac');
  } catch {
    // A file with unreadable tracks keeps the type of its brand.
    return false;
  } finally {
    input.dispose();
  }
}

async function hasPdfHeader(filePath: string): Promise<boolean> {
  const firstBytes = await buffer(createReadStream(filePath, { end: MAX_HEADER_OFFSET }));
  return firstBytes.includes('%PDF-');
}

export async function detectMime(filePath: string, declaredMime: string): Promise<string> {
  // The random first bytes of ciphertext can match the signature of a format.
  if (declaredMime === ENCRYPTED_FILE_MIME) {
    return declaredMime;
  }
  const mpegOffsetTolerance = declaredMime === 'audio/mpeg' ? MAX_HEADER_OFFSET : 0;
  const mime = (await fileTypeFromFile(filePath, { mpegOffsetTolerance }))?.mime;
  if (mime) {
    const isM4a = ISO_VIDEO_MIME_TYPES.has(mime) && (await hasOnlyAacAudio(filePath));
    return isM4a ? 'audio/mp4' : mime;
  }
  if (IMAGE_MIME_TYPES.has(declaredMime)) {
    throw new ApiError(
      'invalid_image',
      `file is declared as ${declaredMime} but has no image signature`,
    );
  }
  if (PLAIN_TEXT_MIME_TYPES.has(declaredMime)) {
    return declaredMime;
  }
  return (await hasPdfHeader(filePath)) ? 'application/pdf' : 'application/octet-stream';
}
