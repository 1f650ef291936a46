import type { ServerContext } from '../context';
import { deleteExpiredSessions } from './sessions';
import { deleteOldSignInCodes } from './signInCodes';
import { deleteExpiredSsoCodes } from './sso';

/** Deletes expired codes and sessions. A failure is only logged: the next round makes up for it. */
export async function cleanUp(context: ServerContext): Promise<void> {
  try {
    await deleteOldSignInCodes(context);
    await deleteExpiredSsoCodes(context);
    await deleteExpiredSessions(context);
  } catch (err) {
    context.log.warn({ err }, 'clean-up failed');
  }
}
