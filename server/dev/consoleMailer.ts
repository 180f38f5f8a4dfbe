import type { Mailer } from '../src/integrations/mailer.js';

/** Prints the subject, which contains the sign-in code, instead of sending the mail. */
export const consoleMailer: Mailer = {
  sendMail({ to, subject }) {
    console.log(`Mail to ${to}: ${subject}`);
    return Promise.resolve();
  },
};
