import type { Database } from '../../db/client.js';
import { listConsentingIds } from '../../repositories/aiConsent.js';

/** A speaker or writer. Null is a deleted account, which counts as not consenting. */
export type AuthorId = string | null;

/** Keeps the items whose authors have all consented. An item with no known author is dropped. */
export async function filterByConsent<Item>(
  db: Database,
  items: Item[],
  getAuthorIds: (item: Item) => AuthorId[],
): Promise<Item[]> {
  const userIds = new Set(items.flatMap(getAuthorIds).filter(id => id !== null));
  const consentingIds = new Set<AuthorId>(await listConsentingIds(db, [...userIds]));
  return items.filter(item => {
    const authorIds = getAuthorIds(item);
    return authorIds.length > 0 && authorIds.every(id => consentingIds.has(id));
  });
}

export async function haveConsented(db: Database, authorIds: AuthorId[]): Promise<boolean> {
  return (await filterByConsent(db, [authorIds], ids => ids)).length > 0;
}
