import type { PeerAddress, PendingTurn, Playback, PlaybackGate } from '../MediaRelay.js';
import type { AudioDownlink } from '../transport/AudioDownlink.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import type { TurnAudio } from './TurnAudio.js';
import { TurnPlayer } from './TurnPlayer.js';

/** How long a turn waits for its listener to connect, and behind other turns. */
const CONNECT_TIMEOUT_MS = 30_000;
const BACKLOG_TIMEOUT_MS = 60_000;

/** A higher rank plays first, and interrupts a lower one. Equal ones keep their order. */
const PRIORITY_RANKS = { replay: 0, normal: 1, emergency: 2 };

interface Entry {
  player: TurnPlayer;
  kind: Playback['kind'];
  priority: PendingTurn['priority'];
  waitingSinceMs: number;
  /** The listener's phone can be suspended while its connection looks open. */
  isWakeable: boolean;
}

function getRank({ priority }: Entry): number {
  return PRIORITY_RANKS[priority];
}

/**
 * The turns of one room that one user has yet to hear, played one at a time. It outlives the
 * user's connections. A phone in several rooms orders their queues by opening one gate at a time.
 */
export class PlaybackQueue {
  #downlink: AudioDownlink | undefined;
  /** The last connection's, until the user's next offer says what arrived. */
  #closedDownlink: AudioDownlink | undefined;
  #gate: PlaybackGate | undefined;
  #current: Entry | undefined;
  #waiting: Entry[] = [];
  /** Wakeable entries of which this connection confirmed nothing. The next one plays them. */
  #unconfirmed: Entry[] = [];
  /** The entry that `pendingTurnChanged` last named to this connection. */
  #reportedEntry: Entry | undefined;
  /** The entry that `hasNext` announced. The phone stays busy until it ends, even if it never starts. */
  #announcedEntry: Entry | undefined;
  #detachedAtMs = 0;

  constructor(
    private readonly context: Pick<WorkerContext, 'emit'>,
    private readonly address: PeerAddress,
  ) {}

  /** Whether the user has no connection, and no turn is waiting for one. */
  isUnused(): boolean {
    this.#discardExpiredEntries();
    return !this.#downlink && !this.#gate && this.#waiting.length === 0;
  }

  includes(audio: TurnAudio): boolean {
    return [this.#current, ...this.#waiting].some(entry => entry?.player.audio === audio);
  }

  /** Leaves replays out. */
  listTurnIds(): string[] {
    return [this.#current, ...this.#waiting].flatMap(entry =>
      entry && entry.kind !== 'replay' ? entry.player.audio.turnId : [],
    );
  }

  setGate(gate: PlaybackGate): void {
    this.#gate = gate;
    if (this.#current && !this.#passesGate(this.#current)) {
      this.#current.player.assumeDelivery();
      this.#interruptCurrent();
    }
    this.#discardExpiredEntries();
    this.#playNext();
  }

  attach(downlink: AudioDownlink): void {
    this.#discardExpiredEntries();
    this.#downlink = downlink;
    this.#playNext();
  }

  detach(): void {
    if (this.#downlink) {
      this.#closedDownlink = this.#downlink;
      this.#detachedAtMs = performance.now();
    }
    this.#downlink = undefined;
    this.#gate = undefined;
    this.#reportedEntry = undefined;
    this.#interruptCurrent();
    this.stopReplay();
    this.#waiting.unshift(...this.#unconfirmed.splice(0));
    this.#waiting.sort((first, second) => getRank(second) - getRank(first));
    this.#waiting.forEach(entry => (entry.kind = 'queued'));
  }

  /** Decides where the turns that `detach` interrupted continue. */
  applyPacketSpan(packetSpan: number): void {
    this.#closedDownlink?.applyPacketSpan(packetSpan);
    this.#closedDownlink = undefined;
  }

  addTurn(
    audio: TurnAudio,
    { startIndex = 0, isEmergency = false, isWakeable = false } = {},
  ): void {
    const isQueued = !this.#downlink || this.#current?.kind === 'queued';
    const player = new TurnPlayer(audio, { startIndex, catchesUp: true });
    this.#addEntry(
      player,
      isQueued ? 'queued' : 'live',
      isEmergency ? 'emergency' : 'normal',
      isWakeable,
    );
  }

  /** Replaces a replay in progress. */
  startReplay(turns: TurnAudio[]): void {
    this.stopReplay();
    for (const audio of turns) {
      const player = new TurnPlayer(audio, { startIndex: 0, catchesUp: false });
      this.#addEntry(player, 'replay', 'replay');
    }
  }

  stopReplay(): void {
    this.#removeEntries(entry => entry.kind === 'replay');
  }

  removeReplayTurns(turnIds: ReadonlySet<string>): void {
    this.#removeEntries(
      ({ kind, player }) => kind === 'replay' && turnIds.has(player.audio.turnId),
    );
  }

  clear(): void {
    this.#closedDownlink = undefined;
    this.#unconfirmed = [];
    this.#removeEntries(() => true);
  }

  #addEntry(
    player: TurnPlayer,
    kind: Entry['kind'],
    priority: Entry['priority'],
    isWakeable = false,
  ): void {
    const entry = { player, kind, priority, isWakeable, waitingSinceMs: performance.now() };
    player.on('started', () =>
      this.context.emit('playbackStarted', {
        ...this.#describeEntry(entry),
        positionMs: player.deliveredMs,
      }),
    );
    player.on('finished', () => {
      this.#discardExpiredEntries();
      this.#stopEntry(entry, { isFinished: true });
      if (isWakeable && player.deliveredMs === 0 && player.audio.durationMs > 0) {
        entry.waitingSinceMs = performance.now();
        this.#unconfirmed.push(entry);
      }
      this.#playNext();
    });
    if (this.#current && getRank(entry) > getRank(this.#current)) {
      this.#current.player.assumeDelivery();
      this.#interruptCurrent();
    }
    this.#discardExpiredEntries();
    const index = this.#waiting.findLastIndex(other => getRank(other) >= getRank(entry));
    this.#waiting.splice(index + 1, 0, entry);
    this.#playNext();
  }

  #removeEntries(isRemoved: (entry: Entry) => boolean): void {
    this.#waiting = this.#waiting.filter(entry => !isRemoved(entry));
    if (this.#current && isRemoved(this.#current)) {
      this.#current.player.assumeDelivery();
      this.#stopEntry(this.#current, { isFinished: false });
    }
    this.#playNext();
  }

  #hasExpired({ player, priority, waitingSinceMs }: Entry): boolean {
    const nowMs = performance.now();
    const disconnectedMs = this.#downlink
      ? 0
      : nowMs - Math.max(waitingSinceMs, this.#detachedAtMs);
    const isBacklog = priority === 'normal' && player.audio.isComplete;
    return (
      disconnectedMs >= CONNECT_TIMEOUT_MS ||
      (isBacklog && nowMs - waitingSinceMs >= BACKLOG_TIMEOUT_MS)
    );
  }

  #discardExpiredEntries(): void {
    this.#unconfirmed = this.#unconfirmed.filter(entry => !this.#hasExpired(entry));
    const previousCount = this.#waiting.length;
    this.#waiting = this.#waiting.filter(entry => !this.#hasExpired(entry));
    if (this.#downlink && this.#waiting.length < previousCount) {
      this.context.emit('backlogExpired', this.address);
    }
  }

  #passesGate({ player }: Entry): boolean {
    return !this.#gate || this.#gate.isOpen || this.#gate.turnId === player.audio.turnId;
  }

  #playNext(): void {
    if (!this.#downlink) {
      return;
    }
    const entry = this.#current ?? this.#waiting[0];
    this.#reportPendingTurn(entry);
    if (entry && !this.#current && this.#passesGate(entry)) {
      if (this.#gate && entry.kind === 'live' && entry.player.audio.isComplete) {
        entry.kind = 'queued';
      }
      this.#current = this.#waiting.shift();
      entry.player.play(this.#downlink);
    }
  }

  #reportPendingTurn(entry: Entry | undefined): void {
    if (!this.#gate || entry === this.#reportedEntry) {
      return;
    }
    this.#reportedEntry = entry;
    const turn = entry && {
      turnId: entry.player.audio.turnId,
      priority: entry.priority,
      ageMs: Math.round(performance.now() - entry.waitingSinceMs),
    };
    this.context.emit('pendingTurnChanged', { ...this.address, turn: turn ?? null });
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
    const [nextEntry] = this.#waiting;
    const hasNext = isFinished && nextEntry?.kind === kind && this.#passesGate(nextEntry);
    if (player.hasStarted || entry === this.#announcedEntry) {
      this.context.emit('playbackEnded', {
        ...this.#describeEntry(entry),
        isFinished,
        durationMs: player.audio.durationMs,
        deliveredMs: player.deliveredMs,
        longestGapMs: player.longestGapMs,
        hasNext,
      });
    }
    this.#announcedEntry = hasNext ? nextEntry : undefined;
    player.pause();
    this.#current = undefined;
  }

  #describeEntry({ player, kind }: Entry): Playback {
    return { ...this.address, turnId: player.audio.turnId, kind };
  }
}
