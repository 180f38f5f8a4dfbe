interface Entity {
  id: string;
}

/** The cached data of an infinite query. */
export interface Pages<Item> {
  pages: { items: Item[] }[];
}

/** Mutates `data`. Returns whether it holds an item with `id`. */
export function updateItem<Item extends Entity>(
  data: Pages<Item>,
  id: string,
  changes: Partial<Item>,
): boolean {
  const matches = data.pages.flatMap(page => page.items).filter(item => item.id === id);
  matches.forEach(item => Object.assign(item, changes));
  return matches.length > 0;
}

/**
 * Mutates `data` to match a room-wide event. Such an event omits the viewer's own fields, so a
 * cached item keeps them and a new one gets them from `getViewerFields`.
 */
export function mergeItems<Shared extends Entity, ViewerFields>(
  data: Pages<NoInfer<Shared & ViewerFields>>,
  sharedItems: Shared[],
  deletedIds: string[],
  getViewerFields: (id: string) => ViewerFields,
): void {
  for (const item of sharedItems) {
    if (!updateItem<Shared>(data, item.id, item)) {
      data.pages[0]?.items.push({ ...item, ...getViewerFields(item.id) });
    }
  }
  for (const page of data.pages) {
    page.items = page.items.filter(item => !deletedIds.includes(item.id));
  }
}

export function compareNewestFirst(first: { createdAt: string }, second: { createdAt: string }) {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}
