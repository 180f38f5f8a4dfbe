import type { TalkAudioEvent } from '../../backgroundPushToTalk';
import type { WakeLock } from '../../wakeLock';
import { BufferedEmitter } from '../BufferedEmitter';

const LOCK_NAME = 'talkAudio';
const ACTIVE_TIMEOUT_MS = 10 * 60_000;
/** Long enough for the app to tell the server that it is being suspended. */
export const DEACTIVATION_TIMEOUT_MS = 5000;

/** The audio session that PushToTalk activates, and the capture that runs in it. */
export class SystemAudio {
  readonly events = new BufferedEmitter<TalkAudioEvent>();
  isActive = false;
  private isCapturing = false;

  constructor(private readonly wakeLock: WakeLock) {}

  setActive(isActive: boolean): void {
    // The lock is held from activation, because iOS can suspend the app before JavaScript has
    // received the deactivation.
    this.wakeLock.acquireLock(LOCK_NAME, isActive ? ACTIVE_TIMEOUT_MS : DEACTIVATION_TIMEOUT_MS);
    this.isActive = isActive;
    this.events.emit({ type: isActive ? 'activated' : 'deactivated' });
  }

  setCapturing(isCapturing: boolean): void {
    this.isCapturing = isCapturing;
    this.events.emit({ type: isCapturing ? 'captureStarted' : 'captureEnded' });
  }

  /** Drops a chunk that the audio thread delivers after the end of its capture. */
  handleChunk(pcmBase64: string): void {
    if (this.isCapturing) {
      this.events.emit({ type: 'chunkCaptured', pcmBase64 });
    }
  }
}
