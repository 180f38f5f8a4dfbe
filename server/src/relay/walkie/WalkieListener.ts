import type { PeerAddress, Playback } from '../MediaRelay.js';
import type { RtpPacket } from '../rtp/rtpPacket.js';
import type { AudioDownlink } from '../transport/AudioDownlink.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import type { TurnAudio } from './TurnAudio.js';
import { TurnPlayer } from './TurnPlayer.js';

const CONNECT_TIMEOUT_MS = 30_000;

interface QueueEntry {
  audio: TurnAudio;
  kind: Playback['kind'];
  /** Applies only while the listener is disconnected. */
  expiresAtMs: number;
}

/** One user's audio: the turns in the queue if there are any, otherwise the live turn. */
export class WalkieListener {
  #downlink: AudioDownlink | undefined;
  /** All entries have one kind. `player` plays the first. */
  #queue: QueueEntry[] = [];
  #player: TurnPlayer | undefined;

  constructor(
    private readonly context: Pick<WorkerContext, 'emit'>,
    private readonly address: PeerAddress,
  ) {}

  get isUnused(): boolean {
    return !this.#downlink && this.#queue.length === 0;
  }

  attach(downlink: AudioDownlink): void {
    this.#discardExpiredEntries();
    this.#downlink = downlink;
    this.#playNext();
  }

  /** An interrupted queued turn stays in the queue, and starts again on the next connection. */
  detach(): void {
    this.stopReplay();
    this.#stopPlayer(false);
    this.#downlink = undefined;
  }

  /** Decides whether another user's new turn is heard live or from the queue. */
  handleTurnStart(audio: TurnAudio, isWaking: boolean): void {
    if (!this.#downlink) {
      this.#discardExpiredEntries();
    }
    if (this.#queue.length > 0 || (isWaking && !this.#downlink)) {
      this.#enqueue(audio, 'queued');
    }
  }

  sendLive(packet: RtpPacket): void {
    if (this.#queue.length === 0) {
      this.#downlink?.send(packet);
    }
  }

  /** Replaces a replay in progress. Does nothing while undelivered turns are queued. */
  startReplay(turns: TurnAudio[]): void {
    this.stopReplay();
    if (this.#queue.length === 0) {
      turns.forEach(audio => this.#enqueue(audio, 'replay'));
      this.#playNext();
    }
  }

  stopReplay(): void {
    if (this.#queue[0]?.kind === 'replay') {
      this.#stopPlayer(false);
      this.#queue = [];
    }
  }

  #enqueue(audio: TurnAudio, kind: Playback['kind']): void {
    this.#queue.push({ audio, kind, expiresAtMs: performance.now() + CONNECT_TIMEOUT_MS });
  }

  #discardExpiredEntries(): void {
    this.#queue = this.#queue.filter(entry => entry.expiresAtMs > performance.now());
  }

  #playNext(): void {
    const entry = this.#queue[0];
    if (!entry || !this.#downlink) {
      return;
    }
    this.context.emit('playbackStarted', this.#describePlayback(entry));
    this.#player = new TurnPlayer(entry.audio, this.#downlink, () => {
      this.#stopPlayer(this.#queue.length > 1);
      this.#queue.shift();
      this.#playNext();
    });
  }

  #stopPlayer(hasNext: boolean): void {
    const entry = this.#queue[0];
    if (entry && this.#player) {
      this.#player.stop();
      this.#player = undefined;
      this.context.emit('playbackEnded', { ...this.#describePlayback(entry), hasNext });
    }
  }

  #describePlayback({ audio, kind }: QueueEntry): Playback {
    return { ...this.address, turnId: audio.turnId, kind };
  }
}
