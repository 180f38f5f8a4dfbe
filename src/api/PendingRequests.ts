import { RequestError } from './errors';
import type { ServerEvent } from './generated';

const REPLY_TIMEOUT_MS = 12_000;

/** The events that wait for the server's reply or `error`. */
export class PendingRequests {
  private readonly callbacks = new Map<string, (result: ServerEvent | RequestError) => void>();

  waitForReply(requestId: string): Promise<ServerEvent> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () =>
          this.settle(
            requestId,
            new RequestError('no_connection', `No reply within ${REPLY_TIMEOUT_MS} ms`),
          ),
        REPLY_TIMEOUT_MS,
      );
      this.callbacks.set(requestId, result => {
        clearTimeout(timer);
        if (result instanceof RequestError) {
          reject(result);
        } else {
          resolve(result);
        }
      });
    });
  }

  settle(requestId: string, result: ServerEvent | RequestError): void {
    this.callbacks.get(requestId)?.(result);
    this.callbacks.delete(requestId);
  }

  rejectAll(error: RequestError): void {
    this.callbacks.forEach(callback => callback(error));
    this.callbacks.clear();
  }
}
