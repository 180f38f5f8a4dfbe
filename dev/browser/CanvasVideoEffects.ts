import { Asset } from 'expo-asset';

import {
  getSceneImage,
  type VideoBackground,
  type VideoEffects,
} from '../../src/platform/videoEffects';
import { SerialQueue } from '../../src/utils/SerialQueue';

const DEFAULT_FRAME_RATE = 24;

async function loadImage(assetId: number): Promise<ImageBitmap> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  return createImageBitmap(await response.blob());
}

function createSilhouette(width: number, height: number): Path2D {
  const size = Math.min(width * 1.2, height);
  const path = new Path2D();
  path.roundRect(width / 2 - size * 0.22, height - size * 0.88, size * 0.44, size * 0.64, size);
  path.roundRect(width / 2 - size * 0.42, height - size * 0.3, size * 0.84, size, size * 0.26);
  return path;
}

/** Has no segmentation model: it takes a fixed head-and-shoulders shape to be the person. */
export class CanvasVideoEffects implements VideoEffects {
  private readonly queue = new SerialQueue();
  private isEnabled = false;
  private scene: ImageBitmap | null = null;
  private stopRendering?: () => void;

  async start(camera: MediaStream, background: VideoBackground): Promise<MediaStream> {
    const video = document.createElement('video');
    video.muted = true;
    video.srcObject = camera;
    await Promise.all([this.setBackground(background), video.play()]);

    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d', { alpha: false }) as CanvasRenderingContext2D;
    this.drawFrame(context, video);
    const frameRate = camera.getVideoTracks()[0]?.getSettings().frameRate || DEFAULT_FRAME_RATE;
    // Animation frames stop in a hidden tab, which may be the other phone in the call.
    const timer = setInterval(() => this.drawFrame(context, video), 1000 / frameRate);
    const output = canvas.captureStream();

    this.stopRendering?.();
    this.stopRendering = () => {
      clearInterval(timer);
      output.getTracks().forEach(track => track.stop());
      video.srcObject = null;
    };
    return new MediaStream([...output.getVideoTracks(), ...camera.getAudioTracks()]);
  }

  setBackground(background: VideoBackground): Promise<void> {
    const image = getSceneImage(background);
    return this.queue.run(async () => {
      this.isEnabled = background !== 'none';
      this.scene = image === null ? null : await loadImage(image);
    });
  }

  stop(): Promise<void> {
    return Promise.resolve(this.stopRendering?.());
  }

  private drawFrame(context: CanvasRenderingContext2D, video: HTMLVideoElement): void {
    const { videoWidth: width, videoHeight: height } = video;
    // Setting the size also resets the clip region of the previous frame.
    Object.assign(context.canvas, { width, height });
    if (this.isEnabled) {
      const size = Math.max(width, height);
      if (this.scene) {
        context.drawImage(this.scene, (width - size) / 2, (height - size) / 2, size, size);
      } else {
        // Drawn past the edges, where a blur would fade to black.
        const margin = size / 16;
        context.filter = `blur(${margin / 2}px)`;
        context.drawImage(video, -margin, -margin, width + 2 * margin, height + 2 * margin);
        context.filter = 'none';
      }
      context.clip(createSilhouette(width, height));
    }
    context.drawImage(video, 0, 0);
  }
}
