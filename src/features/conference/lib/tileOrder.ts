import { getPageSizes } from './tileLayout';

function getRank(ids: string[], id: string): number {
  return ids.includes(id) ? ids.indexOf(id) : ids.length;
}

/** Items that `orderedIds` lacks come last, in their given order. */
export function sortByIds<Item extends { id: string }>(
  items: Item[],
  orderedIds: string[],
): Item[] {
  return [...items].sort(
    (left, right) => getRank(orderedIds, left.id) - getRank(orderedIds, right.id),
  );
}

/**
 * Brings a speaker to the first page by one swap, with the person there who spoke least recently.
 * `otherIds` excludes the user. `recentSpeakerIds` is newest first.
 */
export function promoteSpeaker(
  otherIds: string[],
  speakerId: string,
  recentSpeakerIds: string[],
): string[] {
  const [firstPageSize = 1] = getPageSizes(otherIds.length + 1);
  const firstPageIds = otherIds.slice(0, firstPageSize - 1);
  if (firstPageIds.includes(speakerId) || !otherIds.includes(speakerId)) {
    return otherIds;
  }
  const replacedId = firstPageIds.reduce((quietestId, id) =>
    getRank(recentSpeakerIds, id) >= getRank(recentSpeakerIds, quietestId) ? id : quietestId,
  );
  const swaps = { [speakerId]: replacedId, [replacedId]: speakerId };
  return otherIds.map(id => swaps[id] ?? id);
}
