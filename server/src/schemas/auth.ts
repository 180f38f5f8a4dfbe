import { z } from 'zod';

import { userSchema } from './users.js';

export const SIGN_IN_CODE_LENGTH = 6;

/** Pasted addresses often carry invisible format characters, and CJK keyboards type full-width. */
const emailSchema = z
  .string()
  .overwrite(email =>
    email
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase(),
  )
  .max(254)
  .regex(z.regexes.html5Email, 'Expected an email address')
  .regex(/@.+\./, 'Expected a domain with a dot');

const signInCodeSchema = z
  .string()
  .overwrite(code => code.normalize('NFKC').replace(/[\s\p{P}\p{Cf}]/gu, ''))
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
