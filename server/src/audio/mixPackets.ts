import type { DecodedPacket } from './decodePackets.js';

const INT16_RANGE = 32_768;
const LIMITER_THRESHOLD = 0.8;

/** Compresses the sum of simultaneous speakers into -1 to 1 without hard clipping. */
function limitSample(sample: number): number {
  const excess = Math.abs(sample) - LIMITER_THRESHOLD;
  const headroom = 1 - LIMITER_THRESHOLD;
  return excess <= 0
    ? sample
    : Math.sign(sample) * (LIMITER_THRESHOLD + headroom * Math.tanh(excess / headroom));
}

/**
 * Yields `sampleCount` samples in consecutive blocks, with silence where there is no packet.
 * `blockLength` must be at least the length of the longest packet.
 */
export async function* mixPackets(
  packets: AsyncIterable<DecodedPacket>,
  sampleCount: number,
  blockLength: number,
): AsyncGenerator<{ startIndex: number; samples: Float32Array }, void> {
  // The second half receives the end of a packet that crosses into the next block.
  const buffer = new Float32Array(2 * blockLength);
  let blockStartIndex = 0;

  function takeBlock() {
    const length = Math.min(blockLength, sampleCount - blockStartIndex);
    const block = {
      startIndex: blockStartIndex,
      samples: buffer.subarray(0, length).map(limitSample),
    };
    buffer.copyWithin(0, blockLength).fill(0, blockLength);
    blockStartIndex += blockLength;
    return block;
  }

  for await (const { startIndex, samples } of packets) {
    while (startIndex >= blockStartIndex + blockLength) {
      yield takeBlock();
    }
    const offset = startIndex - blockStartIndex;
    samples.forEach((sample, index) => {
      buffer[offset + index] = (buffer[offset + index] ?? 0) + sample / INT16_RANGE;
    });
  }
  while (blockStartIndex < sampleCount) {
    yield takeBlock();
  }
}
