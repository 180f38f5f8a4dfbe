import { deduplicateById } from '../utils/deduplicateById';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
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
