const EMPTY_XMP = Uint8Array.from('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>', character =>
  character.charCodeAt(0),
);
const SPACE = 0x20;

/** Decodes as Latin-1. Returns fewer than `length` characters at the end of `bytes`. */
export function readText(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function hasText(bytes: Uint8Array, offset: number, text: string): boolean {
  return readText(bytes, offset, text.length) === text;
}

/** Replaces an XMP packet with an empty one of the same length. */
export function eraseXmp(packet: Uint8Array): void {
  packet.fill(SPACE).set(EMPTY_XMP.subarray(0, packet.length));
}

/** Reads consecutive fields, and throws a `RangeError` past the end of `bytes`. */
export class ByteReader {
  constructor(
    private readonly bytes: Uint8Array,
    public offset = 0,
    private readonly isLittleEndian = false,
  ) {}

  /** Returns a view, so that writing to it changes the file. */
  readBytes(length: number): Uint8Array {
    const start = this.offset;
    this.offset += length;
    if (this.offset > this.bytes.length) {
      throw new RangeError(`${length} bytes at offset ${start} exceed ${this.bytes.length} bytes`);
    }
    return this.bytes.subarray(start, this.offset);
  }

  readUint(byteCount: number): number {
    const field = this.readBytes(byteCount);
    const appendByte = (value: number, byte: number) => value * 256 + byte;
    return this.isLittleEndian ? field.reduceRight(appendByte, 0) : field.reduce(appendByte, 0);
  }
}
