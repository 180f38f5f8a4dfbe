import { GenericNack, PictureLossIndication, TransportWideCC } from 'werift-rtp';

import type { PeerAddress, VideoSourceId, VideoSubscription } from '../MediaRelay.js';
import type { Peer } from '../transport/Peer.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import { allocateLayers } from './allocateLayers.js';
import { BandwidthEstimator, UPDATE_INTERVAL_MS } from './BandwidthEstimator.js';
import { DeliveryTracker } from './DeliveryTracker.js';
import { parseRtcpPackets } from './parseRtcpPackets.js';
import { VideoDownlink } from './VideoDownlink.js';
import { VideoSlot } from './VideoSlot.js';
import type { VideoSource } from './VideoSource.js';

const PADDING_INTERVAL_MS = 25;

/** One client's video slots, filled from its subscriptions as far as its downlink allows. */
export class VideoReceiver {
  readonly #slots: VideoSlot[];
  readonly #tracker = new DeliveryTracker();
  readonly #estimator = new BandwidthEstimator();
  readonly #updateTimer = setInterval(() => this.#updateEstimate(), UPDATE_INTERVAL_MS);
  #paddingTimer: NodeJS.Timeout | undefined;
  #subscriptions: VideoSubscription[] = [];
  #isWeak = false;

  constructor(
    private readonly context: WorkerContext,
    private readonly address: PeerAddress,
    private readonly peer: Peer,
    private readonly findSource: (id: VideoSourceId) => VideoSource | undefined,
  ) {
    this.#slots = peer.videoTracks.map(
      (track, slotIndex) =>
        new VideoSlot(new VideoDownlink(track, this.#tracker), source =>
          context.emit('videoSlotChanged', { ...address, slotIndex, source }),
        ),
    );
    peer.once('connected', () => this.assignSlots());
    peer.on('videoFeedback', (slotIndex, data) => this.#handleFeedback(slotIndex, data));
  }

  setSubscriptions(subscriptions: VideoSubscription[]): void {
    const freeSlotIndexes = new Set(this.#slots.keys());
    this.#subscriptions = subscriptions.filter(({ slotIndex }) =>
      freeSlotIndexes.delete(slotIndex),
    );
    this.assignSlots();
  }

  /** Without congestion, what is being sent evidently fits, even if it exceeds the estimate. */
  assignSlots(
    budget = Math.max(this.#estimator.availableBitrate, this.#getAllocatedBitrate()),
  ): void {
    if (this.peer.state !== 'connected') {
      return;
    }
    const tiles = this.#subscriptions.flatMap(({ slotIndex, maxLayer, ...id }) => {
      const source = this.findSource(id);
      return source ? { slotIndex, source, bitrates: source.bitrates.slice(0, maxLayer + 1) } : [];
    });
    const layers = allocateLayers(
      tiles.map(tile => tile.bitrates),
      budget,
    );
    this.#slots.forEach((slot, slotIndex) => {
      const tileIndex = tiles.findIndex(tile => tile.slotIndex === slotIndex);
      const layer = layers[tileIndex] ?? -1;
      slot.assign(layer === -1 ? undefined : tiles[tileIndex]?.source, layer);
    });
    const isWeak = tiles.some((tile, index) => layers[index] !== tile.bitrates.length - 1);
    if (isWeak !== this.#isWeak) {
      this.#isWeak = isWeak;
      this.context.emit('downlinkChanged', { ...this.address, isWeak });
    }
  }

  close(): void {
    clearInterval(this.#updateTimer);
    clearInterval(this.#paddingTimer);
    this.#slots.forEach(slot => slot.close());
  }

  #getAllocatedBitrate(): number {
    return this.#slots.reduce((sum, slot) => sum + slot.allocatedBitrate, 0);
  }

  #updateEstimate(): void {
    const { isCongested } = this.#estimator.update(this.#isWeak, performance.now());
    if (isCongested) {
      this.#enforceEstimate();
    } else {
      this.assignSlots();
    }
    clearInterval(this.#paddingTimer);
    if (this.#estimator.probeBitrate > 0) {
      this.#startPadding();
    }
  }

  #enforceEstimate(): void {
    this.assignSlots(this.#estimator.availableBitrate);
    this.#slots.forEach(slot => slot.enforceMaxLayer());
  }

  #handleDeliveryReport(feedback: TransportWideCC): void {
    const { isCongested } = this.#estimator.addDeliveries(
      this.#tracker.applyFeedback(feedback),
      this.#getAllocatedBitrate(),
      performance.now(),
    );
    if (isCongested) {
      this.#enforceEstimate();
    }
    this.#slots.forEach(slot => slot.checkKeyFrameDelivery());
  }

  /** Adds padding to the video until their total is the probe's bitrate. */
  #startPadding(): void {
    const startedAtMs = performance.now();
    const initialBytes = this.#tracker.sentBytes;
    this.#paddingTimer = setInterval(() => {
      const elapsedMs = performance.now() - startedAtMs;
      const targetBytes = initialBytes + (this.#estimator.probeBitrate * elapsedMs) / 8000;
      const slot = this.#slots.findLast(({ downlink }) => downlink.canSendPadding);
      while (slot && this.#tracker.sentBytes < targetBytes) {
        slot.downlink.sendPadding();
      }
    }, PADDING_INTERVAL_MS);
  }

  /** A compound packet arrives once for every slot that it mentions. */
  #handleFeedback(slotIndex: number, data: Buffer): void {
    const slot = this.#slots[slotIndex];
    for (const packet of parseRtcpPackets(data)) {
      const feedback = 'feedback' in packet ? packet.feedback : undefined;
      if (feedback instanceof TransportWideCC) {
        this.#handleDeliveryReport(feedback);
      } else if (
        feedback instanceof GenericNack &&
        feedback.mediaSourceSsrc === slot?.downlink.ssrc
      ) {
        slot.downlink.retransmit(feedback.lost);
      } else if (
        feedback instanceof PictureLossIndication &&
        feedback.mediaSsrc === slot?.downlink.ssrc
      ) {
        slot.requestRepair();
      }
    }
  }
}
