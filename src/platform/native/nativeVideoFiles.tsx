import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { VideoFiles } from '../videoFiles';
import { NativePlayer } from './nativeAudioPlayer';

export const nativeVideoFiles: VideoFiles = {
  Player: props => <NativePlayer {...props} hasPicture />,

  async createThumbnail(videoUri, maxWidthPx) {
    const frame = await getThumbnailAsync(videoUri);
    const width = Math.min(frame.width, maxWidthPx);
    const context = ImageManipulator.manipulate(frame.uri).resize({ width });
    try {
      const image = await context.renderAsync();
      const { uri } = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })
        .finally(() => image.release());
      return { uri, sizeBytes: new File(uri).size };
    } finally {
      context.release();
      new File(frame.uri).delete();
    }
  },
};
