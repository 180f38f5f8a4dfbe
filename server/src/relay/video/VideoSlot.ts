import type { VideoSourceId } from '../MediaRelay.js';
import type { SentPacket } from './DeliveryTracker.js';
import type { VideoDownlink } from './VideoDownlink.js';
import type { VideoPacket } from './videoPacket.js';
import type { VideoSink, VideoSource } from './VideoSource.js';

/** Every viewer pays for a key frame, so one viewer with a bad link cannot ask for many. */
const REPAIR_INTERVAL_MS = 1000;

/** One video track of one client. It changes source or layer only on a key frame. */
export class VideoSlot implements VideoSink {
  #source: VideoSource | undefined;
  #maxLayer = -1;
  #layer: number | undefined;
  #isConfirmed = false;
  /** The newest key frame, until the client has acknowledged one from this source. */
  #keyFrame: { packets: SentPacket[]; completedAtMs?: number } | undefined;

  constructor(
    readonly downlink: VideoDownlink,
    private readonly onChange: (source: VideoSourceId | null) => void,
  ) {}

  get allocatedBitrate(): number {
    return this.#source?.bitrates[this.#maxLayer] ?? 0;
  }

  assign(source: VideoSource | undefined, maxLayer: number): void {
    if (source !== this.#source) {
      this.close();
      this.#source = source;
      if (this.#isConfirmed) {
        this.#isConfirmed = false;
        this.onChange(null);
      }
    }
    this.#maxLayer = maxLayer;
    source?.setSink(this, maxLayer + 1);
    if (this.#layer === undefined) {
      source?.requestKeyFrame(source.selectLayer(maxLayer));
    }
  }

  /** Stops a layer above the allocation now, without waiting for the lower layer's key frame. */
  enforceMaxLayer(): void {
    if (this.#layer !== undefined && this.#layer > this.#maxLayer) {
      this.#stopLayer();
    }
  }

  handlePacket(packet: VideoPacket): void {
    if (packet.layer !== this.#layer && !this.#trySwitchLayer(packet)) {
      return;
    }
    const sentPacket = this.downlink.sendVideo(packet);
    if (packet.startsKeyFrame && !this.#isConfirmed) {
      this.#keyFrame = { packets: [] };
    }
    if (this.#keyFrame && this.#keyFrame.completedAtMs === undefined) {
      this.#keyFrame.packets.push(sentPacket);
      this.#keyFrame.completedAtMs = packet.endsFrame ? sentPacket.sentAtMs : undefined;
      this.checkKeyFrameDelivery();
    }
  }

  checkKeyFrameDelivery(): void {
    if (!this.#source || this.#keyFrame?.completedAtMs === undefined) {
      return;
    }
    const { packets, completedAtMs } = this.#keyFrame;
    if (!this.downlink.hasFeedback || packets.every(({ status }) => status === 'received')) {
      this.#keyFrame = undefined;
      this.#isConfirmed = true;
      this.onChange(this.#source.id);
    } else if (performance.now() - completedAtMs > REPAIR_INTERVAL_MS) {
      this.requestRepair();
    }
  }

  requestRepair(): void {
    if (this.#layer !== undefined) {
      this.#source?.requestKeyFrame(this.#layer, REPAIR_INTERVAL_MS);
    }
  }

  close(): void {
    this.#source?.removeSink(this);
    this.#stopLayer();
  }

  #trySwitchLayer(packet: VideoPacket): boolean {
    if (packet.layer !== this.#source?.selectLayer(this.#maxLayer)) {
      return false;
    }
    if (!packet.startsKeyFrame) {
      this.#source.requestKeyFrame(packet.layer);
      return false;
    }
    this.#layer = packet.layer;
    this.downlink.startSource(packet);
    return true;
  }

  #stopLayer(): void {
    this.#layer = undefined;
    this.#keyFrame = undefined;
    this.downlink.stopSource();
  }
}
