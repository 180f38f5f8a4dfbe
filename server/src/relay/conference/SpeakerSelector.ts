export const MAX_SPEAKER_COUNT = 3;

/** Low, so that the quiet start of a word is forwarded. Suppressed noise is below it. */
const AUDIBLE_DBOV = -60;
const SPEECH_DBOV = -45;
/** How long a selected user may be inaudible, so that pauses between sentences are forwarded. */
const SELECTION_HOLD_MS = 1500;
const SPEECH_HOLD_MS = 700;
/** How much louder a user must be to replace a selected one. */
const REPLACEMENT_MARGIN_DB = 6;
const LEVEL_DECAY_DB_PER_MS = 0.02;

interface Speaker {
  peakDbov: number;
  audibleAtMs: number;
  spokeAtMs: number;
}

function getDecayedLevel(speaker: Speaker, nowMs: number): number {
  return speaker.peakDbov - (nowMs - speaker.audibleAtMs) * LEVEL_DECAY_DB_PER_MS;
}

/** Selects the loudest users by the level in each packet, without decoding any audio. */
export class SpeakerSelector {
  readonly #speakers = new Map<string, Speaker>();
  #limit = MAX_SPEAKER_COUNT;

  /** In the order of selection. */
  get selectedIds(): string[] {
    return [...this.#speakers.keys()];
  }

  /** Returns whether the packet is to be forwarded. */
  addLevel(userId: string, levelDbov: number, nowMs: number): boolean {
    this.#removeInaudibleSpeakers(nowMs);
    if (levelDbov < AUDIBLE_DBOV) {
      return this.#speakers.has(userId);
    }
    const speaker = this.#speakers.get(userId) ?? this.#selectSpeaker(userId, levelDbov, nowMs);
    if (!speaker) {
      return false;
    }
    speaker.peakDbov = Math.max(levelDbov, getDecayedLevel(speaker, nowMs));
    speaker.audibleAtMs = nowMs;
    if (levelDbov >= SPEECH_DBOV) {
      speaker.spokeAtMs = nowMs;
    }
    return true;
  }

  /** Returns the users whom a lower limit deselects, which are the quietest. */
  setLimit(limit: number, nowMs: number): string[] {
    this.#limit = limit;
    const removedIds: string[] = [];
    while (this.#speakers.size > limit) {
      const { id } = this.#findQuietest(nowMs);
      this.#speakers.delete(id);
      removedIds.push(id);
    }
    return removedIds;
  }

  remove(userId: string): void {
    this.#speakers.delete(userId);
  }

  listSpeakingIds(nowMs: number): string[] {
    return [...this.#speakers]
      .filter(([, speaker]) => nowMs - speaker.spokeAtMs <= SPEECH_HOLD_MS)
      .map(([userId]) => userId);
  }

  #findQuietest(nowMs: number): { id: string; levelDbov: number } {
    return [...this.#speakers]
      .map(([id, speaker]) => ({ id, levelDbov: getDecayedLevel(speaker, nowMs) }))
      .reduce((left, right) => (right.levelDbov < left.levelDbov ? right : left));
  }

  #selectSpeaker(userId: string, levelDbov: number, nowMs: number): Speaker | undefined {
    if (this.#speakers.size === this.#limit) {
      const quietest = this.#findQuietest(nowMs);
      if (levelDbov < quietest.levelDbov + REPLACEMENT_MARGIN_DB) {
        return undefined;
      }
      this.#speakers.delete(quietest.id);
    }
    const speaker = { peakDbov: levelDbov, audibleAtMs: nowMs, spokeAtMs: -Infinity };
    this.#speakers.set(userId, speaker);
    return speaker;
  }

  #removeInaudibleSpeakers(nowMs: number): void {
    for (const [userId, speaker] of this.#speakers) {
      if (nowMs - speaker.audibleAtMs > SELECTION_HOLD_MS) {
        this.#speakers.delete(userId);
      }
    }
  }
}
