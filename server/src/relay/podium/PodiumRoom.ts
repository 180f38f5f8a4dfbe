import { once } from 'node:events';
import { connect } from 'node:net';

import { ConferenceRoom } from '../conference/ConferenceRoom.js';
import type { SpeakerPacket } from '../conference/SpeakerTracks.js';
import type { VideoSubscription } from '../MediaRelay.js';
import type { Peer } from '../transport/Peer.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import { Audience } from './Audience.js';
import type { LoadControl } from './LoadControl.js';
import { OriginServer } from './OriginServer.js';
import { ScreenViewer } from './ScreenViewer.js';
import { StillCapturer } from './StillCapturer.js';
import { type EdgeMessage, type OriginMessage, WorkerLink } from './WorkerLink.js';

function isSpeaker(peer: Peer): boolean {
  return peer.audioTracks.some(track => track.media.sends);
}

/**
 * A conference among the speakers, plus an audience. The room's origin worker holds the speakers.
 * An edge worker holds listeners, and gets the media from the origin.
 */
export class PodiumRoom extends ConferenceRoom {
  readonly #audiencesByTrackCount = new Map<number, Audience>();
  readonly #viewers = new Map<string, ScreenViewer>();
  #originServer: OriginServer | undefined;
  #originLink: WorkerLink<EdgeMessage, OriginMessage> | undefined;
  #isCapturingStills = false;
  #stillCapturer: StillCapturer | undefined;

  constructor(
    context: WorkerContext,
    roomId: string,
    private readonly loadControl: LoadControl,
  ) {
    super(context, roomId, { packetDurationMs: 60, retransmits: false, keyFrameIntervalMs: 2000 });
    this.videoRouter.on('sourceAdded', () => this.#restartStillCapturer());
    this.videoRouter.on('sourceRemoved', () => this.#restartStillCapturer());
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

  setStillCapture(isEnabled: boolean): void {
    this.#isCapturingStills = isEnabled;
    this.#restartStillCapturer();
  }

  override setVideoSubscriptions(userId: string, subscriptions: VideoSubscription[]): void {
    const peer = this.peers.get(userId);
    const viewer = this.#viewers.get(userId);
    if (!peer || isSpeaker(peer)) {
      super.setVideoSubscriptions(userId, subscriptions);
      return;
    }
    viewer?.setSubscriptions(subscriptions);
    if (subscriptions.length === 0) {
      this.#removeViewer(userId);
    } else if (!viewer) {
      this.#addViewer(userId, subscriptions);
    }
  }

  override async close(): Promise<void> {
    this.setStillCapture(false);
    this.#originLink?.close();
    await Promise.all([super.close(), this.#originServer?.close()]);
  }

  protected override attachPeer(userId: string, peer: Peer): void {
    if (isSpeaker(peer)) {
      super.attachPeer(userId, peer);
      return;
    }
    const trackCount = peer.audioTracks.length;
    const audience =
      this.#audiencesByTrackCount.get(trackCount) ??
      new Audience(trackCount, this.loadControl, this.context.counters);
    this.#audiencesByTrackCount.set(trackCount, audience);
    audience.peers.set(userId, peer);
  }

  protected override detachPeer(userId: string): void {
    this.#audiencesByTrackCount.forEach(audience => audience.peers.delete(userId));
    this.#removeViewer(userId);
    super.detachPeer(userId);
  }

  protected override forwardAudio(speakerPacket: SpeakerPacket): void {
    this.#originServer?.sendAudio(speakerPacket);
    super.forwardAudio(speakerPacket);
  }

  #addViewer(userId: string, subscriptions: VideoSubscription[]): void {
    const viewer = new ScreenViewer(subscriptions, {
      applySubscriptions: admitted => super.setVideoSubscriptions(userId, admitted),
      onLimitChanged: isLimited =>
        this.context.emit('viewerLimitChanged', { roomId: this.roomId, userId, isLimited }),
    });
    this.#viewers.set(userId, viewer);
    this.loadControl.viewerQueue.add(viewer);
  }

  #removeViewer(userId: string): void {
    const viewer = this.#viewers.get(userId);
    if (viewer) {
      this.#viewers.delete(userId);
      this.loadControl.viewerQueue.remove(viewer);
    }
  }

  #restartStillCapturer(): void {
    this.#stillCapturer?.close();
    this.#stillCapturer = undefined;
    const screen = this.videoRouter.listSources().find(source => source.id.kind === 'screen');
    if (screen && this.#isCapturingStills) {
      const address = { roomId: this.roomId, senderId: screen.id.senderId };
      this.#stillCapturer = new StillCapturer(screen, image =>
        this.context.emit('stillCaptured', { ...address, image }),
      );
    }
  }

  #handleOriginMessage(message: OriginMessage): void {
    switch (message.type) {
      case 'audio':
        this.#audiencesByTrackCount.forEach(audience =>
          audience.send(message.speakerPacket, message.sentAtMs),
        );
        break;
      case 'video': {
        const { id, packet, sentAtMs } = message;
        const source = this.videoRouter.findSource(id);
        const run = () => source?.push(packet);
        this.loadControl.scheduler.addTask({ kind: 'video', sentAtMs, run });
        break;
      }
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
