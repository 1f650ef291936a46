import { bayIdOf } from '@shared/rules/ids';
import type { RackRow, RackRowFields } from '@shared/schema/layout';
import { deletion, upsert } from '@shared/schema/operations';

import type { BayView } from './bays';
import { changedFields, type Command } from './command';

export const addRows =
  (siteId: string, rows: RackRowFields[]): Command =>
  (_dispatch, _getState, engine) =>
    engine.workspace.work.save(
      siteId,
      rows.map((fields) => upsert('rackRow', engine.adapters.newId(), 0, fields)),
    );

export const editRow =
  (row: RackRow, edited: Partial<RackRowFields>): Command =>
  async (_dispatch, _getState, engine) => {
    const fields = changedFields<RackRowFields>(row, edited);
    if (Object.keys(fields).length === 0) return;
    await engine.workspace.work.save(row.siteId, [upsert('rackRow', row.id, row.version, fields)]);
  };

export const deleteRow =
  (row: RackRow): Command =>
  (_dispatch, _getState, engine) =>
    engine.workspace.work.save(row.siteId, [deletion('rackRow', row.id, row.version, {})]);

export const setBayLevels =
  ({ row, bay, version }: BayView, levels: number): Command =>
  (_dispatch, _getState, engine) =>
    engine.workspace.work.save(row.siteId, [
      // A bay with its row's count follows the row again.
      upsert('bay', bayIdOf(row.id, bay), version, {
        levelCount: levels === row.levelCount ? null : levels,
      }),
    ]);
