import type { WebRtc } from '../platform/webRtc';

/** The microphone track. It stays open between turns, so that a press does not wait for it. */
export class Microphone {
  private pendingStream: Promise<MediaStream> | null = null;
  private openStream: MediaStream | null = null;

  constructor(private readonly webRtc: WebRtc) {}

  /** `null` until `open` has resolved. */
  get track(): MediaStreamTrack | null {
    return this.openStream?.getAudioTracks()[0] ?? null;
  }

  /** Idempotent. A failed capture, or one that the system has ended, is started again. */
  async open(): Promise<void> {
    if (this.track?.readyState === 'ended') {
      this.close();
    }
    const pendingStream = (this.pendingStream ??= this.webRtc.getUserMedia({ audio: true }));
    try {
      const stream = await pendingStream;
      if (this.pendingStream === pendingStream) {
        this.openStream = stream;
      } else {
        this.webRtc.releaseStream(stream);
      }
    } catch (error) {
      if (this.pendingStream === pendingStream) {
        this.pendingStream = null;
      }
      throw error;
    }
  }

  close(): void {
    if (this.openStream) {
      this.webRtc.releaseStream(this.openStream);
    }
    this.openStream = null;
    this.pendingStream = null;
  }
}
