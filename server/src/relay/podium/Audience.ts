import {
  type SpeakerPacket,
  SpeakerTracks,
  type TrackPacket,
} from '../conference/SpeakerTracks.js';
import type { Peer } from '../transport/Peer.js';

/** About 8 ms of work. Between batches the worker serves joins, video and its other rooms. */
const BATCH_SIZE = 500;
/** An overloaded worker drops packets, so that delay and memory stay bounded. */
const MAX_QUEUE_LENGTH = 50;

/** Receive-only peers with the same number of audio tracks. They share one rewritten stream. */
export class Audience {
  readonly peers = new Map<string, Peer>();

  readonly #tracks: SpeakerTracks;
  readonly #queue: (TrackPacket & { remainingPeers: Iterator<Peer, undefined> })[] = [];

  constructor(trackCount: number) {
    this.#tracks = new SpeakerTracks(trackCount);
  }

  send(speakerPacket: SpeakerPacket): void {
    const output = this.#tracks.rewrite(speakerPacket);
    if (!output || this.#queue.length === MAX_QUEUE_LENGTH) {
      return;
    }
    this.#queue.push({ ...output, remainingPeers: this.peers.values() });
    if (this.#queue.length === 1) {
      this.#sendBatch();
    }
  }

  #sendBatch(): void {
    for (let count = 0; count < BATCH_SIZE && this.#queue[0]; count++) {
      const { trackIndex, data, remainingPeers } = this.#queue[0];
      const peer = remainingPeers.next().value;
      if (peer) {
        peer.audioTracks[trackIndex]?.sendRtp(data);
      } else {
        this.#queue.shift();
      }
    }
    if (this.#queue.length > 0) {
      setImmediate(() => this.#sendBatch());
    }
  }
}
