import type { IceServer } from '../api/generated';
import type { PeerConnection, WebRtc } from '../platform/webRtc';

const CONNECT_TIMEOUT_MS = 8000;

/** One WebRTC connection to the relay. It is never renegotiated: a failed one is replaced. */
export class RelayConnection {
  readonly peer: PeerConnection;
  /** Resolves when the transport has failed or `close` was called. */
  readonly closed: Promise<void>;
  /** Whether the relay has accepted the offer, and so has replaced the previous connection. */
  isAnswered = false;
  private readonly connected: Promise<void>;
  private resolveClosed = () => {};
  private isClosed = false;

  /** Add transceivers to `peer` before calling `connect`. `close` calls `closePeer` once. */
  constructor(
    webRtc: WebRtc,
    iceServers: IceServer[],
    private readonly closePeer = (peer: PeerConnection) => peer.close(),
  ) {
    this.peer = webRtc.createPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    this.closed = new Promise(resolve => {
      this.resolveClosed = resolve;
    });
    this.connected = new Promise(resolve => {
      this.peer.addEventListener('connectionstatechange', () => {
        if (this.peer.connectionState === 'connected') {
          resolve();
        } else if (['disconnected', 'failed', 'closed'].includes(this.peer.connectionState)) {
          this.close();
        }
      });
    });
  }

  get isOpen(): boolean {
    return !this.isClosed;
  }

  /**
   * Resolves when media can flow. The offer does not wait for ICE gathering, because the relay
   * learns this phone's address from its connectivity checks.
   */
  async connect(exchangeSdp: (offerSdp: string) => Promise<string>): Promise<void> {
    const offer = await this.peer.createOffer({});
    if (this.isClosed) {
      throw new Error('The relay connection closed before its offer was sent');
    }
    const [sdp] = await Promise.all([
      exchangeSdp(offer.sdp ?? ''),
      this.peer.setLocalDescription(offer),
    ]);
    this.isAnswered = true;
    await this.peer.setRemoteDescription({ type: 'answer', sdp });

    const timer = setTimeout(() => this.close(), CONNECT_TIMEOUT_MS);
    await Promise.race([this.connected, this.closed]);
    clearTimeout(timer);
    if (this.isClosed) {
      throw new Error('The relay connection closed before it was established');
    }
  }

  close(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.closePeer(this.peer);
      this.resolveClosed();
    }
  }
}
