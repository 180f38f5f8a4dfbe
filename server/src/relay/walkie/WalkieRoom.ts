import type {
  PeerOffer,
  PlaybackGate,
  ReplaySource,
  TurnEnd,
  TurnGrant,
  TurnPcm,
} from '../MediaRelay.js';
import { OPUS_SAMPLES_PER_MS } from '../rtp/opus.js';
import { createSsrc } from '../rtp/rtpPacket.js';
import { AudioDownlink } from '../transport/AudioDownlink.js';
import type { UplinkPacket } from '../transport/AudioUplink.js';
import { LinkQuality } from '../transport/LinkQuality.js';
import type { Peer } from '../transport/Peer.js';
import { createOfferError, type Offer } from '../transport/sdp.js';
import { Room } from '../worker/Room.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import { ActiveTurn } from './ActiveTurn.js';
import { FileTurnAudio } from './FileTurnAudio.js';
import { PlaybackQueue } from './PlaybackQueue.js';
import type { ReplayStore } from './ReplayStore.js';
import { SpeakerUplink } from './SpeakerUplink.js';
import { FRAME_DURATION_MS } from './TurnAudio.js';
import { serializeTurn } from './turnFormat.js';

/** Collects the floor holder's audio, and nobody else's, and queues it for every other user. */
export class WalkieRoom extends Room {
  protected override readonly allowsDataChannel = true;
  readonly #queues = new Map<string, PlaybackQueue>();
  readonly #links = new Map<string, { uplink: SpeakerUplink; quality: LinkQuality }>();
  #turn: ActiveTurn | undefined;
  #replayEnabled = false;

  constructor(
    context: WorkerContext,
    roomId: string,
    private readonly replayStore: ReplayStore,
  ) {
    super(context, roomId, { packetDurationMs: FRAME_DURATION_MS, retransmits: true });
  }

  override connectPeer(offer: PeerOffer): string {
    const answerSdp = super.connectPeer(offer);
    this.#queues.get(offer.userId)?.applyPacketSpan(offer.previousPacketSpan ?? 0);
    return answerSdp;
  }

  setReplayEnabled(replayEnabled: boolean): void {
    this.#replayEnabled = replayEnabled;
    if (!replayEnabled) {
      this.replayStore.clear(this.roomId);
      this.#queues.forEach(queue => queue.stopReplay());
    }
  }

  startTurn(grant: TurnGrant): void {
    const { turnId, speakerId, wakingListenerIds, isEmergency } = grant;
    this.#turn?.end();
    const turn = new ActiveTurn(grant);
    this.#turn = turn;
    turn.once('mediaTimedOut', () => {
      this.context.emit('turnMediaTimedOut', { roomId: this.roomId, turnId });
    });
    turn.once('ended', () => (this.#turn = undefined));
    turn.audio.once('completed', () => this.#handleCompletion(turn));
    this.#recordTurn(turn);
    const uplink = this.#links.get(speakerId)?.uplink;
    if (uplink) {
      turn.setUplink(uplink);
    }

    for (const [userId, queue] of this.#queues) {
      if (queue.isUnused()) {
        this.#queues.delete(userId);
      }
    }
    const userIds = new Set([...this.#queues.keys(), ...wakingListenerIds]);
    for (const userId of [...userIds].filter(id => turn.isAudibleTo(id))) {
      const isWakeable = wakingListenerIds.includes(userId);
      this.#getQueue(userId).addTurn(turn.audio, { isEmergency, isWakeable });
    }
    this.stopReplay(speakerId);
  }

  appendTurnPcm({ turnId, pcm }: TurnPcm): void {
    if (this.#turn?.grant.turnId === turnId) {
      this.#turn.appendPcm(pcm);
    }
  }

  async endTurn({ turnId, drain, sentPacketCount }: TurnEnd): Promise<void> {
    if (this.#turn?.grant.turnId !== turnId) {
      return;
    }
    if (drain) {
      await this.#turn.drain(sentPacketCount);
    } else {
      this.#turn.end();
    }
  }

  clearPlaybackQueue(userId: string): void {
    this.#queues.get(userId)?.clear();
  }

  setPlaybackGate(userId: string, gate: PlaybackGate): void {
    if (this.peers.has(userId)) {
      this.#getQueue(userId).setGate(gate);
    }
  }

  listQueuedTurnIds(userId: string): string[] {
    return this.#links.has(userId) ? this.#getQueue(userId).listTurnIds() : [];
  }

  listReplayableTurnIds(): string[] {
    return this.replayStore.list(this.roomId).map(turn => turn.turnId);
  }

  readTurnAudio(turnId: string): Buffer | undefined {
    const audio = this.replayStore.list(this.roomId).find(turn => turn.turnId === turnId);
    return audio && serializeTurn(audio);
  }

  replayTurns(userId: string, sources: ReplaySource[]): void {
    if (this.#turn?.grant.speakerId === userId || !this.#links.has(userId)) {
      return;
    }
    const { roomId, context } = this;
    const memoryTurns = new Map(this.replayStore.list(roomId).map(turn => [turn.turnId, turn]));
    const turns = sources.flatMap(
      ({ turnId, file }) =>
        memoryTurns.get(turnId) ??
        (file ? new FileTurnAudio({ roomId, turnId, ...file }, context.logError) : []),
    );
    this.#getQueue(userId).startReplay(turns);
  }

  discardReplayTurns(turnIds: ReadonlySet<string>): void {
    this.replayStore.remove(this.roomId, turnIds);
    this.#queues.forEach(queue => queue.removeReplayTurns(turnIds));
  }

  stopReplay(userId: string): void {
    this.#queues.get(userId)?.stopReplay();
  }

  override async close(): Promise<void> {
    this.#turn?.end();
    await super.close();
    // Last, so that a turn which the closing has completed is still reported.
    this.setReplayEnabled(false);
  }

  protected validateOffer({ audio, video }: Offer): void {
    if (audio.length !== 1 || video.length > 0 || !audio[0]?.receives) {
      throw createOfferError(
        'a walkie offer needs exactly one sendrecv audio m-line, and no video',
      );
    }
  }

  protected attachPeer(userId: string, peer: Peer): void {
    const quality = new LinkQuality(isWeak => {
      this.context.emit('linkQualityChanged', { roomId: this.roomId, userId, isWeak });
    });
    const uplink = new SpeakerUplink(quality, numbers => peer.requestRetransmission(numbers));
    this.#links.set(userId, { uplink, quality });

    const queue = this.#getQueue(userId);
    for (const track of peer.audioTracks) {
      const downlink = new AudioDownlink(track, quality);
      peer.on('audioFeedback', data => downlink.handleFeedback(data));
      queue.attach(downlink);
    }
    if (this.#turn?.grant.speakerId === userId) {
      this.#turn.setUplink(uplink);
    } else if (this.#turn?.isAudibleTo(userId) && !queue.includes(this.#turn.audio)) {
      const { audio, grant } = this.#turn;
      queue.addTurn(audio, { startIndex: audio.frameCount, isEmergency: grant.isEmergency });
    }
  }

  protected detachPeer(userId: string): void {
    const link = this.#links.get(userId);
    this.#links.delete(userId);
    this.#queues.get(userId)?.detach();
    link?.uplink.close();
    link?.quality.close();
  }

  protected handleAudio(userId: string, packet: UplinkPacket): void {
    if (this.#turn?.grant.speakerId === userId) {
      this.#turn.addArrival();
    }
    this.#links.get(userId)?.uplink.receive(packet);
  }

  #recordTurn({ audio, grant }: ActiveTurn): void {
    const ssrc = createSsrc();
    audio.on('appended', ({ payload, spokenAtMs }) => {
      if (this.recorder && payload.length > 0) {
        const timestamp = Math.round(spokenAtMs * OPUS_SAMPLES_PER_MS);
        const header = { ssrc, sequenceNumber: audio.frameCount, timestamp, marker: false };
        this.recorder.write(grant.speakerId, { ...header, payload }, spokenAtMs);
      }
    });
  }

  #handleCompletion({ audio, grant }: ActiveTurn): void {
    const { roomId, turnId, speakerId } = grant;
    const { durationMs, missingMs } = audio;
    if (this.#replayEnabled && durationMs > 0) {
      this.replayStore.add(roomId, audio);
      this.context.emit('replayTurnAdded', {
        roomId,
        turnId,
        durationMs,
        audio: serializeTurn(audio),
      });
    }
    this.context.emit('turnAudioCompleted', {
      roomId,
      turnId,
      speakerId,
      durationMs,
      missingMs,
      longestGapMs: audio.gaps.longestMs,
    });
  }

  #getQueue(userId: string): PlaybackQueue {
    const queue =
      this.#queues.get(userId) ?? new PlaybackQueue(this.context, { roomId: this.roomId, userId });
    this.#queues.set(userId, queue);
    return queue;
  }
}
