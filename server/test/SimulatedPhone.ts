import { GenericNack, Red, RtcpReceiverInfo, RtcpRrPacket } from 'werift-rtp';

import { readFrameNumber } from '../dev/opusFrames.js';
import { OPUS_SILENCE_FRAME } from '../src/relay/rtp/opus.js';
import {
  isRtcp,
  type ParsedRtpPacket,
  parseRtpPacket,
  serializeRtpPacket,
  writePayloadType,
} from '../src/relay/rtp/rtpPacket.js';
import { EXTENSION_URIS } from '../src/relay/transport/extensionUris.js';
import { FIRST_AUDIO_SSRC } from '../src/relay/transport/Peer.js';
import type { OfferedMedia } from '../src/relay/transport/sdp.js';
import { parseRtcpPackets } from '../src/relay/video/parseRtcpPackets.js';
import { FEEDBACK_INTERVAL_MS, TransportFeedback } from '../src/relay/video/TransportFeedback.js';

const SSRC = 7;
const AUDIO_LEVEL_EXTENSION_ID = 1;
const TRANSPORT_EXTENSION_ID = 2;
/** Wraps within the first turn. */
const FIRST_SEQUENCE_NUMBER = 0xfff0;
const HISTORY_MS = 3000;
const MAX_NACK_AGE_PACKET_COUNT = 45;
const REPORT_INTERVAL_MS = 5000;

export const OFFERED_MEDIA: OfferedMedia = {
  kind: 'audio',
  mid: '0',
  sends: true,
  receives: true,
  rids: [],
  payloadType: 111,
  redundancyPayloadType: 63,
  extensionIdsByUri: new Map([
    [EXTENSION_URIS.audioLevel, AUDIO_LEVEL_EXTENSION_ID],
    [EXTENSION_URIS.transportSequence, TRANSPORT_EXTENSION_ID],
  ]),
};

/**
 * A model of libwebrtc's audio sender and receiver, for tests in virtual time. Its jitter buffer
 * knows only timestamps. It plays a frame `jitterBufferMs` after its arrival, whatever is missing
 * before it, and discards a frame that it has played past.
 */
export class SimulatedPhone {
  /** The numbers of the frames that left the jitter buffer. */
  readonly playedNumbers: number[] = [];
  sentPacketCount = 0;

  #history: { data: Buffer; sentAtMs: number }[] = [];
  readonly #receivedNumbers = new Set<number>();
  #lowestNumber = Infinity;
  #highestNumber = -1;
  #bufferedFrames: { timestamp: number; payload: Buffer }[] = [];
  #playedTimestamp = -1;
  readonly #transportFeedback = new TransportFeedback(TRANSPORT_EXTENSION_ID);

  constructor(
    readonly sendPacket: (data: Buffer) => void,
    private readonly jitterBufferMs: number,
  ) {
    setInterval(() => this.sendReport([]), REPORT_INTERVAL_MS);
    setInterval(() => {
      const feedback = this.#transportFeedback.takeFeedback(SSRC);
      if (feedback) {
        sendPacket(feedback.serialize());
      }
    }, FEEDBACK_INTERVAL_MS);
  }

  get packetSpan(): number {
    return Math.max(this.#highestNumber - this.#lowestNumber + 1, 0);
  }

  sendFrame(payload: Buffer, levelDbov = -20): void {
    const index = this.sentPacketCount++;
    const sequenceNumber = FIRST_SEQUENCE_NUMBER + index;
    const data = serializeRtpPacket(
      { ssrc: SSRC, sequenceNumber, timestamp: 960 * index, marker: index === 0, payload },
      Buffer.from([AUDIO_LEVEL_EXTENSION_ID << 4, -levelDbov, 0, 0]),
    );
    writePayloadType(data, OFFERED_MEDIA.payloadType);
    const sentAtMs = performance.now();
    this.#history = this.#history.filter(entry => entry.sentAtMs > sentAtMs - HISTORY_MS);
    this.#history.push({ data, sentAtMs });
    this.sendPacket(data);
  }

  /** Sends a receiver report, with a NACK for the sequence numbers in `lost`. */
  sendReport(lost: number[]): void {
    if (this.#receivedNumbers.size === 0) {
      return;
    }
    const report = new RtcpReceiverInfo({
      ssrc: FIRST_AUDIO_SSRC,
      highestSequence: this.#highestNumber,
      packetsLost: this.packetSpan - this.#receivedNumbers.size,
      ...{ fractionLost: 0, jitter: 0, lsr: 0, dlsr: 0 },
    });
    const nack = new GenericNack({ senderSsrc: SSRC, mediaSourceSsrc: FIRST_AUDIO_SSRC, lost });
    const packets = [
      new RtcpRrPacket({ ssrc: SSRC, reports: [report] }),
      ...(lost.length ? [nack] : []),
    ];
    this.sendPacket(Buffer.concat(packets.map(packet => packet.serialize())));
  }

  receivePacket(data: Buffer): void {
    if (isRtcp(data)) {
      const lost = parseRtcpPackets(data).flatMap(packet =>
        'feedback' in packet && packet.feedback instanceof GenericNack ? packet.feedback.lost : [],
      );
      this.#history
        .filter(entry => lost.includes(entry.data.readUInt16BE(2)))
        .forEach(entry => this.sendPacket(entry.data));
      return;
    }
    const packet = parseRtpPacket(data);
    if (packet && !this.#receivedNumbers.has(packet.sequenceNumber)) {
      this.#transportFeedback.addPacket(packet, performance.now());
      this.#countPacket(packet.sequenceNumber);
      this.#bufferFrames(packet);
    }
  }

  #countPacket(sequenceNumber: number): void {
    this.#receivedNumbers.add(sequenceNumber);
    this.#lowestNumber = Math.min(this.#lowestNumber, sequenceNumber);
    this.#highestNumber = Math.max(this.#highestNumber, sequenceNumber);
    const lost = Array.from(
      { length: MAX_NACK_AGE_PACKET_COUNT },
      (_, age) => this.#highestNumber - age,
    )
      .filter(number => number > this.#lowestNumber && !this.#receivedNumbers.has(number))
      .reverse();
    if (lost.length > 0) {
      this.sendReport(lost);
    }
  }

  #bufferFrames({ payloadType, payload, timestamp }: ParsedRtpPacket): void {
    const isRedundant = payloadType === OFFERED_MEDIA.redundancyPayloadType;
    const blocks = isRedundant
      ? Red.deSerialize(payload).blocks
      : [{ block: payload, timestampOffset: 0 }];
    for (const { block, timestampOffset = 0 } of blocks) {
      this.#bufferedFrames.push({ timestamp: timestamp - timestampOffset, payload: block });
    }
    setTimeout(() => this.#playUntil(timestamp), this.jitterBufferMs);
  }

  #playUntil(endTimestamp: number): void {
    const frames = this.#bufferedFrames.sort((first, second) => first.timestamp - second.timestamp);
    this.#bufferedFrames = frames.filter(frame => frame.timestamp > endTimestamp);
    for (const { timestamp, payload } of frames) {
      if (timestamp > this.#playedTimestamp && timestamp <= endTimestamp) {
        this.#playedTimestamp = timestamp;
        if (!payload.equals(OPUS_SILENCE_FRAME)) {
          this.playedNumbers.push(readFrameNumber(payload));
        }
      }
    }
  }
}
