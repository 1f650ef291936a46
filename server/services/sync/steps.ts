import { z } from 'zod';

import { parseOrRefuse, validateOperation } from '@shared/rules/apply/validate';
import { Refusal } from '@shared/rules/refusals';
import { operationSchema, type Operation, type ValidOperation } from '@shared/schema/operations';

/** One element of a batch, on its way to a result. */
export interface Step {
  /** The id as it was sent, which the result repeats. */
  sentId: string;
  /** Absent when not even the envelope could be read. */
  operation?: Operation;
  valid?: ValidOperation;
  siteId?: string;
  /** Whether its record exists by the time that its turn comes. */
  hasRecord?: boolean;
  refusal?: Refusal;
}

const withId = z.object({ id: z.string().max(100) }).catch({ id: '' });

export function parseStep(sent: unknown): Step {
  const step: Step = { sentId: withId.parse(sent).id };
  try {
    step.operation = parseOrRefuse(operationSchema, sent);
    // Deletes are soft, so a record that is sent with the flag asks for one too.
    if (step.operation.payload.deleted === true) step.operation.op = 'delete';
    step.valid = validateOperation(step.operation);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    step.refusal = error;
  }
  return step;
}
