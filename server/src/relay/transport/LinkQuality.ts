/** A run of lost packets this long, about one syllable, is an outage instead of random loss. */
export const MIN_OUTAGE_PACKET_COUNT = 8;

/** A new link's average starts short, so that its first losses take effect at once. */
const INITIAL_WINDOW_PACKET_COUNT = 8;
const WINDOW_PACKET_COUNT = 64;
const WEAK_LOSS_RATIO = 0.1;
const WEAK_TIMEOUT_MS = 15_000;

type Direction = 'uplink' | 'downlink';

/** The recent packet loss of one connection. It is measured only while audio flows. */
export class LinkQuality {
  readonly #averages = {
    uplink: { lossRatio: 0, packetCount: INITIAL_WINDOW_PACKET_COUNT },
    downlink: { lossRatio: 0, packetCount: INITIAL_WINDOW_PACKET_COUNT },
  };
  /** Runs while the link is weak. */
  #weakTimer: NodeJS.Timeout | undefined;

  constructor(private readonly onChange: (isWeak: boolean) => void) {}

  /** A moving average that leaves out outages, against which redundancy does not help. */
  getLossRatio(direction: Direction): number {
    return this.#averages[direction].lossRatio;
  }

  /** Counts one packet that arrived, and the `lostCount` packets that were lost before it. */
  addArrival(direction: Direction, lostCount: number): void {
    if (lostCount >= MIN_OUTAGE_PACKET_COUNT) {
      this.#markWeak();
      return;
    }
    const average = this.#averages[direction];
    const sampleCount = lostCount + 1;
    average.packetCount = Math.min(average.packetCount + sampleCount, WINDOW_PACKET_COUNT);
    average.lossRatio += (lostCount - sampleCount * average.lossRatio) / average.packetCount;
    if (average.packetCount === WINDOW_PACKET_COUNT && average.lossRatio >= WEAK_LOSS_RATIO) {
      this.#markWeak();
    }
  }

  close(): void {
    clearTimeout(this.#weakTimer);
  }

  #markWeak(): void {
    if (!this.#weakTimer) {
      this.onChange(true);
    }
    clearTimeout(this.#weakTimer);
    this.#weakTimer = setTimeout(() => {
      this.#weakTimer = undefined;
      this.onChange(false);
    }, WEAK_TIMEOUT_MS);
  }
}
