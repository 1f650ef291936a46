import { randomUUID } from 'node:crypto';

import { bayIdOf } from '@shared/rules/ids';
import { formatPosition } from '@shared/rules/position';
import type { PhotoKind, Priority } from '@shared/schema/deficiency';
import type { Payload } from '@shared/schema/operations';

import { DAMAGE } from './damage';
import type { Dice } from './dice';
import { PICTURE_SIZE, VIEWPOINTS, type Picture } from './pictures';
import { ROUND_DAYS, upsert, type Round, type SampleSite, type Visit } from './story';
import { countTo } from './warehouses';

const SIDES = ['left', 'right'] as const;
const DISMISS_REASONS = [
  'Measured again with a straightedge: within tolerance',
  'Already recorded from the next bay',
];

type Sequel = Payload<'deficiency'> & { daysLater: number };

/** One finding, from the inspection that recorded it to what has become of it by today. */
export function findingStory(
  { siteId, dice }: SampleSite,
  round: Round,
  priority: Priority,
): Visit[] {
  const { scene, componentType, on, description, recommendedAction } = pickDamage(dice, priority);
  const row = dice.pick(round.rows);
  // Trucks turn at the ends of a row, and do most of their damage there.
  const bay = dice.chance(30) ? dice.pick([1, row.bayCount]) : dice.between(1, row.bayCount);
  const position =
    on === 'frame' ? { side: dice.pick(SIDES) } : { level: dice.between(2, row.levelCount) };
  const deficiencyId = randomUUID();
  const daysAgo = round.daysAgo - (ROUND_DAYS * dice.between(1, 99)) / 100;
  const firstViewpoint = dice.between(1, VIEWPOINTS);

  function withPhotos(visit: Visit, kind: PhotoKind, count: number): Visit {
    const photos = countTo(count).map((shot) => {
      const viewpoint = (firstViewpoint + shot) % VIEWPOINTS;
      const picture: Picture = {
        scene,
        viewpoint,
        state: kind === 'repair' ? 'repaired' : priority,
      };
      return { id: randomUUID(), deficiencyId, picture };
    });
    const records = photos.map(({ id }) =>
      upsert('photo', id, { deficiencyId, kind, ...PICTURE_SIZE }),
    );
    // The record of a repair photo must come before the repair.
    const operations =
      kind === 'repair' ? [...records, ...visit.operations] : [...visit.operations, ...records];
    return { ...visit, operations, photos };
  }

  const creation = upsert('deficiency', deficiencyId, {
    siteId,
    inspectionId: round.inspectionId,
    bayId: bayIdOf(row.id, bay),
    componentType,
    componentPosition: formatPosition({ ...position, face: 'front' }),
    priority,
    description,
    recommendedAction,
  });
  const recording = { daysAgo, by: round.by, operations: [creation] };
  const sequels = planSequels(dice, priority)
    .filter(({ daysLater }) => daysLater < daysAgo)
    .map(({ daysLater, ...payload }, index) => {
      const visit: Visit = {
        daysAgo: daysAgo - daysLater,
        by: payload.recheck ? round.by : 'manager',
        operations: [upsert('deficiency', deficiencyId, payload, index + 1)],
      };
      return payload.status === 'repaired' ? withPhotos(visit, 'repair', 1) : visit;
    });
  return [withPhotos(recording, 'finding', priority === 'low' ? 1 : 2), ...sequels];
}

function pickDamage(dice: Dice, priority: Priority) {
  const candidates = DAMAGE.flatMap(({ words, frequency, ...damage }) => {
    const [description, recommendedAction] = words[priority] ?? [];
    return countTo(description ? frequency : 0).map(() => ({
      ...damage,
      description,
      recommendedAction,
    }));
  });
  return dice.pick(candidates);
}

/** What happens to a finding in time. For a recent one, some of it is still to come. */
function planSequels(dice: Dice, priority: Priority): Sequel[] {
  const scheduled: Sequel = { daysLater: dice.between(2, 24), status: 'repair_scheduled' };
  const repaired: Sequel = {
    daysLater: scheduled.daysLater + dice.between(8, 20),
    status: 'repaired',
  };
  if (dice.chance({ high: 100, medium: 60, low: 10 }[priority])) return [scheduled, repaired];
  if (priority === 'medium' && dice.chance(50)) return [scheduled];
  if (dice.chance(8)) {
    return [{ daysLater: 3, status: 'dismissed', dismissReason: dice.pick(DISMISS_REASONS) }];
  }
  return dice.chance(50) ? [{ daysLater: 60, recheck: 'still_there' }] : [];
}
