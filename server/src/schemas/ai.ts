import { z } from 'zod';

import { aiState } from '../db/tables/recordings.js';

export const aiStateSchema = z.enum(aiState.enumValues).meta({ id: 'AiState' });

export const aiProviderSchema = z
  .object({ name: z.string().nullable().describe('null if the server has no AI endpoint.') })
  .meta({ id: 'AiProvider' });

export type AiState = z.infer<typeof aiStateSchema>;
