import { writeFile } from 'node:fs/promises';

import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';

import { operations } from '../src/routes/index.js';
import type { Operation } from '../src/routes/operation.js';
import { errorResponseSchema } from '../src/schemas/common.js';
import { clientEventSchema, serverEventSchema } from '../src/schemas/events.js';
import { idempotencyHeadersSchema } from '../src/schemas/idempotency.js';

const binarySchema = z.string().meta({ format: 'binary' });

function describeContent(schema: z.ZodType, mediaType = 'application/json') {
  return { content: { [mediaType]: { schema } } };
}

function describeRequestBody({ body, consumesFile }: Operation) {
  if (consumesFile) {
    return {
      required: true,
      ...describeContent(z.object({ file: binarySchema }), 'multipart/form-data'),
    };
  }
  return body && { required: true, ...describeContent(body) };
}

function describeSuccess({ response, produces, status = 200 }: Operation) {
  if (response) {
    return { [status]: { description: 'Success', ...describeContent(response) } };
  }
  if (produces) {
    return { [status]: { description: 'Success', ...describeContent(binarySchema, produces) } };
  }
  return { 204: { description: 'Success' } };
}

function describeOperation(operation: Operation): ZodOpenApiOperationObject {
  return {
    operationId: operation.operationId,
    summary: operation.summary,
    tags: operation.tags,
    security: operation.isPublic ? [] : undefined,
    requestParams: {
      path: operation.params ?? z.object({}),
      query: operation.query ?? z.object({}),
      header: operation.isIdempotent ? idempotencyHeadersSchema : z.object({}),
    },
    requestBody: describeRequestBody(operation),
    responses: {
      ...describeSuccess(operation),
      default: { description: 'Error', ...describeContent(errorResponseSchema) },
    },
  };
}

const paths: ZodOpenApiPathsObject = {};
for (const operation of operations) {
  paths[operation.path] = {
    ...paths[operation.path],
    [operation.method]: describeOperation(operation),
  };
}
paths['/realtime'] = {
  get: {
    operationId: 'openRealtime',
    summary: 'Open the WebSocket, with subprotocols ["squelch", <token>]',
    description:
      'OpenAPI has no WebSocket syntax: the request body and the response describe the frames.',
    tags: ['Realtime'],
    requestBody: describeContent(clientEventSchema),
    responses: { 200: { description: 'A server frame', ...describeContent(serverEventSchema) } },
  },
};

const document = createDocument(
  {
    openapi: '3.1.0',
    info: { title: 'Squelch API', version: '1.1.0' },
    components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    security: [{ sessionToken: [] }],
    paths,
  },
  {
    // zod repeats each standard format as a long regular expression.
    override({ jsonSchema }) {
      if (jsonSchema.format) {
        delete jsonSchema.pattern;
      }
    },
  },
);

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
