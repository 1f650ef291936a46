import { z } from 'zod';

import { PRIORITIES } from './deficiency';
import { id, time } from './fields';
import { siteSchema } from './layout';
import { packedSiteSchema } from './packed';
import { changeSchema } from './records';

export const siteSummarySchema = z.object({
  /** Unresolved deficiencies. One that needs review counts as High. */
  openCounts: z.record(z.enum(PRIORITIES), z.int()),
  lastInspectionAt: time.nullable(),
});
export type SiteSummary = z.infer<typeof siteSummarySchema>;

export const siteCardSchema = siteSchema.extend({
  ...siteSummarySchema.shape,
  /** In the server's list: the caller's conflicts there that they have not cleared. */
  conflictCount: z.int().optional(),
});
export type SiteCard = z.infer<typeof siteCardSchema>;

export const sitesReplySchema = z.object({ sites: z.array(siteCardSchema) });

export const bundleSchema = packedSiteSchema.extend({ cursor: z.string() });
export type Bundle = z.infer<typeof bundleSchema>;

export const pushResultSchema = z.object({
  id: z.string(),
  result: z.enum(['applied', 'conflict', 'rejected']),
  record: z.record(z.string(), z.unknown()).optional(),
  /** Why it was rejected: `code` for programs, `reason` for people. */
  code: z.string().optional(),
  reason: z.string().optional(),
});
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushReplySchema = z.object({ results: z.array(pushResultSchema) });

export const pullReplySchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

export const photoUploadSchema = z.object({ id, deficiencyId: id });
export const photoUploadReplySchema = z.object({ remoteKey: z.string() });
