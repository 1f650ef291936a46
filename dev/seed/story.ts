import { randomUUID } from 'node:crypto';

import type { RackRowFields } from '@shared/schema/layout';
import type { Operation, Payload, WritableEntity } from '@shared/schema/operations';

import type { Dice } from './dice';
import type { Picture } from './pictures';

export type Person = 'admin' | 'manager' | 'inspector' | 'colleague';

/** What one person's device sent at one moment. */
export interface Visit {
  daysAgo: number;
  by: Person;
  operations: Operation[];
  photos?: { id: string; deficiencyId: string; picture: Picture }[];
}

export type SampleRow = RackRowFields & { id: string };

export interface SampleSite {
  siteId: string;
  rows: SampleRow[];
  dice: Dice;
}

/** An inspection, with the rows that it covered. */
export interface Round {
  inspectionId: string;
  daysAgo: number;
  by: Person;
  rows: SampleRow[];
  isDraft: boolean;
}

/** How long an inspection takes. */
export const ROUND_DAYS = 0.25;

export function upsert<Entity extends WritableEntity>(
  entity: Entity,
  entityId: string,
  payload: Payload<Entity>,
  baseVersion = 0,
): Operation {
  return { id: randomUUID(), entity, entityId, op: 'upsert', payload, baseVersion };
}
