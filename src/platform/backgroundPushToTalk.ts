export interface TalkChannel {
  roomId: string;
  roomName: string;
  /** `false` makes the system's controls listen-only. */
  canTalk: boolean;
  isConnected: boolean;
  /** Whether play/pause on a headset or in a car starts and ends a turn. */
  hasHeadsetButtons: boolean;
}

export type BackgroundTalkEvent =
  /**
   * The user started a turn from the Lock Screen, the notification or a headset. `capturedAtMs` is
   * the `Date.now()` of a press that iOS captures. WebRTC then neither sends nor plays.
   */
  | { type: 'transmissionStarted'; capturedAtMs?: number }
  /** iOS started a turn from a headset. iOS 16 does so even without `hasHeadsetButtons`. */
  | { type: 'headsetTransmissionStarted'; capturedAtMs?: number }
  /** The user or the system ended the transmission. */
  | { type: 'transmissionEnded' }
  /** The user left the channel in the system's interface. */
  | { type: 'channelLeft' }
  /** iOS refused to join the channel, as it always does in the background. */
  | { type: 'joinFailed' }
  /** iOS launched the app with its channel still joined. */
  | { type: 'channelRestored'; roomId: string }
  /** A push announced a turn, and iOS has activated audio output for it. */
  | { type: 'turnPushReceived'; roomId: string }
  | { type: 'tokenReceived'; token: string }
  /** Whether iOS would play incoming audio now. It is `true` until the first of these events. */
  | { type: 'systemAudioChanged'; isActive: boolean }
  /** About 100 ms of 16 kHz mono PCM, as 16-bit little-endian samples. The length varies. */
  | { type: 'chunkCaptured'; pcmBase64: string }
  /** Precedes `captureEnded`. The transmission continues. */
  | { type: 'captureFailed' }
  /** Follows the last chunk, which can follow `transmissionEnded`. */
  | { type: 'captureEnded' };

/** Talk controls outside the app: PushToTalk on iOS, the foreground service on Android. */
export interface BackgroundPushToTalk {
  /** `true` if the system suspends a background app between turns and wakes it by push. */
  readonly suspendsBetweenTurns: boolean;

  /** Joins or updates the channel. `null` leaves it. Joining requires the foreground. */
  setChannel(channel: TalkChannel | null): Promise<void>;
  /** Shows who is talking, and resolves when that audio can be heard. `null` ends the turn. */
  setSpeakerName(name: string | null): Promise<void>;

  /** Resolves when the microphone may be used, at once if the system started the transmission. */
  beginTransmission(): Promise<void>;
  /**
   * Begins a transmission that is captured, and reported as `transmissionStarted`, like a Lock
   * Screen press. Requires `hasSystemTones`.
   */
  beginCapturedTransmission?(): Promise<void>;
  endTransmission(): Promise<void>;
  /** `true` while the system marks the start and end of a transmission with its own tones. */
  hasSystemTones(): boolean;

  /**
   * While enabled, iOS captures each transmission that the system starts. Disabling also ends a
   * running capture. It is enabled at launch, because a Lock Screen press can precede JavaScript.
   */
  setCaptureEnabled(isEnabled: boolean): void;

  /** Receives only what the app did not request itself, including events from before this call. */
  addListener(listener: (event: BackgroundTalkEvent) => void): void;
}
