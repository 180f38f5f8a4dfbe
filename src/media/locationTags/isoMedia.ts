import {
  type Box,
  eraseBox,
  findBoxes,
  FULL_BOX_HEADER_LENGTH,
  listBoxes,
  requireBox,
} from './boxes';
import { hasText, readText } from './bytes';
import { eraseItemLocation, hasItems } from './heifItems';
import { listSampleData } from './trackSamples';

/** A QuickTime file need not start with `ftyp`. */
const FIRST_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip'];

// Vendors put positions in boxes of their own, so each level keeps only what playback needs.
const KEPT_BOX_TYPES = {
  file: ['ftyp', 'styp', 'pdin', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'ssix'],
  movie: ['mvhd', 'iods', 'trak', 'mvex', 'pssh', 'udta'],
  track: ['tkhd', 'tapt', 'tref', 'trgr', 'edts', 'mdia'],
  userData: ['meta', 'chpl'],
  musicMetadata: ['hdlr', 'ilst'],
  musicTags: ['©nam', '©ART', 'aART', '©alb', '©wrt', '©gen', '©day', 'trkn', 'disk', 'covr'],
};
/** Pictures, sound, time codes and subtitles. Any other track holds timed metadata. */
const KEPT_HANDLER_TYPES = ['vide', 'auxv', 'pict', 'soun', 'tmcd', 'text', 'sbtl', 'subt', 'clcp'];
const MUSIC_HANDLER_TYPE = 'mdir';
/** Canon's raw format keeps its decoding tables in vendor boxes. */
const CANON_RAW_SIGNATURE = 'ftypcrx ';

export function isIsoMedia(bytes: Uint8Array): boolean {
  // The size of a box in an upload starts with a byte that text does not, as in "The free…".
  const hasBoxSize = bytes[0] === 0 || bytes[0] === 1;
  return (
    hasBoxSize &&
    FIRST_BOX_TYPES.includes(readText(bytes, 4, 4)) &&
    !hasText(bytes, 4, CANON_RAW_SIGNATURE)
  );
}

function eraseOtherBoxes(boxes: Box[], keptTypes: string[]): void {
  boxes.filter(box => !keptTypes.includes(box.type)).forEach(eraseBox);
}

function getMetaContent(meta: Box): Uint8Array {
  return meta.payload.subarray(FULL_BOX_HEADER_LENGTH);
}

function readHandlerType(handler: Box): string {
  return readText(handler.payload, 8, 4);
}

function stripTrack(file: Uint8Array, track: Box): void {
  if (KEPT_HANDLER_TYPES.includes(readHandlerType(requireBox(track.payload, 'mdia', 'hdlr')))) {
    eraseOtherBoxes(listBoxes(track.payload), KEPT_BOX_TYPES.track);
  } else {
    listSampleData(file, track).forEach(data => data.fill(0));
    eraseBox(track);
  }
}

/** Keeps the title, artist and cover of a song. */
function stripUserData(userData: Box): void {
  eraseOtherBoxes(listBoxes(userData.payload), KEPT_BOX_TYPES.userData);
  for (const meta of findBoxes(userData.payload, 'meta')) {
    const content = getMetaContent(meta);
    if (findBoxes(content, 'hdlr').map(readHandlerType).includes(MUSIC_HANDLER_TYPE)) {
      const tags = findBoxes(content, 'ilst').flatMap(list => listBoxes(list.payload));
      eraseOtherBoxes(tags, KEPT_BOX_TYPES.musicTags);
      eraseOtherBoxes(listBoxes(content), KEPT_BOX_TYPES.musicMetadata);
    } else {
      eraseBox(meta);
    }
  }
}

function stripMovie(file: Uint8Array, { payload }: Box): void {
  findBoxes(payload, 'trak').forEach(track => stripTrack(file, track));
  findBoxes(payload, 'udta').forEach(stripUserData);
  eraseOtherBoxes(listBoxes(payload), KEPT_BOX_TYPES.movie);
}

/** Covers MP4, MOV, 3GP, M4A, HEIC and AVIF. */
export function stripIsoMedia(file: Uint8Array): Uint8Array {
  const boxes = listBoxes(file);
  const movies = boxes.filter(box => box.type === 'moov');
  const itemTables = boxes.filter(box => box.type === 'meta' && hasItems(getMetaContent(box)));
  const indexBoxes = [...movies, ...itemTables];
  if (indexBoxes.length === 0 || indexBoxes.some(box => box.isTruncated)) {
    throw new Error('The moov or meta box is missing or truncated');
  }
  movies.forEach(movie => stripMovie(file, movie));
  itemTables.forEach(meta => eraseItemLocation(file, getMetaContent(meta)));
  eraseOtherBoxes(
    boxes.filter(box => !itemTables.includes(box)),
    KEPT_BOX_TYPES.file,
  );
  return file;
}
