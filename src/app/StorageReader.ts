import type { KeyValueStorage } from '../platform/storage';
import { getBackoffDelayMs } from '../utils/backoff';

const MAX_RETRY_DELAY_MS = 2000;
const SILENT_RETRY_COUNT = 3;

/**
 * Repeats a failed read of the keychain or of storage, as before an iPhone's first unlock. A value
 * that was treated as absent would be overwritten, so only the user can give one up.
 */
export class StorageReader {
  private shouldSkipFailures = false;

  constructor(private readonly onLastingFailure: (error: unknown) => void) {}

  async readItem(storage: KeyValueStorage, key: string): Promise<string | null> {
    for (let retryCount = 0; ; retryCount += 1) {
      try {
        return await storage.getItem(key);
      } catch (error) {
        if (this.shouldSkipFailures) {
          return null;
        }
        if (retryCount === SILENT_RETRY_COUNT) {
          this.onLastingFailure(error);
        }
      }
      const delayMs = getBackoffDelayMs(retryCount, MAX_RETRY_DELAY_MS);
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
  }

  /** From now on, an unreadable value counts as absent. */
  skipFailures(): void {
    this.shouldSkipFailures = true;
  }
}
