import type { RecordedPacket } from '../relay/recording/packetFile.js';
import { type DecodedPacket, decodePackets } from './decodePackets.js';
import { encodeWav } from './wav.js';

const SAMPLE_RATE = 16_000;
/** About -50 dBFS. Speech models invent words for silence, so none is sent. */
const MIN_SPEECH_RMS = 100;

// Lengths are in samples.
const MAX_SEGMENT_LENGTH = 30 * SAMPLE_RATE;
const MIN_SEGMENT_LENGTH = 0.2 * SAMPLE_RATE;
const MAX_PAUSE_LENGTH = 1.5 * SAMPLE_RATE;
/** From this length a short pause ends a segment, so that the maximum seldom cuts a word. */
const LONG_SEGMENT_LENGTH = 15 * SAMPLE_RATE;
const SHORT_PAUSE_LENGTH = 0.2 * SAMPLE_RATE;

interface SpeechSegment {
  speakerId: string;
  startSec: number;
  wav: Buffer;
}

interface OpenSegment extends DecodedPacket {
  /** The samples up to the end of the last packet with speech. */
  length: number;
}

function hasSpeech(samples: Int16Array): boolean {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(energy / samples.length) >= MIN_SPEECH_RMS;
}

function canAppendPacket(segment: OpenSegment, packet: DecodedPacket): boolean {
  const offset = packet.startIndex - segment.startIndex;
  const maxPauseLength =
    segment.length < LONG_SEGMENT_LENGTH ? MAX_PAUSE_LENGTH : SHORT_PAUSE_LENGTH;
  return (
    offset - segment.length <= maxPauseLength &&
    offset + packet.samples.length <= MAX_SEGMENT_LENGTH
  );
}

/** Yields nothing for a segment that is too short for a word. */
function* encodeSegment({
  speakerId,
  startIndex,
  samples,
  length,
}: OpenSegment): Generator<SpeechSegment, void> {
  if (length >= MIN_SEGMENT_LENGTH) {
    const wav = encodeWav(samples.subarray(0, length), SAMPLE_RATE);
    yield { speakerId, startSec: startIndex / SAMPLE_RATE, wav };
  }
}

/** Yields each stretch of one speaker's speech, in the order in which they end. */
export async function* splitSpeech(
  packets: AsyncIterable<RecordedPacket> | Iterable<RecordedPacket>,
  durationSec: number,
): AsyncGenerator<SpeechSegment, void> {
  const openSegments = new Map<string, OpenSegment>();
  for await (const packet of decodePackets(packets, durationSec, SAMPLE_RATE)) {
    const { speakerId, startIndex, samples } = packet;
    const previousSegment = openSegments.get(speakerId);
    if (previousSegment && !canAppendPacket(previousSegment, packet)) {
      openSegments.delete(speakerId);
      yield* encodeSegment(previousSegment);
    }
    const isSpeech = hasSpeech(samples);
    if (isSpeech && !openSegments.has(speakerId)) {
      const buffer = new Int16Array(MAX_SEGMENT_LENGTH);
      openSegments.set(speakerId, { speakerId, startIndex, samples: buffer, length: 0 });
    }
    const segment = openSegments.get(speakerId);
    segment?.samples.set(samples, startIndex - segment.startIndex);
    if (segment && isSpeech) {
      segment.length = startIndex - segment.startIndex + samples.length;
    }
  }
  for (const segment of openSegments.values()) {
    yield* encodeSegment(segment);
  }
}
