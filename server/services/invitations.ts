import { eq } from 'drizzle-orm';

import type { Invitation, User } from '@shared/schema/accounts';

import type { ServerContext } from '../context';
import { users } from '../db/schema/accounts';
import { invitationMail } from './mails';
import type { Caller } from './sessions';
import { createUser, requireOwnSites } from './users';

/** When the mail cannot be sent no user is left, so the same invitation can be sent again. */
export async function inviteUser(
  { db, mailer, settings }: ServerContext,
  { user: inviter, organization }: Caller,
  invitation: Invitation,
): Promise<User> {
  await requireOwnSites(db, organization.id, invitation.siteIds);
  // Not a transaction, which would hold a connection for as long as the mail server takes.
  const invited = await createUser(db, organization.id, invitation);
  if (invited.disabled) return invited;
  try {
    await mailer.send(invitationMail(invited, inviter, organization, settings.PUBLIC_URL));
    return invited;
  } catch (error) {
    await db.delete(users).where(eq(users.id, invited.id));
    throw error;
  }
}
