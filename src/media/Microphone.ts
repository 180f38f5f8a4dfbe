import type { WebRtc } from '../platform/webRtc';

/** The microphone track. It stays open between turns, so that a press does not wait for it. */
export class Microphone {
  private pendingTrack: Promise<MediaStreamTrack> | null = null;
  private openTrack: MediaStreamTrack | null = null;

  constructor(private readonly webRtc: WebRtc) {}

  /** `null` until `open` has resolved. */
  get track(): MediaStreamTrack | null {
    return this.openTrack;
  }

  /** Idempotent. A failed capture, or one that the system has ended, is started again. */
  async open(): Promise<void> {
    if (this.openTrack?.readyState === 'ended') {
      this.close();
    }
    const pendingTrack = (this.pendingTrack ??= this.captureTrack());
    try {
      const track = await pendingTrack;
      if (this.pendingTrack === pendingTrack) {
        this.openTrack = track;
      } else {
        track.stop();
      }
    } catch (error) {
      this.pendingTrack = null;
      throw error;
    }
  }

  close(): void {
    this.openTrack?.stop();
    this.openTrack = null;
    this.pendingTrack = null;
  }

  private async captureTrack(): Promise<MediaStreamTrack> {
    const stream = await this.webRtc.getUserMedia({ audio: true });
    const [track] = stream.getAudioTracks();
    if (!track) {
      throw new Error('getUserMedia returned no audio track');
    }
    return track;
  }
}
