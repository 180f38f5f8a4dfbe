import { type Box, findBoxes, openFullBox, requireBox } from './boxes';

const TFHD_FLAGS = {
  baseOffset: 0x1,
  descriptionIndex: 0x2,
  duration: 0x8,
  size: 0x10,
  baseIsMoof: 0x20000,
};
const TRUN_FLAGS = {
  dataOffset: 0x1,
  firstSampleFlags: 0x4,
  duration: 0x100,
  size: 0x200,
  sampleFlags: 0x400,
  timeOffset: 0x800,
};

function sumSizes(sampleCount: number, readSize: () => number): number {
  let totalSize = 0;
  for (let index = 0; index < sampleCount; index++) {
    totalSize += readSize();
  }
  return totalSize;
}

/** The key is the number of the first chunk with that sample count. */
function readChunkSampleCounts(sampleTable: Uint8Array): Map<number, number> {
  const { reader } = openFullBox(requireBox(sampleTable, 'stsc'));
  const sampleCounts = new Map<number, number>();
  for (let entryCount = reader.readUint(4); entryCount > 0; entryCount--) {
    sampleCounts.set(reader.readUint(4), reader.readUint(4));
    reader.offset += 4; // The sample description index.
  }
  return sampleCounts;
}

function listChunks(file: Uint8Array, track: Box): Uint8Array[] {
  const sampleTable = requireBox(track.payload, 'mdia', 'minf', 'stbl').payload;
  const sampleCounts = readChunkSampleCounts(sampleTable);
  const [wideOffsets] = findBoxes(sampleTable, 'co64');
  const offsetReader = openFullBox(wideOffsets ?? requireBox(sampleTable, 'stco')).reader;
  const sizeReader = openFullBox(requireBox(sampleTable, 'stsz')).reader;
  const constantSize = sizeReader.readUint(4);
  sizeReader.offset += 4; // The sample count.

  let sampleCount = 0;
  return Array.from({ length: offsetReader.readUint(4) }, (_chunk, index) => {
    sampleCount = sampleCounts.get(index + 1) ?? sampleCount;
    const start = offsetReader.readUint(wideOffsets ? 8 : 4);
    const length =
      constantSize > 0
        ? constantSize * sampleCount
        : sumSizes(sampleCount, () => sizeReader.readUint(4));
    return file.subarray(start, start + length);
  });
}

/** `readField` returns `undefined` for a field that the box's flags mark as absent. */
function openFlaggedBox(box: Box) {
  const { flags, reader } = openFullBox(box);
  const readField = (flag: number, byteCount = 4) =>
    flags & flag ? reader.readUint(byteCount) : undefined;
  return { flags, reader, readField };
}

function readFragmentHeader(trackFragment: Box) {
  const { flags, reader, readField } = openFlaggedBox(requireBox(trackFragment.payload, 'tfhd'));
  const trackId = reader.readUint(4);
  const baseOffset = readField(TFHD_FLAGS.baseOffset, 8);
  readField(TFHD_FLAGS.descriptionIndex);
  readField(TFHD_FLAGS.duration);
  const sampleSize = readField(TFHD_FLAGS.size);
  return { trackId, baseOffset, sampleSize, isBaseMoof: (flags & TFHD_FLAGS.baseIsMoof) !== 0 };
}

function readRun(run: Box, defaultSampleSize: number) {
  const { flags, reader, readField } = openFlaggedBox(run);
  const sampleCount = reader.readUint(4);
  const dataOffset = readField(TRUN_FLAGS.dataOffset);
  readField(TRUN_FLAGS.firstSampleFlags);
  if (!(flags & TRUN_FLAGS.size)) {
    return { dataOffset, length: sampleCount * defaultSampleSize };
  }
  const length = sumSizes(sampleCount, () => {
    readField(TRUN_FLAGS.duration);
    const size = reader.readUint(4);
    readField(TRUN_FLAGS.sampleFlags);
    readField(TRUN_FLAGS.timeOffset);
    return size;
  });
  return { dataOffset, length };
}

/** The key is the track id. */
function readDefaultSampleSizes(file: Uint8Array): Map<number, number> {
  return new Map(
    findBoxes(file, 'moov', 'mvex', 'trex').map(defaults => {
      const { reader } = openFullBox(defaults);
      const trackId = reader.readUint(4);
      reader.offset += 8; // The sample description index and the duration.
      return [trackId, reader.readUint(4)];
    }),
  );
}

function listFragmentRuns(file: Uint8Array, trackId: number): Uint8Array[] {
  const defaultSizes = readDefaultSampleSizes(file);
  const runs: Uint8Array[] = [];
  for (const fragment of findBoxes(file, 'moof')) {
    const fragmentOffset = fragment.header.byteOffset - file.byteOffset;
    // Data without an offset of its own follows the previous run, of any track.
    let end = fragmentOffset;
    for (const trackFragment of findBoxes(fragment.payload, 'traf')) {
      const header = readFragmentHeader(trackFragment);
      const sampleSize = header.sampleSize ?? defaultSizes.get(header.trackId) ?? 0;
      const baseOffset = header.baseOffset ?? (header.isBaseMoof ? fragmentOffset : end);
      end = baseOffset;
      for (const run of findBoxes(trackFragment.payload, 'trun')) {
        const { dataOffset, length } = readRun(run, sampleSize);
        // `| 0` converts the field to the signed integer that it is.
        const start = dataOffset === undefined ? end : baseOffset + (dataOffset | 0);
        end = start + length;
        if (header.trackId === trackId) {
          runs.push(file.subarray(start, end));
        }
      }
    }
  }
  return runs;
}

/** Returns views of all the sample data of `track`, in a plain or a fragmented movie. */
export function listSampleData(file: Uint8Array, track: Box): Uint8Array[] {
  const { version, reader } = openFullBox(requireBox(track.payload, 'tkhd'));
  reader.offset += version === 0 ? 8 : 16; // The creation and modification times.
  return [...listChunks(file, track), ...listFragmentRuns(file, reader.readUint(4))];
}
