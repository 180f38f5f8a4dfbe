import type { Profile } from '../../schemas/users.js';

/** A letter or digit of a script that separates words with spaces. */
const WORD_CHARACTER = '[\\p{Cased_Letter}\\p{sc=Arabic}\\p{sc=Hebrew}\\p{N}]';

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** Account deletion erases mentions, so a name in an answer is stored as one. */
export function convertNamesToMentions(
  text: string,
  people: Profile[],
): { body: string; mentions: string[] } {
  const names = people
    .map(person => person.displayName)
    .filter(name => name !== '')
    .sort((first, second) => second.length - first.length);
  if (names.length === 0) {
    return { body: text, mentions: [] };
  }
  const alternatives = names.map(escapePattern).join('|');
  const pattern = new RegExp(
    `@?(?<!${WORD_CHARACTER})(${alternatives})(?!${WORD_CHARACTER})`,
    'gu',
  );
  const foundNames = [...text.matchAll(pattern)].map(match => match[1]);
  return {
    body: text.replace(pattern, '@$1'),
    mentions: people.filter(person => foundNames.includes(person.displayName)).map(({ id }) => id),
  };
}
