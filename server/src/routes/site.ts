import { roomParamsSchema } from '../schemas/common.js';
import { encryptedContentSchema } from '../schemas/encryption.js';
import {
  encryptedSitePlanUpdateSchema,
  newSitePointQuerySchema,
  newSitePointSchema,
  sitePlanUpdateSchema,
  sitePointParamsSchema,
  siteSchema,
} from '../schemas/site.js';
import {
  createSitePoint,
  deleteSitePlan,
  deleteSitePoint,
  setSitePlan,
} from '../services/map/sites.js';
import { defineOperation } from './operation.js';

export const siteOperations = [
  defineOperation({
    operationId: 'setSitePlan',
    method: 'put',
    path: '/rooms/{roomId}/site-plan',
    summary: "Set or align the room's site plan",
    tags: ['Map'],
    params: roomParamsSchema,
    body: sitePlanUpdateSchema,
    response: siteSchema,
    handle: (context, { userId, params, body }) =>
      setSitePlan(context, userId, params.roomId, body),
  }),
  defineOperation({
    operationId: 'setEncryptedSitePlan',
    method: 'put',
    path: '/rooms/{roomId}/encrypted-site-plan',
    summary: 'Set or align the site plan of an encrypted room',
    tags: ['Map'],
    params: roomParamsSchema,
    body: encryptedSitePlanUpdateSchema,
    response: siteSchema,
    handle: (context, { userId, params, body }) =>
      setSitePlan(context, userId, params.roomId, body),
  }),
  defineOperation({
    operationId: 'deleteSitePlan',
    method: 'delete',
    path: '/rooms/{roomId}/site-plan',
    summary: 'Remove the site plan and its image',
    tags: ['Map'],
    params: roomParamsSchema,
    response: siteSchema,
    handle: (context, { userId, params }) => deleteSitePlan(context, userId, params.roomId),
  }),
  defineOperation({
    operationId: 'createSitePoint',
    method: 'post',
    path: '/rooms/{roomId}/site-points',
    summary: 'Name a lasting point, such as a gate',
    tags: ['Map'],
    params: roomParamsSchema,
    query: newSitePointQuerySchema,
    body: newSitePointSchema,
    response: siteSchema,
    status: 201,
    isIdempotent: true,
    handle: (context, { userId, params, query, body }) =>
      createSitePoint(context, userId, params.roomId, body, query.replacedPointId),
  }),
  defineOperation({
    operationId: 'createEncryptedSitePoint',
    method: 'post',
    path: '/rooms/{roomId}/encrypted-site-points',
    summary: 'Name a lasting point in an encrypted room',
    tags: ['Map'],
    params: roomParamsSchema,
    query: newSitePointQuerySchema,
    body: encryptedContentSchema,
    response: siteSchema,
    status: 201,
    isIdempotent: true,
    handle: (context, { userId, params, query, body }) =>
      createSitePoint(context, userId, params.roomId, body, query.replacedPointId),
  }),
  defineOperation({
    operationId: 'deleteSitePoint',
    method: 'delete',
    path: '/rooms/{roomId}/site-points/{pointId}',
    summary: 'Remove a site point',
    tags: ['Map'],
    params: sitePointParamsSchema,
    response: siteSchema,
    handle: (context, { userId, params }) => deleteSitePoint(context, userId, params),
  }),
];
