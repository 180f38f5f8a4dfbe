import { desc, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { CreationKey } from '../schemas/creationKey.js';

interface Table {
  createdAt: PgColumn;
  id: PgColumn;
}

export function orderNewestFirst({ createdAt, id }: Table): SQL[] {
  return [desc(createdAt), desc(id)];
}

/** Matches the rows that follow `key` in `orderNewestFirst`, and every row without a key. */
export function isCreatedBefore(
  { createdAt, id }: Table,
  key: CreationKey | undefined,
): SQL | undefined {
  return key && sql`(${createdAt}, ${id}) < (${key.createdAt}, ${key.id})`;
}
