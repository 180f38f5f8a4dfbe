import { isDeepStrictEqual } from 'node:util';

import { ApiError } from '../../errors.js';
import type { SendPermissions, VideoKind, VideoSubscription } from '../MediaRelay.js';
import type { UplinkPacket } from '../transport/AudioUplink.js';
import { EXTENSION_URIS } from '../transport/extensionUris.js';
import type { AudioProfile } from '../transport/mediaDescriptions.js';
import type { Peer } from '../transport/Peer.js';
import { createOfferError, type Offer } from '../transport/sdp.js';
import { VideoRouter } from '../video/VideoRouter.js';
import { VideoUplinks } from '../video/VideoUplinks.js';
import { Room } from '../worker/Room.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import { MAX_SPEAKER_COUNT, SpeakerSelector } from './SpeakerSelector.js';
import { type SpeakerPacket, SpeakerTracks } from './SpeakerTracks.js';

const MAX_VIDEO_SLOT_COUNT = 16;
const ACTIVE_SPEAKER_INTERVAL_MS = 200;
const VIDEO_KINDS: VideoKind[] = ['camera', 'screen'];

interface MediaProfile extends AudioProfile {
  /** The shortest time between two key-frame requests for one layer. */
  keyFrameIntervalMs: number;
}

/** libwebrtc ignores a key-frame request within 300 ms of the previous one. */
const CONFERENCE_PROFILE: MediaProfile = {
  packetDurationMs: 20,
  retransmits: false,
  keyFrameIntervalMs: 320,
};

/** Forwards the loudest speakers to everyone else, and video to its subscribers. */
export class ConferenceRoom extends Room {
  protected readonly videoRouter: VideoRouter;

  readonly #videoUplinks: VideoUplinks;
  readonly #permissions = new Map<string, SendPermissions>();
  readonly #listeners = new Map<string, { peer: Peer; tracks: SpeakerTracks }>();
  readonly #selector = new SpeakerSelector();
  readonly #timer = setInterval(() => this.#reportSpeakers(), ACTIVE_SPEAKER_INTERVAL_MS);
  #speakingIds: string[] = [];

  constructor(context: WorkerContext, roomId: string, profile = CONFERENCE_PROFILE) {
    super(context, roomId, profile);
    this.videoRouter = new VideoRouter(context, roomId, profile.keyFrameIntervalMs);
    this.#videoUplinks = new VideoUplinks(context, roomId, this.videoRouter);
  }

  setSendPermissions(userId: string, permissions: SendPermissions): void {
    this.#permissions.set(userId, permissions);
    if (!permissions.audio) {
      this.#selector.remove(userId);
    }
    for (const kind of VIDEO_KINDS.filter(candidate => !permissions[candidate])) {
      this.disconnectVideoUplink(userId, kind);
    }
  }

  connectVideoUplink(userId: string, kind: VideoKind, offerSdp: string): string {
    if (!this.#permissions.get(userId)?.[kind]) {
      throw new ApiError('forbidden', `The user may not send ${kind} video`);
    }
    return this.#videoUplinks.connect({ senderId: userId, kind }, offerSdp);
  }

  disconnectVideoUplink(userId: string, kind: VideoKind): void {
    this.#videoUplinks.disconnect({ senderId: userId, kind });
  }

  setVideoSubscriptions(userId: string, subscriptions: VideoSubscription[]): void {
    const peer = this.peers.get(userId);
    if (peer) {
      this.videoRouter.setSubscriptions(userId, peer, subscriptions);
    }
  }

  override disconnectPeer(userId: string): void {
    VIDEO_KINDS.forEach(kind => this.disconnectVideoUplink(userId, kind));
    super.disconnectPeer(userId);
  }

  override async close(): Promise<void> {
    clearInterval(this.#timer);
    this.videoRouter.close();
    this.#videoUplinks.close();
    await super.close();
  }

  protected validateOffer({ audio, video }: Offer): void {
    const [microphone, ...otherAudio] = audio;
    if (!microphone || audio.length > MAX_SPEAKER_COUNT || video.length > MAX_VIDEO_SLOT_COUNT) {
      throw createOfferError(
        `expected 1 to ${MAX_SPEAKER_COUNT} audio and at most ${MAX_VIDEO_SLOT_COUNT} video m-lines`,
      );
    }
    if (
      !microphone.receives ||
      [...otherAudio, ...video].some(media => media.sends || !media.receives)
    ) {
      throw createOfferError('the first audio m-line may be sendrecv; the rest must be recvonly');
    }
    if (microphone.sends && !microphone.extensionIdsByUri.has(EXTENSION_URIS.audioLevel)) {
      throw createOfferError(
        `the sendrecv m-line needs the ${EXTENSION_URIS.audioLevel} extension`,
      );
    }
  }

  protected attachPeer(userId: string, peer: Peer): void {
    this.#listeners.set(userId, { peer, tracks: new SpeakerTracks(peer.audioTracks.length) });
  }

  protected detachPeer(userId: string): void {
    this.#listeners.delete(userId);
    this.#selector.remove(userId);
    this.videoRouter.removeReceiver(userId);
  }

  protected handleAudio(speakerId: string, packet: UplinkPacket): void {
    if (
      this.#permissions.get(speakerId)?.audio &&
      this.#selector.addLevel(speakerId, packet.levelDbov, performance.now())
    ) {
      this.recorder?.write(speakerId, packet);
      this.forwardAudio({ speakerId, selectedIds: this.#selector.selectedIds, packet });
    }
  }

  protected forwardAudio(speakerPacket: SpeakerPacket): void {
    for (const [userId, { peer, tracks }] of this.#listeners) {
      const output = userId !== speakerPacket.speakerId && tracks.rewrite(speakerPacket);
      if (output) {
        peer.audioTracks[output.trackIndex]?.sendRtp(output.data);
      }
    }
  }

  #reportSpeakers(): void {
    const userIds = this.#selector.listSpeakingIds(performance.now());
    if (!isDeepStrictEqual(userIds, this.#speakingIds)) {
      this.#speakingIds = userIds;
      this.context.emit('activeSpeakersChanged', { roomId: this.roomId, userIds });
    }
  }
}
