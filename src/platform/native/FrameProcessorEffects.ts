import { Image } from 'react-native';
import type { MediaStreamTrack as NativeTrack } from 'react-native-webrtc';

import { SerialQueue } from '../../utils/SerialQueue';
import type { Spec } from '../specs/NativeVideoEffects';
import { getSceneImage, type VideoBackground, type VideoEffects } from '../videoEffects';

export const FIRST_FRAME_TIMEOUT_MS = 10_000;

const PROCESSOR_NAME = 'background';

/**
 * Attaches a native frame processor to the camera's own track. It stays attached for `none` too,
 * so that no frame can pass between detaching one effect and attaching the next.
 */
export class FrameProcessorEffects implements VideoEffects {
  private readonly queue = new SerialQueue();

  constructor(private readonly nativeModule: Spec) {}

  async start(camera: MediaStream, background: VideoBackground): Promise<MediaStream> {
    const [track] = camera.getVideoTracks() as unknown as NativeTrack[];
    if (!track) {
      throw new Error('camera has no video track');
    }
    await this.setBackground(background);
    await this.nativeModule.registerProcessor(PROCESSOR_NAME, track.id);
    await this.attachProcessor(track);
    return camera;
  }

  setBackground(background: VideoBackground): Promise<void> {
    const image = getSceneImage(background);
    return this.queue.run(async () => {
      // Enabling comes first, so the room is hidden while a scene loads and if loading fails.
      await this.nativeModule.setEnabled(background !== 'none');
      await this.nativeModule.setScene(image === null ? null : Image.resolveAssetSource(image).uri);
    });
  }

  /** Leaves the processor enabled, in case the track is still being sent. */
  stop(): Promise<void> {
    return this.queue.run(() => this.nativeModule.setScene(null));
  }

  /** `_setVideoEffects` reports no completion, so only a processed frame proves that it is attached. */
  private attachProcessor(track: NativeTrack): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        subscription.remove();
        reject(new Error(`Track ${track.id} delivered no frame in ${FIRST_FRAME_TIMEOUT_MS} ms`));
      }, FIRST_FRAME_TIMEOUT_MS);
      const subscription = this.nativeModule.onFirstFrame(({ trackId }) => {
        if (trackId === track.id) {
          clearTimeout(timer);
          subscription.remove();
          resolve();
        }
      });
      track._setVideoEffects([PROCESSOR_NAME]);
    });
  }
}
