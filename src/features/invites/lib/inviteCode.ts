import { foldText } from '../../../utils/textMatching.generated';

const CODE_PATTERN = /^[a-z\d]{10}$/i;
const LINK_PATTERN = /\/join\/([a-z\d]{5}-?[a-z\d]{5})(?![a-z\d])/i;
/** In running text, only capitals and digits of the server's alphabet count, and no phone number. */
const PRINTED_CODE_PATTERN = /\b(?!\d{5}-?\d{5})[2-9A-HJKMNP-TW-Z]{5}-?[2-9A-HJKMNP-TW-Z]{5}\b/;

function normalizeCode(text: string): string {
  return text.replace(/[\s\u2010-\u2015\u200B-\u200F-]/g, '').toUpperCase();
}

export function parseInviteLink(text: string): string | undefined {
  const code = LINK_PATTERN.exec(text)?.[1];
  return code && normalizeCode(code);
}

/** Finds the code in a typed code, a link, or a pasted message that contains either. */
export function parseInviteCode(text: string): string | undefined {
  const candidate = normalizeCode(
    parseInviteLink(text) ?? PRINTED_CODE_PATTERN.exec(text)?.[0] ?? foldText(text),
  );
  return CODE_PATTERN.test(candidate) ? candidate : undefined;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 5)}-${code.slice(5)}`;
}
