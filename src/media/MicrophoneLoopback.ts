import type { PeerConnection, WebRtc } from '../platform/webRtc';
import { readAudioStatistic } from './statistics';

/**
 * Sends a microphone track to this phone itself, silently. WebRTC measures the level only of a
 * track that is being sent, and before joining nothing may leave the phone.
 */
export class MicrophoneLoopback {
  private peers: { sender: PeerConnection; receiver: PeerConnection } | null = null;

  constructor(private readonly webRtc: WebRtc) {}

  async open(track: MediaStreamTrack, onError: (error: unknown) => void): Promise<void> {
    this.close();
    const sender = this.webRtc.createPeerConnection({});
    const receiver = this.webRtc.createPeerConnection({});
    this.peers = { sender, receiver };
    receiver.addEventListener('track', event => {
      event.track.enabled = false;
    });
    receiver.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate) {
        sender.addIceCandidate(candidate).catch(onError);
      }
    });

    sender.addTransceiver(track, { direction: 'sendonly' });
    const offer = await sender.createOffer({});
    await sender.setLocalDescription(offer);
    await receiver.setRemoteDescription(offer);
    const answer = await receiver.createAnswer();
    // The sender must have the answer before the receiver starts to gather candidates.
    await sender.setRemoteDescription(answer);
    await receiver.setLocalDescription(answer);
  }

  async getAudioLevel(): Promise<number> {
    return this.peers
      ? readAudioStatistic(await this.peers.sender.getStats(), 'media-source', 'audioLevel')
      : 0;
  }

  close(): void {
    this.peers?.sender.close();
    this.peers?.receiver.close();
    this.peers = null;
  }
}
