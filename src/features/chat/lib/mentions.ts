import type { Profile } from '../../../api/generated';
import { deduplicateById } from '../../../utils/deduplicateById';
import {
  findMentionRanges,
  foldText,
  MENTION_SIGN,
  type TextRange,
  UNSPACED_LETTER,
} from '../../../utils/textMatching.generated';

const QUERY_PATTERN = new RegExp(`${MENTION_SIGN}(?!\\s)([^@＠\\n]{0,40})$`, 'u');
const MENTION_WORD_PATTERN = new RegExp(`${MENTION_SIGN}[\\p{L}\\p{M}\\p{N}]+`, 'gu');
const WORD_START_PATTERN = new RegExp(`^|(?<=[\\s\\p{P}])|(?=${UNSPACED_LETTER})`, 'gu');

/** Completed and highlighted like a member, but never listed in a message's `mentions`. */
export const ASSISTANT_PROFILE: Profile = {
  id: 'assistant',
  displayName: 'assistant',
  avatarUrl: null,
};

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
  const prefix = foldText(query);
  return users.filter(user => {
    const name = foldText(user.displayName);
    const wordStarts = [...name.matchAll(WORD_START_PATTERN)];
    return wordStarts.some(({ index }) => name.startsWith(prefix, index));
  });
}

/**
 * Returns the names to highlight in `text`. The server sends the current `mentionNames`, so if
 * `text` lacks one of them, that user was renamed. The other `@words` count as the former names only
 * if they do not outnumber the renamed users.
 */
export function listHighlightedNames(text: string, mentionNames: string[]): string[] {
  const names = [...mentionNames, ASSISTANT_PROFILE.displayName];
  const missingNames = mentionNames.filter(name => findMentionRanges(text, [name]).length === 0);
  if (missingNames.length === 0) {
    return names;
  }
  const mentionIndexes = findMentionRanges(text, names).map(({ start }) => start);
  const otherWords = [...text.matchAll(MENTION_WORD_PATTERN)]
    .filter(({ index }) => !mentionIndexes.includes(index))
    .map(([word]) => word.slice(1));
  return new Set(otherWords).size <= missingNames.length ? [...names, ...otherWords] : names;
}

/** A name that was typed out, not picked, mentions every member who has it. */
export function resolveMentions(
  text: string,
  pickedUsers: Profile[],
  members: Profile[],
): Profile[] {
  const names = [...pickedUsers, ...members].map(user => user.displayName);
  const users = findMentionRanges(text, names).flatMap(({ start, end }) => {
    const name = text.slice(start + 1, end);
    const hasName = (user: Profile) => foldText(user.displayName) === foldText(name);
    const matches = (pickedUsers.some(hasName) ? pickedUsers : members).filter(hasName);
    const exactMatches = matches.filter(user => user.displayName === name);
    return exactMatches.length > 0 ? exactMatches : matches;
  });
  return deduplicateById(users);
}
