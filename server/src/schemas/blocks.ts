import { z } from 'zod';

import { idSchema } from './common.js';
import { createPageSchema } from './pagination.js';
import { profileSchema } from './users.js';

export const blockParamsSchema = z.object({ blockedId: idSchema });

export const blockedUserPageSchema = createPageSchema('BlockedUserPage', profileSchema);
