import { OPUS_SILENCE_FRAME } from '../rtp/opus.js';
import { parseRtcpFeedback } from '../rtp/rtcpFeedback.js';
import { AcknowledgementTimeout } from './AcknowledgementTimeout.js';
import { AudioPacketizer } from './AudioPacketizer.js';
import type { DownlinkTrack } from './DownlinkTrack.js';
import { type LinkQuality, MIN_OUTAGE_PACKET_COUNT } from './LinkQuality.js';
import { RedundancyControl } from './RedundancyControl.js';
import { type SentPacket, type SettledPacket, UnsettledPackets } from './UnsettledPackets.js';

/** A probe that overtook a frame would make the phone report that frame as missing. */
const MAX_REORDERING_MS = 125;
/** Probes slow down as an outage lasts, so that those of a whole turn fit in `UnsettledPackets`. */
const MIN_PROBE_INTERVAL_MS = 25;
const MAX_PROBE_INTERVAL_MS = 250;
const PROBE_BACKOFF_RATIO = 0.05;
/** A phone sends at most one NACK per packet, and 20 acknowledgements a second. */
const MAX_FEEDBACK_COUNT_PER_SECOND = 100;

/**
 * One walkie listener's audio track. It numbers the frames, protects them against the link's
 * loss, and reports the outcome of each once, in order.
 */
export class AudioDownlink {
  /** The earliest time for `sendProbe`. */
  nextProbeAtMs = 0;

  readonly #packetizer: AudioPacketizer;
  readonly #unsettledPackets = new UnsettledPackets();
  readonly #redundancy = new RedundancyControl();
  readonly #timeout = new AcknowledgementTimeout();
  #lastFrameAtMs = 0;
  #feedbackWindow = { endsAtMs: 0, count: 0 };

  constructor(
    private readonly track: DownlinkTrack,
    private readonly quality: LinkQuality,
  ) {
    this.#packetizer = new AudioPacketizer(track.ssrc, track.media);
  }

  /**
   * Makes the next frame's timestamp follow the clock. A jitter buffer then sees silence; with a
   * contiguous timestamp it would see delay, and grow.
   */
  endSpurt(): void {
    this.#packetizer.endSpurt();
  }

  send(payload: Buffer, onSettled: SentPacket['onSettled']): void {
    this.#lastFrameAtMs = performance.now();
    this.nextProbeAtMs = this.#lastFrameAtMs + MAX_REORDERING_MS;
    this.#sendPacket(payload, { isProbe: false, onSettled });
  }

  /** Sends a silent frame, whose acknowledgement reports the frames before it. */
  sendProbe(): void {
    const nowMs = performance.now();
    const backoffMs = PROBE_BACKOFF_RATIO * (nowMs - this.#lastFrameAtMs);
    this.nextProbeAtMs =
      nowMs + Math.min(Math.max(backoffMs, MIN_PROBE_INTERVAL_MS), MAX_PROBE_INTERVAL_MS);
    this.#packetizer.endSpurt();
    this.#packetizer.clearRedundancy();
    this.#sendPacket(OPUS_SILENCE_FRAME, { isProbe: true });
  }

  /** Whether the client offered the header extension that asks for acknowledgements. */
  get requestsAcknowledgements(): boolean {
    return this.#packetizer.requestsAcknowledgements;
  }

  /** Considers the packets that were sent from `sinceMs` on. */
  isAcknowledgementOverdue(sinceMs: number): boolean {
    const packet = this.#unsettledPackets.findFirstSince(sinceMs);
    if (!packet || !this.requestsAcknowledgements) {
      return false;
    }
    const timeoutMs = this.#timeout.getTimeoutMs(this.quality.getLossRatio('downlink'));
    return performance.now() - packet.sentAtMs > timeoutMs;
  }

  /** Settles every frame without waiting for feedback. */
  assumeDelivery(): void {
    this.#reportOutcomes(this.#unsettledPackets.settleAll());
  }

  /** Settles the frames of a closed connection by what the listener reports on the next one. */
  applyPacketSpan(packetSpan: number): void {
    this.#reportOutcomes(this.#unsettledPackets.applyPacketSpan(packetSpan));
  }

  handleFeedback(data: Buffer): void {
    const nowMs = performance.now();
    if (nowMs >= this.#feedbackWindow.endsAtMs) {
      this.#feedbackWindow = { endsAtMs: nowMs + 1000, count: 0 };
    }
    if (++this.#feedbackWindow.count > MAX_FEEDBACK_COUNT_PER_SECOND) {
      return;
    }
    const { nackedSequenceNumbers, acknowledgement } = parseRtcpFeedback(data);
    if (nackedSequenceNumbers.length > 0) {
      this.#unsettledPackets.markMissing(nackedSequenceNumbers);
      this.#retransmitLostPackets(this.#unsettledPackets.listLost());
    }
    if (acknowledgement) {
      const packets = this.#unsettledPackets.applyAcknowledgement(acknowledgement);
      this.#measureDelay(packets);
      this.#measureLoss(packets);
      this.#detectOutage(packets);
      this.#retransmitLostPackets(packets.filter(packet => packet.outcome === 'lost'));
      this.#reportOutcomes(packets);
    }
  }

  #sendPacket(payload: Buffer, options: Pick<SentPacket, 'isProbe' | 'onSettled'>): void {
    const lossRatio = this.quality.getLossRatio('downlink');
    const redundantFrameCount = this.#redundancy.getRedundantFrameCount(lossRatio);
    const packet = this.#packetizer.createPacket(payload, redundantFrameCount);
    const sentAtMs = performance.now();
    this.track.send(packet.data);
    this.#reportOutcomes(
      this.#unsettledPackets.add({ ...packet, ...options, sentAtMs, status: 'unreported' }),
    );
  }

  /** Sends the same bytes once more, which the jitter buffer orders or discards. */
  #retransmitLostPackets(packets: SettledPacket[]): void {
    for (const packet of this.#redundancy.hasQueue ? [] : packets) {
      if (packet.status === 'missing' && !packet.isProbe && !packet.isRetransmitted) {
        packet.isRetransmitted = true;
        this.track.send(packet.data);
      }
    }
  }

  #measureDelay(packets: SettledPacket[]): void {
    const agesMs = packets
      .filter(packet => packet.status === 'received' && !packet.isRetransmitted)
      .map(packet => performance.now() - packet.sentAtMs);
    if (agesMs.length > 0) {
      this.#redundancy.addArrivals(agesMs.length);
      this.#redundancy.addRoundTrip(Math.min(...agesMs));
      this.#timeout.addDelay(Math.max(...agesMs));
    }
  }

  #measureLoss(packets: SettledPacket[]): void {
    let missingCount = 0;
    for (const { status, isProbe } of packets) {
      if (status === 'missing') {
        missingCount += 1;
        continue;
      }
      // Few packets precede a probe, so an outage before one could pass for random loss.
      if (missingCount >= MIN_OUTAGE_PACKET_COUNT || !isProbe) {
        this.quality.addArrival('downlink', missingCount);
      }
      missingCount = 0;
    }
  }

  /** An outage that took only acknowledgements counts too. */
  #detectOutage(packets: SettledPacket[]): void {
    if (packets.filter(packet => packet.status !== 'received').length >= MIN_OUTAGE_PACKET_COUNT) {
      this.#timeout.addOutage();
    }
  }

  #reportOutcomes(packets: SettledPacket[]): void {
    packets.forEach(({ onSettled, outcome }) => onSettled?.(outcome));
  }
}
