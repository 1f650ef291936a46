import { createTransport } from 'nodemailer';

import { ApiError } from './errors';

/** Plain text only, so that no name can ever become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Connects as `send` does and fails as it would, but sends nothing. */
  check(): Promise<void>;
}

// Nodemailer's own timeouts run to minutes, and someone is waiting at the sign-in screen.
const TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      dnsTimeout: TIMEOUT_MS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail).catch(refuse);
    },
    async check() {
      await transport.verify().catch(refuse);
    },
  };
}

function refuse(cause: unknown): never {
  throw new ApiError('mail_unavailable', 'The email could not be sent. Try again shortly.', {
    cause,
  });
}
