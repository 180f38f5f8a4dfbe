import type { ScreenCapture } from '../../src/platform/screenCapture';

export const browserScreenCapture: ScreenCapture = {
  async start() {
    try {
      return await navigator.mediaDevices.getDisplayMedia({ video: { frameRate: 15 } });
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') {
        return null;
      }
      throw error;
    }
  },

  stop: stream => stream.getTracks().forEach(track => track.stop()),
};
