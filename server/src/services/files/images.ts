import { copyFile, stat } from 'node:fs/promises';

import sharp from 'sharp';

import { ApiError } from '../../errors.js';
import { isDiskFullError } from '../../lib/isDiskFullError.js';

const MAX_PIXEL_COUNT = 100_000_000;
/** Encoding more, over all frames of an animation, would take many seconds. */
const MAX_ENCODED_ANIMATION_PIXEL_COUNT = 20_000_000;
const THUMBNAIL_SIZE_PX = 640;
const JPEG_QUALITY = 88;

export const IMAGE_MIME_TYPES = new Set(['image/jpeg', 'image/png', 'image/webp', 'image/gif']);

interface ImagePaths {
  sourcePath: string;
  outputPath: string;
  thumbnailPath: string;
}

function throwImageError(error: unknown): never {
  throw isDiskFullError(error)
    ? error
    : new ApiError('invalid_image', 'file is not a decodable image', { cause: error });
}

/**
 * Writes an upright copy without metadata, such as GPS tags, and a WebP thumbnail. A long animation
 * is copied unchanged: the phone has removed its location tags.
 */
export async function normalizeImage({ sourcePath, outputPath, thumbnailPath }: ImagePaths) {
  const metadata = await sharp(sourcePath, { limitInputPixels: false })
    .metadata()
    .catch(throwImageError);
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'image_too_large',
      `file has ${pixelCount} pixels, the limit is ${MAX_PIXEL_COUNT}`,
    );
  }

  // Some phone cameras write JPEGs that decode with a warning, which is sharp's default threshold.
  const options = { autoOrient: true, failOn: 'error' } as const;
  const frameCount = metadata.pages ?? 1;
  if (frameCount > 1 && frameCount * pixelCount > MAX_ENCODED_ANIMATION_PIXEL_COUNT) {
    await copyFile(sourcePath, outputPath);
  } else {
    await sharp(sourcePath, { ...options, animated: true })
      .jpeg({ quality: JPEG_QUALITY, force: false })
      .toFile(outputPath)
      .catch(throwImageError);
  }
  await sharp(sourcePath, options)
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toFile(thumbnailPath)
    .catch(throwImageError);
  return { sizeBytes: (await stat(outputPath)).size, ...metadata.autoOrient };
}
