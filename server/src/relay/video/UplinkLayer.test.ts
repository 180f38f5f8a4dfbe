import { afterAll, expect, it, vi } from 'vitest';

import { parseRtcpPackets } from './parseRtcpPackets.js';
import { UplinkLayer } from './UplinkLayer.js';
import { parseVideoPacket } from './videoPacket.js';

vi.useFakeTimers();
afterAll(() => vi.useRealTimers());

/** A VP8 descriptor and frame tag, then `number`. Only frame 1 is a key frame. */
const createPayload = number => Buffer.from([0x10, number === 1 ? 0 : 1, 0, 0, number]);

function createLayer(...sequenceNumbers) {
  const feedback = [];
  const delivered = [];
  const onKeyFrameNeeded = vi.fn();
  const layer = new UplinkLayer(
    0,
    { ssrc: 1, send: data => feedback.push(...parseRtcpPackets(data)) },
    { onPacket: packet => delivered.push(packet.payload.at(-1)), onKeyFrameNeeded },
  );
  const addPacket = sequenceNumber =>
    layer.addPacket({ ssrc: 7, sequenceNumber, payload: createPayload(sequenceNumber) });
  sequenceNumbers.forEach(addPacket);
  return { layer, addPacket, feedback, delivered, onKeyFrameNeeded };
}

it('sends a NACK for a lost packet', () => {
  expect(createLayer(1, 3).feedback).toMatchObject([
    { feedback: { mediaSourceSsrc: 7, lost: [2] } },
  ]);
});

it('fills a gap from the retransmission stream', () => {
  const { layer, delivered } = createLayer(1, 3);

  const payload = Buffer.from([0, 2, ...createPayload(2)]);
  layer.addRetransmission({ ssrc: 8, sequenceNumber: 500, payload });

  expect(delivered).toEqual([1, 2, 3]);
});

it('waits for a key frame after a gap that is never filled', () => {
  const { addPacket, delivered, onKeyFrameNeeded } = createLayer(1, 3);

  vi.runAllTimers();
  addPacket(4);

  expect(delivered).toEqual([1]);
  expect(onKeyFrameNeeded).toHaveBeenCalled();
});

it('answers a sender report with its timestamp and the loss', () => {
  const { layer, feedback } = createLayer(1, 2, 4);

  layer.answerSenderReport({ ssrc: 7, senderInfo: { ntpTimestamp: 0x1111_2222_3333_4444n } });

  expect(feedback.at(-1).reports).toMatchObject([
    { ssrc: 7, lsr: 0x2222_3333, highestSequence: 4, packetsLost: 1, fractionLost: 63 },
  ]);
});

it.each([
  ['no extension', '10'],
  ['a short picture id', '908011'],
  ['a temporal layer only', '902041'],
  ['every field', '90f081110541'],
])('reads a key frame after a VP8 descriptor with %s', (_title, descriptorHex) => {
  const payload = Buffer.from(`${descriptorHex}000000`, 'hex');

  expect(parseVideoPacket({ payload }, 0)).toMatchObject({
    startsKeyFrame: true,
    payload: Buffer.alloc(3),
  });
});
