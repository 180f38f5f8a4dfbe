import { Decoder } from '@evan/opus';

import type { RecordedPacket } from '../relay/recording/packetFile.js';
import { OPUS_SAMPLES_PER_MS } from '../relay/rtp/opus.js';

export interface DecodedPacket {
  speakerId: string;
  /** The index of the first sample in the recording, at the decoder's sample rate. */
  startIndex: number;
  /** Mono, and at most 120 ms long. */
  samples: Int16Array;
}

/** Returns `undefined` for an invalid payload: the relay stores whatever a client sends. */
function decodePayload(decoder: Decoder, payload: Buffer): Int16Array | undefined {
  try {
    return new Int16Array(new Uint8Array(decoder.decode(payload)).buffer);
  } catch {
    return undefined;
  }
}

/** Yields the audio that starts within `durationSec`. `packets` are in time order. */
export async function* decodePackets(
  packets: AsyncIterable<RecordedPacket> | Iterable<RecordedPacket>,
  durationSec: number,
  sampleRate: 16_000 | 24_000,
): AsyncGenerator<DecodedPacket, void> {
  const decoders = new Map<string, Decoder>();
  for await (const { speakerId, offsetSamples, payload } of packets) {
    const offsetSec = offsetSamples / OPUS_SAMPLES_PER_MS / 1000;
    if (offsetSec >= durationSec) {
      return;
    }
    const decoder =
      decoders.get(speakerId) ?? new Decoder({ channels: 1, sample_rate: sampleRate });
    decoders.set(speakerId, decoder);
    const samples = decodePayload(decoder, payload);
    if (samples) {
      yield { speakerId, startIndex: Math.round(offsetSec * sampleRate), samples };
    }
  }
}
