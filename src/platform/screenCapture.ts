export interface ScreenCapture {
  /**
   * Shows the system's prompt, and resolves with `null` if the user declines. The stream's video
   * track emits `ended` when the user stops sharing in the system's interface.
   */
  start(): Promise<MediaStream | null>;
  /** Ends the capture and frees `stream`. Call it after `ended` too. */
  stop(stream: MediaStream): void;
}
