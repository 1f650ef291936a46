import type { Organization, User } from '@shared/schema/accounts';

import type { Mail } from '../lib/mailer';

export function signInCodeMail(to: string, code: string, validMinutes: number): Mail {
  return {
    to,
    subject: `${code} is your Rackwalk sign-in code`,
    text: [
      `Your Rackwalk sign-in code is ${code}`,
      `It works once, within ${validMinutes} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

export function invitationMail(
  invited: User,
  inviter: User,
  organization: Organization,
  appUrl: string,
): Mail {
  return {
    to: invited.email,
    subject: 'You are invited to Rackwalk',
    text: [
      `Hello ${invited.name},`,
      `${inviter.name} has added you to ${organization.name} on Rackwalk, the app for pallet rack inspections. Your role is ${invited.role}.`,
      `Open ${appUrl} or the Rackwalk app, and sign in as ${invited.email}. You need no password.`,
    ].join('\n\n'),
  };
}
