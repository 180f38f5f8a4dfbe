import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { hashSha256 } from '../../lib/hash.js';
import * as attemptRepository from '../../repositories/failedAttempts.js';
import * as codeRepository from '../../repositories/signInCodes.js';
import { type Credentials, SIGN_IN_CODE_LENGTH } from '../../schemas/auth.js';
import { verifyWithAttemptLimit } from '../requests/attemptLimit.js';

export const SIGN_IN_DATA_RETENTION_HOURS = 24;
const CODE_LIFETIME_MINUTES = 10;
const CODE_RATE_LIMIT = { name: 'sign-in codes', maxCount: 10, windowSec: 600, isShared: true };

function hashCode({ email, code }: Credentials): string {
  return hashSha256(`${email}:${code}`);
}

/** Mails a new code to `email`. Once the mail is accepted, the previous code becomes invalid. */
export async function sendCode(context: ServerContext, email: string): Promise<void> {
  await context.rateLimiter.consume(CODE_RATE_LIMIT, email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await context.mailer.sendMail({
      to: email,
      subject: `${code} is your Squelch code`,
      text:
        `Your Squelch code is ${code}.\n\n` +
        `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.\n` +
        'If you did not ask for it, you can ignore this email.\n',
    });
  } catch (error) {
    await context.rateLimiter.refund(CODE_RATE_LIMIT, email);
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message', {
      cause: error,
    });
  }
  await codeRepository.upsertCode(context.db, {
    emailHash: hashSha256(email),
    codeHash: hashCode({ email, code }),
    expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES),
  });
}

/** Consumes the code, or throws `invalid_code`, `code_expired` or `locked`. */
export async function consumeCode(context: ServerContext, credentials: Credentials): Promise<void> {
  const { email } = credentials;
  const isValid = await verifyWithAttemptLimit(context, `sign-in:${email}`, async transaction => {
    const code = await codeRepository.deleteMatchingCode(
      transaction,
      hashSha256(email),
      hashCode(credentials),
    );
    if (code && code.expiresAt <= context.clock.now()) {
      throw new ApiError('code_expired', `code is older than ${CODE_LIFETIME_MINUTES} minutes`);
    }
    return code !== undefined;
  });
  if (!isValid) {
    throw new ApiError('invalid_code', 'code does not match the newest code sent to email');
  }
}

export async function deleteStaleSignInData({ db, clock }: ServerContext): Promise<void> {
  const cutoff = subHours(clock.now(), SIGN_IN_DATA_RETENTION_HOURS);
  await codeRepository.deleteCodesExpiredBefore(db, cutoff);
  await attemptRepository.deleteCountersUpdatedBefore(db, cutoff);
}
