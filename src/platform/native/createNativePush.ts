import type { RoomNotification } from '../../api/generated';
import type { Push } from '../push';
import NativePushIOS from '../specs/NativePushIOS';
import { BufferedEmitter } from './BufferedEmitter';

/** Android has no `PushIOS` module and no push service, so it has no token and emits nothing. */
export function createNativePush(): Push {
  const emitters = {
    received: new BufferedEmitter<RoomNotification>(),
    pressed: new BufferedEmitter<RoomNotification>(),
  };
  NativePushIOS?.onPushEvent(({ type, notificationJson }) =>
    emitters[type].emit(JSON.parse(notificationJson) as RoomNotification),
  );
  NativePushIOS?.startEvents();

  return {
    hasSystemDelivery: Boolean(NativePushIOS),
    register: () => NativePushIOS?.requestDeviceToken() ?? Promise.resolve(null),
    unregister: () => NativePushIOS?.unregisterDevice(),
    onMessage: listener => emitters.received.addListener(listener),
    onPress: listener => emitters.pressed.addListener(listener),
  };
}
