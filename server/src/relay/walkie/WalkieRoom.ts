import type { TurnGrant } from '../MediaRelay.js';
import { AudioDownlink } from '../transport/AudioDownlink.js';
import type { UplinkPacket } from '../transport/AudioUplink.js';
import type { Peer } from '../transport/Peer.js';
import { createOfferError, type Offer } from '../transport/sdp.js';
import { Room } from '../worker/Room.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import { LiveTurn } from './LiveTurn.js';
import type { ReplayStore } from './ReplayStore.js';
import { WalkieListener } from './WalkieListener.js';

/** Forwards the floor holder, and nobody else, to every other peer. */
export class WalkieRoom extends Room {
  readonly #listeners = new Map<string, WalkieListener>();
  #turn: LiveTurn | undefined;
  #replayEnabled = false;

  constructor(
    context: WorkerContext,
    roomId: string,
    private readonly replayStore: ReplayStore,
  ) {
    super(context, roomId, { packetDurationMs: 20, retransmits: true });
  }

  setReplayEnabled(replayEnabled: boolean): void {
    this.#replayEnabled = replayEnabled;
    if (!replayEnabled) {
      this.replayStore.clear(this.roomId);
      this.#listeners.forEach(listener => listener.stopReplay());
    }
  }

  startTurn(grant: TurnGrant): void {
    this.#turn?.end();
    const turn = new LiveTurn(grant);
    this.#turn = turn;
    turn.once('mediaTimedOut', () => {
      this.context.emit('turnMediaTimedOut', { roomId: this.roomId, turnId: grant.turnId });
    });
    turn.once('ended', () => {
      this.#turn = undefined;
      if (this.#replayEnabled && turn.audio.sizeBytes > 0) {
        this.replayStore.add(this.roomId, turn.audio);
      }
    });

    const wakingListeners = new Set(grant.wakingListenerIds.map(id => this.#getListener(id)));
    for (const [userId, listener] of this.#listeners) {
      listener.stopReplay();
      if (userId !== grant.speakerId) {
        listener.handleTurnStart(turn.audio, wakingListeners.has(listener));
      }
      if (listener.isUnused) {
        this.#listeners.delete(userId);
      }
    }
  }

  async endTurn(turnId: string, drain: boolean): Promise<void> {
    if (this.#turn?.grant.turnId !== turnId) {
      return;
    }
    if (drain) {
      await this.#turn.drain();
    } else {
      this.#turn.end();
    }
  }

  listReplayableTurnIds(): string[] {
    return this.replayStore.list(this.roomId).map(turn => turn.turnId);
  }

  replayTurns(userId: string, turnIds: string[]): void {
    if (this.#turn) {
      return;
    }
    const storedTurns = new Map(
      this.replayStore.list(this.roomId).map(turn => [turn.turnId, turn]),
    );
    this.#getListener(userId).startReplay(turnIds.flatMap(turnId => storedTurns.get(turnId) ?? []));
  }

  stopReplay(userId: string): void {
    this.#listeners.get(userId)?.stopReplay();
  }

  override async close(): Promise<void> {
    this.#turn?.end();
    this.replayStore.clear(this.roomId);
    await super.close();
  }

  protected validateOffer({ audio, video }: Offer): void {
    if (audio.length !== 1 || video.length > 0 || !audio[0]?.receives) {
      throw createOfferError('a walkie offer needs exactly one m-line, with sendrecv audio');
    }
  }

  protected attachPeer(userId: string, peer: Peer): void {
    peer.audioTracks.forEach(track => this.#getListener(userId).attach(new AudioDownlink(track)));
  }

  protected detachPeer(userId: string): void {
    this.#listeners.get(userId)?.detach();
  }

  protected handleAudio(speakerId: string, uplinkPacket: UplinkPacket): void {
    const packet = this.#turn?.grant.speakerId === speakerId && this.#turn.accept(uplinkPacket);
    if (!packet) {
      return;
    }
    this.recorder?.write(speakerId, packet);
    for (const [userId, listener] of this.#listeners) {
      if (userId !== speakerId) {
        listener.sendLive(packet);
      }
    }
  }

  #getListener(userId: string): WalkieListener {
    const listener =
      this.#listeners.get(userId) ??
      new WalkieListener(this.context, { roomId: this.roomId, userId });
    this.#listeners.set(userId, listener);
    return listener;
  }
}
