/** Keeps the last item of each id, at the index of the first. */
export function deduplicateById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()];
}
