import { roomParamsSchema } from '../schemas/common.js';
import {
  encryptedContentSchema,
  identityKeyUpdateSchema,
  keyDistributionSchema,
  keyGrantParamsSchema,
  roomKeysQuerySchema,
  roomKeysSchema,
} from '../schemas/encryption.js';
import { setIdentityKey } from '../services/encryption/identityKeys.js';
import { setKeyGrant } from '../services/encryption/keyGrants.js';
import { distributeRoomKey, getRoomKeys } from '../services/encryption/roomKeys.js';
import { defineOperation } from './operation.js';

export const encryptionOperations = [
  defineOperation({
    operationId: 'setIdentityKey',
    method: 'put',
    path: '/me/identity-key',
    summary: "Publish the public key of the caller's phone",
    tags: ['Encryption'],
    body: identityKeyUpdateSchema,
    handle: (context, { userId, body }) => setIdentityKey(context, userId, body.identityKey),
  }),
  defineOperation({
    operationId: 'getRoomKeys',
    method: 'get',
    path: '/rooms/{roomId}/keys',
    summary: "Get the members' identity keys and the caller's wrapped room keys",
    tags: ['Encryption'],
    params: roomParamsSchema,
    query: roomKeysQuerySchema,
    response: roomKeysSchema,
    handle: (context, { userId, params, query }) =>
      getRoomKeys(context, userId, params.roomId, query.afterEpoch),
  }),
  defineOperation({
    operationId: 'distributeRoomKey',
    method: 'post',
    path: '/rooms/{roomId}/keys',
    summary: 'Start the next epoch with a key that is wrapped to each member',
    tags: ['Encryption'],
    params: roomParamsSchema,
    body: keyDistributionSchema,
    handle: (context, { userId, params, body }) =>
      distributeRoomKey(context, userId, params.roomId, body),
  }),
  defineOperation({
    operationId: 'setKeyGrant',
    method: 'put',
    path: '/rooms/{roomId}/key-grants/{itemId}',
    summary: 'Make a meet pin or the open document readable in the current epoch',
    tags: ['Encryption'],
    params: keyGrantParamsSchema,
    body: encryptedContentSchema,
    handle: (context, { userId, params, body }) => setKeyGrant(context, userId, params, body),
  }),
];
