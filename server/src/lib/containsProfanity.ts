import {
  DataSet,
  englishDataset,
  type EnglishProfaneWord,
  englishRecommendedTransformers,
  RegExpMatcher,
} from 'obscenity';

import { foldText } from './textMatching.js';

/** These are also the names of people, places or pastimes. */
const AMBIGUOUS_WORDS: EnglishProfaneWord[] = ['abo', 'dick', 'dyke', 'hooker', 'negro', 'scat'];
const INNOCENT_PHRASES = [
  'annals',
  'assos',
  'blue tit',
  'blue tits',
  'booby',
  'cum laude',
  'cumming',
  'fck',
  'sex ed',
  'same sex',
  'same-sex',
];

/** What can precede and follow a match within its word. Other letters make it another word. */
const PREFIX_PATTERN = /(?<!\p{L})(?:bull|horse|dip|dumb)?$/u;
const SUFFIX_PATTERN =
  /^(?:\p{L}?(?:ed|er|ing|y|ie)|e|o|ion|got|hole|head|face|bag|s?ucker|hub|star|ography)?s?(?!\p{L})/u;
/** A match that counts inside any word. */
const UNMISTAKABLE_PATTERN = /fuck|\p{L}{7}/u;
/** The separators in "f.u.c.k". */
const SPELLING_SEPARATOR_PATTERN = /(?<=\b[a-z])[ .*-](?=[a-z]\b)/g;
const CAMEL_CASE_BOUNDARY_PATTERN = /(?<=\p{Ll}{2})(?=\p{Lu}\p{Ll})/gu;

const { blacklistedTerms, whitelistedTerms = [] } = new DataSet<{
  originalWord: EnglishProfaneWord;
}>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => AMBIGUOUS_WORDS.some(word => word === metadata?.originalWord))
  .build();

const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...INNOCENT_PHRASES],
  ...englishRecommendedTransformers,
});

/**
 * Knows English only. The library also matches inside "Fukuoka" and reads "455" as a word, so a
 * match counts only if it is a whole word that consists mostly of letters.
 */
export function containsProfanity(name: string): boolean {
  const text = foldText(name.replace(CAMEL_CASE_BOUNDARY_PATTERN, ' ')).replace(
    SPELLING_SEPARATOR_PATTERN,
    '',
  );
  return matcher.getAllMatches(text).some(({ startIndex, endIndex }) => {
    const match = text.slice(startIndex, endIndex + 1);
    const digitCount = match.replace(/\D/g, '').length;
    const isWholeWord =
      PREFIX_PATTERN.test(text.slice(0, startIndex)) &&
      SUFFIX_PATTERN.test(text.slice(endIndex + 1));
    return (isWholeWord || UNMISTAKABLE_PATTERN.test(match)) && digitCount < match.length / 2;
  });
}
