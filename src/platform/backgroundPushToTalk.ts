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
  /** The user started a turn from the Lock Screen, the notification or a headset. */
  | { type: 'transmissionStarted' }
  /** iOS started a turn from a headset. iOS 16 does so even without `hasHeadsetButtons`. */
  | { type: 'headsetTransmissionStarted' }
  /** The user or the system ended the transmission. */
  | { type: 'transmissionEnded' }
  /** The user left the channel in the system's interface. */
  | { type: 'channelLeft' }
  /** iOS launched the app with its channel still joined. */
  | { type: 'channelRestored'; roomId: string }
  /** A push announced a turn, and iOS has activated audio output for it. */
  | { type: 'turnPushReceived'; roomId: string }
  | { type: 'tokenReceived'; token: string };

export type TalkAudioEvent =
  /** iOS activated or deactivated the channel's audio session. */
  | { type: 'activated' | 'deactivated' }
  /** A transmission began. WebRTC neither sends nor plays until `captureEnded`. */
  | { type: 'captureStarted' }
  /** About 100 ms of 16 kHz mono PCM, as 16-bit little-endian samples. The length varies. */
  | { type: 'chunkCaptured'; pcmBase64: string }
  /** Follows the last chunk. The transmission continues if the capture failed or was disabled. */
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
  endTransmission(): Promise<void>;
  /** `true` while the system marks the start and end of a transmission with its own tones. */
  hasSystemTones(): boolean;

  /** `false` while the system keeps the audio session inactive, so that nothing can be heard. */
  isAudioActive(): boolean;
  /**
   * While enabled, iOS captures each new transmission in place of WebRTC. Disabling also ends a
   * running capture. It is enabled at launch, because a Lock Screen press can precede JavaScript.
   */
  setCaptureEnabled(isEnabled: boolean): void;
  /** Also receives the events from before this call. Android emits none. */
  addAudioListener(listener: (event: TalkAudioEvent) => void): void;

  /** Receives only what the app did not request itself, including events from before this call. */
  addListener(listener: (event: BackgroundTalkEvent) => void): void;
}
