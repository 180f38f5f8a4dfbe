import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  recipients: string[];
  /** Headers and body, as transmitted. */
  source: string;
}

/** Starts an SMTP server on loopback that keeps the mail it receives. */
export async function startSmtpServer() {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      text(stream).then(source => {
        mails.push({
          recipients: session.envelope.rcptTo.map(recipient => recipient.address),
          source,
        });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,

    getSignInCode(email: string): string {
      const mail = mails.findLast(({ recipients }) => recipients.includes(email));
      const code = mail?.source.match(/code is (\d{6})/)?.[1];
      if (!code) {
        throw new Error(`No sign-in code was mailed to ${email}`);
      }
      return code;
    },

    stop: () => new Promise<void>(resolve => smtpServer.close(() => resolve())),
  };
}
