import type { ServerContext } from '../context';
import { deleteAbandonedUploads } from './photos/files';
import { deleteExpiredSessions } from './sessions';
import { deleteOldSignInCodes } from './signInCodes';
import { deleteExpiredSsoCodes } from './sso';

/**
 * Deletes expired codes and sessions, and abandoned uploads. A failure is only logged: the next
 * round makes up for it.
 */
export async function cleanUp(context: ServerContext): Promise<void> {
  try {
    await deleteOldSignInCodes(context);
    await deleteExpiredSsoCodes(context);
    await deleteExpiredSessions(context);
    await deleteAbandonedUploads(context.settings.PHOTO_DIR, context.now());
  } catch (err) {
    context.log.warn({ err }, 'clean-up failed');
  }
}
