import { find as findLinks } from 'linkifyjs';

import {
  findMentionRanges,
  type TextRange,
  UNSPACED_LETTER,
} from '../../../utils/textMatching.generated';

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;
/**
 * A change of script inside the title of a page or file, as in `/JR東日本` and `/資料v2.pdf`. Text
 * that follows a lowercase word, as in `/map三点见`, or that starts with hiragana, is prose.
 */
const TITLE_AFTER_LATIN = `(?<=(?:/|${UNSPACED_LETTER})[A-Z]+[a-z]*)\\P{sc=Hiragana}`;
const TITLE_BEFORE_LATIN = `(?<=/[A-Z]*${UNSPACED_LETTER}{2,})(?!https?:|www\\.)`;
/** Where a link starts or ends in text without spaces. linkify knows only whitespace. */
const LINK_BOUNDARY_PATTERN = new RegExp(
  [
    // Emoji and punctuation outside ASCII, except what the titles of pages contain.
    '((?![\\p{ASCII}\\p{Pd}·・’])[\\p{P}\\p{Extended_Pictographic}～])',
    `(?<=[a-zA-Z])(?=${UNSPACED_LETTER})(?!${TITLE_AFTER_LATIN})`,
    `(?<=${UNSPACED_LETTER})(?=[a-zA-Z][\\w-]*[.:@])(?!${TITLE_BEFORE_LATIN})`,
  ].join('|'),
  'u',
);
/** The blocks that Unicode reserves for right-to-left scripts. */
const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export interface TextSegment {
  text: string;
  url?: string;
  isMention?: boolean;
}

function findLinkRanges(text: string): (TextRange & { url: string })[] {
  const ranges = [];
  let offset = 0;
  for (const part of text.split(LINK_BOUNDARY_PATTERN).filter(Boolean)) {
    for (const { start, end, href } of findLinks(part, { defaultProtocol: 'https' })) {
      ranges.push({ start: offset + start, end: offset + end, url: href });
    }
    offset += part.length;
  }
  return ranges.filter(({ url }) => OPENABLE_URL_PATTERN.test(url));
}

/** Splits a message into plain text, links and mentions. */
export function splitIntoSegments(text: string, mentionNames: string[]): TextSegment[] {
  const links = findLinkRanges(text);
  const mentions = findMentionRanges(text, mentionNames).map(range => ({
    ...range,
    isMention: true,
  }));
  const ranges: (TextRange & Omit<TextSegment, 'text'>)[] = [...links, ...mentions];
  ranges.sort((first, second) => first.start - second.start);

  const segments: TextSegment[] = [];
  let index = 0;
  for (const { start, end, ...attributes } of ranges) {
    if (start >= index) {
      segments.push(
        { text: text.slice(index, start) },
        { text: text.slice(start, end), ...attributes },
      );
      index = end;
    }
  }
  return [...segments, { text: text.slice(index) }].filter(segment => segment.text !== '');
}

function isProse({ url, isMention }: TextSegment): boolean {
  return !url && !isMention;
}

/** The first letter sets the direction. Mentions and links count only if no other text has one. */
export function isRightToLeft(segments: TextSegment[]): boolean {
  const text = [...segments.filter(isProse), ...segments].map(segment => segment.text).join('');
  return RIGHT_TO_LEFT_PATTERN.test(/\p{L}/u.exec(text)?.[0] ?? '');
}

/** Makes the platform lay out mixed text by `isRightToLeft`, with each mention and link in one piece. */
export function addDirectionMarks(segments: TextSegment[]): TextSegment[] {
  if (segments.every(isProse) || !segments.some(({ text }) => RIGHT_TO_LEFT_PATTERN.test(text))) {
    return segments;
  }
  return [
    { text: isRightToLeft(segments) ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK },
    ...segments.flatMap(segment =>
      isProse(segment)
        ? segment
        : [{ text: FIRST_STRONG_ISOLATE }, segment, { text: POP_DIRECTIONAL_ISOLATE }],
    ),
  ];
}
