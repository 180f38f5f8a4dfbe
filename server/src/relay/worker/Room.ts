import { mkdir } from 'node:fs/promises';

import { isDiskFullError } from '../../lib/isDiskFullError.js';
import type { PeerOffer, RecordingTarget } from '../MediaRelay.js';
import { RoomRecorder } from '../recording/RoomRecorder.js';
import type { UplinkPacket } from '../transport/AudioUplink.js';
import type { AudioProfile } from '../transport/mediaDescriptions.js';
import { Peer } from '../transport/Peer.js';
import { type Offer, parseOffer } from '../transport/sdp.js';
import type { WorkerContext } from './WorkerContext.js';

/** The peers of one room in one worker. A subclass decides what is forwarded to whom. */
export abstract class Room {
  protected readonly peers = new Map<string, Peer>();
  protected readonly allowsDataChannel: boolean = false;
  protected recorder: RoomRecorder | undefined;

  constructor(
    protected readonly context: WorkerContext,
    protected readonly roomId: string,
    private readonly audioProfile: AudioProfile,
  ) {}

  /** Throws if `offer` does not have the m-lines that the mode needs. */
  protected abstract validateOffer(offer: Offer): void;
  protected abstract attachPeer(userId: string, peer: Peer): void;
  protected abstract detachPeer(userId: string): void;
  protected abstract handleAudio(userId: string, packet: UplinkPacket): void;

  connectPeer({ userId, offerSdp }: PeerOffer): string {
    const peer = this.createPeer(offerSdp);
    this.#removePeer(userId);
    this.peers.set(userId, peer);

    const address = { roomId: this.roomId, userId };
    peer.on('audio', packet => this.handleAudio(userId, packet));
    peer.on('message', message => this.context.emit('peerMessage', { ...address, message }));
    peer.on('connected', () => {
      this.context.emit('peerConnected', address);
      this.attachPeer(userId, peer);
    });
    peer.on('disconnected', () => {
      this.#removePeer(userId);
      this.context.emit('peerDisconnected', address);
    });
    return peer.answerSdp;
  }

  disconnectPeer(userId: string): void {
    this.#removePeer(userId);
  }

  sendPeerMessage(userId: string, message: string): void {
    this.peers.get(userId)?.messageChannel?.send(message);
  }

  countConnectedPeers(): number {
    return [...this.peers.values()].filter(peer => peer.state === 'connected').length;
  }

  async startRecording({ directory, offsetMs }: RecordingTarget): Promise<void> {
    const recorder = new RoomRecorder(directory, offsetMs, error => {
      this.context.logError(error);
      this.context.emit('recordingFailed', {
        roomId: this.roomId,
        isDiskFull: isDiskFullError(error),
      });
    });
    await mkdir(directory, { recursive: true });
    await this.#replaceRecorder(recorder);
  }

  async stopRecording(): Promise<void> {
    await this.#replaceRecorder(undefined);
  }

  async close(): Promise<void> {
    for (const userId of this.peers.keys()) {
      this.#removePeer(userId);
    }
    await this.stopRecording();
  }

  protected createPeer(offerSdp: string): Peer {
    const offer = parseOffer(offerSdp, { allowsDataChannel: this.allowsDataChannel });
    this.validateOffer(offer);
    return new Peer(this.context, offer, this.audioProfile);
  }

  async #replaceRecorder(recorder: RoomRecorder | undefined): Promise<void> {
    const previousRecorder = this.recorder;
    this.recorder = recorder;
    await previousRecorder?.close();
  }

  #removePeer(userId: string): void {
    const peer = this.peers.get(userId);
    if (peer) {
      this.peers.delete(userId);
      this.detachPeer(userId);
      peer.close();
    }
  }
}
