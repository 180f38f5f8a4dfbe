import type { Spec } from '../../specs/NativePushToTalkIOS';

export const STOP_RETRY_DELAY_MS = 250;
export const MAX_STOP_ATTEMPTS = 8;

/**
 * Brings the system's transmission to the state that the user asks for, one request at a time.
 * On a quick tap the release precedes the begin callback, and iOS refuses a stop until after it.
 */
export class Transmitter {
  /** Whether the user is holding a talk control, in the app or in the system's interface. */
  isRequested = false;
  status: 'idle' | 'beginning' | 'transmitting' | 'stopping' = 'idle';
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly nativeModule: Spec) {}

  setRequested(isRequested: boolean): void {
    this.isRequested = isRequested;
    this.sendNextRequest();
  }

  handleBegin(source: 'app' | 'system'): void {
    this.isRequested ||= source === 'system';
    this.setStatus('transmitting');
  }

  handleBeginFailure(): void {
    this.setRequested(false);
    if (this.status === 'beginning') {
      this.setStatus('idle');
    }
  }

  /** Returns `true` if the app did not request this end. */
  handleEnd(): boolean {
    if (this.status === 'idle' || this.status === 'beginning') {
      return false;
    }
    const isUnrequested = this.status === 'transmitting';
    if (isUnrequested) {
      this.isRequested = false;
    }
    this.setStatus('idle');
    return isUnrequested;
  }

  reset(): void {
    this.isRequested = false;
    this.setStatus('idle');
  }

  private setStatus(status: 'idle' | 'transmitting'): void {
    clearTimeout(this.retryTimer);
    this.status = status;
    this.sendNextRequest();
  }

  private sendNextRequest(): void {
    if (this.isRequested && this.status === 'idle') {
      this.status = 'beginning';
      this.nativeModule.requestBeginTransmitting();
    } else if (!this.isRequested && this.status === 'transmitting') {
      this.status = 'stopping';
      this.requestStop(1);
    }
  }

  /** Repeats until iOS confirms. If it never does, it has no transmission to stop. */
  private requestStop(attempt: number): void {
    this.retryTimer = setTimeout(
      () => (attempt < MAX_STOP_ATTEMPTS ? this.requestStop(attempt + 1) : this.setStatus('idle')),
      STOP_RETRY_DELAY_MS,
    );
    this.nativeModule.requestStopTransmitting();
  }
}
