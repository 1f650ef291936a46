import { expect, it } from 'vitest';

import { recheckFinding } from '@/store/finding';

import { change } from '../support/intents';
import { SECOND, warehouseInMemory } from '../sync/warehouse';

it('keeps a bay blocked when a review is confirmed unaware of a "Worse"', async () => {
  const { backend, device, record, siteId, isBlocked } = await warehouseInMemory();
  const id = await record(device);
  await device.atRest();
  backend.push('admin', change('deficiency', id, { siteId, priority: 'high' }));
  await device.wait(SECOND);
  backend.push('manager', change('deficiency', id, { siteId, priority: 'low' }));
  await device.sync();
  const disputed = device.finding(siteId, id);
  expect(disputed).toMatchObject({ priority: 'low', needsReview: true });

  backend.push(
    'admin',
    change('deficiency', id, { siteId, review: 'confirmed' }, disputed.version),
  );
  await device.dispatch(recheckFinding(disputed, 'worse'));
  await device.sync();
  expect(isBlocked(device)).toBe(true);
});
