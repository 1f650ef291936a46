import { z } from 'zod';

import { id } from '@shared/schema/fields';

import { ApiError } from '../../lib/errors';
import type { SiteHead } from '../sites';

export interface Cursor {
  siteId: string;
  /** The number of the last change that the device has. */
  seen: number;
  /** The site's latest commit when the cursor was given out. */
  commitId: string;
}

export type LatestCommit = Pick<SiteHead, 'id' | 'changeCount' | 'commitId'>;

const cursorParts = z.tuple([id, z.string().regex(/^\d{1,15}$/), id]);

export function formatCursor(site: LatestCommit, seen: number = site.changeCount): string {
  return [site.id, seen, site.commitId].join('.');
}

export function parseCursor(text: string): Cursor {
  const parts = cursorParts.safeParse(text.split('.'));
  if (!parts.success) throw cursorUnknown();
  const [siteId, seen, commitId] = parts.data;
  return { siteId, seen: Number(seen), commitId };
}

export function cursorUnknown(): ApiError {
  return new ApiError(
    'cursor_unknown',
    'The server does not know this cursor. Download the site again.',
  );
}
