import { and, type Column, like, type SQL } from 'drizzle-orm';

import { foldText, splitNameQuery } from '../lib/textMatching.js';

/** Keeps `foldedName` in step with a name that `values` sets. In SQL, folding would depend on the locale. */
export function addFoldedName<Values>(values: Values, name: string | undefined): Values {
  return name === undefined ? values : { ...values, foldedName: foldText(name) };
}

/** Matches a name that contains every word of `query`. Without a word, it matches every name. */
export function matchName(foldedName: Column, query = ''): SQL | undefined {
  const words = splitNameQuery(query);
  return and(...words.map(word => like(foldedName, `%${word.replace(/[\\%_]/g, '\\$&')}%`)));
}
