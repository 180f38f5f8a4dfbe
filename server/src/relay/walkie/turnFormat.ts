import { getFrameDurationMs, type TurnAudio, type TurnFrame } from './TurnAudio.js';

// A serialized turn is one record per frame: the payload's length (2 bytes), then the Opus payload.
// A frame that never arrived has length 0.
const LENGTH_BYTES = 2;

export function serializePayloads(payloads: Buffer[]): Buffer {
  const sizeBytes = payloads.reduce((sum, payload) => sum + LENGTH_BYTES + payload.length, 0);
  const buffer = Buffer.alloc(sizeBytes);
  let offset = 0;
  for (const payload of payloads) {
    offset = buffer.writeUInt16BE(payload.length, offset);
    offset += payload.copy(buffer, offset);
  }
  return buffer;
}

export function serializeTurn(audio: TurnAudio): Buffer {
  return serializePayloads(audio.listFrames().map(frame => frame.payload));
}

/** `spokenAtMs` counts from 0. Silence is not marked, since a replay keeps its pauses. */
export function parseFrames(buffer: Buffer): TurnFrame[] {
  const frames: TurnFrame[] = [];
  let spokenAtMs = 0;
  let offset = 0;
  while (offset + LENGTH_BYTES <= buffer.length) {
    const payloadOffset = offset + LENGTH_BYTES;
    offset = payloadOffset + buffer.readUInt16BE(offset);
    const frame = { payload: buffer.subarray(payloadOffset, offset), isSilent: false, spokenAtMs };
    frames.push(frame);
    spokenAtMs += getFrameDurationMs(frame);
  }
  return frames;
}
