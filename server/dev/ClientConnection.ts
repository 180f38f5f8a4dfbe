import { EventEmitter, once } from 'node:events';

import {
  type Audio,
  type DataChannel,
  PeerConnection,
  type Track,
  type Video,
} from 'node-datachannel';

import { DATA_CHANNEL_CONFIG } from '../src/relay/transport/MessageChannel.js';

const CONNECT_TIMEOUT_MS = 20_000;

/** The signalling and lifetime of a Node client's connection to the relay. */
export abstract class ClientConnection<
  Events extends Record<keyof Events, unknown[]>,
> extends EventEmitter<Events> {
  dataChannel: DataChannel | undefined;
  protected readonly tracks: Track[] = [];

  readonly #connection: PeerConnection;
  readonly #trackEvents = new EventEmitter<{ open: [] }>();

  constructor(bindAddress = '127.0.0.1') {
    super();
    this.#connection = new PeerConnection('client', {
      iceServers: [],
      bindAddress,
      disableAutoNegotiation: true,
    });
    this.#connection.onStateChange(state => state === 'closed' && this.handleClosure());
  }

  protected abstract handleClosure(): void;

  get isConnected(): boolean {
    return this.tracks.every(track => track.isOpen());
  }

  createOffer(): string {
    this.#connection.setLocalDescription('offer');
    return this.#connection.localDescription()?.sdp ?? '';
  }

  acceptAnswer(answerSdp: string): void {
    this.#connection.setRemoteDescription(answerSdp, 'answer');
  }

  /** The relay's own event can follow this by a few milliseconds. */
  async waitUntilConnected(): Promise<void> {
    const signal = AbortSignal.timeout(CONNECT_TIMEOUT_MS);
    while (!this.isConnected) {
      await once(this.#trackEvents, 'open', { signal });
    }
  }

  /** Runs the three steps above. `exchangeSdp` delivers the offer and returns the answer. */
  async connect(exchangeSdp: (offerSdp: string) => Promise<string>): Promise<void> {
    this.acceptAnswer(await exchangeSdp(this.createOffer()));
    await this.waitUntilConnected();
  }

  /** Seldom sends a DTLS close alert, so the relay can take 30 s to notice. */
  close(): void {
    this.tracks.forEach(track => track.close());
    this.dataChannel?.close();
    this.#connection.close();
  }

  /** Like a phone, loses a packet that it sends while the relay is closing the connection. */
  protected sendOnTrack(track: Track, data: Buffer): void {
    try {
      track.sendMessageBinary(data);
    } catch (error) {
      if (this.#connection.state() === 'connected') {
        throw error;
      }
    }
  }

  protected addDataChannel(): void {
    this.dataChannel = this.#connection.createDataChannel('floor', DATA_CHANNEL_CONFIG);
  }

  protected addTrack(description: Audio | Video, onMessage: (data: Buffer) => void): Track {
    const track = this.#connection.addTrack(description);
    this.tracks.push(track);
    track.onOpen(() => this.#trackEvents.emit('open'));
    track.onClosed(() => this.close());
    track.onMessage(onMessage);
    return track;
  }
}
