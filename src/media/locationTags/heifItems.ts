import { findBoxes, listBoxes, openFullBox, requireBox } from './boxes';
import { ByteReader, eraseXmp, readText } from './bytes';
import { eraseExifLocation } from './tiff';

const IDAT_CONSTRUCTION_METHOD = 1;

function readItemTypes(metaContent: Uint8Array): Map<number, string> {
  const iinf = requireBox(metaContent, 'iinf');
  const entryOffset = openFullBox(iinf).version === 0 ? 6 : 8;
  return new Map(
    listBoxes(iinf.payload, entryOffset).map(entry => {
      const { version, reader } = openFullBox(entry);
      const itemId = reader.readUint(version < 3 ? 2 : 4);
      reader.offset += 2; // The protection index.
      return [itemId, readText(entry.payload, reader.offset, 4)];
    }),
  );
}

/** Returns views of each item's data, which is in `file` or in the `idat` box. */
function listItems(file: Uint8Array, metaContent: Uint8Array) {
  const { version, reader } = openFullBox(requireBox(metaContent, 'iloc'));
  const fieldSizes = reader.readUint(2);
  const offsetSize = fieldSizes >> 12;
  const lengthSize = (fieldSizes >> 8) & 0xf;
  const baseOffsetSize = (fieldSizes >> 4) & 0xf;
  const indexSize = version === 0 ? 0 : fieldSizes & 0xf;
  const idSize = version < 2 ? 2 : 4;

  return Array.from({ length: reader.readUint(idSize) }, () => {
    const itemId = reader.readUint(idSize);
    const isInIdat = version > 0 && reader.readUint(2) === IDAT_CONSTRUCTION_METHOD;
    const source = isInIdat ? requireBox(metaContent, 'idat').payload : file;
    reader.offset += 2; // The data reference index.
    const baseOffset = reader.readUint(baseOffsetSize);
    const extents = Array.from({ length: reader.readUint(2) }, () => {
      reader.offset += indexSize;
      const start = baseOffset + reader.readUint(offsetSize);
      const length = reader.readUint(lengthSize);
      return source.subarray(start, length === 0 ? source.length : start + length);
    });
    return { itemId, extents };
  });
}

export function hasItems(metaContent: Uint8Array): boolean {
  return findBoxes(metaContent, 'iloc').length > 0;
}

/** HEIC and AVIF store Exif and XMP as items beside the image. */
export function eraseItemLocation(file: Uint8Array, metaContent: Uint8Array): void {
  const typesById = readItemTypes(metaContent);
  for (const { itemId, extents } of listItems(file, metaContent)) {
    const type = typesById.get(itemId);
    for (const extent of extents) {
      if (type === 'mime') {
        eraseXmp(extent);
      } else if (type === 'Exif' && extents.length > 1) {
        extent.fill(0);
      } else if (type === 'Exif') {
        // The first field is the offset of the TIFF header. Some writers omit it.
        const tiffOffset = 4 + new ByteReader(extent).readUint(4);
        eraseExifLocation(extent.subarray(tiffOffset < extent.length ? tiffOffset : 0));
      }
    }
  }
}
