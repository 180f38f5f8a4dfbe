import { convertDigitsToAscii } from '../../../utils/textMatching.generated';

export const CODE_LENGTH = 6;

/** Returns up to six digits from typed or pasted text. A whole code wins over other numbers in it. */
export function parseSignInCode(text: string): string {
  const normalizedText = convertDigitsToAscii(text.normalize('NFKC'));
  const wholeCode = /\b\d{3}\D?\d{3}\b/.exec(normalizedText)?.[0];
  // A paste into a partly filled field is appended, so the newest digits are the code.
  return (wholeCode ?? normalizedText).replace(/\D/g, '').slice(-CODE_LENGTH);
}
