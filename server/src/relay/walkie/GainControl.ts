/** -6 dBFS. */
export const TARGET_PEAK = 16_384;
/** 18 dB. More would raise a quiet place's noise to the level of speech. */
export const MAX_GAIN = 8;
/** Per sample. At 16 kHz, the gain recovers from a loud sound at about 7 dB/s. */
const PEAK_DECAY = 0.999_95;

/** Amplifies quiet speech. iOS applies no gain control to a capture that bypasses WebRTC. */
export class GainControl {
  #peak = 0;

  amplifySamples(samples: Int16Array): Int16Array {
    return samples.map(sample => {
      this.#peak = Math.max(Math.abs(sample), this.#peak * PEAK_DECAY, TARGET_PEAK / MAX_GAIN);
      return Math.round(sample * Math.max(1, TARGET_PEAK / this.#peak));
    });
  }
}
