import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Removes case, accents and apostrophes, which phone keyboards write in several ways. */
function foldName(text: SQLWrapper | string): SQL {
  return sql`lower(regexp_replace(normalize(${text}, nfkd), '[\\u0300-\\u036f\\u2019'']', '', 'g') collate "und-x-icu")`;
}

/** Matches a name that contains every word of `query`. Without a word, it matches every name. */
export function matchName(column: SQLWrapper, query = ''): SQL | undefined {
  const words = query.split(' ').filter(word => word !== '');
  return and(...words.map(word => sql`strpos(${foldName(column)}, ${foldName(word)}) > 0`));
}
