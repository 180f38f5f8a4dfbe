import { z } from 'zod';

import { replayMinutesSchema } from './rooms.js';

export const roomNoticeSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('replay'), replayMinutes: replayMinutesSchema }),
    z.object({ kind: z.literal('messageExpiry'), messageTtlSec: z.int().nullable() }),
  ])
  .meta({ id: 'RoomNotice' });

export type RoomNotice = z.infer<typeof roomNoticeSchema>;
