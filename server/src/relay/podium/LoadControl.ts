import { performance } from 'node:perf_hooks';

import type { WorkerContext } from '../worker/WorkerContext.js';
import { type LoadSample, SAMPLE_INTERVAL_MS } from './LoadSample.js';
import { SendScheduler } from './SendScheduler.js';
import { SpeakerLimit } from './SpeakerLimit.js';
import { ViewerLimit } from './ViewerLimit.js';
import { ViewerQueue } from './ViewerQueue.js';

const AVERAGING_WEIGHT = SAMPLE_INTERVAL_MS / 1000;

/**
 * Measures a worker's load, which all of its podiums share. Under overload it gives up video
 * first, and then the quietest speakers.
 */
export class LoadControl {
  readonly scheduler = new SendScheduler();
  readonly viewerQueue = new ViewerQueue();
  readonly speakerLimit = new SpeakerLimit();

  readonly #viewerLimit = new ViewerLimit();
  #sampledAtMs = performance.now();
  #eventLoopUsage = performance.eventLoopUtilization();
  #averageUtilization = 0;
  #shedPacketCount = 0;

  constructor(private readonly context: WorkerContext) {
    this.#applyViewerLimit();
    setInterval(() => this.#updateLimits(), SAMPLE_INTERVAL_MS).unref();
  }

  #updateLimits(): void {
    const sample = this.#takeSample();
    this.#viewerLimit.addSample(sample);
    this.speakerLimit.addSample(sample);
    this.#applyViewerLimit();
  }

  #applyViewerLimit(): void {
    const limit = Math.min(this.#viewerLimit.value, this.context.settings.maxViewerCount);
    this.viewerQueue.setLimit(this.speakerLimit.isOverloaded ? 0 : limit);
  }

  #takeSample(): LoadSample {
    const timeMs = performance.now();
    // Utilization misses the time in which a woken process waits for a core.
    const timerLatenessMs = timeMs - this.#sampledAtMs - SAMPLE_INTERVAL_MS;
    const { utilization } = performance.eventLoopUtilization(this.#eventLoopUsage);
    const delaysMs = this.scheduler.takeMaxDelaysMs();
    const { shedPacketCount } = this.context.counters;
    const hasShedAudio = shedPacketCount > this.#shedPacketCount;

    this.#sampledAtMs = timeMs;
    this.#eventLoopUsage = performance.eventLoopUtilization();
    this.#averageUtilization += AVERAGING_WEIGHT * (utilization - this.#averageUtilization);
    this.#shedPacketCount = shedPacketCount;
    return {
      timeMs,
      utilization,
      averageUtilization: this.#averageUtilization,
      audioDelayMs: delaysMs.audio,
      videoDelayMs: Math.max(delaysMs.video, timerLatenessMs),
      viewerCount: this.viewerQueue.admittedCount,
      hasShedAudio,
    };
  }
}
