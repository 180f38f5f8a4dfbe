import { z } from 'zod';

import { aiState } from '../db/tables/recordings.js';

export const aiStateSchema = z.enum(aiState.enumValues).meta({ id: 'AiState' });

export type AiState = z.infer<typeof aiStateSchema>;
