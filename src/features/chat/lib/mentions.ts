import type { Profile } from '../../../api/generated';
import { deduplicateById } from '../../../utils/deduplicateById';
import { foldText } from '../../../utils/text';

/** Latin, Greek and Cyrillic. Scripts without spaces need no boundary around a mention. */
const WORD_CHARACTER = '[\\w\\u00c0-\\u052f]';
const QUERY_PATTERN = new RegExp(`(?<!${WORD_CHARACTER})[@＠](?!\\s)([^@＠\\n]{0,40})$`);

/** Completed and highlighted like a member, but never listed in a message's `mentions`. */
export const ASSISTANT_PROFILE: Profile = {
  id: 'assistant',
  displayName: 'assistant',
  avatarUrl: null,
};

export interface TextRange {
  start: number;
  end: number;
}

/** Returns the index in `text` where an edit of `previousText` ends, which is where the cursor is. */
export function findEditEnd(previousText: string, text: string): number {
  const maxSharedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && previousText[prefixLength] === text[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return text.length - suffixLength;
}

/** Returns the unfinished mention that ends at `cursorIndex`. */
export function findMentionQuery(
  text: string,
  cursorIndex: number,
): (TextRange & { query: string }) | null {
  const match = QUERY_PATTERN.exec(text.slice(0, cursorIndex));
  return match && { start: match.index, end: cursorIndex, query: match[1] ?? '' };
}

/** Matches from the start of any word of a name, ignoring case and accents. */
export function filterMentionCandidates(users: Profile[], query: string): Profile[] {
  // The space after a whole name ends the search.
  const prefix = foldText(query) + (query.endsWith(' ') ? ' ' : '');
  return users.filter(user => ` ${foldText(user.displayName)}`.includes(` ${prefix}`));
}

/** Returns each `@name` in `text`. The longest name wins, so "@Ann Lee" does not mention Ann. */
export function findMentionRanges(text: string, names: string[]): TextRange[] {
  const alternatives = names
    .filter(Boolean)
    .sort((first, second) => second.length - first.length)
    .map(name => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  if (alternatives.length === 0) {
    return [];
  }
  const pattern = `(?<!${WORD_CHARACTER})@(?:${alternatives.join('|')})(?!${WORD_CHARACTER})`;
  return Array.from(text.matchAll(new RegExp(pattern, 'gi')), match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** A name that was typed out, not picked, mentions every member who has it. */
export function resolveMentions(
  text: string,
  pickedUsers: Profile[],
  members: Profile[],
): Profile[] {
  const names = [...pickedUsers, ...members].map(user => user.displayName);
  const users = findMentionRanges(text, names).flatMap(({ start, end }) => {
    const name = text.slice(start + 1, end).toLowerCase();
    const hasName = (user: Profile) => user.displayName.toLowerCase() === name;
    return (pickedUsers.some(hasName) ? pickedUsers : members).filter(hasName);
  });
  return deduplicateById(users);
}
