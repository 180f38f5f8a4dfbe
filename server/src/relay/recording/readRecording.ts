import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { PACKET_FILE_EXTENSION, readPacketFile, type RecordedPacket } from './packetFile.js';

type Reader = ReturnType<typeof readPacketFile>;

/** Yields the packets of all speakers in order of `offsetSamples`. Holds one chunk per file. */
export async function* readRecording(directory: string): AsyncGenerator<RecordedPacket, void> {
  const readers = (await readdir(directory))
    .filter(fileName => fileName.endsWith(PACKET_FILE_EXTENSION))
    .map(fileName => readPacketFile(path.join(directory, fileName)));
  const nextPackets = new Map<Reader, RecordedPacket>();

  async function advanceReader(reader: Reader): Promise<void> {
    const result = await reader.next();
    if (result.done) {
      nextPackets.delete(reader);
    } else {
      nextPackets.set(reader, result.value);
    }
  }

  try {
    await Promise.all(readers.map(advanceReader));
    while (nextPackets.size > 0) {
      const [reader, packet] = [...nextPackets].reduce((earliest, entry) =>
        entry[1].offsetSamples < earliest[1].offsetSamples ? entry : earliest,
      );
      yield packet;
      await advanceReader(reader);
    }
  } finally {
    await Promise.all(readers.map(reader => reader.return()));
  }
}
