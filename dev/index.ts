import { SetupError } from '../server/lib/errors';
import { createLog } from '../server/lib/log';
import type { Mail } from '../server/lib/mailer';
import { runCommand, stopSignal } from '../server/lib/runCommand';
import { readSettings } from '../server/settings';
import { openContext, startServer } from '../server/start';
import { chooseAddresses, type Addresses } from './addresses';
import { startExpo } from './expo';
import { startInbox } from './inbox';
import { signInCodeIn, startMailCatcher } from './mailCatcher';
import { openSampleData } from './sampleData';
import { seed } from './seed';
import { TEST_LOGINS } from './seed/logins';
import type { SsoProvider } from './ssoProvider';

const DATA_FOLDER = '.data';

runCommand(async () => {
  const addresses = await chooseAddresses(process.argv.slice(2));
  const data = await openSampleData(DATA_FOLDER);
  const mailCatcher = await startMailCatcher(printMail);
  const inbox = await startInbox(mailCatcher.mails);
  // The stand-in lets anyone in, so it stays off the network.
  const sso = addresses.isOnNetwork ? null : await startSsoStandIn(addresses.serverUrl);

  const settings = readSettings({
    ...data.settings,
    ...sso?.settings,
    HOST: addresses.host,
    PORT: String(addresses.serverPort),
    PUBLIC_URL: addresses.serverUrl,
    EXTRA_WEB_ORIGINS: `${addresses.appUrl},http://127.0.0.1:${addresses.appPort}`,
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'Rackwalk <no-reply@rackwalk.test>',
  });
  const context = await openContext(settings, createLog().child({}, { level: 'warn' }));
  if (!data.isSeeded) {
    console.log('Creating the sample warehouses. This happens once.');
    await seed(context);
    await data.markSeeded();
  }
  const server = await startServer(context);
  const stopRequested = stopSignal();
  const expo = startExpo(addresses);
  void expo.ready.then(() => printWelcome(addresses, inbox.url));

  const signal = await Promise.race([stopRequested, expo.exited.then(() => null)]);
  await Promise.all([expo, server, sso, inbox, mailCatcher].map((part) => part?.stop()));
  if (!signal) throw new SetupError('Expo has stopped; its messages are above.');
});

async function startSsoStandIn(serverUrl: string): Promise<SsoProvider> {
  // Loaded late, because its library's warnings would bury a message about the database or a port.
  const { startSsoProvider } = await import('./ssoProvider');
  return startSsoProvider(serverUrl, Object.values(TEST_LOGINS));
}

function printMail(mail: Mail): void {
  const code = signInCodeIn(mail);
  console.log(
    code ? `Sign-in code for ${mail.to}: ${code}` : `Mail to ${mail.to}: ${mail.subject}`,
  );
}

function printWelcome(addresses: Addresses, inboxUrl: string): void {
  const { isOnNetwork, appUrl, appPort, serverUrl } = addresses;
  const tablet = `  Tablet  http://${new URL(serverUrl).hostname}:${appPort} in a development build`;
  const lines = [
    '',
    `Rackwalk is running. Open ${appUrl}`,
    '',
    `  API     ${serverUrl}`,
    `  Inbox   ${inboxUrl}`,
    ...(isOnNetwork ? [tablet] : []),
    '',
    'Test logins. Their codes show here and in the inbox.',
    ...(isOnNetwork ? [] : ['The SSO button lists them too, and needs no code.']),
    '',
    ...Object.values(TEST_LOGINS).map(({ email, about }) => `  ${email.padEnd(25)}${about}`),
    '',
    `Ctrl-C stops everything. Your changes are kept; delete ${DATA_FOLDER}/ to start afresh.`,
    '',
  ];
  console.log(lines.join('\n'));
}
