import type { PeerConnection } from '../platform/webRtc';

/** After an outage of this length, a background call no longer keeps the phone awake. */
export const RETENTION_TIMEOUT_MS = 5 * 60_000;

/**
 * Keeps a call's failed peer connection open until its replacement plays. Closing the only one
 * deactivates the audio session, and iOS refuses to activate it again in the background.
 */
export class RetainedPeer {
  /** Set from `detach` until `release`. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly peer: PeerConnection,
    private readonly sender: RTCRtpSender,
  ) {}

  /** Stops sending in place of `peer.close()`. If that fails, it closes the peer after all. */
  async detach(): Promise<void> {
    this.timer = setTimeout(() => this.release(), RETENTION_TIMEOUT_MS);
    // react-native-webrtc resolves even if it fails, so the track is checked instead.
    await Promise.allSettled([this.sender.replaceTrack(null)]);
    if (this.sender.track) {
      this.release();
    }
  }

  /** Closes the peer if it was detached. */
  release(): void {
    if (this.timer !== undefined) {
      clearTimeout(this.timer);
      this.timer = undefined;
      this.peer.close();
    }
  }
}
