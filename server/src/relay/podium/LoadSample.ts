/** Two audio packets, so that every sample covers the same amount of audio. */
export const SAMPLE_INTERVAL_MS = 120;

/** An edge worker's load since the previous sample. */
export interface LoadSample {
  timeMs: number;
  /** The event loop's busy share, from 0 to 1. Time in which it was preempted counts as busy. */
  utilization: number;
  /** `utilization` over about the last second. */
  averageUtilization: number;
  /** The longest time between the origin and a send. */
  audioDelayMs: number;
  /** The same for video, or the lateness of the sample's timer if that is longer. */
  videoDelayMs: number;
  viewerCount: number;
  /** A speaker was left out because of the speaker limit. */
  hasShedAudio: boolean;
}
