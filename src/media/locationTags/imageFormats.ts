import { concatBytes } from '@noble/hashes/utils.js';

import { ByteReader, eraseXmp, hasText, readText } from './bytes';
import { eraseExifLocation, eraseTiffLocation, EXIF_PREFIX } from './tiff';

const JPEG_MARKERS = { rst0: 0xd0, soi: 0xd8, eoi: 0xd9, app0: 0xe0, app15: 0xef, comment: 0xfe };
/** The application segments that decide how pixels are decoded. */
const JPEG_COLOR_SEGMENT_PREFIXES = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];
/** The three text chunks, which hold XMP and copies of Exif, and content credentials. */
const PNG_METADATA_CHUNK_TYPES = ['tEXt', 'zTXt', 'iTXt', 'caBX'];
const CRC32_POLYNOMIAL = 0xedb88320;
const GIF_BLOCKS = { extension: 0x21, image: 0x2c, trailer: 0x3b };
const GIF_EXTENSIONS = { comment: 0xfe, application: 0xff };
/** The loop count and the color profile. */
const GIF_KEPT_APPLICATIONS = ['NETSCAPE', 'ICCRGBG1'];

export function isJpeg(bytes: Uint8Array): boolean {
  return hasText(bytes, 0, '\xff\xd8\xff');
}

function eraseJpegSegment(payload: Uint8Array): void {
  if (hasText(payload, 0, EXIF_PREFIX)) {
    eraseExifLocation(payload);
  } else if (!JPEG_COLOR_SEGMENT_PREFIXES.some(prefix => hasText(payload, 0, prefix))) {
    payload.fill(0);
  }
}

/** Also drops what follows the image: MPF images, a motion photo's video and vendor trailers. */
export function stripJpeg(bytes: Uint8Array): Uint8Array {
  const { rst0, soi, eoi, app0, app15, comment } = JPEG_MARKERS;
  for (let offset = 0; offset !== -1; offset = bytes.indexOf(0xff, offset + 1)) {
    const marker = bytes[offset + 1] ?? eoi;
    if (marker === eoi) {
      return bytes.subarray(0, offset + 2);
    }
    // 0x00 follows a data byte of 0xff, and 0xff is padding.
    const hasPayload = marker !== 0x00 && marker !== 0xff && (marker < rst0 || marker > soi);
    if (hasPayload) {
      const end = offset + 2 + new ByteReader(bytes, offset + 2).readUint(2);
      if ((marker >= app0 && marker <= app15) || marker === comment) {
        eraseJpegSegment(bytes.subarray(offset + 4, end));
      }
      offset = end - 1;
    }
  }
  return bytes;
}

/** Covers DNG, whose JPEG previews repeat the tags. */
export function stripTiff(bytes: Uint8Array): Uint8Array {
  for (const preview of eraseTiffLocation(bytes).filter(isJpeg)) {
    preview.fill(0, stripJpeg(preview).length);
  }
  return bytes;
}

function updatePngChecksum(chunk: Uint8Array): void {
  let crc = ~0;
  for (const byte of chunk.subarray(4, -4)) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = (crc >>> 1) ^ (crc & 1 ? CRC32_POLYNOMIAL : 0);
    }
  }
  new DataView(chunk.buffer, chunk.byteOffset).setInt32(chunk.length - 4, ~crc);
}

export function stripPng(bytes: Uint8Array): Uint8Array {
  const reader = new ByteReader(bytes);
  const keptParts = [reader.readBytes(8)];
  let type = '';
  while (type !== 'IEND' && reader.offset < bytes.length) {
    // The length, the type and the checksum have 4 bytes each.
    const chunk = reader.readBytes(12 + new ByteReader(bytes, reader.offset).readUint(4));
    type = readText(chunk, 4, 4);
    if (type === 'eXIf') {
      eraseExifLocation(chunk.subarray(8, -4));
      updatePngChecksum(chunk);
    }
    if (!PNG_METADATA_CHUNK_TYPES.includes(type)) {
      keptParts.push(chunk);
    }
  }
  return concatBytes(...keptParts);
}

export function stripWebp(bytes: Uint8Array): Uint8Array {
  const riff = bytes.subarray(0, 8 + new ByteReader(bytes, 4, true).readUint(4));
  const reader = new ByteReader(riff, 12, true);
  while (reader.offset < riff.length) {
    const type = readText(reader.readBytes(4), 0, 4);
    const payload = reader.readBytes(reader.readUint(4));
    reader.offset += payload.length % 2;
    if (type === 'EXIF') {
      eraseExifLocation(payload);
    } else if (type === 'XMP ') {
      eraseXmp(payload);
    }
  }
  return riff;
}

function getGifColorTableLength(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

function readGifBlock(bytes: Uint8Array, offset: number): Uint8Array {
  const reader = new ByteReader(bytes, offset);
  if (reader.readUint(1) === GIF_BLOCKS.image) {
    reader.offset += 8; // The position and the size.
    reader.readBytes(getGifColorTableLength(reader.readUint(1)));
  }
  reader.offset += 1; // An image's code size, or an extension's label.
  for (let length = reader.readUint(1); length > 0; length = reader.readUint(1)) {
    reader.offset += length;
  }
  return bytes.subarray(offset, reader.offset);
}

function isGifMetadata(block: Uint8Array): boolean {
  const isOtherApplication =
    block[1] === GIF_EXTENSIONS.application &&
    !GIF_KEPT_APPLICATIONS.includes(readText(block, 3, 8));
  return (
    block[0] === GIF_BLOCKS.extension && (block[1] === GIF_EXTENSIONS.comment || isOtherApplication)
  );
}

export function stripGif(bytes: Uint8Array): Uint8Array {
  let offset = 13 + getGifColorTableLength(new ByteReader(bytes, 10).readUint(1));
  const keptParts = [bytes.subarray(0, offset)];
  while (bytes[offset] === GIF_BLOCKS.extension || bytes[offset] === GIF_BLOCKS.image) {
    const block = readGifBlock(bytes, offset);
    offset += block.length;
    if (!isGifMetadata(block)) {
      keptParts.push(block);
    }
  }
  if (offset < bytes.length && bytes[offset] !== GIF_BLOCKS.trailer) {
    throw new Error(`The GIF has an unknown block at offset ${offset}`);
  }
  return concatBytes(...keptParts, Uint8Array.of(GIF_BLOCKS.trailer));
}
