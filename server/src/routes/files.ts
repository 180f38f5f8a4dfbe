import { rm } from 'node:fs/promises';
import querystring from 'node:querystring';
import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { z } from 'zod';

import type { ServerContext } from '../context.js';
import { ApiError } from '../errors.js';
import { idSchema } from '../schemas/common.js';
import { ENCRYPTED_FILE_MIME, ENCRYPTED_FILE_OVERHEAD_BYTES } from '../schemas/encryption.js';
import { mediaFileSchema } from '../schemas/files.js';
import { INPUT_LIMITS } from '../schemas/limits.js';
import { runMediaWrite } from '../services/files/diskSpace.js';
import { getReadableFile, getThumbnailKey } from '../services/files/files.js';
import { requireUploadSpace, storeUpload, type Upload } from '../services/files/uploads.js';
import { defineOperation } from './operation.js';

const UPLOAD_RATE_LIMIT = { name: 'uploads', maxCount: 200, windowSec: 600 };
/** Bounds a user's temporary files, which no quota counts. Each upload is refunded when it ends. */
const OPEN_UPLOAD_LIMIT = { name: 'unfinished uploads', maxCount: 20, windowSec: 900 };
const MAX_FILE_BYTES = INPUT_LIMITS.uploadMaxBytes + ENCRYPTED_FILE_OVERHEAD_BYTES;
/** An upper bound for the boundaries and part headers that `Content-Length` includes. */
const MULTIPART_OVERHEAD_BYTES = 8192;

const DOWNLOAD_OPTIONS = {
  dotfiles: 'allow',
  cacheControl: false,
  headers: {
    // Revalidation repeats the access check, and the sandbox keeps a file from running as a page.
    'Cache-Control': 'private, no-cache',
    'Content-Security-Policy': "sandbox; default-src 'none'",
  },
} as const;

const fileParamsSchema = z.object({ fileId: idSchema });

function createSizeError(): ApiError {
  return new ApiError('file_too_large', `file exceeds ${INPUT_LIMITS.uploadMaxBytes} bytes`);
}

function toUploadError(error: unknown): unknown {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return createSizeError();
  }
  const isFileSystemError = error instanceof Error && 'syscall' in error;
  return isFileSystemError
    ? error
    : new ApiError('invalid_request', 'Expected a multipart body with one field, "file"', {
        cause: error,
      });
}

/** React Native percent-encodes the whole name. In a name of any other form, `%` is literal. */
function decodeFileName(name: string): string {
  const decodedName = querystring.unescape(name).toWellFormed();
  return encodeURIComponent(decodedName) === name ? decodedName : name;
}

function getMinFileBytes(request: Request): number {
  return Math.max(1, Number(request.get('Content-Length') ?? 0) - MULTIPART_OVERHEAD_BYTES);
}

async function requireAcceptableSize(context: ServerContext, userId: string, sizeBytes: number) {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw createSizeError();
  }
  await requireUploadSpace(context, userId, sizeBytes);
}

/** Streams the multipart field `file` to a temporary file. */
async function receiveUpload(
  { storage }: ServerContext,
  request: Request,
  response: Response,
): Promise<Upload> {
  const middleware = multer({
    dest: storage.uploadDirectory,
    defParamCharset: 'utf8',
    limits: {
      fileSize: MAX_FILE_BYTES,
      files: 1,
      fields: 10,
      fieldSize: 1024,
    },
  }).single('file');
  try {
    await promisify(middleware)(request, response);
  } catch (error) {
    throw toUploadError(error);
  }
  if (!request.file) {
    throw new ApiError('invalid_request', 'file: Expected a multipart file field');
  }
  const { path, originalname, mimetype, size } = request.file;
  if (size > INPUT_LIMITS.uploadMaxBytes && mimetype !== ENCRYPTED_FILE_MIME) {
    await rm(path);
    throw createSizeError();
  }
  const name = decodeFileName(originalname);
  return { temporaryPath: path, name, declaredMime: mimetype, sizeBytes: size };
}

export const fileOperations = [
  defineOperation({
    operationId: 'uploadFile',
    method: 'post',
    path: '/media',
    summary: 'Upload a file',
    tags: ['Files'],
    consumesFile: true,
    response: mediaFileSchema,
    status: 201,
    isIdempotent: true,
    async handle(context, { userId, request, response }) {
      await context.rateLimiter.consume(UPLOAD_RATE_LIMIT, userId);
      await requireAcceptableSize(context, userId, getMinFileBytes(request));
      try {
        await context.rateLimiter.consume(OPEN_UPLOAD_LIMIT, userId);
        return await runMediaWrite(context, 'upload', async () =>
          storeUpload(context, userId, await receiveUpload(context, request, response)),
        );
      } finally {
        await context.rateLimiter.refund(OPEN_UPLOAD_LIMIT, userId);
      }
    },
  }),
  defineOperation({
    operationId: 'checkUpload',
    method: 'get',
    path: '/me/upload-check',
    summary: 'Get the refusal, if any, that an upload of this size would get',
    tags: ['Files'],
    query: z.object({ sizeBytes: z.coerce.number().int().min(1) }),
    handle: (context, { userId, query }) => requireAcceptableSize(context, userId, query.sizeBytes),
  }),
  defineOperation({
    operationId: 'downloadFile',
    method: 'get',
    path: '/media/{fileId}',
    summary: 'Download a file, whole or by range',
    tags: ['Files'],
    params: fileParamsSchema,
    produces: 'application/octet-stream',
    async handle(context, { userId, params, response }) {
      const file = await getReadableFile(context, userId, params.fileId);
      response.attachment(file.name).type(file.mime);
      response.sendFile(context.storage.getPath(file.id), DOWNLOAD_OPTIONS);
    },
  }),
  defineOperation({
    operationId: 'downloadThumbnail',
    method: 'get',
    path: '/media/{fileId}/thumbnail',
    summary: 'Download the thumbnail of an image',
    tags: ['Files'],
    params: fileParamsSchema,
    produces: 'image/webp',
    async handle(context, { userId, params, response }) {
      const file = await getReadableFile(context, userId, params.fileId);
      response.type('image/webp');
      response.sendFile(context.storage.getPath(getThumbnailKey(file.id)), DOWNLOAD_OPTIONS);
    },
  }),
];
