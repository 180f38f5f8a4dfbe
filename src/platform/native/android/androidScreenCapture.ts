import { mediaDevices, type MediaStream as NativeStream } from 'react-native-webrtc';

import type { ScreenCapture } from '../../screenCapture';

/** Makes a 1080-pixel screen 720 pixels wide, which keeps text legible. */
const RESOLUTION_SCALE = 2 / 3;

export const androidScreenCapture: ScreenCapture = {
  async start() {
    try {
      const stream = await mediaDevices.getDisplayMedia({ android: { resolutionScale: RESOLUTION_SCALE } });
      return stream as unknown as MediaStream;
    } catch (error) {
      // react-native-webrtc puts the exception's name in `message`.
      if ((error as Error).message === 'NotAllowedError') {
        return null;
      }
      throw error;
    }
  },

  stop: stream => (stream as unknown as NativeStream).release(),
};
