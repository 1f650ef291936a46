import { viewLocation } from '@shared/rules/capacity';
import { bayIdOf, slotOf, type Place } from '@shared/rules/ids';
import { storedLocation, type RowContent } from '@shared/rules/siteData';
import type { PalletLocationFields, RackRow } from '@shared/schema/layout';
import { upsert } from '@shared/schema/operations';

import { changedFields, type Command } from './command';

/** A row as the user saw it when the form opened. */
export interface SeenRow {
  row: RackRow;
  content: RowContent;
}

export const editLocation =
  ({ row, content }: SeenRow, place: Place, edited: Partial<PalletLocationFields>): Command =>
  async (_dispatch, _getState, engine) => {
    const shown = viewLocation(row, content, place);
    const own = storedLocation(content.locations, slotOf(place));
    // An inherited rating that was left as shown must not become the location's own.
    const fields = changedFields<PalletLocationFields>(own, changedFields(shown, edited));
    if (Object.keys(fields).length === 0) return;
    const intent = upsert('palletLocation', shown.id, own.version, fields);
    await engine.workspace.work.save(row.siteId, [intent]);
  };

export const rateBay =
  ({ row, content }: SeenRow, bay: number, ratedCapacityKg: number): Command =>
  (_dispatch, _getState, engine) =>
    engine.workspace.work.save(row.siteId, [
      upsert('bay', bayIdOf(row.id, bay), content.bays.get(bay)?.version ?? 0, { ratedCapacityKg }),
    ]);

export const rateRow =
  ({ row }: SeenRow, ratedCapacityKg: number): Command =>
  (_dispatch, _getState, engine) =>
    engine.workspace.work.save(row.siteId, [
      upsert('rackRow', row.id, row.version, { ratedCapacityKg }),
    ]);
