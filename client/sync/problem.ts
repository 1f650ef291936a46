import { NewerFormatError } from '@/storage/partition';
import type { Problem, ProblemCode } from '@/types/engine';
import { Refusal } from '@shared/rules/refusals';

export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    message: string,
  ) {
    super(message);
  }
}

/** Requests and rules name their failures, so any other comes from the device's storage. */
export function problemOf(error: unknown): Problem {
  const message = error instanceof Error ? error.message : String(error);
  if (error instanceof ProblemError || error instanceof Refusal) {
    return { code: error.code, message };
  }
  const code = error instanceof NewerFormatError ? 'storage_too_new' : 'storage_failed';
  return { code, message };
}

export function hasCode(error: unknown, ...codes: ProblemCode[]): boolean {
  return codes.includes(problemOf(error).code);
}
