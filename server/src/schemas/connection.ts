import { z } from 'zod';

import { errorDetailSchema, timestampSchema } from './common.js';
import { iceServerSchema } from './media.js';

/** Any client event can carry a `requestId`; the server then answers with `ack` or `error`. */
export const frameHeaderSchema = z.object({ requestId: z.string().max(64).optional() });

const closeReasonSchema = z
  .enum([
    'unauthenticated',
    'session_replaced',
    'connection_replaced',
    'account_deleted',
    'account_suspended',
  ])
  .meta({ id: 'CloseReason' });

export const connectionClientEvents = [z.object({ type: z.literal('connection.ping') })] as const;

export const connectionServerEvents = [
  z
    .object({
      type: z.literal('connection.ready'),
      serverTime: timestampSchema,
      iceServers: z.array(iceServerSchema),
    })
    .describe(
      "The connection now receives the events of all its user's active rooms. It is sent again whenever events can have been lost.",
    ),
  z.object({ type: z.literal('connection.pong'), serverTime: timestampSchema }),
  z
    .object({ type: z.literal('connection.heartbeat') })
    .describe(
      'Sent every 4 s until admission, and then after 30 s without a frame from the client, which then need not ping.',
    ),
  z
    .object({ type: z.literal('connection.closing'), reason: closeReasonSchema })
    .describe('The last event of a connection that the client must not reopen by itself.'),
  z
    .object({ type: z.literal('connection.deferred'), retryAfterMs: z.int() })
    .describe('The only event of a connection that the server is too busy to admit.'),
  z.object({ type: z.literal('ack'), requestId: z.string() }),
  z.object({
    type: z.literal('error'),
    requestId: z.string().optional(),
    error: errorDetailSchema,
  }),
] as const;

export type CloseReason = z.infer<typeof closeReasonSchema>;
