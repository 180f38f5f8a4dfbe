export interface CrashReporter {
  /** For unexpected failures only. Can be passed as a callback. */
  reportError: (error: unknown) => void;
}
