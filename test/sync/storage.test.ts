import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { writeAll } from '@/storage/batches';
import { bayIdOf } from '@shared/rules/ids';
import { findFinding } from '@shared/rules/siteData';

import { change, newDeficiency, newRow } from '../support/intents';
import { JPEG, MINUTE, SECOND, warehouseInMemory } from './warehouse';

function failing(device, kind, matches = () => true) {
  device.tablet.beforeAccess = (accessed, keys) => {
    if (accessed === kind && matches(keys)) throw new Error('The disk is full');
  };
  return () => (device.tablet.beforeAccess = () => {});
}

const storedKeys = ({ tablet }) =>
  [...tablet.stores.values()].flatMap((store) => [...store.keys()]);

describe('a Save', () => {
  it('is one write, with its photos and the end of its draft', async () => {
    const { device, siteId, rowId } = await warehouseInMemory();
    await device.setNetwork(false);
    const finding = newDeficiency(siteId, bayIdOf(rowId, 1));
    const photo = await device.photograph(siteId, finding.entityId, JPEG);
    await device.workspace.work.setDraft('form', { values: {}, photos: [] });
    let writes = 0;
    device.tablet.afterWrite = () => (writes += 1);
    await device.workspace.work.save(siteId, [finding, photo], 'form');
    expect(writes).toBe(1);
    await device.relaunch();
    expect(device.finding(siteId, finding.entityId).photos).toHaveLength(1);
    expect(device.state.drafts).toEqual({});
  });

  it('changes nothing when storage is full, and saves once when tried again', async () => {
    const { device, siteId, rowId } = await warehouseInMemory();
    await device.setNetwork(false);
    const finding = newDeficiency(siteId, bayIdOf(rowId, 1));
    const makeRoom = failing(device, 'write');
    await expect(device.save(siteId, finding)).rejects.toThrow('full');
    expect(device.finding(siteId, finding.entityId)).toBeUndefined();
    makeRoom();
    await Promise.allSettled([device.save(siteId, finding), device.save(siteId, finding)]);
    await device.relaunch();
    expect(device.queue()).toEqual(['pending']);
  });

  it('stores no part when the rules refuse another', async () => {
    const { device, siteId, rowId } = await warehouseInMemory();
    const finding = newDeficiency(siteId, bayIdOf(rowId, 1));
    const repair = change('deficiency', finding.entityId, { status: 'repaired' }, 0);
    await expect(device.save(siteId, finding, repair)).rejects.toThrow('photo');
    expect(device.queue()).toEqual([]);
  });
});

it('never starts empty over storage that it cannot read', async () => {
  const { device, record } = await warehouseInMemory();
  await device.setNetwork(false);
  await record(device);
  const before = structuredClone(device.tablet.stores);
  const recover = failing(device, 'read', (keys) => keys.some((key) => key.startsWith('save:')));
  await device.relaunch();
  expect(device.state).toMatchObject({ phase: 'unreadable', problem: { code: 'storage_failed' } });
  expect(device.tablet.stores).toEqual(before);
  recover();
  await device.engine.start();
  expect(device.queue()).toEqual(['pending']);
});

it('leaves alone what a newer version of the app stored', async () => {
  const { device } = await warehouseInMemory();
  for (const store of device.tablet.stores.values()) store.set('header', '{"format":99}');
  await device.relaunch();
  expect(device.state).toMatchObject({ phase: 'unreadable', problem: { code: 'storage_too_new' } });
});

it('downloads a damaged copy again, and keeps the queue', async () => {
  const { device, record, siteId } = await warehouseInMemory();
  await device.setNetwork(false);
  const id = await record(device);
  const chunk = storedKeys(device).find((key) => key.startsWith('chunk:'));
  for (const store of device.tablet.stores.values()) store.delete(chunk);
  await device.relaunch();
  await expect(device.workspace.copies.open(siteId)).rejects.toThrow('missing');
  await device.setNetwork(true);
  expect(device.finding(siteId, id).version).toBe(1);
});

it('leaves no key behind once its work is sent', async () => {
  const { device, record } = await warehouseInMemory();
  const keysAfterRecording = async () => {
    await record(device, { photos: 1 });
    await device.atRest();
    await device.wait(MINUTE);
    return storedKeys(device).length;
  };
  expect(await keysAfterRecording()).toBe(await keysAfterRecording());
});

it('sends nothing twice when clean-up fails', async () => {
  const { device, record } = await warehouseInMemory();
  failing(device, 'remove');
  await record(device);
  await device.atRest();
  await device.wait(MINUTE);
  await device.setNetwork(false);
  await device.relaunch();
  await record(device);
  await device.relaunch();
  expect(device.queue()).toEqual(['pending']);
});

describe("a site beyond Android's limits on values and batches", () => {
  async function largeWarehouse() {
    const warehouse = await warehouseInMemory();
    const { device, backend, record, siteId, rowId } = warehouse;
    const id = await record(device, { description: '🔧'.repeat(499) });
    await device.atRest();
    const rows = Array.from({ length: 1100 }, (_, at) => newRow(siteId, { code: `R${at}` }));
    backend.push('admin', ...rows);
    const { photos, history, ...sample } = findFinding(backend.dataOf(siteId), id);
    const findings = Array.from({ length: 10_000 }, (_, at) => ({
      entity: 'deficiency',
      record: {
        ...sample,
        id: randomUUID(),
        description: at + '🔧'.repeat(495),
        bayId: bayIdOf(rows[at]?.entityId ?? rowId, 1),
      },
    }));
    backend.store(siteId, findings);
    return warehouse;
  }

  it('is all there after a restart, with the queued work', async () => {
    const { device, backend, record, siteId } = await largeWarehouse();
    await device.workspace.copies.remove(siteId);
    await device.workspace.copies.open(siteId);
    await device.setNetwork(false);
    await device.relaunch();
    await device.workspace.copies.open(siteId);
    const descriptions = (data) =>
      Object.fromEntries(
        [...data.contents].map(([key, row]) => [
          key,
          [...row.findings.values()].map((f) => f.description),
        ]),
      );
    expect(descriptions(device.state.siteData[siteId])).toEqual(
      descriptions(backend.dataOf(siteId)),
    );
    for (let count = 0; count < 1005; count += 1) {
      await device.save(
        siteId,
        change('rackRow', [...backend.dataOf(siteId).rows.values()][1].id, {
          ratedCapacityKg: 1 + count,
        }),
      );
    }
    await record(device);
    await device.relaunch();
    expect(device.state.queue).toHaveLength(1006);
    expect(device.state.sites[0].card.openCounts.medium).toBe(10_002);
  });

  it('keeps the old copy and cursor when its write fails', async () => {
    const { device, siteId } = await largeWarehouse();
    const makeRoom = failing(device, 'write', (keys) =>
      keys.some((key) => key.startsWith('chunk:')),
    );
    await device.sync();
    expect(device.state.sync.retry.problem.code).toBe('storage_failed');
    await device.setNetwork(false);
    await device.relaunch();
    await device.workspace.copies.open(siteId);
    expect(device.state.siteData[siteId].rows.size).toBe(1);
    makeRoom();
    await device.setNetwork(true);
    await device.wait(10 * SECOND);
    expect(device.state.sites[0].card.openCounts.medium).toBe(10_001);
  });
});

it('stores none of the last entries of a long write that fails halfway', async () => {
  const entries = Array.from({ length: 1100 }, (_, at) => [`key:${at}`, 'value']);
  const stored = {};
  let calls = 0;
  async function setMany(values) {
    if (++calls === 2) throw new Error('The disk is full');
    Object.assign(stored, values);
  }
  await expect(writeAll({ setMany }, entries)).rejects.toThrow('The disk is full');
  expect(stored).toEqual(Object.fromEntries(entries.slice(0, 200)));
});
