import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { openPartition } from '@/storage/partition';
import { QueueStore, type Unsent } from '@/storage/queueStore';
import { commit } from '@/storage/write';

import { fakeTablet } from '../support/fakeTablet';
import { newSite } from '../support/intents';
import { warehouseInMemory } from './warehouse';

function createUnsent(): Unsent {
  const operation = newSite();
  return { operation, siteId: operation.entityId, savedAt: 0, subject: { siteName: 'North Hall' } };
}

/** A `QueueStore` on in-memory storage, with the operation ids that it is expected to hold. */
async function createFixture() {
  const tablet = fakeTablet({ serverUrl: 'http://memory.invalid', fetch: undefined });
  const userId = randomUUID();
  let partition = await openPartition(tablet.launch(), userId);
  const fixture = {
    queue: await QueueStore.open(partition),
    expectedIds: [] as string[],
    getIds: () => fixture.queue.entries.map(({ operation }) => operation.id),
    countSaveKeys: async () =>
      (await partition.store.getAllKeys()).filter((key) => key.startsWith('save:')).length,
    failAccess(failingKind: 'write' | 'remove' | null, matchesKeys = (_keys: string[]) => true) {
      tablet.beforeAccess = (kind, keys) => {
        if (kind === failingKind && matchesKeys(keys)) throw new Error(`The ${kind} failed`);
      };
    },
    async save(operationCount: number, saveCount = 1) {
      for (let index = 0; index < saveCount; index += 1) {
        const unsent = Array.from({ length: operationCount }, createUnsent);
        await commit(partition.store, [fixture.queue.add(unsent)]);
        fixture.expectedIds.push(...unsent.map(({ operation }) => operation.id));
        await fixture.queue.mergeSmallKeys();
      }
    },
    async finishFirst(count: number) {
      await commit(partition.store, [fixture.queue.finish(fixture.queue.entries.slice(0, count))]);
      fixture.expectedIds.splice(0, count);
      await fixture.queue.cleanUp();
    },
    async reopen() {
      partition = await openPartition(tablet.launch(), userId);
      fixture.queue = await QueueStore.open(partition);
    },
  };
  return fixture;
}

it('stores 500 Saves of two operations under 10 keys', async () => {
  const fixture = await createFixture();
  await fixture.save(2, 500);
  expect(await fixture.countSaveKeys()).toBe(10);
});

it('keeps every Save when the write that merges them fails', async () => {
  const fixture = await createFixture();
  await fixture.save(1, 99);
  let writeCount = 0;
  fixture.failAccess('write', () => ++writeCount === 2);
  await expect(fixture.save(1)).rejects.toThrow('The write failed');
  await fixture.queue.cleanUp();
  await fixture.reopen();
  expect(fixture.getIds()).toEqual(fixture.expectedIds);
});

it('lists each operation once when the merged keys could not be removed', async () => {
  const fixture = await createFixture();
  fixture.failAccess('remove');
  await fixture.save(1, 250);
  await fixture.reopen();
  expect(fixture.getIds()).toEqual(fixture.expectedIds);
});

it('does not restore a finished operation from a merged key that could not be removed', async () => {
  const fixture = await createFixture();
  fixture.failAccess('remove', (keys) => keys.includes('save:1'));
  await fixture.save(1, 101);
  await fixture.finishFirst(100);
  await fixture.finishFirst(1);
  await fixture.reopen();
  expect(fixture.getIds()).toEqual([]);
});

it('holds exactly the unfinished operations after any saves, failed removals and restarts', async () => {
  const step = fc.record({
    action: fc.constantFrom('save', 'save', 'finishFirst', 'reopen'),
    count: fc.oneof(fc.nat(60), fc.nat(450)),
    removalFails: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
      const fixture = await createFixture();
      for (const { action, count, removalFails } of steps) {
        fixture.failAccess(removalFails ? 'remove' : null);
        await fixture[action](count);
      }
      await fixture.reopen();
      expect(fixture.getIds()).toEqual(fixture.expectedIds);
    }),
    { seed: 15635, numRuns: 100 },
  );
});

it('accepts Saves while storage has no room to merge their keys', async () => {
  const { device, record } = await warehouseInMemory();
  await device.setNetwork(false);
  const writtenKeys = new Set<string>();
  // Only a merge writes an existing key.
  device.tablet.beforeAccess = (kind, [key]) => {
    if (kind !== 'write') return;
    if (writtenKeys.has(key)) throw new Error('QuotaExceededError');
    writtenKeys.add(key);
  };

  for (let index = 0; index < 105; index += 1) await record(device);
  await device.relaunch();

  expect(device.state.queue).toHaveLength(105);
});

it('publishes a Save once, at whichever microtask after its write sync reports progress', async () => {
  const { device, record } = await warehouseInMemory();
  await device.setNetwork(false);

  for (let delayTicks = 0; delayTicks < 20; delayTicks += 1) {
    device.tablet.afterWrite = async () => {
      for (let tick = 0; tick < delayTicks; tick += 1) await Promise.resolve();
      device.tablet.setNetwork(false);
    };
    await record(device);

    expect(device.state.queue).toHaveLength(delayTicks + 1);
  }
});
