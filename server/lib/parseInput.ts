import type { z } from 'zod';

import { ApiError } from './errors';

const MAX_PROBLEMS_NAMED = 5;

/** The input as its schema cleans it, or a 400 that names the fields at fault. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const problems = result.error.issues
    .slice(0, MAX_PROBLEMS_NAMED)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message));
  throw new ApiError('invalid_request', problems.join('; '));
}
