import { expect, it } from 'vitest';

import { listArrivals } from './listArrivals.js';
import { parseRtcpPackets } from './parseRtcpPackets.js';
import { TransportFeedback } from './TransportFeedback.js';

const EXTENSION_ID = 2;

/** Returns `[sequenceNumber, receivedAtMs]` as the sender reads them; `null` marks a loss. */
function reportArrivals(transportFeedback, arrivals) {
  for (const [sequenceNumber, nowMs] of arrivals) {
    const extensions = Buffer.from([(EXTENSION_ID << 4) | 1, 0, 0, 0]);
    extensions.writeUInt16BE(sequenceNumber, 1);
    transportFeedback.addPacket({ ssrc: 7, extensions }, nowMs);
  }
  const [{ feedback }] = parseRtcpPackets(transportFeedback.takeFeedback(1).serialize());
  return listArrivals(feedback).map(({ sequenceNumber, receivedAtMs }) => [
    sequenceNumber,
    receivedAtMs ?? null,
  ]);
}

it('reports arrival times across a wrap, a long pause and a reordering', () => {
  const arrivals = [
    [65_534, 1000.25],
    [65_535, 1090],
    [0, 1085],
  ];

  expect(reportArrivals(new TransportFeedback(EXTENSION_ID), arrivals)).toEqual(arrivals);
});

it('reports a packet that was lost between two reports', () => {
  const transportFeedback = new TransportFeedback(EXTENSION_ID);
  reportArrivals(transportFeedback, [[1, 10]]);

  expect(reportArrivals(transportFeedback, [[3, 120]])).toEqual([
    [2, null],
    [3, 120],
  ]);
});

it('starts again after a long outage', () => {
  const transportFeedback = new TransportFeedback(EXTENSION_ID);
  reportArrivals(transportFeedback, [[1, 10]]);

  expect(reportArrivals(transportFeedback, [[5000, 9000]])).toEqual([[5000, 9000]]);
});

it('has no feedback while nothing arrives', () => {
  expect(new TransportFeedback(EXTENSION_ID).takeFeedback(1)).toBeUndefined();
});

/** `bodyHex` is the status chunks and the deltas. The base sequence number is 0. */
function createFeedbackData(statusCount, bodyHex) {
  const data = Buffer.from(`8fcd${'00'.repeat(18)}${bodyHex}`, 'hex');
  data.writeUInt16BE(data.length / 4 - 1, 2);
  data.writeUInt16BE(statusCount, 14);
  return data;
}

it('reads a status vector', () => {
  const [{ feedback }] = parseRtcpPackets(createFeedbackData(3, 'a8000408'));

  expect(listArrivals(feedback).map(arrival => arrival.receivedAtMs)).toEqual([1, undefined, 3]);
});

it.each([
  ['one packet', [65_528]],
  ['a compound packet', [2000, 2000]],
])('drops %s that claims more than 2,048 statuses', (_title, statusCounts) => {
  const packets = statusCounts.map(count => createFeedbackData(count, '1fff'.repeat(8)));

  expect(parseRtcpPackets(Buffer.concat(packets))).toEqual([]);
});

it('drops feedback whose chunks end before its status count', () => {
  expect(parseRtcpPackets(createFeedbackData(100, '00010001'))).toEqual([]);
});
