import type { ScreenCapture } from '../platform/screenCapture';

/** The capture of this phone's screen. It outlasts a reconnection, so the system prompts once. */
export class ScreenShare {
  stream: MediaStream | null = null;

  constructor(private readonly screenCapture: ScreenCapture) {}

  /** Resolves with `null` if the user declines. `onEnded` reports a stop in the system's interface. */
  async open(onEnded: () => void): Promise<MediaStream | null> {
    const stream = await this.screenCapture.start();
    if (stream) {
      this.close();
      this.stream = stream;
      stream.getVideoTracks()[0]?.addEventListener('ended', onEnded);
    }
    return stream;
  }

  close(): void {
    if (this.stream) {
      this.screenCapture.stop(this.stream);
      this.stream = null;
    }
  }
}
