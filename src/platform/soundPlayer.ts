export interface Sound {
  /** Plays from the start. */
  play(): void;
  /** `volume` runs from 0 to 1. */
  setVolume(volume: number): void;
  /** Stops the sound and frees its memory. */
  release(): void;
}

export interface SoundPlayer {
  /**
   * `source` is an imported asset or the URI of a file on this device. A `room` sound, the default,
   * has the volume and route of speech. Outside a room's audio, that route is Android's earpiece.
   */
  loadSound(source: number | string, usage?: 'room' | 'ring'): Promise<Sound>;
}
