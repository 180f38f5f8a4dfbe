import { and, type asc, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { messages } from '../db/tables/messages.js';

const SCANNED_MESSAGE_COUNT = 1000;

interface SearchFilter {
  condition: SQL | undefined;
  searchTerms: string[];
  sortBy: typeof asc;
  limit: number;
}

/**
 * Reads the nearest messages in order, which finds a common word at once, and otherwise uses the
 * search index. PostgreSQL cannot choose by itself, because it takes every prefix for common.
 */
export async function searchMessageIds(
  db: Database,
  { condition, searchTerms, sortBy, limit }: SearchFilter,
): Promise<string[]> {
  const searchQuery = searchTerms.map(term => `'${term}':*`).join(' & ');
  const isMatch = sql`array_to_tsvector(${messages.searchTerms}) @@ ${searchQuery}::tsquery`;
  const nearest = db
    .select({ id: messages.id, sequence: messages.sequence, isMatch: isMatch.as('is_match') })
    .from(messages)
    .where(condition)
    .orderBy(sortBy(messages.sequence))
    .limit(SCANNED_MESSAGE_COUNT)
    .as('nearest');
  const nearestMatches = await db
    .select({ id: nearest.id })
    .from(nearest)
    .where(sql`${nearest.isMatch}`)
    .orderBy(sortBy(nearest.sequence))
    .limit(limit);
  if (nearestMatches.length === limit) {
    return nearestMatches.map(row => row.id);
  }
  const matches = await db
    .select({ id: messages.id })
    .from(messages)
    .where(and(condition, isMatch))
    // The history index cannot serve this expression, so the planner does not walk it.
    .orderBy(sortBy(sql`${messages.sequence} + 0`))
    .limit(limit);
  return matches.map(row => row.id);
}
