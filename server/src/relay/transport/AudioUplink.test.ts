import { afterAll, expect, it, vi } from 'vitest';
import { RtcpPacketConverter, RtpHeader, RtpPacket } from 'werift-rtp';

import { AudioUplink } from './AudioUplink.js';
import { EXTENSION_URIS } from './extensionUris.js';

vi.useFakeTimers();

function createUplink(profile = { retransmits: false }) {
  const reports = [];
  const uplink = new AudioUplink(
    { payloadType: 111, extensionIdsByUri: new Map([[EXTENSION_URIS.audioLevel, 5]]) },
    { ssrc: 1, send: data => reports.push(...RtcpPacketConverter.deSerialize(data)[0].reports) },
    profile,
  );
  function receivePacket(sequenceNumber, extensions = []) {
    const header = new RtpHeader({ ssrc: 7, payloadType: 111, sequenceNumber, extensions });
    return uplink.receive(new RtpPacket(header, Buffer.from([0xf8])).serialize());
  }
  return { reports, receivePacket };
}

afterAll(() => vi.useRealTimers());

it('reads the audio level among other header extensions', () => {
  const packet = createUplink().receivePacket(0, [
    { id: 2, payload: Buffer.from([0x50, 0x50]) },
    { id: 5, payload: Buffer.from([0x80 | 33]) },
  ]);

  expect(packet).toMatchObject({ levelDbov: -33, payload: Buffer.from([0xf8]) });
});

it.each([
  ['a minimum loss on a perfect link, to keep FEC on', 1, 0.08],
  ['the real loss when it is higher', 2, 0.48],
])('reports %s', (_name, sequenceStep, expected) => {
  const { receivePacket, reports } = createUplink();

  for (let sequenceNumber = 0; sequenceNumber < 25; sequenceNumber += sequenceStep) {
    receivePacket(sequenceNumber);
  }

  expect(reports).toMatchObject([{ ssrc: 7, highestSequence: 24 }]);
  expect(reports[0].fractionLost / 255).toBeCloseTo(expected);
});

it('reports only the minimum loss after an outage', () => {
  const { receivePacket, reports } = createUplink();

  for (let index = 0; index < 25; index++) {
    receivePacket(index < 10 ? index : index + 100);
  }

  expect(reports.map(report => report.fractionLost)).toEqual([Math.floor(0.08 * 255)]);
});

it('reports no loss to a client that retransmits', () => {
  const { receivePacket, reports } = createUplink({ retransmits: true });

  for (let sequenceNumber = 0; sequenceNumber < 50; sequenceNumber += 2) {
    receivePacket(sequenceNumber);
  }

  expect(reports).toEqual([]);
});

it('drops a flood and accepts packets again afterwards', () => {
  const { receivePacket } = createUplink();

  const packets = Array.from({ length: 2000 }, (_, index) => receivePacket(index));
  vi.advanceTimersByTime(20);

  expect(packets.at(-1)).toBeUndefined();
  expect(receivePacket(2000)).toBeDefined();
});
