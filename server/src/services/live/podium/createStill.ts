import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { ScreenStill } from '../base/LiveRooms.js';

const MAX_PIXEL_COUNT = 4096 * 4096;
const MAX_IMAGE_BYTES = 150_000;
const DOWNSCALE_FACTOR = 0.7;
const THUMBNAIL_SIZE_PX = 160;
/** Of 255. Two encodings of one picture differ by less, and one changed digit by more. */
const MAX_NOISE_LEVEL = 24;
/** An encoder's first key frames are blurred, so a much larger one replaces an equal picture. */
const SHARPER_SIZE_RATIO = 1.3;

function openImage(image: Buffer) {
  return sharp(image, { limitInputPixels: MAX_PIXEL_COUNT });
}

function isSamePicture(thumbnail: Buffer, otherThumbnail: Buffer): boolean {
  return thumbnail.every(
    (level, index) => Math.abs(level - (otherThumbnail[index] ?? 0)) <= MAX_NOISE_LEVEL,
  );
}

async function limitImageSize(image: Buffer): Promise<Buffer> {
  let { width } = await openImage(image).metadata();
  let output = image;
  while (output.length > MAX_IMAGE_BYTES) {
    width = Math.ceil(width * DOWNSCALE_FACTOR);
    output = await openImage(image).resize(width).webp({ quality: 60, effort: 0 }).toBuffer();
  }
  return output;
}

/** Returns `previousStill` if the WebP `image` adds nothing to it. Rejects if it does not decode. */
export async function createStill(
  image: Buffer,
  previousStill: ScreenStill | undefined,
): Promise<ScreenStill> {
  const thumbnail = await openImage(image)
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { fit: 'fill' })
    .raw()
    .toBuffer();
  if (
    previousStill &&
    image.length < previousStill.capturedBytes * SHARPER_SIZE_RATIO &&
    isSamePicture(thumbnail, previousStill.thumbnail)
  ) {
    return previousStill;
  }
  const imageBase64 = (await limitImageSize(image)).toString('base64');
  return { id: randomUUID(), imageBase64, thumbnail, capturedBytes: image.length };
}
