import type { VideoPacket } from '../video/videoPacket.js';
import type { VideoSink, VideoSource } from '../video/VideoSource.js';

/** Every video viewer also receives the key frame of each still. */
const CAPTURE_INTERVAL_MS = 3000;
const REQUEST_INTERVAL_MS = 250;
/** About 2 MB. */
const MAX_FRAME_PACKET_COUNT = 2000;
const SCREEN_LAYER = 0;

function createRiffChunk(chunkId: string, data: Buffer): Buffer {
  const header = Buffer.alloc(8);
  header.write(chunkId);
  header.writeUInt32LE(data.length, 4);
  return Buffer.concat([header, data, Buffer.alloc(data.length % 2)]);
}

/** RFC 9649, section 2.5: a lossy WebP file is one VP8 key frame in a RIFF container. */
export function createWebpImage(keyFrame: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from('WEBP'), createRiffChunk('VP8 ', keyFrame)]);
  return createRiffChunk('RIFF', content);
}

/** Turns a screen's key frames into WebP images, for as long as the screen sends new frames. */
export class StillCapturer implements VideoSink {
  readonly #timer = setInterval(() => this.#requestKeyFrame(), REQUEST_INTERVAL_MS);
  /** The payloads of the key frame that is being captured. */
  #payloads: Buffer[] | undefined;
  #dueAtMs = 0;
  #hasNewFrames = true;

  constructor(
    private readonly source: VideoSource,
    private readonly onStill: (image: Buffer) => void,
  ) {
    source.setSink(this, SCREEN_LAYER + 1);
    this.#requestKeyFrame();
  }

  handlePacket(packet: VideoPacket): void {
    if (packet.layer !== SCREEN_LAYER) {
      return;
    }
    if (packet.startsFrame) {
      this.#hasNewFrames = true;
      this.#payloads = packet.startsKeyFrame && this.#isDue() ? [] : undefined;
    }
    if (!this.#payloads || this.#payloads.length === MAX_FRAME_PACKET_COUNT) {
      return;
    }
    this.#payloads.push(packet.payload);
    if (packet.endsFrame) {
      this.onStill(createWebpImage(Buffer.concat(this.#payloads)));
      this.#payloads = undefined;
      this.#hasNewFrames = false;
      this.#dueAtMs = performance.now() + CAPTURE_INTERVAL_MS;
    }
  }

  close(): void {
    clearInterval(this.#timer);
    this.source.removeSink(this);
  }

  #isDue(): boolean {
    return performance.now() >= this.#dueAtMs;
  }

  #requestKeyFrame(): void {
    if (this.#hasNewFrames && this.#isDue()) {
      this.source.requestKeyFrame(SCREEN_LAYER);
    }
  }
}
