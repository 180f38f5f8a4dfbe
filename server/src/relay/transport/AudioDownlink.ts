import { AudioRewriter } from '../rtp/AudioRewriter.js';
import { type RtpPacket, serializeRtpPacket } from '../rtp/rtpPacket.js';
import type { DownlinkTrack } from './DownlinkTrack.js';

/** An audio track with its own RTP numbering, for a listener whose stream differs from others'. */
export class AudioDownlink {
  readonly #rewriter: AudioRewriter;

  constructor(private readonly track: DownlinkTrack) {
    this.#rewriter = new AudioRewriter(track.ssrc);
  }

  send(packet: RtpPacket): void {
    const output = this.#rewriter.rewrite(packet);
    if (output) {
      this.track.sendRtp(serializeRtpPacket(output));
    }
  }

  endSpurt(): void {
    this.#rewriter.endSpurt();
  }
}
