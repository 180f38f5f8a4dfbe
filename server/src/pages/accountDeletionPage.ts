import express, { type Response, Router } from 'express';
import { z } from 'zod';

import type { ServerContext } from '../context.js';
import { ApiError, type ErrorCode } from '../errors.js';
import { parseInput } from '../lib/parseInput.js';
import { codeRequestSchema, credentialsSchema } from '../schemas/auth.js';
import { accountDeletionOptionsSchema } from '../schemas/users.js';
import { deleteAccountWithCode } from '../services/accounts/accountDeletion.js';
import { sendCode } from '../services/accounts/signInCodes.js';
import { sendPage } from './sendPage.js';

const FORM_RATE_LIMIT = { name: 'account deletion forms', maxCount: 1000, windowSec: 300 };

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  code_expired: 'That code has expired. Start again to get a new one.',
  invalid_code: 'That code isn’t right. Check the newest email from us.',
  locked: 'Too many wrong tries. Try again in 10 minutes.',
  mail_unavailable: 'We couldn’t send the email. Check the address and try again.',
  rate_limited: 'That’s too many in a short time. Wait a few minutes.',
};

const INVALID_INPUT_MESSAGES = {
  email: 'Enter an email address like name@example.com.',
  code: 'Enter the 6 digits from the email.',
};

const formSchema = accountDeletionOptionsSchema.extend({
  email: z.string().default(''),
  code: z.string().default(''),
});

type Form = z.infer<typeof formSchema>;
type Step = 'email' | 'code';

function sendForm(response: Response, step: Step, form: Form, errorMessage?: string): void {
  sendPage(response, 'deleteAccount', { title: 'Delete your account', step, form, errorMessage });
}

/** Shows the form again with the user's input, or rethrows an error that the user cannot correct. */
function sendFormError(response: Response, step: Step, form: Form, error: unknown): void {
  const messages = { ...ERROR_MESSAGES, invalid_request: INVALID_INPUT_MESSAGES[step] };
  if (!(error instanceof ApiError) || !messages[error.code]) {
    throw error;
  }
  sendForm(response.status(error.httpStatus), step, form, messages[error.code]);
}

/** Lets a user delete an account without the app, with a mailed code as the proof of identity. */
export function createAccountDeletionPageRouter(context: ServerContext): Router {
  const router = Router();
  router.use('/delete-account', express.urlencoded());

  router.get('/delete-account', (_request, response) => {
    sendForm(response, 'email', formSchema.parse({}));
  });

  router.post('/delete-account', async (request, response) => {
    const form = parseInput(formSchema, request.body);
    try {
      await context.rateLimiter.consume(FORM_RATE_LIMIT, request.ip ?? 'unknown');
      const { email } = parseInput(codeRequestSchema, form);
      await sendCode(context, email);
      sendForm(response, 'code', { ...form, email });
    } catch (error) {
      sendFormError(response, 'email', form, error);
    }
  });

  router.post('/delete-account/confirmation', async (request, response) => {
    const form = parseInput(formSchema, request.body);
    try {
      await context.rateLimiter.consume(FORM_RATE_LIMIT, request.ip ?? 'unknown');
      const credentials = parseInput(credentialsSchema, form);
      const notice = (await deleteAccountWithCode(context, credentials, form))
        ? {
            title: 'Your account has been deleted',
            message: 'If you have a subscription, cancel it in the App Store or Google Play.',
          }
        : { title: 'Nothing to delete', message: `No account uses ${credentials.email}.` };
      sendPage(response, 'notice', notice);
    } catch (error) {
      sendFormError(response, 'code', form, error);
    }
  });

  return router;
}
