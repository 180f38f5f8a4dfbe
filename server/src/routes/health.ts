import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { ApiError } from '../errors.js';
import { definePublicOperation } from './operation.js';

export const healthOperations = [
  definePublicOperation({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Succeeds when the database answers',
    tags: ['Health'],
    response: z.object({ status: z.literal('ok') }),
    async handle({ db, lease }) {
      if (lease.isDraining) {
        throw new ApiError('service_unavailable', 'The server is shutting down');
      }
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
];
