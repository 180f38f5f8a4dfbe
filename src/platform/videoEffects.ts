import { type SceneId, VIDEO_SCENES } from './videoScenes';

export type VideoBackground = 'none' | 'blur' | SceneId;

/** Changes what is behind the person, for one camera at a time. */
export interface VideoEffects {
  /**
   * Resolves with the stream to preview and send, once its frames have `background`. Do not send
   * `camera` itself. Its video track must be enabled. A later call replaces the camera.
   */
  start(camera: MediaStream, background: VideoBackground): Promise<MediaStream>;
  /** The stream stays the same. A frame in which segmentation fails shows only the background. */
  setBackground(background: VideoBackground): Promise<void>;
  /** Frees the effect's resources. The caller stops the camera. */
  stop(): Promise<void>;
}

export function getSceneImage(background: VideoBackground): number | null {
  return background === 'none' || background === 'blur' ? null : VIDEO_SCENES[background].image;
}
