import { z } from 'zod';

import { normalizeEmail } from '../lib/emailAddress.js';
import { convertDigitsToAscii } from '../lib/textMatching.js';
import { userSchema } from './users.js';

export const SIGN_IN_CODE_LENGTH = 6;

/** The rule of HTML, which also admits the letters of every script (RFC 6531). */
function isEmailAddress(text: string): boolean {
  return z.regexes.html5Email.test(text.replace(/[\p{L}\p{M}]/gu, 'a'));
}

const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(254)
  .refine(isEmailAddress, 'Expected an email address')
  .regex(/@.+\./, 'Expected a domain with a dot');

const signInCodeSchema = z
  .string()
  .overwrite(code => convertDigitsToAscii(code.normalize('NFKC')).replace(/[\s\p{P}\p{Cf}]/gu, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Expected ${SIGN_IN_CODE_LENGTH} digits`)
  .describe('Spaces and punctuation are ignored.');

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const credentialsSchema = z
  .object({ email: emailSchema, code: signInCodeSchema })
  .meta({ id: 'Credentials' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type Credentials = z.infer<typeof credentialsSchema>;
export type Session = z.infer<typeof sessionSchema>;
