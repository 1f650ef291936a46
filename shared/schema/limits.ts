/** The bounds of every input, for forms and the server alike. */
export const LIMITS = {
  name: { min: 1, max: 100 },
  city: { min: 0, max: 100 },
  rowCode: { min: 1, max: 12 },
  description: { min: 3, max: 500 },
  recommendedAction: { min: 0, max: 500 },
  componentPosition: { min: 0, max: 100 },
  reason: { min: 1, max: 500 },
  siteSizeM: { min: 1, max: 5000 },
  coordinateM: { min: 0, max: 5000 },
  rowLengthM: { min: 0.5, max: 2000 },
  rowDepthM: { min: 0.2, max: 50 },
  bayCount: { min: 1, max: 200 },
  levelCount: { min: 1, max: 15 },
  positionCount: { min: 1, max: 4 },
  mediumDueDays: { min: 1, max: 365 },
  ratedCapacityKg: { min: 0.1, max: 100_000 },
  declaredLoadKg: { min: 0, max: 100_000 },
  photoEdgePx: { min: 1, max: 20_000 },
} as const;

export const PHOTOS_PER_KIND = 10;
/** Above what one person may add, since merges can bring several people's photos together. */
export const MAX_PHOTOS_PER_DEFICIENCY = 200;
export const MAX_ROWS_PER_SITE = 2000;
export const MAX_OPERATIONS_PER_PUSH = 1000;
