import type { RoomNotification } from '../../src/api/generated';
import type { NotificationDisplay } from '../../src/platform/notificationDisplay';
import type { PressListener } from '../../src/platform/push';

/** Shows the browser's own notifications, which have no buttons. */
export function createBrowserNotificationDisplay(): NotificationDisplay {
  const entries = new Map<string, { notification: RoomNotification; handle: Notification }>();
  let pressListener: PressListener | undefined;

  function closeNotification(notificationId: string): void {
    entries.get(notificationId)?.handle.close();
    entries.delete(notificationId);
  }

  // A reloaded page has no handle to the notifications of the previous one.
  addEventListener('pagehide', () => [...entries.keys()].forEach(closeNotification));

  return {
    hasPermission: () => Promise.resolve(Notification.permission === 'granted'),
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    show(notification) {
      const handle = new Notification(notification.title, { body: notification.body });
      handle.onclick = () => {
        focus();
        closeNotification(notification.id);
        pressListener?.({ notification });
      };
      entries.set(notification.id, { notification, handle });
      return Promise.resolve();
    },
    showNotice: (title, body) => Promise.resolve(void new Notification(title, { body })),
    listShown: () => Promise.resolve([...entries.values()].map(entry => entry.notification)),
    withdraw: notificationId => Promise.resolve(closeNotification(notificationId)),
    onPress(listener) {
      pressListener = listener;
    },
  };
}
