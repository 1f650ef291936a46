import type { z } from 'zod';

import { payloadSchemas, type Operation, type ValidOperation } from '../../schema/operations';
import { Refusal } from '../refusals';

export function parseOrRefuse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const messages = parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Refusal('invalid', messages.join('; '));
}

/** Returns `operation` with its payload normalized by the entity's schema, or throws a `Refusal`. */
export function validateOperation(operation: Operation): ValidOperation {
  const schema: z.ZodType = payloadSchemas[operation.entity];
  return { ...operation, payload: parseOrRefuse(schema, operation.payload) } as ValidOperation;
}

/** A validated payload may omit any field. Throws a `Refusal` if it omits one of `fieldNames`. */
export function requireFields<Payload extends object, Name extends keyof Payload & string>(
  payload: Payload,
  fieldNames: readonly Name[],
): asserts payload is Payload & Required<Pick<Payload, Name>> {
  const missingNames = fieldNames.filter((name) => payload[name] === undefined);
  if (missingNames.length === 0) return;
  throw new Refusal('invalid', missingNames.map((name) => `${name}: Required`).join('; '));
}
