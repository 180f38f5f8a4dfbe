import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Returns one line with at most `maxByteCount` UTF-8 bytes of `text`, cut between characters. */
export function truncateText(text: string, maxByteCount: number): string {
  let result = '';
  let byteCount = 0;
  for (const character of splitGraphemes(text.replace(/\s+/g, ' '))) {
    byteCount += Buffer.byteLength(character);
    if (byteCount > maxByteCount) {
      return `${result}…`;
    }
    result += character;
  }
  return result;
}
