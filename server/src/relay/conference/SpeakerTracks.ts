import { AudioRewriter } from '../rtp/AudioRewriter.js';
import { serializeRtpPacket } from '../rtp/rtpPacket.js';
import type { UplinkPacket } from '../transport/AudioUplink.js';
import { FIRST_AUDIO_SSRC } from '../transport/Peer.js';

/** A packet of a selected speaker. */
export interface SpeakerPacket {
  speakerId: string;
  /** Everyone who is selected at this moment. */
  selectedIds: string[];
  packet: UplinkPacket;
}

export interface TrackPacket {
  trackIndex: number;
  data: Buffer;
}

/** Maps speakers to audio tracks. A speaker keeps a track for as long as they are selected. */
export class SpeakerTracks {
  readonly #tracks: { index: number; rewriter: AudioRewriter; speakerId?: string }[];

  constructor(trackCount: number) {
    this.#tracks = Array.from({ length: trackCount }, (_, index) => ({
      index,
      rewriter: new AudioRewriter(FIRST_AUDIO_SSRC + index),
    }));
  }

  rewrite({ speakerId, selectedIds, packet }: SpeakerPacket): TrackPacket | undefined {
    const track =
      this.#tracks.find(candidate => candidate.speakerId === speakerId) ??
      this.#tracks.find(candidate => !selectedIds.some(id => id === candidate.speakerId));
    if (!track) {
      return undefined;
    }
    track.speakerId = speakerId;
    const output = track.rewriter.rewrite(packet);
    return output && { trackIndex: track.index, data: serializeRtpPacket(output) };
  }
}
