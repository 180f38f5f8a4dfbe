import { once } from 'node:events';
import { connect } from 'node:net';

import { ConferenceRoom } from '../conference/ConferenceRoom.js';
import type { SpeakerPacket } from '../conference/SpeakerTracks.js';
import type { Peer } from '../transport/Peer.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import { Audience } from './Audience.js';
import { OriginServer } from './OriginServer.js';
import { type EdgeMessage, type OriginMessage, WorkerLink } from './WorkerLink.js';

/**
 * A conference among the speakers, plus an audience. The room's origin worker holds the speakers.
 * An edge worker holds listeners, and gets the media from the origin.
 */
export class PodiumRoom extends ConferenceRoom {
  readonly #audiencesByTrackCount = new Map<number, Audience>();
  #originServer: OriginServer | undefined;
  #originLink: WorkerLink<EdgeMessage, OriginMessage> | undefined;

  constructor(context: WorkerContext, roomId: string) {
    super(context, roomId, { packetDurationMs: 60, retransmits: false, keyFrameIntervalMs: 2000 });
  }

  /** Returns the socket path for `connectToOrigin`. */
  async listenForEdges(): Promise<string> {
    this.#originServer ??= await OriginServer.start(this.context, this.videoRouter);
    return this.#originServer.socketPath;
  }

  async connectToOrigin(socketPath: string): Promise<void> {
    const socket = connect(socketPath);
    await once(socket, 'connect');
    this.#originLink = new WorkerLink(
      socket,
      message => this.#handleOriginMessage(message),
      this.context.logError,
    );
  }

  override async close(): Promise<void> {
    this.#originLink?.close();
    await Promise.all([super.close(), this.#originServer?.close()]);
  }

  protected override attachPeer(userId: string, peer: Peer): void {
    if (peer.audioTracks.some(track => track.media.sends)) {
      super.attachPeer(userId, peer);
      return;
    }
    const trackCount = peer.audioTracks.length;
    const audience = this.#audiencesByTrackCount.get(trackCount) ?? new Audience(trackCount);
    this.#audiencesByTrackCount.set(trackCount, audience);
    audience.peers.set(userId, peer);
  }

  protected override detachPeer(userId: string): void {
    this.#audiencesByTrackCount.forEach(audience => audience.peers.delete(userId));
    super.detachPeer(userId);
  }

  protected override forwardAudio(speakerPacket: SpeakerPacket): void {
    this.#originServer?.sendAudio(speakerPacket);
    super.forwardAudio(speakerPacket);
    this.#audiencesByTrackCount.forEach(audience => audience.send(speakerPacket));
  }

  #handleOriginMessage(message: OriginMessage): void {
    switch (message.type) {
      case 'audio':
        this.forwardAudio(message.speakerPacket);
        break;
      case 'video':
        this.videoRouter.findSource(message.id)?.push(message.packet);
        break;
      case 'sourceAdded': {
        const { id } = message;
        this.videoRouter.addSource(id, {
          layerCount: message.layerCount,
          requestKeyFrame: layer => this.#originLink?.send({ type: 'keyFrame', id, layer }),
          setDemand: layerCount => this.#originLink?.send({ type: 'demand', id, layerCount }),
        });
        break;
      }
      case 'sourceRemoved':
        this.videoRouter.removeSource(message.id);
        break;
    }
  }
}
