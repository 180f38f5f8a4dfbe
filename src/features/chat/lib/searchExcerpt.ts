import { matchesQuery } from '../../../utils/textMatching.generated';

/** Three words and their separators. */
const LEADING_TOKEN_COUNT = 6;
const MAX_TOKEN_COUNT = 120;

/** Returns the words and spaces of `text`, starting shortly before the first word that matches. */
export function buildExcerpt(text: string, query: string): { text: string; isMatch: boolean }[] {
  const queryWords = query.split(/\s+/).filter(Boolean);
  const isMatch = (token: string) => queryWords.some(word => matchesQuery(token, word));
  const tokens = text.replace(/\s+/g, ' ').split(/( )/);
  const startIndex = tokens.findIndex(isMatch) - LEADING_TOKEN_COUNT;
  const excerpt = startIndex > LEADING_TOKEN_COUNT ? ['…', ...tokens.slice(startIndex)] : tokens;
  return excerpt.slice(0, MAX_TOKEN_COUNT).map(token => ({ text: token, isMatch: isMatch(token) }));
}
