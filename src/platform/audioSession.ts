export type AudioRoute = 'speaker' | 'earpiece' | 'bluetooth' | 'wired';

/** Other apps' audio is untouched in a quiet walkie room (`idle`), ducks for `walkie` and pauses for `call`. */
export type AudioUsage = 'idle' | 'walkie' | 'call';

export type AudioSessionEvent =
  | { type: 'routesChanged'; availableRoutes: AudioRoute[]; currentRoute: AudioRoute }
  /** A phone call or another app took the audio. */
  | { type: 'interruptionStarted' }
  | { type: 'interruptionEnded' };

/** The phone's audio mode, focus and output while the user is in a room's audio. */
export interface AudioSession {
  /**
   * Uses a connected headset, or else the loudspeaker. Calling it again changes `usage`. For
   * `walkie`, it resolves when the route carries audio.
   */
  start(usage: AudioUsage): Promise<void>;
  stop(): Promise<void>;
  setRoute(route: AudioRoute): Promise<void>;
  /** The system's volume for a room's voices, from 0 to 1. Needs no `start`. */
  getVolume(): Promise<number>;
  addListener(listener: (event: AudioSessionEvent) => void): void;
}
