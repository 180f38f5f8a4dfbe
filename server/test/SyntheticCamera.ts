import { Vp8RtpPayload } from 'werift-rtp';

import videoBitrates from '../../src/media/videoBitrates.json' with { type: 'json' };
import { VideoUplinkClient } from '../dev/VideoUplinkClient.js';

const FRAMES_PER_SECOND = 15;
const FRAME_TAG_BYTES = 3;
const LABEL_BYTES = 40;

/** Sends frames that the relay takes for VP8. They hold a label and a layer in place of a picture. */
export class SyntheticCamera extends VideoUplinkClient {
  /** The layers from this index up are paused. */
  activeLayerCount = Infinity;
  /** Sent in place of each key frame, such as a real one from `encodeSlide`. */
  keyFrame: Buffer | undefined;

  readonly #keyFrameLayers: Set<number>;
  readonly #timer = setInterval(() => this.#sendFrames(), 1000 / FRAMES_PER_SECOND);

  constructor(
    private readonly label: string,
    private readonly bitrates = videoBitrates.camera,
  ) {
    super({ layerCount: bitrates.length });
    this.#keyFrameLayers = new Set(bitrates.keys());
    this.on('keyFrameRequested', layer => this.#keyFrameLayers.add(layer));
  }

  override close(): void {
    clearInterval(this.#timer);
    super.close();
  }

  #sendFrames(): void {
    if (!this.isConnected) {
      return;
    }
    this.bitrates.slice(0, this.activeLayerCount).forEach((bitrate, layer) => {
      const frame = Buffer.alloc(Math.round(bitrate / 8 / FRAMES_PER_SECOND), ' ');
      const isKeyFrame = this.#keyFrameLayers.delete(layer);
      // The lowest bit of a VP8 frame tag is 0 for a key frame.
      frame.set([isKeyFrame ? 0 : 1, 0, 0, layer]);
      frame.write(this.label, FRAME_TAG_BYTES + 1, LABEL_BYTES);
      this.sendFrame(layer, isKeyFrame ? (this.keyFrame ?? frame) : frame);
    });
  }
}

/** Describes each frame that starts in `packets`. */
export function readSyntheticFrames(packets: { payload: Buffer }[]) {
  return packets
    .filter(packet => packet.payload.length > 0)
    .map(packet => Vp8RtpPayload.deSerialize(packet.payload))
    .filter(vp8 => vp8.payloadHeaderExist)
    .map(({ payload, pictureId, isKeyframe }) => ({
      label: payload
        .subarray(FRAME_TAG_BYTES + 1)
        .toString('utf8', 0, LABEL_BYTES)
        .trim(),
      layer: payload[FRAME_TAG_BYTES],
      isKeyFrame: isKeyframe,
      pictureId,
    }));
}
