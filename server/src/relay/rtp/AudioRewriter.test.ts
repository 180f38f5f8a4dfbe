import { expect, it } from 'vitest';

import { AudioRewriter } from './AudioRewriter.js';

/** Each input is `[sequenceNumber, arrivalMs, overrides]`; each output is `[sequenceNumber, ms]`. */
function rewritePackets(inputs) {
  const rewriter = new AudioRewriter();
  return inputs.map(([sequenceNumber, arrivalMs, overrides]) => {
    const packet = {
      ssrc: 1,
      sequenceNumber: sequenceNumber & 0xffff,
      timestamp: sequenceNumber * 960,
      payload: Buffer.from([0xf8]),
      ...overrides,
    };
    const output = rewriter.rewrite(packet, arrivalMs);
    return output && [output.sequenceNumber, output.timestamp / 48];
  });
}

it.each([
  ['ignores arrival jitter within a spurt', [11, 95], [2, 20]],
  ['preserves a gap, so that the receiver can apply FEC', [12, 40], [3, 40]],
  ['follows the clock when the source changes', [500, 300, { ssrc: 2 }], [2, 300]],
  ['follows the clock when the timestamp jumps', [11, 20, { timestamp: 1e9 }], [2, 20]],
  ['follows the clock after a pause in which RTP time stood still', [11, 5000], [2, 5000]],
  ['never overlaps two spurts', [500, 5, { ssrc: 2 }], [2, 20]],
  ['drops a duplicate', [10, 20], undefined],
  ['drops a packet from before the spurt', [9, 20], undefined],
])('%s', (_name, secondInput, expected) => {
  expect(rewritePackets([[10, 0], secondInput])).toEqual([[1, 0], expected]);
});

it('puts a reordered packet in its gap across a sequence number wrap', () => {
  const inputs = [65_535, 65_537, 65_536].map(sequenceNumber => [sequenceNumber, 0]);

  expect(rewritePackets(inputs).at(-1)).toEqual([2, 20]);
});
