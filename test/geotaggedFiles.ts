import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The fixtures' place, in each encoding that their formats use. */
const LOCATION_ENCODINGS = {
  city: Buffer.from('Paris'),
  iso6709: Buffer.from('+48.8584'),
  xmp: Buffer.from('48,51.504N'),
  exifBigEndian: Buffer.from('000000300000000100000033', 'hex'),
  exifLittleEndian: Buffer.from('300000000100000033000000', 'hex'),
  loci: Buffer.from('00024b640030dbc0', 'hex'),
};

export function readGeotaggedFile(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, 'geotagged', fileName));
}

/** Searches the raw bytes, so that it also finds a tag that is unlinked but not erased. */
export function findLocationEncodings(content: Uint8Array): string[] {
  return Object.entries(LOCATION_ENCODINGS)
    .filter(([, encoding]) => Buffer.from(content).includes(encoding))
    .map(([name]) => name);
}
