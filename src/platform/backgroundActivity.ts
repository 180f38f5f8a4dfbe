/**
 * - `call`: conference or broadcast audio, with the microphone if it is permitted.
 * - `emergency`: the search for an emergency's position.
 * - `location`: location sharing.
 * - `messages`: the "Stay connected" setting.
 */
export type ActivityKind = 'call' | 'emergency' | 'location' | 'messages';

/** Keeps the app running in the background. Android's foreground service runs while any activity does. */
export interface BackgroundActivity {
  /** The notification shows `description`, and a Stop button if `onStop` is given. Starting requires the foreground. */
  start(kind: ActivityKind, description: string, onStop?: () => void): Promise<void>;
  stop(kind: ActivityKind): Promise<void>;
  /** Calls `listener` from an alarm while Android's service runs, because timers stop when the phone sleeps. */
  addKeepAliveListener(listener: () => void): void;
  /** Whether Android's battery optimization applies to the app. */
  isBatteryRestricted(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}
