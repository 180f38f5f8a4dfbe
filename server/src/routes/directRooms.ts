import { roomParamsSchema } from '../schemas/common.js';
import { alertParamsSchema } from '../schemas/notifications.js';
import { directRoomParamsSchema, roomSchema } from '../schemas/rooms.js';
import { openDirectRoom } from '../services/joining/directRooms.js';
import { markAlertSeen, sendAlert } from '../services/rooms/alerts.js';
import { defineOperation } from './operation.js';

export const directRoomOperations = [
  defineOperation({
    operationId: 'openDirectRoom',
    method: 'put',
    path: '/me/direct-rooms/{peerId}',
    summary: 'Enter the direct room with a person, who is invited unless they have accepted',
    tags: ['Rooms', 'Invites', 'ReceivedInvites'],
    params: directRoomParamsSchema,
    response: roomSchema,
    handle: (context, { userId, params }) => openDirectRoom(context, userId, params.peerId),
  }),
  defineOperation({
    operationId: 'sendAlert',
    method: 'put',
    path: '/rooms/{roomId}/alert',
    summary: 'Ring the other person of a direct room until they see it',
    tags: ['Alerts'],
    params: roomParamsSchema,
    handle: (context, { userId, params }) => sendAlert(context, userId, params.roomId),
  }),
  defineOperation({
    operationId: 'markAlertSeen',
    method: 'delete',
    path: '/me/alerts/{alertId}',
    summary: 'End an alert that the user has received',
    tags: ['Alerts'],
    params: alertParamsSchema,
    handle: (context, { userId, params }) => markAlertSeen(context, userId, params.alertId),
  }),
];
