import type { Track } from 'node-datachannel';

import { writePayloadType } from '../rtp/rtpPacket.js';
import type { PacketCounters } from '../worker/WorkerContext.js';
import type { OfferedMedia } from './sdp.js';

/** The sending half of one m-line. Its SSRC is fixed while its source changes. */
export class DownlinkTrack {
  constructor(
    readonly ssrc: number,
    readonly media: OfferedMedia,
    private readonly track: Track,
    private readonly counters: PacketCounters,
  ) {}

  /** The native track copies `data`, so one buffer can be sent to many tracks. */
  sendRtp(data: Buffer): void {
    writePayloadType(data, this.media.payloadType);
    this.send(data);
  }

  send(data: Buffer): void {
    try {
      this.track.sendMessageBinary(data);
      this.counters.sentPacketCount += 1;
    } catch {
      // The transport closes on another thread, so no check before sending can rule this out.
      this.counters.failedPacketCount += 1;
    }
  }
}
