import notifee, {
  type AndroidAction,
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  type EventDetail,
  EventType,
  type IOSNotificationCategory,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationKind, RoomNotification } from '../../api/generated';
import type { NotificationDisplay } from '../notificationDisplay';
import { JOIN_ACTION_ID, type NotificationPress } from '../push';
import { BufferedEmitter } from './BufferedEmitter';

const NOTICE_CHANNEL: AndroidChannel = {
  id: 'notices',
  name: 'Warnings',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const ANDROID_JOIN_ACTION: AndroidAction = {
  title: 'Join',
  pressAction: { id: JOIN_ACTION_ID, launchActivity: 'default' },
};

/** A notification's category is its kind, also in the server's pushes. */
const IOS_CALL_CATEGORY: IOSNotificationCategory = {
  id: 'call_started' satisfies NotificationKind,
  actions: [{ id: JOIN_ACTION_ID, title: 'Join', foreground: true }],
};

function getChannel({ kind, isMention }: RoomNotification): AndroidChannel {
  const importance = AndroidImportance.HIGH;
  if (kind === 'alert') {
    const vibrationPattern = [300, 600, 300, 600];
    return {
      id: 'alerts',
      name: 'Alerts from people',
      importance,
      sound: 'default',
      vibrationPattern,
    };
  }
  if (kind === 'emergency') {
    const vibrationPattern = [300, 700, 300, 700, 300, 700];
    return {
      id: 'emergencies',
      name: 'Emergencies',
      importance,
      sound: 'default',
      vibrationPattern,
    };
  }
  if (kind === 'call_started') {
    return { id: 'calls', name: 'Calls', importance, sound: 'default' };
  }
  if (kind === 'invite') {
    return { id: 'invites', name: 'Invites', importance, sound: 'default' };
  }
  if (kind === 'message') {
    return isMention
      ? { id: 'mentions', name: 'Mentions', importance }
      : { id: 'messages', name: 'Messages', importance };
  }
  return kind === 'member_waiting' || kind === 'report'
    ? { id: 'hosting', name: 'Join requests and reports', importance }
    : { id: 'activity', name: 'Meeting points, events and broadcasts', importance };
}

/** Android renders a notification's title and body as HTML. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

async function showOnAndroid(notification: RoomNotification, timeoutMs: number): Promise<void> {
  const body = escapeHtml(notification.body);
  await notifee.displayNotification({
    id: notification.id,
    title: escapeHtml(notification.title),
    body,
    data: { notification: JSON.stringify(notification) },
    android: {
      channelId: await notifee.createChannel(getChannel(notification)),
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
      timestamp: Date.parse(notification.createdAt),
      showTimestamp: true,
      timeoutAfter: timeoutMs,
      ...(notification.kind === 'alert' && { loopSound: true, lightUpScreen: true }),
      ...(notification.kind === 'emergency' && { lightUpScreen: true }),
      ...(notification.kind === 'call_started' && { actions: [ANDROID_JOIN_ACTION] }),
    },
  });
}

/** iOS has no timeout, and a suspended app cannot withdraw, so disappearing text is left out. */
async function showOnIos(notification: RoomNotification): Promise<void> {
  const body = notification.redactedBody ?? notification.body;
  await notifee.displayNotification({
    id: notification.id,
    title: notification.title,
    body,
    data: { notification: JSON.stringify({ ...notification, body }) },
    ios: {
      threadId: notification.roomId,
      categoryId: notification.kind,
      sound: 'default',
      ...((notification.kind === 'alert' || notification.kind === 'emergency') && {
        sound: 'alert.wav',
        interruptionLevel: 'timeSensitive',
      }),
    },
  });
}

async function showNoticeOnAndroid(title: string, body: string): Promise<void> {
  await notifee.displayNotification({
    id: `notice:${title}`,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId: await notifee.createChannel(NOTICE_CHANNEL),
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
}

async function showNoticeOnIos(title: string, body: string): Promise<void> {
  await notifee.displayNotification({
    id: `notice:${title}`,
    title,
    body,
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  });
}

/** Returns `undefined` for the app's other notifications, such as the foreground service's. */
function parseNotification(source: Notification | undefined): RoomNotification | undefined {
  const json = source?.data?.notification;
  return typeof json === 'string' ? (JSON.parse(json) as RoomNotification) : undefined;
}

function isAuthorized(settings: NotificationSettings): boolean {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export function createNotifeeDisplay(): NotificationDisplay {
  const isAndroid = Platform.OS === 'android';
  const presses = new BufferedEmitter<NotificationPress>();

  function handlePress(detail: EventDetail | null): void {
    const notification = parseNotification(detail?.notification);
    if (notification) {
      presses.emit({ notification, actionId: detail?.pressAction?.id });
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      handlePress(detail);
    }
  }

  // Registered at launch, because the tap that started the app arrives before `onPress` is called.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  if (isAndroid) {
    void notifee.getInitialNotification().then(handlePress);
  } else {
    void notifee.setNotificationCategories([IOS_CALL_CATEGORY]);
  }

  return {
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    show: isAndroid ? showOnAndroid : showOnIos,
    showNotice: isAndroid ? showNoticeOnAndroid : showNoticeOnIos,
    async listShown() {
      const entries = await notifee.getDisplayedNotifications();
      return entries.flatMap(entry => parseNotification(entry.notification) ?? []);
    },
    withdraw: notificationId => notifee.cancelDisplayedNotification(notificationId),
    onPress: listener => presses.addListener(listener),
  };
}
