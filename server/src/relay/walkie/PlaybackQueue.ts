import type { Playback } from '../MediaRelay.js';
import type { AudioDownlink } from '../transport/AudioDownlink.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import type { TurnAudio } from './TurnAudio.js';
import { TurnPlayer } from './TurnPlayer.js';

/** How long a turn waits for its listener to connect, and behind other turns. */
const CONNECT_TIMEOUT_MS = 30_000;
const BACKLOG_TIMEOUT_MS = 60_000;

interface Entry {
  player: TurnPlayer;
  kind: Playback['kind'];
  waitingSinceMs: number;
}

/** A higher priority plays first, and interrupts a lower one. Equal ones keep their order. */
function getPriority({ kind }: Entry): number {
  return kind === 'replay' ? 0 : 1;
}

/**
 * The turns that one user has yet to hear, played one at a time. It belongs to no room, and
 * outlives the user's connections.
 */
export class PlaybackQueue {
  #downlink: AudioDownlink | undefined;
  #current: Entry | undefined;
  #waiting: Entry[] = [];

  constructor(
    private readonly context: Pick<WorkerContext, 'emit'>,
    private readonly userId: string,
  ) {}

  /** Whether the user has no connection, and no turn is waiting for one. */
  isUnused(): boolean {
    this.#discardExpiredEntries();
    return !this.#downlink && this.#waiting.length === 0;
  }

  includes(audio: TurnAudio): boolean {
    return [this.#current, ...this.#waiting].some(entry => entry?.player.audio === audio);
  }

  attach(downlink: AudioDownlink): void {
    this.#discardExpiredEntries();
    this.#downlink = downlink;
    this.#playNext();
  }

  detach(): void {
    this.#downlink = undefined;
    this.#interruptCurrent();
    this.stopReplay();
    this.#waiting.forEach(entry => (entry.kind = 'queued'));
  }

  addTurn(audio: TurnAudio, startIndex = 0): void {
    const isQueued = !this.#downlink || this.#current?.kind === 'queued';
    const player = new TurnPlayer(audio, { startIndex, catchesUp: true });
    this.#addEntry(player, isQueued ? 'queued' : 'live');
  }

  /** Replaces a replay in progress. */
  startReplay(turns: TurnAudio[]): void {
    this.stopReplay();
    for (const audio of turns) {
      this.#addEntry(new TurnPlayer(audio, { startIndex: 0, catchesUp: false }), 'replay');
    }
  }

  stopReplay(): void {
    this.#removeEntries(entry => entry.kind === 'replay');
  }

  removeTurnsOfRoom(roomId: string): void {
    this.#removeEntries(entry => entry.player.audio.roomId === roomId);
  }

  #addEntry(player: TurnPlayer, kind: Playback['kind']): void {
    const entry = { player, kind, waitingSinceMs: performance.now() };
    player.on('started', () => this.context.emit('playbackStarted', this.#describeEntry(entry)));
    player.on('finished', () => {
      this.#discardExpiredEntries();
      this.#stopEntry(entry, { isFinished: true });
      this.#playNext();
    });
    if (this.#current && getPriority(entry) > getPriority(this.#current)) {
      this.#downlink?.assumeDelivery();
      this.#interruptCurrent();
    }
    this.#discardExpiredEntries();
    const index = this.#waiting.findLastIndex(other => getPriority(other) >= getPriority(entry));
    this.#waiting.splice(index + 1, 0, entry);
    this.#playNext();
  }

  #removeEntries(isRemoved: (entry: Entry) => boolean): void {
    this.#waiting = this.#waiting.filter(entry => !isRemoved(entry));
    if (this.#current && isRemoved(this.#current)) {
      this.#downlink?.assumeDelivery();
      this.#stopEntry(this.#current, { isFinished: false });
      this.#playNext();
    }
  }

  #discardExpiredEntries(): void {
    const timeoutMs = this.#downlink ? BACKLOG_TIMEOUT_MS : CONNECT_TIMEOUT_MS;
    const oldestMs = performance.now() - timeoutMs;
    this.#waiting = this.#waiting.filter(
      entry => entry.kind === 'replay' || entry.waitingSinceMs > oldestMs,
    );
  }

  #playNext(): void {
    if (this.#downlink && !this.#current) {
      this.#current = this.#waiting.shift();
      this.#current?.player.play(this.#downlink);
    }
  }

  #interruptCurrent(): void {
    const entry = this.#current;
    if (entry) {
      this.#stopEntry(entry, { isFinished: false });
      entry.waitingSinceMs = performance.now();
      this.#waiting.unshift(entry);
    }
  }

  #stopEntry(entry: Entry, { isFinished }: { isFinished: boolean }): void {
    const { player, kind } = entry;
    if (player.hasStarted) {
      this.context.emit('playbackEnded', {
        ...this.#describeEntry(entry),
        isFinished,
        durationMs: player.audio.durationMs,
        deliveredMs: player.deliveredMs,
        hasNext: isFinished && this.#waiting[0]?.kind === kind,
      });
    }
    player.pause();
    this.#current = undefined;
  }

  #describeEntry({ player, kind }: Entry): Playback {
    const { roomId, turnId } = player.audio;
    return { roomId, userId: this.userId, turnId, kind };
  }
}
