import { performance } from 'node:perf_hooks';

import { onTestFinished, vi } from 'vitest';

import { Audience } from '../src/relay/podium/Audience.js';
import { LoadControl } from '../src/relay/podium/LoadControl.js';
import type { Peer } from '../src/relay/transport/Peer.js';
import type { WorkerContext } from '../src/relay/worker/WorkerContext.js';

const AUDIO_INTERVAL_MS = 60;
const VIDEO_INTERVAL_MS = 20;
/** One mono, wide-band SILK frame of 60 ms. */
const TOC_60_MS = 0x58;
const LISTENER_COUNT = 1000;

interface EdgeCosts {
  /** The share of the event loop that one speaker's fan-out takes. */
  speakerUtilization: number;
  viewerUtilization?: number;
}

/** An edge worker's real load control and audience, on an event loop in virtual time. */
export class SimulatedEdge {
  /** One entry for each active speaker. */
  speakerLevelsDbov = [-20];
  /** Multiplies the duration of all work, as other processes on the same core do. */
  slowdown = 1;
  /** How long the idle process waits for a core after it is woken. */
  wakeLatencyMs = 0;
  maxAudioDelayMs = 0;
  /** The send times of the packets that the first and the last listener got, by speaker index. */
  readonly firstListenerPackets: number[][] = [[], [], []];
  readonly lastListenerPackets: number[][] = [[], [], []];

  readonly #control: LoadControl;
  readonly #audience: Audience;
  readonly #immediates: (() => void)[] = [];
  #timer = { callback: () => {}, intervalMs: 0, dueAtMs: 0 };
  #nowMs = 0;
  #activeMs = 0;
  #nextPacketAtMs = 0;

  constructor(private readonly costs: EdgeCosts) {
    this.#stubEventLoop();
    const counters = { sentPacketCount: 0, failedPacketCount: 0, shedPacketCount: 0 };
    this.#control = new LoadControl({
      counters,
      settings: { maxViewerCount: 250 },
    } as WorkerContext);
    this.#audience = new Audience(3, this.#control, counters);
    const packetsByListener = new Map([
      [0, this.firstListenerPackets],
      [LISTENER_COUNT - 1, this.lastListenerPackets],
    ]);
    for (let index = 0; index < LISTENER_COUNT; index++) {
      const packets = packetsByListener.get(index);
      const track = { sendRtp: (data: Buffer) => this.#sendAudio(data, packets) };
      this.#audience.peers.set(String(index), { audioTracks: [track, track, track] } as Peer);
    }
  }

  get viewerCount(): number {
    return this.#control.viewerQueue.admittedCount;
  }

  addViewers(count: number): void {
    for (let index = 0; index < count; index++) {
      this.#control.viewerQueue.add({ setAdmitted() {} });
    }
  }

  /** Occupies the event loop, as a send or a garbage collection does. */
  blockEventLoop(durationMs: number): void {
    this.#nowMs += durationMs * this.slowdown;
    this.#activeMs += durationMs * this.slowdown;
  }

  advanceTime(durationMs: number): void {
    const endMs = this.#nowMs + durationMs;
    while (this.#nowMs < endMs) {
      if (this.#nowMs >= this.#timer.dueAtMs) {
        this.#timer.dueAtMs = this.#nowMs + this.#timer.intervalMs;
        this.#timer.callback();
      }
      const wakeAtMs = Math.min(this.#nextPacketAtMs, this.#timer.dueAtMs);
      if (this.#immediates.length === 0 && wakeAtMs > this.#nowMs) {
        this.#nowMs = wakeAtMs + this.wakeLatencyMs;
      }
      for (; this.#nextPacketAtMs <= this.#nowMs; this.#nextPacketAtMs += VIDEO_INTERVAL_MS) {
        this.#receivePackets(this.#nextPacketAtMs);
      }
      this.#immediates.splice(0).forEach(callback => callback());
    }
  }

  #stubEventLoop(): void {
    vi.stubGlobal('setImmediate', (callback: () => void) => this.#immediates.push(callback));
    vi.stubGlobal('setInterval', (callback: () => void, intervalMs: number) => {
      this.#timer = { callback, intervalMs, dueAtMs: intervalMs };
      return { unref() {} };
    });
    vi.spyOn(process.hrtime, 'bigint').mockImplementation(() =>
      BigInt(Math.round(this.#nowMs * 1e6)),
    );
    vi.spyOn(performance, 'now').mockImplementation(() => this.#nowMs);
    vi.spyOn(performance, 'eventLoopUtilization').mockImplementation(earlier => {
      const active = this.#activeMs - (earlier?.active ?? 0);
      const idle = this.#nowMs - this.#activeMs - (earlier?.idle ?? 0);
      return { active, idle, utilization: active / (active + idle) };
    });
    onTestFinished(() => {
      vi.restoreAllMocks();
      vi.unstubAllGlobals();
    });
  }

  #receivePackets(sentAtMs: number): void {
    const viewerCostMs = (this.costs.viewerUtilization ?? 0) * VIDEO_INTERVAL_MS;
    const run = () => this.blockEventLoop(this.viewerCount * viewerCostMs);
    this.#control.scheduler.addTask({ kind: 'video', sentAtMs, run });
    if (sentAtMs % AUDIO_INTERVAL_MS !== 0) {
      return;
    }
    const selectedIds = this.speakerLevelsDbov.map((_level, index) => String(index));
    this.speakerLevelsDbov.forEach((levelDbov, index) => {
      const payload = Buffer.from([TOC_60_MS, index, 0, 0, 0, 0]);
      payload.writeUInt32BE(sentAtMs, 2);
      const sequenceNumber = sentAtMs / AUDIO_INTERVAL_MS;
      const header = { ssrc: index, sequenceNumber, timestamp: sentAtMs * 48, marker: false };
      const packet = { ...header, payload, levelDbov, isSilent: false };
      this.#audience.send({ speakerId: String(index), selectedIds, packet }, sentAtMs);
    });
  }

  #sendAudio(data: Buffer, packetsBySpeaker: number[][] | undefined): void {
    this.blockEventLoop((this.costs.speakerUtilization * AUDIO_INTERVAL_MS) / LISTENER_COUNT);
    if (packetsBySpeaker) {
      const sentAtMs = data.readUInt32BE(data.length - 4);
      packetsBySpeaker[data.readUInt8(data.length - 5)]?.push(sentAtMs);
      this.maxAudioDelayMs = Math.max(this.maxAudioDelayMs, this.#nowMs - sentAtMs);
    }
  }
}

/** Counts the interruptions between the send times of one speaker's packets. */
export function countGaps(sendTimesMs: number[]): number {
  return sendTimesMs.filter(
    (timeMs, index) => timeMs - (sendTimesMs[index - 1] ?? timeMs) > AUDIO_INTERVAL_MS,
  ).length;
}
