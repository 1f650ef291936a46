import { randomUUID } from 'node:crypto';

import { bayIdOf, checkIdOf, locationIdOf } from '@shared/rules/ids';
import { PRIORITIES } from '@shared/schema/deficiency';
import type { Operation } from '@shared/schema/operations';

import { createDice, type Dice } from './dice';
import { findingStory } from './findingStory';
import {
  ROUND_DAYS,
  upsert,
  type Person,
  type Round,
  type SampleRow,
  type SampleSite,
  type Visit,
} from './story';
import { countTo, type Warehouse } from './warehouses';

const BUILT_DAYS_AGO = 230;
const LOADS_DECLARED_DAYS_AGO = 20;
const ROWS_WITH_LOADS = 6;

/** All that has happened at a warehouse, oldest first. */
export function siteStory(warehouse: Warehouse, siteId: string, inspectors: Person[]): Visit[] {
  const rows = warehouse.rows.map((row) => ({ ...row, id: randomUUID() }));
  const site: SampleSite = { siteId, rows, dice: createDice(rows.length) };
  const rounds = planRounds(warehouse, rows, inspectors);
  const layout = [
    upsert('site', siteId, warehouse.site),
    ...rows.map(({ id, ...fields }) => upsert('rackRow', id, { siteId, ...fields })),
  ];
  const loads = rows.slice(0, ROWS_WITH_LOADS).flatMap((row) => declareLoads(site, row));
  const findings = PRIORITIES.flatMap((priority) =>
    countTo(warehouse.findings[priority]).flatMap(() =>
      findingStory(site, pickRound(site.dice, rounds), priority),
    ),
  );
  const visits: Visit[] = [
    { daysAgo: BUILT_DAYS_AGO, by: 'admin', operations: layout },
    { daysAgo: LOADS_DECLARED_DAYS_AGO, by: 'manager', operations: loads },
    ...rounds.flatMap((round) => walkRound(site, round)),
    ...findings,
  ];
  return visits.sort((a, b) => b.daysAgo - a.daysAgo);
}

function planRounds(warehouse: Warehouse, rows: SampleRow[], inspectors: Person[]): Round[] {
  const completed = warehouse.inspectedDaysAgo.map((daysAgo, index) => ({
    daysAgo,
    rows: index === 1 ? rows.slice(0, -1) : rows,
    isDraft: false,
  }));
  const draft = { daysAgo: 1, rows: rows.slice(0, warehouse.draftRows), isDraft: true };
  return [...completed, draft]
    .filter((round) => round.rows.length > 0)
    .map((round, index) => ({
      ...round,
      inspectionId: randomUUID(),
      by: inspectors[index % inspectors.length] as Person,
    }));
}

/** The more rows an inspection covered, the more it found. */
function pickRound(dice: Dice, rounds: Round[]): Round {
  return dice.pick(rounds.flatMap((round) => round.rows.map(() => round)));
}

function walkRound({ siteId, rows: allRows }: SampleSite, round: Round): Visit[] {
  const { inspectionId, daysAgo, by, rows, isDraft } = round;
  // A bay with a finding stays deficient, whatever is sent for it here.
  const checks = rows
    .flatMap((row) => countTo(row.bayCount).map((bay) => bayIdOf(row.id, bay)))
    .map((bayId) =>
      upsert('bayCheck', checkIdOf(inspectionId, bayId), { inspectionId, bayId, result: 'ok' }),
    );
  const skippedReason = rows.length < allRows.length ? 'Last aisle closed for floor repairs' : null;
  const completion = upsert('inspection', inspectionId, { state: 'completed', skippedReason }, 1);
  return [
    { daysAgo, by, operations: [upsert('inspection', inspectionId, { siteId })] },
    { daysAgo: daysAgo - ROUND_DAYS, by, operations: isDraft ? checks : [...checks, completion] },
  ];
}

function declareLoads({ dice }: SampleSite, row: SampleRow): Operation[] {
  return countTo(row.bayCount)
    .flatMap((bay) => countTo(row.levelCount).map((level) => ({ bay, level })))
    .flatMap((beam) => countTo(row.positionCount).map((position) => ({ ...beam, position })))
    .filter(() => dice.chance(75))
    .map((place) => {
      const percent = dice.chance(1) ? dice.between(90, 106) : dice.between(25, 86);
      const declaredLoadKg = ((row.ratedCapacityKg ?? 0) * percent) / 100;
      return upsert('palletLocation', locationIdOf(row.id, place), { declaredLoadKg });
    });
}
