import { integer, pgTable } from 'drizzle-orm/pg-core';

/** Each `SEARCH_INDEX_VERSION` for which the stored names and messages have been indexed. */
export const searchIndexVersions = pgTable('search_index_versions', {
  version: integer().primaryKey(),
});
