import { z } from 'zod';

import { deficiencyActions, deficiencyFields, photoFields } from './deficiency';
import { id, time, uncheckedObject, version } from './fields';
import { bayCheckFields, inspectionFields } from './inspection';
import { bayFields, palletLocationFields, rackRowFields, siteFields } from './layout';

const envelope = z.object({ siteId: id, updatedAt: time });

/** A payload holds only what changed. Fields that are not listed here are ignored. */
export const payloadSchemas = {
  site: envelope.extend(siteFields.shape).partial(),
  rackRow: envelope.extend(rackRowFields.shape).partial(),
  bay: envelope.extend(bayFields.shape).partial(),
  palletLocation: envelope.extend(palletLocationFields.shape).partial(),
  inspection: envelope.extend(inspectionFields.shape).partial(),
  bayCheck: envelope.extend(bayCheckFields.shape).partial(),
  deficiency: envelope
    .extend({
      ...deficiencyFields.shape,
      ...deficiencyActions.shape,
      inspectionId: id.nullable(),
      createdAt: time,
    })
    .partial(),
  photo: envelope.extend(photoFields.shape).partial(),
  conflict: envelope.partial(),
};

export type WritableEntity = keyof typeof payloadSchemas;
export type Payload<E extends WritableEntity> = z.infer<(typeof payloadSchemas)[E]>;

export const operationSchema = z.object({
  id,
  entity: z.object(payloadSchemas).keyof(),
  entityId: id,
  op: z.enum(['upsert', 'delete']),
  payload: z.preprocess((given) => given ?? {}, uncheckedObject()).default({}),
  baseVersion: version,
});
export type Operation = z.infer<typeof operationSchema>;

/** An operation as a command words it, before the queue gives it an id. */
export type Intent = {
  [E in WritableEntity]: Omit<Operation, 'id' | 'entity' | 'payload'> & {
    entity: E;
    payload: Payload<E>;
  };
}[WritableEntity];

/** An operation whose payload has passed its entity's schema. */
export type ValidOperation = Intent & Pick<Operation, 'id'>;

/** `baseVersion` is the version that the user saw, and 0 for a new record. */
export function upsert<E extends WritableEntity>(
  entity: E,
  entityId: string,
  baseVersion: number,
  payload: Payload<E>,
): Intent {
  return { entity, entityId, op: 'upsert', baseVersion, payload } as Intent;
}

/** A photo's payload names its deficiency, and a check's its inspection and bay. */
export function deletion<E extends WritableEntity>(
  entity: E,
  entityId: string,
  baseVersion: number,
  payload: Payload<E>,
): Intent {
  return { ...upsert(entity, entityId, baseVersion, payload), op: 'delete' };
}
