import type { RoomNotification } from '../src/api/generated';
import type { NotificationDisplay } from '../src/platform/notificationDisplay';

/** Keeps the notifications in memory. The permission is granted. */
export class TestNotificationDisplay implements NotificationDisplay {
  constructor(public shown: RoomNotification[] = []) {}

  hasPermission = jest.fn(() => Promise.resolve(true));
  requestPermission = jest.fn(() => Promise.resolve(true));
  onPress = jest.fn();
  showNotice = jest.fn(() => Promise.resolve());

  show(notification: RoomNotification): Promise<void> {
    this.shown.push(notification);
    return Promise.resolve();
  }

  listShown(): Promise<RoomNotification[]> {
    return Promise.resolve([...this.shown]);
  }

  withdraw(notificationId: string): Promise<void> {
    this.shown = this.shown.filter(({ id }) => id !== notificationId);
    return Promise.resolve();
  }
}
