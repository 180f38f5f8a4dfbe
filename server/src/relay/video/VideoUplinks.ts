import type { VideoSourceId, VideoUplinkAddress } from '../MediaRelay.js';
import { parseOffer } from '../transport/sdp.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import type { VideoRouter } from './VideoRouter.js';
import { getSourceKey } from './VideoSource.js';
import { VideoUplink } from './VideoUplink.js';

/** A room's video uplinks. Each is a source in the router while it is connected. */
export class VideoUplinks {
  readonly #entries = new Map<string, { id: VideoSourceId; uplink: VideoUplink }>();

  constructor(
    private readonly context: WorkerContext,
    private readonly roomId: string,
    private readonly router: VideoRouter,
  ) {}

  connect(id: VideoSourceId, offerSdp: string): string {
    const uplink = new VideoUplink(this.context, parseOffer(offerSdp));
    this.disconnect(id);
    this.#entries.set(getSourceKey(id), { id, uplink });
    uplink.once('connected', () => this.#addSource(id, uplink));
    uplink.once('disconnected', () => this.disconnect(id));
    return uplink.answerSdp;
  }

  disconnect(id: VideoSourceId): void {
    const entry = this.#entries.get(getSourceKey(id));
    if (!entry) {
      return;
    }
    this.#entries.delete(getSourceKey(id));
    entry.uplink.close();
    this.router.removeSource(id);
    this.context.emit('videoUplinkChanged', { ...this.#getAddress(id), isConnected: false });
  }

  close(): void {
    this.#entries.forEach(({ id }) => this.disconnect(id));
  }

  #addSource(id: VideoSourceId, uplink: VideoUplink): void {
    const address = this.#getAddress(id);
    this.context.emit('videoUplinkChanged', { ...address, isConnected: true });
    const source = this.router.addSource(id, {
      layerCount: uplink.layers.length,
      requestKeyFrame: layer => uplink.layers[layer]?.requestKeyFrame(),
      setDemand: layerCount => this.context.emit('videoDemandChanged', { ...address, layerCount }),
    });
    uplink.on('packet', packet => source.push(packet));
    uplink.on('keyFrameNeeded', layer => source.requestKeyFrame(layer));
    uplink.on('qualityChanged', isWeak =>
      this.context.emit('videoUplinkQualityChanged', { ...address, isWeak }),
    );
  }

  #getAddress({ senderId, kind }: VideoSourceId): VideoUplinkAddress {
    return { roomId: this.roomId, userId: senderId, kind };
  }
}
