import { applyOperation, type ApplyContext, type Outcome } from '@shared/rules/apply';
import { validateOperation } from '@shared/rules/apply/validate';
import { Refusal } from '@shared/rules/refusals';
import type { SiteDraft } from '@shared/rules/siteDraft';
import type { Operation } from '@shared/schema/operations';

/** Validates and applies `operation`. An invalid payload is a rejection, as on the server. */
export function validateAndApply(
  draft: SiteDraft,
  operation: Operation,
  context: ApplyContext,
): Outcome {
  try {
    return applyOperation(draft, validateOperation(operation), context);
  } catch (error) {
    if (error instanceof Refusal) return { result: 'rejected', refusal: error };
    throw error;
  }
}
