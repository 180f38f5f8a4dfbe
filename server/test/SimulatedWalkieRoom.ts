import { EventEmitter } from 'node:events';

import { vi } from 'vitest';

import { createNumberedFrames } from '../dev/opusFrames.js';
import type { RelayEvents } from '../src/relay/MediaRelay.js';
import { isRtcp } from '../src/relay/rtp/rtpPacket.js';
import { AudioUplink } from '../src/relay/transport/AudioUplink.js';
import type { DownlinkTrack } from '../src/relay/transport/DownlinkTrack.js';
import { FIRST_AUDIO_SSRC, type Peer } from '../src/relay/transport/Peer.js';
import { ReplayStore } from '../src/relay/walkie/ReplayStore.js';
import { WalkieRoom } from '../src/relay/walkie/WalkieRoom.js';
import type { WorkerContext } from '../src/relay/worker/WorkerContext.js';
import { OFFERED_MEDIA, SimulatedPhone } from './SimulatedPhone.js';

/** The frames of the turn with index `n` are numbered from `n * FRAME_NUMBERS_PER_TURN`. */
export const FRAME_NUMBERS_PER_TURN = 1000;

/** In both directions, except `uplinkOutages`. An outage is `[startMs, endMs]` since the room was created. */
interface NetworkConditions {
  delayMs?: number;
  /** A random extra delay up to this, which reorders packets. */
  jitterMs?: number;
  lossRatio?: number;
  duplicationRatio?: number;
  outages?: [number, number][];
  uplinkOutages?: [number, number][];
  /** How much longer than `jitterMs` the phone's jitter buffer is. */
  bufferMarginMs?: number;
}

interface TurnOptions {
  isSilent?: (frameIndex: number) => boolean;
  drain?: boolean;
  wakingListenerIds?: string[];
  isEmergency?: boolean;
}

/** The real walkie room with simulated phones and networks. Requires `vi.useFakeTimers()`. */
export class SimulatedWalkieRoom extends WalkieRoom {
  readonly #createdAtMs = performance.now();
  readonly #phones = new Map<string, SimulatedPhone>();
  #nextPeer!: Peer;
  #turnCount = 0;

  constructor(private randomState = 1) {
    super({ emit: vi.fn() } as unknown as WorkerContext, 'room', new ReplayStore());
    this.setReplayEnabled(true);
  }

  listEvents<Name extends keyof RelayEvents>(name: Name): RelayEvents[Name][0][] {
    const { calls } = vi.mocked(this.context).emit.mock;
    return calls.filter(call => call[0] === name).map(call => call[1]);
  }

  /** `relayPackets` collects the RTP packets that the relay sends to the phone. */
  connect(userId: string, conditions: NetworkConditions = {}) {
    const relayPackets: { data: Buffer; sentAtMs: number }[] = [];
    const send = (data: Buffer): void => {
      if (!isRtcp(data)) {
        relayPackets.push({ data, sentAtMs: this.getElapsedMs() });
      }
      this.#transmit(conditions, () => {
        if (this.#phones.get(userId) === phone) {
          phone.receivePacket(data);
        }
      });
    };
    const track = { ssrc: FIRST_AUDIO_SSRC, media: OFFERED_MEDIA, send } as DownlinkTrack;
    const microphone = new AudioUplink(OFFERED_MEDIA, track, { retransmits: true });
    const peer = Object.assign(new EventEmitter(), {
      audioTracks: [track],
      requestRetransmission: (numbers: number[]) => microphone.requestRetransmission(numbers),
      close: (): void => void peer.removeAllListeners(),
    }) as unknown as Peer;
    const { jitterMs = 0, bufferMarginMs = 40 } = conditions;
    const getUplinkConditions = () => ({
      ...conditions,
      outages: [...(conditions.outages ?? []), ...(conditions.uplinkOutages ?? [])],
    });
    const phone = new SimulatedPhone(
      data =>
        this.#transmit(getUplinkConditions(), () => {
          const packet = microphone.receive(data);
          if (packet) {
            peer.emit('audio', packet);
          } else {
            peer.emit('audioFeedback', data);
          }
        }),
      jitterMs + bufferMarginMs,
    );
    const previousPacketSpan = this.#phones.get(userId)?.packetSpan;
    this.#phones.set(userId, phone);
    this.#nextPeer = peer;
    this.connectPeer({ roomId: this.roomId, userId, offerSdp: '', previousPacketSpan });
    peer.emit('connected');
    return Object.assign(phone, { userId, conditions, relayPackets });
  }

  /** Sends a turn in real time and releases the floor. Returns its frames' numbers. */
  sendTurn(
    speaker: ReturnType<SimulatedWalkieRoom['connect']>,
    frameCount: number,
    { isSilent, drain = true, ...grant }: TurnOptions = {},
  ) {
    const turnIndex = this.#turnCount++;
    const firstNumber = turnIndex * FRAME_NUMBERS_PER_TURN;
    const turn = { roomId: this.roomId, turnId: `turn-${turnIndex}`, speakerId: speaker.userId };
    this.startTurn({ ...turn, maxDurationMs: 120_000, wakingListenerIds: [], ...grant });
    this.#waitForSocket(speaker.conditions);
    createNumberedFrames(frameCount, firstNumber).forEach((frame, index) => {
      speaker.sendFrame(frame, isSilent?.(index) ? -127 : undefined);
      vi.advanceTimersByTime(20);
    });
    this.#waitForSocket(speaker.conditions);
    void this.endTurn({ ...turn, drain, sentPacketCount: speaker.sentPacketCount });
    vi.advanceTimersByTime(120);
    return Array.from({ length: frameCount }, (_, index) => firstNumber + index);
  }

  getElapsedMs(): number {
    return performance.now() - this.#createdAtMs;
  }

  protected override createPeer(): Peer {
    return this.#nextPeer;
  }

  #getRemainingOutageMs({ outages = [] }: NetworkConditions): number {
    const nowMs = this.getElapsedMs();
    return Math.max(0, ...outages.map(([startMs, endMs]) => (nowMs < startMs ? 0 : endMs - nowMs)));
  }

  /** A grant or a release takes the link's delay, and waits for the end of an outage. */
  #waitForSocket(conditions: NetworkConditions): void {
    vi.advanceTimersByTime(this.#getRemainingOutageMs(conditions) + (conditions.delayMs ?? 0));
  }

  /** The Park-Miller generator. */
  #getRandomRatio(): number {
    this.randomState = (this.randomState * 48_271) % 0x7fffffff;
    return this.randomState / 0x7fffffff;
  }

  #transmit(conditions: NetworkConditions, deliver: () => void): void {
    const { delayMs = 0, jitterMs = 0, lossRatio = 0, duplicationRatio = 0 } = conditions;
    if (this.#getRemainingOutageMs(conditions) > 0 || this.#getRandomRatio() < lossRatio) {
      return;
    }
    do {
      setTimeout(deliver, delayMs + jitterMs * this.#getRandomRatio());
    } while (this.#getRandomRatio() < duplicationRatio);
  }
}
