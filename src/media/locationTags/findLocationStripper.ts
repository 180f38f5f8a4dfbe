import { hasText } from './bytes';
import { isJpeg, stripGif, stripJpeg, stripPng, stripTiff, stripWebp } from './imageFormats';
import { isIsoMedia, stripIsoMedia } from './isoMedia';
import { isTiff } from './tiff';

export const SIGNATURE_LENGTH = 12;

/**
 * Returns the file without location tags, with its pixels and sound unchanged. It can overwrite
 * `bytes`, and throws if the file is too malformed to find the tags.
 */
type LocationStripper = (bytes: Uint8Array) => Uint8Array;

const FORMATS: { isMatch: (signature: Uint8Array) => boolean; strip: LocationStripper }[] = [
  { isMatch: isJpeg, strip: stripJpeg },
  { isMatch: isTiff, strip: stripTiff },
  { isMatch: isIsoMedia, strip: stripIsoMedia },
  { isMatch: bytes => hasText(bytes, 0, '\x89PNG'), strip: stripPng },
  { isMatch: bytes => hasText(bytes, 0, 'RIFF') && hasText(bytes, 8, 'WEBP'), strip: stripWebp },
  { isMatch: bytes => hasText(bytes, 0, 'GIF87a') || hasText(bytes, 0, 'GIF89a'), strip: stripGif },
];

/** Decides by a file's first bytes, because its name and its declared type can be wrong. */
export function findLocationStripper(signature: Uint8Array): LocationStripper | undefined {
  return FORMATS.find(format => format.isMatch(signature))?.strip;
}
