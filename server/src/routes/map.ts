import { roomParamsSchema } from '../schemas/common.js';
import { encryptedContentSchema } from '../schemas/encryption.js';
import {
  locationModeUpdateSchema,
  meetPinParamsSchema,
  newMeetPinSchema,
  roomMapSchema,
  storedMeetPinSchema,
} from '../schemas/map.js';
import { membershipSchema } from '../schemas/members.js';
import { listLocations } from '../services/map/locations.js';
import { setLocationMode } from '../services/map/locationSharing.js';
import { createMeetPin, deleteMeetPin, listMeetPins } from '../services/map/meetPins.js';
import { getSite } from '../services/map/sites.js';
import { defineOperation } from './operation.js';

export const mapOperations = [
  defineOperation({
    operationId: 'getRoomMap',
    method: 'get',
    path: '/rooms/{roomId}/map',
    summary: 'Get the shared positions, the meet pins and the site',
    tags: ['Map'],
    params: roomParamsSchema,
    response: roomMapSchema,
    handle: async (context, { userId, params }) => ({
      locations: await listLocations(context, userId, params.roomId),
      pins: await listMeetPins(context, userId, params.roomId),
      site: await getSite(context, userId, params.roomId),
    }),
  }),
  defineOperation({
    operationId: 'setLocationMode',
    method: 'put',
    path: '/rooms/{roomId}/location-mode',
    summary: 'Set how, and until when, the caller shares a position with the room',
    tags: ['Map'],
    params: roomParamsSchema,
    body: locationModeUpdateSchema,
    response: membershipSchema,
    handle: (context, { userId, params, body }) =>
      setLocationMode(context, userId, params.roomId, body),
  }),
  defineOperation({
    operationId: 'createMeetPin',
    method: 'post',
    path: '/rooms/{roomId}/meet-pins',
    summary: "Drop a meet pin, which replaces the caller's earlier one and notifies the room",
    tags: ['Map'],
    params: roomParamsSchema,
    body: newMeetPinSchema,
    response: storedMeetPinSchema,
    status: 201,
    isIdempotent: true,
    handle: (context, { userId, params, body }) =>
      createMeetPin(context, userId, params.roomId, body),
  }),
  defineOperation({
    operationId: 'createEncryptedMeetPin',
    method: 'post',
    path: '/rooms/{roomId}/encrypted-meet-pins',
    summary: 'Drop a meet pin in an encrypted room',
    tags: ['Map'],
    params: roomParamsSchema,
    body: encryptedContentSchema,
    response: storedMeetPinSchema,
    status: 201,
    isIdempotent: true,
    handle: (context, { userId, params, body }) =>
      createMeetPin(context, userId, params.roomId, body),
  }),
  defineOperation({
    operationId: 'deleteMeetPin',
    method: 'delete',
    path: '/rooms/{roomId}/meet-pins/{pinId}',
    summary: 'Remove a meet pin, as its creator or a host',
    tags: ['Map'],
    params: meetPinParamsSchema,
    handle: (context, { userId, params }) =>
      deleteMeetPin(context, userId, params.roomId, params.pinId),
  }),
];
