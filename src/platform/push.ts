import type { RoomNotification } from '../api/generated';

export type NotificationListener = (notification: RoomNotification) => void;

/** The id of a call notification's Join button. */
export const JOIN_ACTION_ID = 'join';

export interface NotificationPress {
  notification: RoomNotification;
  /** Anything but `JOIN_ACTION_ID` means a tap on the notification itself. */
  actionId?: string;
}

export type PressListener = (press: NotificationPress) => void;

/** The phone's push service: APNs on iOS. Android has none, and relies on the app's own socket. */
export interface Push {
  /** Whether the operating system shows a push by itself while the app is in the background. */
  readonly hasSystemDelivery: boolean;
  /** Resolves with the device token, or `null` if the phone has no push service. */
  register(): Promise<string | null>;
  /** Stops pushes to this phone until the next `register`. Needs no connection. */
  unregister(): void;
  /** Reports a push that arrived in the foreground. The operating system does not show it. */
  onMessage(listener: NotificationListener): void;
  /** Reports a tap on a push that the operating system showed, including one that launched the app. */
  onPress(listener: PressListener): void;
}
