import escapeHtml from 'escape-html';
import { createServer } from 'node:http';

import { listen, stopListening } from '../server/lib/listen';
import type { Mail } from '../server/lib/mailer';
import { signInCodeIn } from './mailCatcher';
import { page } from './page';

const REFRESH_SECONDS = 5;

/** Shows the caught mail, newest first, on a free loopback port. */
export async function startInbox(mails: Mail[]): Promise<{ url: string; stop(): Promise<void> }> {
  const http = createServer((_request, response) => {
    const cards = mails.map(mailCard).reverse().join('');
    response
      .writeHead(200, { 'Content-Type': 'text/html', Refresh: REFRESH_SECONDS })
      .end(page('Test inbox', cards || '<p>No mail yet. Ask for a sign-in code in the app.</p>'));
  });
  return { url: `http://127.0.0.1:${await listen(http)}`, stop: () => stopListening(http, 0) };
}

function mailCard(mail: Mail): string {
  const code = signInCodeIn(mail);
  const heading = code
    ? `<strong class="code">${code}</strong>`
    : `<strong>${escapeHtml(mail.subject)}</strong>`;
  return `<article class="card">
    <small>To ${escapeHtml(mail.to)}</small>${heading}<pre>${escapeHtml(mail.text.trim())}</pre>
  </article>`;
}
