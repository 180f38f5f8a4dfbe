import { and, type Column, like, type SQL } from 'drizzle-orm';

/** Removes case, accents and apostrophes. Not done in SQL, where it depends on the database's locale. */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u2019']/g, '')
    .toLowerCase();
}

/** Keeps `foldedName` in step with a name that `values` sets. */
export function addFoldedName<Values>(values: Values, name: string | undefined): Values {
  return name === undefined ? values : { ...values, foldedName: foldName(name) };
}

/** Matches a name that contains every word of `query`. Without a word, it matches every name. */
export function matchName(foldedName: Column, query = ''): SQL | undefined {
  const words = foldName(query)
    .split(' ')
    .filter(word => word !== '');
  return and(...words.map(word => like(foldedName, `%${word.replace(/[\\%_]/g, '\\$&')}%`)));
}
