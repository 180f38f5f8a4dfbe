/** `failed` may succeed later. `token_invalid` never will, so the caller clears the token. */
export type PushResult = 'sent' | 'token_invalid' | 'failed';

export interface AlertPush {
  deviceToken: string;
  /** A second alert with this id replaces the first on the phone. */
  id: string;
  /** The phone groups the alerts that share it. */
  threadId: string;
  /** Selects the buttons that the app has registered under this name, if any. */
  category: string;
  title: string;
  body: string;
  /** Plays the app's ring instead of the default sound, also during a Focus. */
  isRinging?: boolean;
  /** An alert that has not reached the phone by then is discarded. */
  expiresAt: Date;
  data: Record<string, unknown>;
}

export interface TurnPush {
  /** The user's `pttToken`. */
  deviceToken: string;
  roomId: string;
  roomName: string;
  speakerName: string;
}

/** Each send is one attempt, and resolves whatever its outcome. */
export interface PushSender {
  readonly isConfigured: boolean;
  sendAlert(push: AlertPush): Promise<PushResult>;
  /** Wakes a suspended iPhone for a turn. Must not be retried: the turn may have ended. */
  sendTurnPush(push: TurnPush): Promise<PushResult>;
  close(): Promise<void>;
}

export const unconfiguredPushSender: PushSender = {
  isConfigured: false,
  sendAlert: () => Promise.resolve('failed'),
  sendTurnPush: () => Promise.resolve('failed'),
  close: () => Promise.resolve(),
};
