import type { TurnAudio } from './TurnAudio.js';

const RETENTION_MS = 15 * 60_000;
const DEFAULT_LIMITS = { roomBytes: 8 * 1024 * 1024, totalBytes: 256 * 1024 * 1024 };

interface Entry {
  room: RoomEntries;
  audio: TurnAudio;
  expiryTimer: NodeJS.Timeout;
}

interface RoomEntries {
  roomId: string;
  entries: Set<Entry>;
  sizeBytes: number;
}

/** The recent turns of every room in one worker. Over a limit, the oldest turns are discarded. */
export class ReplayStore {
  readonly #rooms = new Map<string, RoomEntries>();
  readonly #all = { entries: new Set<Entry>(), sizeBytes: 0 };

  constructor(private readonly limits = DEFAULT_LIMITS) {}

  add(roomId: string, audio: TurnAudio): void {
    const room = this.#rooms.get(roomId) ?? { roomId, entries: new Set(), sizeBytes: 0 };
    this.#rooms.set(roomId, room);
    const expiryTimer = setTimeout(() => this.#remove(entry), RETENTION_MS);
    const entry: Entry = { room, audio, expiryTimer };
    for (const group of [room, this.#all]) {
      group.entries.add(entry);
      group.sizeBytes += audio.sizeBytes;
    }
    this.#evictOldest(room, this.limits.roomBytes);
    this.#evictOldest(this.#all, this.limits.totalBytes);
  }

  /** Oldest first. */
  list(roomId: string): TurnAudio[] {
    return Array.from(this.#rooms.get(roomId)?.entries ?? [], entry => entry.audio);
  }

  remove(roomId: string, turnIds: ReadonlySet<string>): void {
    for (const entry of this.#rooms.get(roomId)?.entries ?? []) {
      if (turnIds.has(entry.audio.turnId)) {
        this.#remove(entry);
      }
    }
  }

  clear(roomId: string): void {
    this.#rooms.get(roomId)?.entries.forEach(entry => this.#remove(entry));
  }

  #evictOldest(group: Omit<RoomEntries, 'roomId'>, maxBytes: number): void {
    for (const entry of group.entries) {
      if (group.sizeBytes <= maxBytes) {
        return;
      }
      this.#remove(entry);
    }
  }

  #remove(entry: Entry): void {
    clearTimeout(entry.expiryTimer);
    for (const group of [entry.room, this.#all]) {
      group.entries.delete(entry);
      group.sizeBytes -= entry.audio.sizeBytes;
    }
    if (entry.room.entries.size === 0) {
      this.#rooms.delete(entry.room.roomId);
    }
  }
}
