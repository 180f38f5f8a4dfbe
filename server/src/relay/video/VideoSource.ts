import type { VideoSourceId } from '../MediaRelay.js';
import { PACKET_OVERHEAD_BYTES, type VideoPacket } from './videoPacket.js';

/** Assumed until a layer has been measured: this for layer 0, tripled for each layer above. */
const INITIAL_BITRATE = 100_000;
const BITRATE_WINDOW_MS = 2000;
/** A layer this far behind the source's newest packet has been stopped by the sender. */
const LAYER_TIMEOUT_MS = 700;
/** Every change reconfigures the sender's encoder, so demand falls only after this delay. */
const DEMAND_HOLD_MS = 2000;

/** Where a source's packets come from: a client's uplink, or another worker. */
export interface VideoUpstream {
  layerCount: number;
  requestKeyFrame(layer: number): void;
  setDemand(layerCount: number): void;
}

export interface VideoSink {
  /** Receives the packets of every layer. */
  handlePacket(packet: VideoPacket): void;
}

interface Layer {
  bitrate: number;
  windowStartMs: number;
  windowBytes: number;
  packetAtMs: number;
  keyFrameRequestedAtMs: number;
}

export function getSourceKey({ senderId, kind }: VideoSourceId): string {
  return `${kind}:${senderId}`;
}

/** One camera or screen in one worker: its layers, and the sinks that receive them. */
export class VideoSource {
  readonly #layers: Layer[];
  readonly #layerCountsBySink = new Map<VideoSink, number>();
  #packetAtMs = 0;
  #demand: number | undefined;
  #demandNeededAtMs = performance.now();

  constructor(
    readonly id: VideoSourceId,
    private readonly upstream: VideoUpstream,
    private readonly keyFrameIntervalMs: number,
  ) {
    this.#layers = Array.from({ length: upstream.layerCount }, (_, index) => ({
      bitrate: INITIAL_BITRATE * 3 ** index,
      windowStartMs: 0,
      windowBytes: 0,
      packetAtMs: -Infinity,
      keyFrameRequestedAtMs: -Infinity,
    }));
  }

  /** In bits per second, by layer. A paused layer keeps its last value. */
  get bitrates(): number[] {
    return this.#layers.map(layer => layer.bitrate);
  }

  /** Adds or updates a sink that needs the lowest `layerCount` layers. */
  setSink(sink: VideoSink, layerCount: number): void {
    this.#layerCountsBySink.set(sink, layerCount);
    if (layerCount > (this.#demand ?? 0)) {
      this.#setDemand(layerCount);
    }
  }

  removeSink(sink: VideoSink): void {
    this.#layerCountsBySink.delete(sink);
  }

  push(packet: VideoPacket): void {
    const layer = this.#layers[packet.layer];
    if (!layer) {
      return;
    }
    this.#packetAtMs = performance.now();
    this.#measureLayer(layer, packet, this.#packetAtMs);
    for (const sink of this.#layerCountsBySink.keys()) {
      sink.handlePacket(packet);
    }
  }

  /** The highest layer up to `maxLayer` that the sender is sending, or -1. */
  selectLayer(maxLayer: number): number {
    return this.#layers.findLastIndex(
      (layer, index) => index <= maxLayer && this.#packetAtMs - layer.packetAtMs < LAYER_TIMEOUT_MS,
    );
  }

  /** A throttled request is dropped, so the caller repeats it until a key frame arrives. */
  requestKeyFrame(layerIndex: number, minIntervalMs = 0): void {
    const layer = this.#layers[layerIndex];
    const nowMs = performance.now();
    const intervalMs = Math.max(minIntervalMs, this.keyFrameIntervalMs);
    if (layer && nowMs - layer.keyFrameRequestedAtMs >= intervalMs) {
      layer.keyFrameRequestedAtMs = nowMs;
      this.upstream.requestKeyFrame(layerIndex);
    }
  }

  updateDemand(): void {
    const layerCount = Math.max(0, ...new Set(this.#layerCountsBySink.values()));
    if (layerCount === this.#demand) {
      this.#demandNeededAtMs = performance.now();
    } else if (performance.now() - this.#demandNeededAtMs >= DEMAND_HOLD_MS) {
      this.#setDemand(layerCount);
    }
  }

  #setDemand(layerCount: number): void {
    this.#demand = layerCount;
    this.#demandNeededAtMs = performance.now();
    this.upstream.setDemand(layerCount);
  }

  #measureLayer(layer: Layer, packet: VideoPacket, nowMs: number): void {
    const wasPaused = nowMs - layer.packetAtMs > BITRATE_WINDOW_MS;
    const windowMs = nowMs - layer.windowStartMs;
    if (wasPaused || windowMs >= BITRATE_WINDOW_MS) {
      layer.bitrate = wasPaused ? layer.bitrate : Math.round((layer.windowBytes * 8000) / windowMs);
      layer.windowStartMs = nowMs;
      layer.windowBytes = 0;
    }
    layer.windowBytes += packet.payload.length + PACKET_OVERHEAD_BYTES;
    layer.packetAtMs = nowMs;
  }
}
