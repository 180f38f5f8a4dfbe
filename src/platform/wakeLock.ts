/** Keeps JavaScript running for a short job: a partial wake lock on Android, a background task on iOS. */
export interface WakeLock {
  /** Replaces the timeout of a held lock with the same `name`. iOS allows about 30 s without audio. */
  acquireLock(name: string, timeoutMs: number): void;
  /** Does nothing if the lock is not held. */
  releaseLock(name: string): void;
}
