export interface Sound {
  /** Plays from the start. */
  play(): void;
  /** `volume` runs from 0 to 1. */
  setVolume(volume: number): void;
  /** Stops the sound and frees its memory. */
  release(): void;
}

export interface SoundPlayer {
  /** `source` is an imported asset or the URI of a file on this device. */
  loadSound(source: number | string): Promise<Sound>;
}
