export interface TalkChannel {
  roomId: string;
  roomName: string;
  /** `false` makes the system's controls listen-only. */
  canTalk: boolean;
  isConnected: boolean;
}

export type BackgroundTalkEvent =
  /** The user started a turn from the Lock Screen, the notification or a headset. */
  | { type: 'transmissionStarted' }
  /** The user or the system ended the transmission. */
  | { type: 'transmissionEnded' }
  /** The user left the channel in the system's interface. */
  | { type: 'channelLeft' }
  /** iOS launched the app with its channel still joined. */
  | { type: 'channelRestored'; roomId: string }
  /** A push announced a turn, and iOS has activated audio output for it. */
  | { type: 'turnPushReceived'; roomId: string }
  | { type: 'tokenReceived'; token: string };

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

  /** Receives only what the app did not request itself, including events from before this call. */
  addListener(listener: (event: BackgroundTalkEvent) => void): void;
}
