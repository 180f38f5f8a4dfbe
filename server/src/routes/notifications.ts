import { roomParamsSchema } from '../schemas/common.js';
import {
  notificationLevelPageSchema,
  notificationLevelUpdateSchema,
  notificationPageSchema,
} from '../schemas/notifications.js';
import {
  listNotificationLevels,
  listNotifications,
  setNotificationLevel,
} from '../services/notifications/userNotifications.js';
import { defineOperation } from './operation.js';

export const notificationOperations = [
  defineOperation({
    operationId: 'listNotifications',
    method: 'get',
    path: '/notifications',
    summary: 'List the notifications that still apply to the user, oldest first',
    tags: ['Notifications'],
    response: notificationPageSchema,
    handle: (context, { userId }) => listNotifications(context, userId),
  }),
  defineOperation({
    operationId: 'listNotificationLevels',
    method: 'get',
    path: '/notification-levels',
    summary: "List the notification level of each of the user's rooms",
    tags: ['NotificationLevels'],
    response: notificationLevelPageSchema,
    handle: (context, { userId }) => listNotificationLevels(context, userId),
  }),
  defineOperation({
    operationId: 'setNotificationLevel',
    method: 'put',
    path: '/rooms/{roomId}/notification-level',
    summary: "Set the user's notification level for a room",
    tags: ['NotificationLevels'],
    params: roomParamsSchema,
    body: notificationLevelUpdateSchema,
    handle: (context, { userId, params, body }) =>
      setNotificationLevel(context, userId, { ...params, ...body }),
  }),
];
