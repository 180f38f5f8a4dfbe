import { RequestError } from './errors';

const REPLY_TIMEOUT_MS = 12_000;

/** The events that wait for the server's `ack` or `error`. */
export class PendingRequests {
  private readonly callbacks = new Map<string, (error?: RequestError) => void>();

  waitForReply(requestId: string): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () =>
          this.settle(
            requestId,
            new RequestError('no_connection', `No reply within ${REPLY_TIMEOUT_MS} ms`),
          ),
        REPLY_TIMEOUT_MS,
      );
      this.callbacks.set(requestId, error => {
        clearTimeout(timer);
        if (error) {
          reject(error);
        } else {
          resolve();
        }
      });
    });
  }

  settle(requestId: string, error?: RequestError): void {
    this.callbacks.get(requestId)?.(error);
    this.callbacks.delete(requestId);
  }

  rejectAll(error: RequestError): void {
    this.callbacks.forEach(callback => callback(error));
    this.callbacks.clear();
  }
}
