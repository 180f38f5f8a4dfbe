/** Connects as soon as it has an answer, and "sends" a packet per `getStats` while it has a track. */
export class FakePeerConnection {
  connectionState = 'new';
  sentTrack: unknown = null;
  readonly incomingTrack = { kind: 'audio', enabled: true };
  /** A test opens it, and replaces `send`. */
  readonly dataChannel = { readyState: 'connecting', send() {} };
  private sentPacketCount = 0;
  private onStateChange = () => {};

  get isSending(): boolean {
    return this.sentTrack !== null && this.connectionState === 'connected';
  }

  addEventListener(type: string, listener: (event?: object) => void): void {
    if (type === 'connectionstatechange') {
      this.onStateChange = listener;
    } else if (type === 'track') {
      listener({ track: this.incomingTrack });
    }
  }

  addTransceiver(trackOrKind: unknown) {
    if (typeof trackOrKind !== 'string') {
      this.sentTrack = trackOrKind;
    }
    const replaceTrack = (track: unknown) => Promise.resolve(void (this.sentTrack = track));
    return { sender: { replaceTrack }, setCodecPreferences() {} };
  }

  createDataChannel() {
    return this.dataChannel;
  }

  createOffer() {
    return Promise.resolve({ type: 'offer', sdp: 'offer' });
  }

  setLocalDescription(): void {}

  setRemoteDescription(): void {
    this.connectionState = 'connected';
    this.onStateChange();
  }

  getStats() {
    this.sentPacketCount += Number(this.isSending);
    return Promise.resolve([
      { type: 'outbound-rtp', kind: 'audio', packetsSent: this.sentPacketCount },
    ]);
  }

  close(): void {
    this.connectionState = 'closed';
  }
}
