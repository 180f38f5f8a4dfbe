import { crc32 } from 'node:zlib';

import fc from 'fast-check';
import sharp from 'sharp';

import { findLocationEncodings, readGeotaggedFile } from '../../../test/geotaggedFiles';
import { findBoxes, requireBox } from './boxes';
import { findLocationStripper, SIGNATURE_LENGTH } from './findLocationStripper';

const EXIF_PHOTOS = ['photo.jpg', 'photo.png', 'photo.webp', 'photo.tiff'];
const DECODABLE_PHOTOS = [...EXIF_PHOTOS, 'photo.avif', 'photo.gif'];
const TAGGED_MOVIES = [
  'udta.mov',
  'keys.mov',
  'keys.mp4',
  'loci.mp4',
  'loci.3gp',
  'xmp.mp4',
  'song.m4a',
];
const TRACKED_MOVIES = ['track.mp4', 'fragmentedTrack.mp4'];
const ALL_FILES = [
  ...DECODABLE_PHOTOS,
  'photo.heic',
  'photo.dng',
  ...TAGGED_MOVIES,
  ...TRACKED_MOVIES,
];

function stripLocation(content) {
  const strip = findLocationStripper(content.subarray(0, SIGNATURE_LENGTH));
  return Buffer.from(strip(Uint8Array.from(content)));
}

function stripFile(fileName) {
  return stripLocation(readGeotaggedFile(fileName));
}

function decodePixels(content) {
  return sharp(content, { animated: true }).raw().toBuffer();
}

function readMediaData(content) {
  return Buffer.concat(findBoxes(content, 'mdat').map(box => box.payload)).toString('latin1');
}

test.each(ALL_FILES)('removes the location from %s', fileName => {
  expect(findLocationEncodings(readGeotaggedFile(fileName))).not.toEqual([]);
  expect(findLocationEncodings(stripFile(fileName))).toEqual([]);
});

test.each([
  ['photo.jpg', 'photo.jpg'],
  ['photo.jpg', 'udta.mov'],
  ['photo.png', 'udta.mov'],
  ['photo.webp', 'udta.mov'],
  ['photo.gif', 'udta.mov'],
  ['loci.mp4', 'photo.jpg'],
])('removes the location from %s with the trailer %s', (...fileNames) => {
  const content = Buffer.concat(fileNames.map(readGeotaggedFile));

  expect(findLocationEncodings(stripLocation(content))).toEqual([]);
});

test('removes the location from the video of a HEIC motion photo', () => {
  const videoBox = Buffer.concat([Buffer.from('sizempvd'), readGeotaggedFile('udta.mov')]);
  videoBox.writeUInt32BE(videoBox.length);
  const content = Buffer.concat([readGeotaggedFile('photo.heic'), videoBox]);

  expect(findLocationEncodings(stripLocation(content))).toEqual([]);
});

test('erases an Exif block whose first IFD is out of range', () => {
  const content = readGeotaggedFile('photo.jpg');
  content.writeUInt32BE(0xffffff, content.indexOf('MM\0*') + 4);

  expect(findLocationEncodings(stripLocation(content))).toEqual([]);
});

test.each(DECODABLE_PHOTOS)('keeps the pixels of %s', async fileName => {
  const expectedPixels = await decodePixels(readGeotaggedFile(fileName));

  expect(expectedPixels.equals(await decodePixels(stripFile(fileName)))).toBe(true);
});

test.each(EXIF_PHOTOS)('keeps the orientation of %s', async fileName => {
  expect((await sharp(stripFile(fileName)).metadata()).orientation).toBe(6);
});

test("updates the checksum of a PNG's Exif chunk", () => {
  const content = stripFile('photo.png');
  const start = content.indexOf('eXIf');
  const end = start + 4 + content.readUInt32BE(start - 4);

  expect(content.readUInt32BE(end)).toBe(crc32(content.subarray(start, end)));
});

test.each(TAGGED_MOVIES)('keeps the samples of %s', fileName => {
  expect(readMediaData(stripFile(fileName))).toBe(readMediaData(readGeotaggedFile(fileName)));
});

test.each(TAGGED_MOVIES)('keeps the sample table of %s', fileName => {
  const readMediaBox = content => requireBox(content, 'moov', 'trak', 'mdia').payload;

  expect(readMediaBox(stripFile(fileName))).toEqual(readMediaBox(readGeotaggedFile(fileName)));
});

test.each(TRACKED_MOVIES)('erases only the samples of the location track in %s', fileName => {
  // A sample is a length of two bytes and a position.
  const expectedData = readMediaData(readGeotaggedFile(fileName)).replace(
    /..\+48\.8584[^/]+\//gs,
    sample => '\0'.repeat(sample.length),
  );

  expect(readMediaData(stripFile(fileName))).toBe(expectedData);
});

test("keeps a song's title", () => {
  expect(stripFile('song.m4a').includes('Overture')).toBe(true);
});

test.each(['The free tickets', '%PDF-1.7', ''])('does not treat "%s" as media', text => {
  expect(findLocationStripper(Buffer.from(text))).toBeUndefined();
});

test('leaves no location in a truncated file that it accepts', () => {
  fc.assert(
    fc.property(fc.constantFrom(...ALL_FILES), fc.nat(4000), (fileName, length) => {
      let content;
      try {
        content = stripLocation(readGeotaggedFile(fileName).subarray(0, length));
      } catch {
        fc.pre(false);
      }
      expect(findLocationEncodings(content)).toEqual([]);
    }),
    { numRuns: 1000, seed: 1 },
  );
});
