import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';

// A file holds one speaker's packets in time order. A record is the payload length (2 bytes), the
// offset in samples (6 bytes) and the payload. There is no header or index, so a crash can damage
// only the last record.
const LENGTH_BYTES = 2;
const OFFSET_BYTES = 6;
const RECORD_HEADER_BYTES = LENGTH_BYTES + OFFSET_BYTES;

export const PACKET_FILE_EXTENSION = '.packets';

export interface RecordedPacket {
  speakerId: string;
  /** From the start of the recording, at 48 kHz. */
  offsetSamples: number;
  /** One Opus packet as the client sent it: never empty, but possibly undecodable. */
  payload: Buffer;
}

/** Unique, so that a restarted recording never appends to a truncated record. */
export function createPacketFileName(speakerId: string): string {
  return `${encodeURIComponent(speakerId)}.${randomUUID()}${PACKET_FILE_EXTENSION}`;
}

export function encodeRecord(offsetSamples: number, payload: Buffer): Buffer {
  const header = Buffer.allocUnsafe(RECORD_HEADER_BYTES);
  header.writeUInt16BE(payload.length);
  header.writeUIntBE(offsetSamples, LENGTH_BYTES, OFFSET_BYTES);
  return Buffer.concat([header, payload]);
}

/** Stops at a truncated record, or at the zeros that a power failure can leave. */
export async function* readPacketFile(filePath: string): AsyncGenerator<RecordedPacket, void> {
  const speakerId = decodeURIComponent(path.parse(path.parse(filePath).name).name);
  let buffer = Buffer.alloc(0);
  for await (const chunk of createReadStream(filePath)) {
    buffer = Buffer.concat([buffer, chunk as Buffer]);
    while (buffer.length >= RECORD_HEADER_BYTES) {
      const payloadBytes = buffer.readUInt16BE();
      const recordBytes = RECORD_HEADER_BYTES + payloadBytes;
      if (payloadBytes === 0) {
        return;
      }
      if (recordBytes > buffer.length) {
        break;
      }
      const offsetSamples = buffer.readUIntBE(LENGTH_BYTES, OFFSET_BYTES);
      yield {
        speakerId,
        offsetSamples,
        payload: buffer.subarray(RECORD_HEADER_BYTES, recordBytes),
      };
      buffer = buffer.subarray(recordBytes);
    }
  }
}
