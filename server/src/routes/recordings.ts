import { pipeline } from 'node:stream/promises';

import { sendAudio } from '../lib/sendAudio.js';
import { roomParamsSchema } from '../schemas/common.js';
import { pageQuerySchema } from '../schemas/pagination.js';
import {
  exportKeySchema,
  recordingExportSchema,
  recordingKeySchema,
  recordingListItemSchema,
  recordingPageSchema,
  recordingSchema,
  shareLinkSchema,
  translationKeySchema,
} from '../schemas/recordings.js';
import { startRecording, stopRecording } from '../services/recordings/capture.js';
import { createExportArchive, describeExport } from '../services/recordings/exporting.js';
import { retryRecording } from '../services/recordings/processing.js';
import {
  deleteRecording,
  getReadableAudioPath,
  getRecording,
  listRecordings,
} from '../services/recordings/recordings.js';
import { issueShareLink, revokeShareLink } from '../services/recordings/sharing.js';
import { requestTranslation } from '../services/recordings/translation.js';
import { defineOperation } from './operation.js';

export const recordingOperations = [
  defineOperation({
    operationId: 'listRecordings',
    method: 'get',
    path: '/rooms/{roomId}/recordings',
    summary: 'List recordings, newest first',
    tags: ['Recordings'],
    params: roomParamsSchema,
    query: pageQuerySchema,
    response: recordingPageSchema,
    handle: (context, { userId, params, query }) =>
      listRecordings(context, userId, params.roomId, query),
  }),
  defineOperation({
    operationId: 'startRecording',
    method: 'post',
    path: '/rooms/{roomId}/recordings',
    summary: "Start recording the room's audio",
    tags: ['Recordings'],
    params: roomParamsSchema,
    response: recordingListItemSchema,
    status: 201,
    isIdempotent: true,
    handle: (context, { userId, params }) => startRecording(context, userId, params.roomId),
  }),
  defineOperation({
    operationId: 'stopRecording',
    method: 'post',
    path: '/rooms/{roomId}/recordings/stop',
    summary: "Stop the room's active recording",
    tags: ['Recordings'],
    params: roomParamsSchema,
    handle: (context, { userId, params }) => stopRecording(context, userId, params.roomId),
  }),
  defineOperation({
    operationId: 'getRecording',
    method: 'get',
    path: '/rooms/{roomId}/recordings/{recordingId}',
    summary: 'Get a recording with its texts',
    tags: ['Recordings'],
    params: recordingKeySchema,
    response: recordingSchema,
    handle: (context, { userId, params }) => getRecording(context, userId, params),
  }),
  defineOperation({
    operationId: 'deleteRecording',
    method: 'delete',
    path: '/rooms/{roomId}/recordings/{recordingId}',
    summary: 'Delete a stopped recording',
    tags: ['Recordings'],
    params: recordingKeySchema,
    handle: (context, { userId, params }) => deleteRecording(context, userId, params),
  }),
  defineOperation({
    operationId: 'downloadRecordingAudio',
    method: 'get',
    path: '/rooms/{roomId}/recordings/{recordingId}/audio.m4a',
    summary: 'Download the audio, whole or by range',
    tags: ['Recordings'],
    params: recordingKeySchema,
    produces: 'audio/mp4',
    async handle(context, { userId, params, response }) {
      sendAudio(response, await getReadableAudioPath(context, userId, params));
    },
  }),
  defineOperation({
    operationId: 'retryRecording',
    method: 'post',
    path: '/rooms/{roomId}/recordings/{recordingId}/retry',
    summary: 'Repeat the processing steps that did not complete',
    tags: ['Recordings'],
    params: recordingKeySchema,
    handle: (context, { userId, params }) => retryRecording(context, userId, params),
  }),
  defineOperation({
    operationId: 'translateRecording',
    method: 'put',
    path: '/rooms/{roomId}/recordings/{recordingId}/translations/{language}',
    summary: 'Request a translation of the texts',
    tags: ['Recordings'],
    params: translationKeySchema,
    handle: (context, { userId, params }) => requestTranslation(context, userId, params),
  }),
  defineOperation({
    operationId: 'issueShareLink',
    method: 'post',
    path: '/rooms/{roomId}/recordings/{recordingId}/share-link',
    summary: 'Issue a public link for 7 days, replacing the earlier one',
    tags: ['Recordings'],
    params: recordingKeySchema,
    response: shareLinkSchema,
    status: 201,
    isIdempotent: true,
    handle: (context, { userId, params }) => issueShareLink(context, userId, params),
  }),
  defineOperation({
    operationId: 'revokeShareLink',
    method: 'delete',
    path: '/rooms/{roomId}/recordings/{recordingId}/share-link',
    summary: 'Revoke the public link',
    tags: ['Recordings'],
    params: recordingKeySchema,
    handle: (context, { userId, params }) => revokeShareLink(context, userId, params),
  }),
  defineOperation({
    operationId: 'getRecordingExport',
    method: 'get',
    path: '/rooms/{roomId}/recordings/{recordingId}/export',
    summary: 'Get the URL and verification hash of the signed export',
    tags: ['Recordings'],
    params: recordingKeySchema,
    response: recordingExportSchema,
    handle: (context, { userId, params }) => describeExport(context, userId, params),
  }),
  defineOperation({
    operationId: 'downloadRecordingExport',
    method: 'get',
    path: '/rooms/{roomId}/recordings/{recordingId}/export/{verificationHash}',
    summary: 'Download the signed export',
    tags: ['Recordings'],
    params: exportKeySchema,
    produces: 'application/zip',
    async handle(context, { userId, params, response }) {
      const { name, stream } = await createExportArchive(context, userId, params);
      await pipeline(stream, response.attachment(name)).catch((error: unknown) =>
        context.logger.warn({ err: error }, 'An export download ended early'),
      );
    },
  }),
];
