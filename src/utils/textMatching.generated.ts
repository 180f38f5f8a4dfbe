/**
 * How the server and the app compare text. Edit only `server/src/lib/textMatching.ts`:
 * `npm run api:generate` copies it to the app. It also runs on Hermes, so it uses no import, no
 * `Intl` and no `v` flag. A change to stored results needs a new `SEARCH_INDEX_VERSION`.
 */

export interface TextRange {
  start: number;
  end: number;
}

/**
 * Letters that have no Unicode decomposition, by what people type for them. The Latin ones are
 * those that Unicode names after a base letter, and the ligatures of CLDR's Latin-ASCII transform.
 */
const VARIANTS_BY_BASE = {
  a: 'ⱥ',
  b: 'ƀƃɓ',
  c: 'ƈȼ',
  d: 'đðƌɖɗ',
  e: 'ɇɛəǝ',
  f: 'ƒ',
  g: 'ǥɠ',
  h: 'ħɦ',
  i: 'ɨ',
  j: 'ɉʝ',
  k: 'ƙ',
  l: 'łƚɫɬⱡ',
  m: 'ɱ',
  n: 'ƞɲŋ',
  o: 'øɔɵ',
  p: 'ƥ',
  q: 'ɋ',
  r: 'ɍɽ',
  s: 'ȿʂ',
  t: 'ŧƭʈⱦ',
  u: 'ʉ',
  v: 'ʋ',
  y: 'ƴɏ',
  z: 'ƶȥɀ',
  ae: 'æ',
  oe: 'œ',
  th: 'þ',
  σ: 'ς',
  // Alef, kaf, heh and yeh, which Arabic, Persian and Urdu keyboards type differently.
  '\u0627': '\u0671',
  '\u0643': '\u06a9',
  '\u0647': '\u0629\u06c1\u06d5',
  '\u064a': '\u0649\u06cc',
};
const BASE_BY_VARIANT = new Map(
  Object.entries(VARIANTS_BY_BASE).flatMap(([base, variants]) =>
    [...variants].map(variant => [variant, base] as const),
  ),
);

/** In other scripts, such as kana, Devanagari and Thai, a mark makes another letter. So it does in й. */
const OPTIONAL_MARKS_PATTERN =
  /(?!и\u0306)([\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\d])\p{M}+/gu;
/** Invisible characters, the Arabic tatweel and apostrophes. */
const IGNORED_PATTERN = /[\p{Default_Ignorable_Code_Point}\u0640'‘’ʻʼ]/gu;
/** What precedes a word without a space: an apostrophe, as in "l'hôtel", or the Arabic article. */
const ATTACHED_PREFIX_PATTERN = /['’]|(?<![\p{L}\p{M}])[\u0648\u0641\u0628]?\u0627\u0644/gu;

/** The last three are blank symbols: a Braille cell, an object placeholder and a notehead. */
const VISIBLE_CHARACTER_PATTERN =
  /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\p{M}\u2800\ufffc\u{1d159}]/u;

const UNSPACED_SCRIPTS =
  '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}ー\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}\\p{sc=Myanmar}';
/** A letter that may follow a name or a link without a space. Korean attaches its particles. */
export const UNSPACED_LETTER = `[${UNSPACED_SCRIPTS}\\p{sc=Hangul}]`;
const WORD_CHARACTER = `(?!${UNSPACED_LETTER})[\\p{L}\\p{M}\\p{N}_]`;
const WORD_CONTINUATION_PATTERN = new RegExp(`^(?:${WORD_CHARACTER}|\\p{M})`, 'u');
export const MENTION_SIGN = `(?<!${WORD_CHARACTER})[@＠]`;
const MENTION_SIGN_PATTERN = new RegExp(MENTION_SIGN, 'gu');
const MAX_MENTION_LENGTH = 200;

const NGRAM_LENGTH = 4;
const TOKEN_PATTERN = new RegExp(
  [
    `((?:(?!\\p{P})[${UNSPACED_SCRIPTS}])+)`,
    `(?:(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{M}\\p{N}]){1,64}`,
    '\\p{Extended_Pictographic}',
    '\\p{Regional_Indicator}{2}',
  ].join('|'),
  'gu',
);

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER_PATTERN.test(text);
}

/** Unicode encodes each script's digits in a run from 0 to 9, and some runs are adjacent. */
export function convertDigitsToAscii(text: string): string {
  return text.replace(/(?!\d)\p{Nd}/gu, digit => {
    const codePoint = digit.codePointAt(0) ?? 0;
    let offset = 0;
    while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) {
      offset += 1;
    }
    return String(offset % 10);
  });
}

/** Removes the differences that a search ignores: case, accents, width and the form of digits. */
export function foldText(text: string): string {
  // The round trip through upper case also folds ß to ss, and ı to i.
  const caselessText = text.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase();
  return convertDigitsToAscii(caselessText)
    .replace(IGNORED_PATTERN, '')
    .replace(OPTIONAL_MARKS_PATTERN, '$1')
    .replace(/\P{ASCII}/gu, letter => BASE_BY_VARIANT.get(letter) ?? letter)
    .normalize('NFC');
}

/** Splits `text` into words and emoji. In a script without spaces, every character starts a term. */
function listTerms(text: string, minNgramLength: number): string[] {
  const terms = [...foldText(text).matchAll(TOKEN_PATTERN)].flatMap(([token, unspacedRun]) => {
    const characters = [...token];
    const ngramCount = Math.max(1, characters.length - minNgramLength + 1);
    return unspacedRun
      ? Array.from({ length: ngramCount }, (_, index) =>
          characters.slice(index, index + NGRAM_LENGTH).join(''),
        )
      : token;
  });
  return [...new Set(terms)];
}

/** Returns the terms by which `text` is found. None contains a quote or a backslash. */
export function extractIndexTerms(text: string): string[] {
  const detachedText = text.replace(ATTACHED_PREFIX_PATTERN, ' ');
  return listTerms(detachedText === text ? text : `${text} ${detachedText}`, 1);
}

/** A text matches `query` if each of these terms begins one of its index terms. */
export function extractQueryTerms(query: string): string[] {
  return listTerms(query, NGRAM_LENGTH);
}

export function matchesQuery(text: string, query: string): boolean {
  const terms = extractIndexTerms(text);
  const prefixes = extractQueryTerms(query);
  const isFound = (prefix: string) => terms.some(term => term.startsWith(prefix));
  return prefixes.length > 0 && prefixes.every(isFound);
}

export function getSearchableText(message: { body: string; attachments: { name: string }[] }) {
  return [message.body, ...message.attachments.map(({ name }) => name)].join(' ').trim();
}

/** A name matches `query` if its folded form contains each of these words. */
export function splitNameQuery(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Returns the length of the start of `text` that spells `foldedName` and ends a word, or 0. */
function measureName(text: string, foldedName: string): number {
  for (let length = 1; length <= text.length; length += 1) {
    const endsWord = !WORD_CONTINUATION_PATTERN.test(text.slice(length));
    if (endsWord && foldText(text.slice(0, length)) === foldedName) {
      return length;
    }
  }
  return 0;
}

/** Returns each `@name` in `text`. The longest name wins, so "@Ann Lee" does not mention Ann. */
export function findMentionRanges(text: string, names: string[]): TextRange[] {
  const signs = [...text.matchAll(MENTION_SIGN_PATTERN)];
  const foldedNames = signs.length > 0 ? names.map(foldText).filter(Boolean) : [];
  const ranges: TextRange[] = [];
  for (const { index: start } of signs) {
    const followingText = text.slice(start + 1, start + 1 + MAX_MENTION_LENGTH);
    const foldedText = foldText(followingText);
    const lengths = foldedNames
      .filter(name => foldedText.startsWith(name))
      .map(name => measureName(followingText, name));
    const nameLength = Math.max(0, ...lengths);
    if (nameLength > 0 && start >= (ranges.at(-1)?.end ?? 0)) {
      ranges.push({ start, end: start + 1 + nameLength });
    }
  }
  return ranges;
}
