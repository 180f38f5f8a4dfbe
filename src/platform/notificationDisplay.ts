import type { RoomNotification } from '../api/generated';
import type { PressListener } from './push';

export interface NotificationDisplay {
  hasPermission(): Promise<boolean>;
  /** Shows the system's dialog, unless the user has already answered it. */
  requestPermission(): Promise<boolean>;
  /** Android withdraws the notification after `timeoutMs`, even if the app is not running. */
  show(notification: RoomNotification, timeoutMs: number): Promise<void>;
  /** Reports a failure in the background. It replaces a notice with the same `title`, and is not in `listShown`. */
  showNotice(title: string, body: string): Promise<void>;
  /** Includes pushes that the operating system showed, and notifications of an earlier launch. */
  listShown(): Promise<RoomNotification[]>;
  withdraw(notificationId: string): Promise<void>;
  /** Reports a tap on a notification from `show`, including one that launched the app. */
  onPress(listener: PressListener): void;
}
