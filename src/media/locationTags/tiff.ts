import { ByteReader, eraseXmp, hasText } from './bytes';

const TAGS = {
  stripOffsets: 273,
  stripByteCounts: 279,
  subIfds: 330,
  jpegOffset: 513,
  jpegLength: 514,
  xmp: 700,
  iptc: 33723,
  photoshop: 34377,
  exifIfd: 34665,
  gpsIfd: 34853,
  makerNote: 37500,
};
/** The size of one value in bytes, indexed by field type. */
const TYPE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const ENTRY_LENGTH = 12;
const OFFSET_LENGTH = 4;

export const EXIF_PREFIX = 'Exif\0\0';

interface Entry {
  tag: number;
  valueSize: number;
  data: Uint8Array;
}

export function isTiff(bytes: Uint8Array): boolean {
  return hasText(bytes, 0, 'II*\0') || hasText(bytes, 0, 'MM\0*');
}

function createReader(tiff: Uint8Array, bytes: Uint8Array, offset = 0): ByteReader {
  return new ByteReader(bytes, offset, hasText(tiff, 0, 'II'));
}

function readIfd(tiff: Uint8Array, ifdOffset: number): Entry[] {
  const reader = createReader(tiff, tiff, ifdOffset);
  return Array.from({ length: reader.readUint(2) }, () => {
    const tag = reader.readUint(2);
    const valueSize = TYPE_SIZES[reader.readUint(2)] ?? 1;
    const length = valueSize * reader.readUint(4);
    const fieldOffset = reader.offset;
    const fieldValue = reader.readUint(OFFSET_LENGTH);
    const start = length > OFFSET_LENGTH ? fieldValue : fieldOffset;
    return { tag, valueSize, data: tiff.subarray(start, start + length) };
  });
}

function readValues(tiff: Uint8Array, ifd: Entry[], tag: number): number[] {
  return ifd
    .filter(entry => entry.tag === tag)
    .flatMap(({ data, valueSize }) => {
      const reader = createReader(tiff, data);
      return Array.from({ length: data.length / valueSize }, () => reader.readUint(valueSize));
    });
}

/** Lists the IFDs of all pages, previews and Exif data. */
function listIfds(tiff: Uint8Array): Entry[][] {
  const ifdsByOffset = new Map<number, Entry[]>();
  const readOffset = (offset: number) => createReader(tiff, tiff, offset).readUint(OFFSET_LENGTH);

  function visitIfd(offset: number): void {
    if (offset === 0 || ifdsByOffset.has(offset)) {
      return;
    }
    const ifd = readIfd(tiff, offset);
    ifdsByOffset.set(offset, ifd);
    for (const exifOffset of readValues(tiff, ifd, TAGS.exifIfd).filter(Boolean)) {
      ifdsByOffset.set(exifOffset, readIfd(tiff, exifOffset));
    }
    readValues(tiff, ifd, TAGS.subIfds).forEach(visitIfd);
    visitIfd(readOffset(offset + 2 + ifd.length * ENTRY_LENGTH));
  }

  visitIfd(readOffset(4));
  return [...ifdsByOffset.values()];
}

function listData(ifds: Entry[][], tags: number[]): Uint8Array[] {
  return ifds.flatMap(ifd => ifd.filter(({ tag }) => tags.includes(tag)).map(({ data }) => data));
}

function eraseLocationEntries(tiff: Uint8Array, ifds: Entry[][]): void {
  for (const gpsOffset of readValues(tiff, ifds.flat(), TAGS.gpsIfd).filter(Boolean)) {
    const gpsIfd = readIfd(tiff, gpsOffset);
    gpsIfd.forEach(({ data }) => data.fill(0));
    // Zeros form a valid IFD without entries.
    tiff.fill(0, gpsOffset, gpsOffset + 2 + gpsIfd.length * ENTRY_LENGTH);
  }
  listData(ifds, [TAGS.xmp]).forEach(eraseXmp);
  listData(ifds, [TAGS.iptc, TAGS.photoshop]).forEach(data => data.fill(0));
}

function listImages(tiff: Uint8Array, ifd: Entry[], offsetTag: number, lengthTag: number) {
  const lengths = readValues(tiff, ifd, lengthTag);
  return readValues(tiff, ifd, offsetTag).map((offset, index) =>
    tiff.subarray(offset, offset + (lengths[index] ?? 0)),
  );
}

/**
 * Returns the embedded images, which can have tags of their own. The maker note stays, because raw
 * decoders need it.
 */
export function eraseTiffLocation(tiff: Uint8Array): Uint8Array[] {
  const ifds = listIfds(tiff);
  eraseLocationEntries(tiff, ifds);
  return ifds.flatMap(ifd => [
    ...listImages(tiff, ifd, TAGS.stripOffsets, TAGS.stripByteCounts),
    ...listImages(tiff, ifd, TAGS.jpegOffset, TAGS.jpegLength),
  ]);
}

/** Keeps the orientation. A malformed block is erased whole, since the image does not need it. */
export function eraseExifLocation(exif: Uint8Array): void {
  const tiff = exif.subarray(hasText(exif, 0, EXIF_PREFIX) ? EXIF_PREFIX.length : 0);
  if (!isTiff(tiff)) {
    exif.fill(0);
    return;
  }
  try {
    const ifds = listIfds(tiff);
    eraseLocationEntries(tiff, ifds);
    listData(ifds, [TAGS.makerNote]).forEach(data => data.fill(0));
  } catch {
    exif.fill(0);
  }
}
