import { EventEmitter } from 'node:events';

import type { VideoSourceId, VideoSubscription } from '../MediaRelay.js';
import type { Peer } from '../transport/Peer.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import { VideoReceiver } from './VideoReceiver.js';
import { getSourceKey, VideoSource, type VideoUpstream } from './VideoSource.js';

const DEMAND_INTERVAL_MS = 500;

interface VideoRouterEvents {
  sourceAdded: [VideoSource];
  sourceRemoved: [VideoSource];
}

/** Connects a room's video sources to the receivers in this worker. */
export class VideoRouter extends EventEmitter<VideoRouterEvents> {
  readonly #sources = new Map<string, VideoSource>();
  readonly #receivers = new Map<string, VideoReceiver>();
  readonly #timer = setInterval(
    () => this.#sources.forEach(source => source.updateDemand()),
    DEMAND_INTERVAL_MS,
  );

  constructor(
    private readonly context: WorkerContext,
    private readonly roomId: string,
    private readonly keyFrameIntervalMs: number,
  ) {
    super();
  }

  listSources(): VideoSource[] {
    return [...this.#sources.values()];
  }

  findSource(id: VideoSourceId): VideoSource | undefined {
    return this.#sources.get(getSourceKey(id));
  }

  addSource(id: VideoSourceId, upstream: VideoUpstream): VideoSource {
    const source = new VideoSource(id, upstream, this.keyFrameIntervalMs);
    this.#sources.set(getSourceKey(id), source);
    this.emit('sourceAdded', source);
    this.#receivers.forEach(receiver => receiver.assignSlots());
    return source;
  }

  removeSource(id: VideoSourceId): void {
    const source = this.findSource(id);
    if (source) {
      this.#sources.delete(getSourceKey(id));
      this.emit('sourceRemoved', source);
      this.#receivers.forEach(receiver => receiver.assignSlots());
    }
  }

  setSubscriptions(userId: string, peer: Peer, subscriptions: VideoSubscription[]): void {
    // A receiver has a timer, which thousands of listeners without video must not cost.
    if (subscriptions.length === 0 && !this.#receivers.has(userId)) {
      return;
    }
    const address = { roomId: this.roomId, userId };
    const receiver =
      this.#receivers.get(userId) ??
      new VideoReceiver(this.context, address, peer, id => this.findSource(id));
    this.#receivers.set(userId, receiver);
    receiver.setSubscriptions(subscriptions);
  }

  removeReceiver(userId: string): void {
    this.#receivers.get(userId)?.close();
    this.#receivers.delete(userId);
  }

  close(): void {
    clearInterval(this.#timer);
    this.#receivers.forEach(receiver => receiver.close());
    this.#receivers.clear();
  }
}
