import { deduplicateById } from '../utils/deduplicateById';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const MAX_PAGE_SIZE = 200;

/** For a short list that the app keeps whole. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor: string | undefined; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** The `infiniteQueryOptions` of a list that the server pages with `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
};

/** Lists each item once: one that moved between two requests can be in two pages. */
export function listItems<Item extends { id: string }>(
  data: { pages: { items: Item[] }[] } | undefined,
): Item[] {
  return deduplicateById(data?.pages.flatMap(page => page.items) ?? []);
}
