import { subtractSequenceNumbers } from './rtpPacket.js';

interface ReportFields {
  senderSsrc: number;
  sourceSsrc: number;
  minLossRatio?: number;
  /** The NTP timestamp of a sender report that has just arrived. The sender derives its RTT. */
  senderReportTimestamp?: bigint;
}

/** Counts the packets of one RTP stream, for its receiver reports. */
export class ReceptionStatistics {
  /** Since the previous report. */
  expectedCount = 0;

  #receivedCount = 0;
  #totalLostCount = 0;
  #highestSequenceNumber: number | undefined;

  /** A run of `minIgnoredRunLength` or more missing packets does not count as loss. */
  constructor(private readonly minIgnoredRunLength = Infinity) {}

  addPacket(sequenceNumber: number): void {
    const previous = this.#highestSequenceNumber ?? sequenceNumber - 1;
    const step = Math.max(subtractSequenceNumbers(sequenceNumber, previous), 0);
    this.#highestSequenceNumber = previous + step;
    this.expectedCount += step > this.minIgnoredRunLength ? 1 : step;
    this.#receivedCount += 1;
  }

  /** RFC 3550, section 6.4.2, with one report block. */
  createReport(fields: ReportFields): Buffer {
    const { senderSsrc, sourceSsrc, minLossRatio = 0, senderReportTimestamp = 0n } = fields;
    const lostCount = Math.max(this.expectedCount - this.#receivedCount, 0);
    const lossRatio = Math.max(lostCount / Math.max(this.expectedCount, 1), minLossRatio);
    this.#totalLostCount += lostCount;
    this.expectedCount = 0;
    this.#receivedCount = 0;

    const report = Buffer.alloc(32);
    report.set([0x81, 201, 0, 7]);
    report.writeUInt32BE(senderSsrc, 4);
    report.writeUInt32BE(sourceSsrc, 8);
    report.writeUInt8(Math.floor(lossRatio * 255), 12);
    report.writeUIntBE(Math.min(this.#totalLostCount, 0x7fffff), 13, 3);
    report.writeUInt32BE((this.#highestSequenceNumber ?? 0) >>> 0, 16);
    report.writeUInt32BE(Number(BigInt.asUintN(32, senderReportTimestamp >> 16n)), 24);
    return report;
  }
}
