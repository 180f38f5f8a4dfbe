import { OPUS_SAMPLES_PER_MS } from '../relay/rtp/opus.js';
import { parseFrames } from '../relay/walkie/turnFormat.js';
import { splitSpeech } from './splitSpeech.js';

/** Returns the speech of a serialized turn as WAV segments, in time order. */
export async function splitTurn({ audio }: { audio: Buffer }): Promise<Buffer[]> {
  const packets = parseFrames(audio)
    .filter(frame => frame.payload.length > 0)
    .map(({ payload, spokenAtMs }) => ({
      speakerId: 'speaker',
      offsetSamples: spokenAtMs * OPUS_SAMPLES_PER_MS,
      payload,
    }));
  const segments = [];
  for await (const { wav } of splitSpeech(packets, Infinity)) {
    segments.push(wav);
  }
  return segments;
}
