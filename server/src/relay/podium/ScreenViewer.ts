import type { VideoSubscription } from '../MediaRelay.js';
import type { Viewer } from './ViewerQueue.js';

interface ViewerCallbacks {
  applySubscriptions(subscriptions: VideoSubscription[]): void;
  onLimitChanged(isLimited: boolean): void;
}

/** A listener's video subscriptions, which apply only while the `ViewerQueue` admits the listener. */
export class ScreenViewer implements Viewer {
  #isLimited = false;

  constructor(
    private subscriptions: VideoSubscription[],
    private readonly callbacks: ViewerCallbacks,
  ) {}

  setSubscriptions(subscriptions: VideoSubscription[]): void {
    this.subscriptions = subscriptions;
    this.#applyLimit(this.#isLimited && subscriptions.length > 0);
  }

  setAdmitted(isAdmitted: boolean): void {
    this.#applyLimit(!isAdmitted);
  }

  #applyLimit(isLimited: boolean): void {
    if (isLimited !== this.#isLimited) {
      this.#isLimited = isLimited;
      // This precedes the slot's stop, so that the client keeps showing the last frame.
      this.callbacks.onLimitChanged(isLimited);
    }
    this.callbacks.applySubscriptions(isLimited ? [] : this.subscriptions);
  }
}
