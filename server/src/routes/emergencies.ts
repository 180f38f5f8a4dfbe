import { roomParamsSchema } from '../schemas/common.js';
import {
  emergencyPageSchema,
  emergencyParamsSchema,
  emergencyPositionSchema,
  emergencySchema,
} from '../schemas/emergencies.js';
import { encryptedContentSchema } from '../schemas/encryption.js';
import {
  clearEmergency,
  listEmergencies,
  raiseEmergency,
  setEmergencyPosition,
} from '../services/emergency/emergencies.js';
import { defineOperation } from './operation.js';

export const emergencyOperations = [
  defineOperation({
    operationId: 'listEmergencies',
    method: 'get',
    path: '/emergencies',
    summary: "List the open emergencies of all the user's rooms, newest first",
    tags: ['Emergencies'],
    response: emergencyPageSchema,
    handle: (context, { userId }) => listEmergencies(context, userId),
  }),
  defineOperation({
    operationId: 'raiseEmergency',
    method: 'post',
    path: '/rooms/{roomId}/emergencies',
    summary:
      "Alert every member. It replaces the caller's open emergency, unless that is under 10 s old",
    tags: ['Emergencies'],
    params: roomParamsSchema,
    response: emergencySchema,
    status: 201,
    isIdempotent: true,
    handle: (context, { userId, params }) => raiseEmergency(context, userId, params.roomId),
  }),
  defineOperation({
    operationId: 'setEmergencyPosition',
    method: 'put',
    path: '/rooms/{roomId}/emergencies/{emergencyId}/position',
    summary: "Add the sender's position to an emergency, once",
    tags: ['Emergencies'],
    params: emergencyParamsSchema,
    body: emergencyPositionSchema,
    handle: (context, { userId, params, body }) =>
      setEmergencyPosition(context, userId, params, body),
  }),
  defineOperation({
    operationId: 'setEncryptedEmergencyPosition',
    method: 'put',
    path: '/rooms/{roomId}/emergencies/{emergencyId}/encrypted-position',
    summary: "Add the sender's position to an emergency in an encrypted room, once",
    tags: ['Emergencies'],
    params: emergencyParamsSchema,
    body: encryptedContentSchema,
    handle: (context, { userId, params, body }) =>
      setEmergencyPosition(context, userId, params, body),
  }),
  defineOperation({
    operationId: 'clearEmergency',
    method: 'delete',
    path: '/rooms/{roomId}/emergencies/{emergencyId}',
    summary: 'Clear an emergency and delete its position, as its sender or a host',
    tags: ['Emergencies'],
    params: emergencyParamsSchema,
    handle: (context, { userId, params }) => clearEmergency(context, userId, params),
  }),
];
