import { z } from 'zod';

import { count, id, measure, synced, text } from './fields';
import { LIMITS } from './limits';

const rating = measure(LIMITS.ratedCapacityKg).nullable();

export const siteFields = z.object({
  name: text(LIMITS.name),
  city: text(LIMITS.city),
  widthM: measure(LIMITS.siteSizeM),
  depthM: measure(LIMITS.siteSizeM),
  mediumDueDays: count(LIMITS.mediumDueDays),
});
export type SiteFields = z.infer<typeof siteFields>;

export const siteSchema = synced.extend({ ...siteFields.shape, orgId: id, deleted: z.boolean() });
export type Site = z.infer<typeof siteSchema>;

export const rackRowFields = z.object({
  code: text(LIMITS.rowCode),
  x: measure(LIMITS.coordinateM),
  y: measure(LIMITS.coordinateM),
  lengthM: measure(LIMITS.rowLengthM),
  depthM: measure(LIMITS.rowDepthM),
  rotationDeg: z.literal([0, 90]),
  bayCount: count(LIMITS.bayCount),
  levelCount: count(LIMITS.levelCount),
  positionCount: count(LIMITS.positionCount),
  ratedCapacityKg: rating,
});
export type RackRowFields = z.infer<typeof rackRowFields>;

export const rackRowSchema = synced.extend({
  ...rackRowFields.shape,
  // The most that the row ever had: a late finding can bring back no more than this.
  peakBayCount: count(LIMITS.bayCount),
  peakLevelCount: count(LIMITS.levelCount),
  peakPositionCount: count(LIMITS.positionCount),
  deleted: z.boolean(),
});
export type RackRow = z.infer<typeof rackRowSchema>;

/** Null follows the row. */
export const bayFields = z.object({
  levelCount: count(LIMITS.levelCount).nullable(),
  ratedCapacityKg: rating,
});

export const baySchema = synced.extend({
  ...bayFields.shape,
  rowId: id,
  index: count(LIMITS.bayCount),
});
export type Bay = z.infer<typeof baySchema>;

/** A null rating follows the bay; a null load is not declared. */
export const palletLocationFields = z.object({
  ratedCapacityKg: rating,
  declaredLoadKg: measure(LIMITS.declaredLoadKg).nullable(),
});
export type PalletLocationFields = z.infer<typeof palletLocationFields>;

export const palletLocationSchema = synced.extend({
  ...palletLocationFields.shape,
  bayId: id,
  level: count(LIMITS.levelCount),
  position: count(LIMITS.positionCount),
});
export type PalletLocation = z.infer<typeof palletLocationSchema>;
