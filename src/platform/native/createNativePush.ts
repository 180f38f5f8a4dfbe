import type { RoomNotification } from '../../api/generated';
import type { NotificationPress, Push } from '../push';
import NativePushIOS from '../specs/NativePushIOS';
import { BufferedEmitter } from './BufferedEmitter';

/** Android has no `PushIOS` module and no push service, so it has no token and emits nothing. */
export function createNativePush(): Push {
  const messages = new BufferedEmitter<RoomNotification>();
  const presses = new BufferedEmitter<NotificationPress>();
  NativePushIOS?.onPushEvent(({ type, notificationJson, actionId }) => {
    const notification = JSON.parse(notificationJson) as RoomNotification;
    if (type === 'received') {
      messages.emit(notification);
    } else {
      presses.emit({ notification, actionId });
    }
  });
  NativePushIOS?.startEvents();

  return {
    hasSystemDelivery: Boolean(NativePushIOS),
    register: () => NativePushIOS?.requestDeviceToken() ?? Promise.resolve(null),
    unregister: () => NativePushIOS?.unregisterDevice(),
    onMessage: listener => messages.addListener(listener),
    onPress: listener => presses.addListener(listener),
  };
}
