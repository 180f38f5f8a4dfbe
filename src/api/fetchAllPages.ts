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
