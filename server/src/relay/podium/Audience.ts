import { SpeakerSelector } from '../conference/SpeakerSelector.js';
import {
  type SpeakerPacket,
  SpeakerTracks,
  type TrackPacket,
} from '../conference/SpeakerTracks.js';
import type { Peer } from '../transport/Peer.js';
import type { PacketCounters } from '../worker/WorkerContext.js';
import type { LoadControl } from './LoadControl.js';

/** About 8 ms of work. Between batches the worker serves joins and its other rooms. */
const BATCH_SIZE = 500;
/** 3 s of one speaker. Only a worker that cannot serve even one gets this far behind. */
const MAX_PACKETS_PER_SPEAKER = 50;

interface QueuedPacket extends TrackPacket {
  speakerId: string;
  sentAtMs: number;
  remainingPeers: Iterator<Peer, undefined>;
}

/** Receive-only peers with the same number of audio tracks. They share one rewritten stream. */
export class Audience {
  readonly peers = new Map<string, Peer>();

  readonly #tracks: SpeakerTracks;
  /** Narrows the origin's selection to the worker's speaker limit. */
  readonly #selector = new SpeakerSelector();
  #queue: QueuedPacket[] = [];
  #isBatchScheduled = false;

  constructor(
    trackCount: number,
    private readonly loadControl: Pick<LoadControl, 'scheduler' | 'speakerLimit'>,
    private readonly counters: PacketCounters,
  ) {
    this.#tracks = new SpeakerTracks(trackCount);
  }

  send({ speakerId, selectedIds, packet }: SpeakerPacket, sentAtMs: number): void {
    const speakerLimit = this.loadControl.speakerLimit.value;
    const selector = this.#selector;
    selector.selectedIds.filter(id => !selectedIds.includes(id)).forEach(id => selector.remove(id));
    const shedIds = selector.setLimit(speakerLimit, sentAtMs);
    this.#queue = this.#queue.filter(queued => !shedIds.includes(queued.speakerId));

    if (!selector.addLevel(speakerId, packet.levelDbov, sentAtMs)) {
      this.counters.shedPacketCount += packet.isSilent ? 0 : 1;
      return;
    }
    const output = this.#tracks.rewrite({ speakerId, selectedIds: selector.selectedIds, packet });
    if (output) {
      this.#queue.push({ ...output, speakerId, sentAtMs, remainingPeers: this.peers.values() });
    }
    if (this.#queue.length > MAX_PACKETS_PER_SPEAKER * speakerLimit) {
      // Only the peers who joined last have yet to get the oldest packet.
      this.#queue.shift();
      this.counters.shedPacketCount += 1;
    }
    this.#scheduleBatch();
  }

  #scheduleBatch(): void {
    if (this.#queue[0] && !this.#isBatchScheduled) {
      this.#isBatchScheduled = true;
      const { sentAtMs } = this.#queue[0];
      this.loadControl.scheduler.addTask({ kind: 'audio', sentAtMs, run: () => this.#sendBatch() });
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
    this.#isBatchScheduled = false;
    this.#scheduleBatch();
  }
}
