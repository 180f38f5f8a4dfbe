import { Decoder, Encoder } from '@evan/opus';

import { OPUS_SAMPLES_PER_MS } from '../src/relay/rtp/opus.js';

const SAMPLE_RATE = 48_000;
const TONE_AMPLITUDE = 10_000;
/** One mono, full-band CELT frame of 20 ms. */
const TOC_20_MS = 0xf8;

/** Encodes 48 kHz mono samples. The last frame is padded with silence. */
export function encodeSamples(samples: Int16Array, frameDurationMs: 20 | 60 = 20): Buffer[] {
  const encoder = new Encoder({ channels: 1, sample_rate: SAMPLE_RATE, application: 'voip' });
  encoder.bitrate = 32_000;
  const frameSize = frameDurationMs * OPUS_SAMPLES_PER_MS;
  return Array.from({ length: Math.ceil(samples.length / frameSize) }, (_, index) => {
    const frame = new Int16Array(frameSize);
    frame.set(samples.subarray(index * frameSize, (index + 1) * frameSize));
    return Buffer.from(encoder.encode(frame));
  });
}

export function encodeTone(
  frequencyHz: number,
  durationMs: number,
  frameDurationMs: 20 | 60 = 20,
): Buffer[] {
  const samples = Int16Array.from(
    { length: durationMs * OPUS_SAMPLES_PER_MS },
    (_, index) => TONE_AMPLITUDE * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
  return encodeSamples(samples, frameDurationMs);
}

/** 20 ms frames that carry a number in place of sound, to check delivery and order. */
export function createNumberedFrames(count: number, firstNumber = 0): Buffer[] {
  return Array.from({ length: count }, (_, index) => {
    const frame = Buffer.from([TOC_20_MS, 0, 0]);
    frame.writeUInt16BE(firstNumber + index, 1);
    return frame;
  });
}

export function readFrameNumber(frame: Buffer): number {
  return frame.readUInt16BE(1);
}

/** Returns each frame's frequency, from its zero crossings. */
export function decodeFrequencies(frames: Buffer[]): number[] {
  const decoder = new Decoder({ channels: 1, sample_rate: SAMPLE_RATE });
  return frames.map(frame => {
    const samples = new Int16Array(new Uint8Array(decoder.decode(frame)).buffer);
    const crossings = samples.filter(
      (sample, index) => sample < 0 !== (samples[index - 1] ?? sample) < 0,
    );
    return (crossings.length * SAMPLE_RATE) / samples.length / 2;
  });
}
