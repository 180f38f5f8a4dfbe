import type { BackgroundTalkEvent } from '../../backgroundPushToTalk';
import type { WakeLock } from '../../wakeLock';
import type { BufferedEmitter } from '../BufferedEmitter';

const LOCK_NAME = 'talkAudio';
const ACTIVE_TIMEOUT_MS = 10 * 60_000;
/** Long enough for the app to take a lock of its own. */
export const DEACTIVATION_TIMEOUT_MS = 5000;

/** The audio session that PushToTalk activates, and the capture that runs in it. */
export class SystemAudio {
  isActive = false;
  private isCapturing = false;
  private canPlay = true;

  constructor(
    private readonly wakeLock: WakeLock,
    private readonly events: BufferedEmitter<BackgroundTalkEvent>,
  ) {}

  setActive(isActive: boolean): void {
    // The lock is held from activation, because iOS can suspend the app before JavaScript has
    // received the deactivation.
    this.wakeLock.acquireLock(LOCK_NAME, isActive ? ACTIVE_TIMEOUT_MS : DEACTIVATION_TIMEOUT_MS);
    this.isActive = isActive;
  }

  /** Emits only a change. Without a channel, WebRTC activates the audio session itself. */
  reportPlayability(isJoined: boolean): void {
    const canPlay = !isJoined || (this.isActive && !this.isCapturing);
    if (canPlay !== this.canPlay) {
      this.canPlay = canPlay;
      this.events.emit({ type: 'systemAudioChanged', isActive: canPlay });
    }
  }

  /** Returns the present time during a capture. */
  getCaptureTimeMs(): number | undefined {
    return this.isCapturing ? Date.now() : undefined;
  }

  setCapturing(isCapturing: boolean): void {
    this.isCapturing = isCapturing;
    if (!isCapturing) {
      this.events.emit({ type: 'captureEnded' });
    }
  }

  /** Drops a chunk that the audio thread delivers after the end of its capture. */
  handleChunk(pcmBase64: string): void {
    if (this.isCapturing) {
      this.events.emit({ type: 'chunkCaptured', pcmBase64 });
    }
  }
}
