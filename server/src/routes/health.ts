import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { definePublicOperation } from './operation.js';

export const healthOperations = [
  definePublicOperation({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Succeeds when the database answers',
    tags: ['Health'],
    response: z.object({ status: z.literal('ok') }),
    async handle({ db }) {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
];
