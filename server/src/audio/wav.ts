export const WAV_HEADER_BYTES = 44;

const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;

export function encodeWav(samples: Int16Array, sampleRate: number): Buffer {
  const { buffer, byteOffset, byteLength, BYTES_PER_ELEMENT } = samples;
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  header.writeUInt16LE(PCM_FORMAT, 20);
  header.writeUInt16LE(CHANNEL_COUNT, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * BYTES_PER_ELEMENT, 28);
  header.writeUInt16LE(BYTES_PER_ELEMENT, 32);
  header.writeUInt16LE(8 * BYTES_PER_ELEMENT, 34);
  header.write('data', 36);
  header.writeUInt32LE(byteLength, 40);
  return Buffer.concat([header, Buffer.from(buffer, byteOffset, byteLength)]);
}
