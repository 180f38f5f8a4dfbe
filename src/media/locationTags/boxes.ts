import { ByteReader, readText } from './bytes';

const HEADER_LENGTH = 8;
const FREE_TYPE = Uint8Array.from('free', character => character.charCodeAt(0));

/** The version and flags at the start of a full box's payload. */
export const FULL_BOX_HEADER_LENGTH = 4;

/** A box of the ISO base media file format. Both arrays are views of the file. */
export interface Box {
  type: string;
  header: Uint8Array;
  payload: Uint8Array;
  isTruncated: boolean;
}

/** A box with an invalid size, such as a vendor's trailer, extends to the end of `bytes`. */
export function listBoxes(bytes: Uint8Array, offset = 0): Box[] {
  const boxes: Box[] = [];
  const reader = new ByteReader(bytes, offset);
  while (reader.offset + HEADER_LENGTH <= bytes.length) {
    const start = reader.offset;
    const shortSize = reader.readUint(4);
    const type = readText(reader.readBytes(4), 0, 4);
    const size = shortSize === 1 ? reader.readUint(8) : shortSize;
    const header = bytes.subarray(start, reader.offset);
    const isTruncated = start + size > bytes.length;
    const end = size < header.length || isTruncated ? bytes.length : start + size;
    boxes.push({ type, header, payload: reader.readBytes(end - reader.offset), isTruncated });
  }
  return boxes;
}

/** Lists the boxes at `path`, which has one type for each level below `bytes`. */
export function findBoxes(bytes: Uint8Array, ...[type, ...path]: string[]): Box[] {
  const boxes = listBoxes(bytes).filter(box => box.type === type);
  return path.length === 0 ? boxes : boxes.flatMap(box => findBoxes(box.payload, ...path));
}

export function requireBox(bytes: Uint8Array, ...path: string[]): Box {
  const [box] = findBoxes(bytes, ...path);
  if (!box) {
    throw new Error(`The file has no box ${path.join('/')}`);
  }
  return box;
}

export function openFullBox({ payload }: Box) {
  const reader = new ByteReader(payload);
  return { version: reader.readUint(1), flags: reader.readUint(3), reader };
}

/** Turns `box` into padding of the same size, so that the file's offsets stay valid. */
export function eraseBox({ header, payload }: Box): void {
  header.set(FREE_TYPE, 4);
  payload.fill(0);
}
