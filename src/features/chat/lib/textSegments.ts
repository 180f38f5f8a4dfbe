import { find as findLinks } from 'linkifyjs';

import { findMentionRanges, type TextRange } from './mentions';

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

export interface TextSegment {
  text: string;
  url?: string;
  isMention?: boolean;
}

/** Splits a message into plain text, links and mentions. */
export function splitIntoSegments(text: string, mentionNames: string[]): TextSegment[] {
  const links = findLinks(text, { defaultProtocol: 'https' })
    .filter(link => OPENABLE_URL_PATTERN.test(link.href))
    .map(({ start, end, href }) => ({ start, end, url: href }));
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

/** Returns whether `text` has a letter of a right-to-left script before any Latin one. */
export function isRightToLeft(text: string): boolean {
  return /^[^a-z]*[\u05D0-\u08C9]/i.test(text);
}
