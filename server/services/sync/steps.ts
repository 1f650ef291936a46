import { z } from 'zod';

import { parseOrRefuse } from '@shared/rules/apply/edit';
import { Refusal } from '@shared/rules/refusals';
import {
  operationSchema,
  payloadSchemas,
  type Intent,
  type Operation,
} from '@shared/schema/operations';

/** An operation whose payload has passed its entity's schema. */
export type ValidOperation = Intent & Pick<Operation, 'id'>;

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
    const schema: z.ZodType = payloadSchemas[step.operation.entity];
    const payload = parseOrRefuse(schema, step.operation.payload);
    // Deletes are soft, so a record that is sent with the flag asks for one too.
    const op = step.operation.payload.deleted === true ? 'delete' : step.operation.op;
    step.operation = step.valid = { ...step.operation, op, payload } as ValidOperation;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    step.refusal = error;
  }
  return step;
}
