import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listen } from '../server/lib/listen';
import type { Mail } from '../server/lib/mailer';

export interface MailCatcher {
  /** For the server's `SMTP_URL`. */
  smtpUrl: string;
  /** Oldest first. A mail is here before its sender hears that it was accepted. */
  mails: Mail[];
  stop(): Promise<void>;
}

/** A real SMTP server on a free loopback port, which keeps what it gets and delivers nothing. */
export async function startMailCatcher(onMail?: (mail: Mail) => void): Promise<MailCatcher> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text };
          mails.push(mail);
          onMail?.(mail);
        }
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
  const port = await listen(smtp.server);
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    mails,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export function signInCodeIn(mail: Mail): string | undefined {
  return /^\d{6}\b/.exec(mail.subject)?.[0];
}

export function latestSignInCode(mails: Mail[], email: string): string {
  const codes = mails.filter(({ to }) => to === email).map(signInCodeIn);
  const code = codes.findLast(Boolean);
  if (!code) throw new Error(`No sign-in code was mailed to ${email}`);
  return code;
}
