import type { VideoBackground, VideoEffects } from '../platform/videoEffects';
import type { WebRtc } from '../platform/webRtc';
import { SerialQueue } from '../utils/SerialQueue';

export type CameraFacing = 'user' | 'environment';

const CAPTURE_FORMAT = { width: 960, height: 540, frameRate: 15 };

/** The camera with its background effect. Calls take effect in call order. */
export class Camera {
  /** The stream to show and send. `null` until its frames have the background. */
  stream: MediaStream | null = null;
  private capture: MediaStream | null = null;
  private readonly queue = new SerialQueue();

  constructor(
    private readonly webRtc: WebRtc,
    private readonly effects: VideoEffects,
  ) {}

  /** Replaces the open camera, because most phones cannot open two. */
  open(facingMode: CameraFacing, background: VideoBackground): Promise<MediaStream> {
    return this.queue.run(async () => {
      await this.releaseCapture();
      this.capture = await this.webRtc.getUserMedia({ video: { ...CAPTURE_FORMAT, facingMode } });
      this.stream = await this.effects.start(this.capture, background);
      return this.stream;
    });
  }

  setBackground(background: VideoBackground): Promise<void> {
    return this.queue.run(async () => {
      if (this.stream) {
        await this.effects.setBackground(background);
      }
    });
  }

  close(): Promise<void> {
    return this.queue.run(() => this.releaseCapture());
  }

  private async releaseCapture(): Promise<void> {
    if (this.capture) {
      this.webRtc.releaseStream(this.capture);
      this.capture = null;
      this.stream = null;
      await this.effects.stop();
    }
  }
}
