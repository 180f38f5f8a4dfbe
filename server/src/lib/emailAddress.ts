import { domainToASCII, domainToUnicode } from 'node:url';

import { convertDigitsToAscii } from './textMatching.js';

const DOMAIN_PATTERN = /(?<=@)[^@]+$/;

/** Undoes smart punctuation, full-width input, and the space or period that a keyboard adds. */
function revertKeyboardChanges(text: string): string {
  return text
    .replace(/[‘’ʼ´]/g, "'")
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('—', '--')
    .replace(/[\p{Pd}−]|(?<=\w)ー/gu, '-')
    .replace(/[。۔।]/g, '.')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.@]) ?/g, '$1')
    .trim()
    .replace(/[.,;]$/, '');
}

/** Returns the one form under which an address is stored: lower case, with a Punycode domain. */
export function normalizeEmail(input: string): string {
  const text = revertKeyboardChanges(input);
  const address = /<([^<>]+)>$/.exec(text)?.[1] ?? text.replace(/^mailto:/i, '');
  return convertDigitsToAscii(address)
    .replaceAll('İ', 'i')
    .replace(DOMAIN_PATTERN, domain => (/\P{ASCII}/u.test(domain) ? domainToASCII(domain) : domain))
    .toLowerCase();
}

/** Returns a stored address as its owner writes it. */
export function formatEmail(email: string): string {
  return email.replace(DOMAIN_PATTERN, domain => domainToUnicode(domain) || domain);
}
