import { roomParamsSchema } from '../schemas/common.js';
import { joinRequestSchema, membershipSchema, nameQuerySchema } from '../schemas/members.js';
import { pageQuerySchema } from '../schemas/pagination.js';
import {
  newRoomSchema,
  roomPageSchema,
  roomPreviewPageSchema,
  roomPreviewSchema,
  roomSchema,
  roomUpdateSchema,
} from '../schemas/rooms.js';
import { joinRoom, previewRoom } from '../services/joining/joining.js';
import { updateRoom } from '../services/moderation/roomSettings.js';
import { deleteRoom } from '../services/rooms/roomDeletion.js';
import { createRoom, getRoom, listRooms } from '../services/rooms/rooms.js';
import { searchRooms } from '../services/rooms/roomSearch.js';
import { defineOperation } from './operation.js';

export const roomOperations = [
  defineOperation({
    operationId: 'listRooms',
    method: 'get',
    path: '/rooms',
    summary: 'List the rooms in which the user is active or waiting',
    tags: ['Rooms'],
    query: pageQuerySchema,
    response: roomPageSchema,
    handle: (context, { userId, query }) => listRooms(context, userId, query),
  }),
  defineOperation({
    operationId: 'createRoom',
    method: 'post',
    path: '/rooms',
    summary: 'Create a room with the user as its host',
    tags: ['Rooms'],
    body: newRoomSchema,
    response: roomSchema,
    status: 201,
    isIdempotent: true,
    handle: (context, { userId, body }) => createRoom(context, userId, body),
  }),
  defineOperation({
    operationId: 'searchRooms',
    method: 'get',
    path: '/rooms/search',
    summary: 'Search the rooms that are not hidden, newest first',
    tags: ['Rooms'],
    query: nameQuerySchema,
    response: roomPreviewPageSchema,
    handle: (context, { userId, query }) => searchRooms(context, userId, query),
  }),
  defineOperation({
    operationId: 'previewPublicRoom',
    method: 'get',
    path: '/rooms/{roomId}/preview',
    summary: 'Describe a room that is not hidden, or return the refusal that joining it would get',
    tags: ['Previews'],
    params: roomParamsSchema,
    response: roomPreviewSchema,
    handle: (context, { userId, params }) => previewRoom(context, userId, params),
  }),
  defineOperation({
    operationId: 'joinPublicRoom',
    method: 'post',
    path: '/rooms/{roomId}/join',
    summary: 'Join a room that is not hidden, or its waiting room',
    tags: ['Rooms', 'ReceivedInvites'],
    params: roomParamsSchema,
    body: joinRequestSchema,
    response: membershipSchema,
    handle: (context, { userId, params, body }) => joinRoom(context, userId, params, body.password),
  }),
  defineOperation({
    operationId: 'getRoom',
    method: 'get',
    path: '/rooms/{roomId}',
    summary: "Get a room with the user's membership and permissions",
    tags: ['Rooms'],
    params: roomParamsSchema,
    response: roomSchema,
    handle: (context, { userId, params }) => getRoom(context, userId, params.roomId),
  }),
  defineOperation({
    operationId: 'updateRoom',
    method: 'patch',
    path: '/rooms/{roomId}',
    summary: 'Update the settings of a room',
    tags: ['Rooms'],
    params: roomParamsSchema,
    body: roomUpdateSchema,
    response: roomSchema,
    handle: (context, { userId, params, body }) => updateRoom(context, userId, params.roomId, body),
  }),
  defineOperation({
    operationId: 'deleteRoom',
    method: 'delete',
    path: '/rooms/{roomId}',
    summary: 'Delete a room and its content',
    tags: ['Rooms'],
    params: roomParamsSchema,
    handle: (context, { userId, params }) => deleteRoom(context, userId, params.roomId),
  }),
];
