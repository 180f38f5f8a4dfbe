import { foldText } from '../../../utils/text';

/** Three words and their separators. */
const LEADING_TOKEN_COUNT = 6;
const MAX_TOKEN_COUNT = 120;

function splitQuery(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return splitQuery(query).every(term => foldedText.includes(term));
}

/** Returns the words and spaces of `text`, starting shortly before the first word that matches. */
export function buildExcerpt(text: string, query: string): { text: string; isMatch: boolean }[] {
  const terms = splitQuery(query);
  const tokens = text.split(/( )/).map(token => ({
    text: token,
    isMatch: terms.some(term => foldText(token).includes(term)),
  }));
  const startIndex = tokens.findIndex(token => token.isMatch) - LEADING_TOKEN_COUNT;
  const excerpt =
    startIndex > LEADING_TOKEN_COUNT
      ? [{ text: '…', isMatch: false }, ...tokens.slice(startIndex)]
      : tokens;
  return excerpt.slice(0, MAX_TOKEN_COUNT);
}
