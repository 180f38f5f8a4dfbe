import type { VideoFiles } from '../../src/platform/videoFiles';
import { BrowserPlayer } from './browserAudioPlayer';

/** Resolves when the first frame can be drawn. */
export function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onloadedmetadata = () => (video.currentTime = 0.001);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`The browser cannot decode ${uri}`));
    video.src = uri;
  });
}

export const browserVideoFiles: VideoFiles = {
  Player: props => <BrowserPlayer {...props} hasPicture />,

  async createThumbnail(uri, maxWidthPx) {
    const video = await loadVideo(uri);
    const width = Math.min(video.videoWidth, maxWidthPx);
    const canvas = new OffscreenCanvas(width, (width * video.videoHeight) / video.videoWidth);
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
  },
};
