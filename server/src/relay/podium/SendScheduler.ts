import { getMonotonicTimeMs } from './getMonotonicTimeMs.js';

/** Bounds the video queue. Its viewers have been shed by then, so an overdue task costs little. */
const MAX_VIDEO_DELAY_MS = 2000;

type MediaKind = 'audio' | 'video';

interface SendTask {
  kind: MediaKind;
  /** When the origin sent the packet, from `getMonotonicTimeMs`. */
  sentAtMs: number;
  run: () => void;
}

/**
 * Runs an edge worker's sends, all audio before any video. It runs one task per iteration of the
 * event loop, so that the worker keeps reading new audio and serving joins.
 */
export class SendScheduler {
  readonly #queues: Record<MediaKind, SendTask[]> = { audio: [], video: [] };
  #maxDelaysMs = { audio: 0, video: 0 };
  #isScheduled = false;

  addTask(task: SendTask): void {
    this.#queues[task.kind].push(task);
    this.#scheduleNextTask();
  }

  /** Returns the longest delays since the previous call. */
  takeMaxDelaysMs(): Record<MediaKind, number> {
    const [waitingVideo] = this.#queues.video;
    if (waitingVideo) {
      this.#recordDelay(waitingVideo);
    }
    const delaysMs = this.#maxDelaysMs;
    this.#maxDelaysMs = { audio: 0, video: 0 };
    return delaysMs;
  }

  #scheduleNextTask(): void {
    if (!this.#isScheduled) {
      this.#isScheduled = true;
      setImmediate(() => this.#runNextTask());
    }
  }

  #runNextTask(): void {
    this.#isScheduled = false;
    const { audio, video } = this.#queues;
    const isVideoOverdue =
      video[0] !== undefined && getMonotonicTimeMs() - video[0].sentAtMs > MAX_VIDEO_DELAY_MS;
    const task = (audio.length === 0 || isVideoOverdue ? video : audio).shift();
    if (task) {
      this.#recordDelay(task);
      task.run();
      this.#scheduleNextTask();
    }
  }

  #recordDelay({ kind, sentAtMs }: SendTask): void {
    this.#maxDelaysMs[kind] = Math.max(this.#maxDelaysMs[kind], getMonotonicTimeMs() - sentAtMs);
  }
}
