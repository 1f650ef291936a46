import assert from 'node:assert/strict';
import sharp from 'sharp';

import { rowSafety } from '@shared/rules/blocking';
import { bayIndexOf } from '@shared/rules/ids';
import { contentOf, findFinding, rowOf } from '@shared/rules/siteData';

import { findingsOf } from './actions';

/** What must hold once the faults have ended, with no further action by any user. */
export async function checkGuarantees(world) {
  const stored = await world.readServer();
  const { saves, accepted } = world.witness;
  const applied = [...accepted].map(([id, answer]) => ({ ...saves.get(id), ...answer }));
  queuesHaveDrained(world);
  everySaveIsAccountedFor(world);
  editsAreStoredOnce(stored, applied);
  nothingIsOverwrittenUnseen(world, stored, applied);
  await photosAreWhole(world, stored, applied);
  onlyThoseWhoSawAHighUnblock(stored, applied);
  await devicesEqualServer(world);
}

function queuesHaveDrained({ devices }) {
  const stuck = devices
    .flatMap((device) => device.queue())
    .filter((item) => !/^(rejected|held)/.test(item));
  assert.deepEqual(stuck, [], 'A queue has not drained');
}

function everySaveIsAccountedFor({ devices, witness }) {
  const listed = devices.flatMap(({ state }) => state.queue.map(({ operation }) => operation.id));
  const isKnown = (id) => witness.accepted.has(id) || listed.includes(id);
  for (const { id, save } of witness.saves.values()) {
    assert(isKnown(id) || !save.isAcknowledged, 'An acknowledged Save is lost');
    assert(isKnown(id) || !save.ids.some(isKnown), 'Only part of a Save was stored');
  }
}

function editsAreStoredOnce(stored, applied) {
  const findingIds = new Set(
    applied.filter((op) => op.entity === 'deficiency').map((op) => op.entityId),
  );
  assert.deepEqual(
    new Set(findingsOf(stored).map(({ id }) => id)),
    findingIds,
    'A finding is lost',
  );
  for (const { id, version, history } of findingsOf(stored)) {
    const edits = applied.filter((op) => op.entityId === id).slice(1);
    assert.deepEqual(
      history.map((entry) => entry.id),
      edits.map((op) => op.id),
      'An edit is lost or out of order',
    );
    assert.equal(version, edits.length + 1, 'An edit was applied twice');
  }
}

/** For the fields that change only when someone edits them. */
function nothingIsOverwrittenUnseen({ devices }, stored, applied) {
  const conflictsOf = (op) =>
    devices
      .find(({ user }) => user === op.save.user)
      .state.conflicts.map(({ conflict }) => conflict);
  const standing = new Map();
  for (const op of applied) {
    const field = ['description', 'city', 'x'].find((name) => name in op.payload);
    if (!field) continue;
    const last = standing.get(op.entityId);
    const isListed = (lost, kept) =>
      [lost, kept].every((party) =>
        conflictsOf(party).some(
          (c) => c.lost.operationId === lost.id && c.kept.operationId === kept.id,
        ),
      );
    const value = op.payload[field];
    const isUnaware = last && last.save.user !== op.save.user && last.version > op.baseVersion;
    if (isUnaware && isListed(op, last)) continue;
    if (isUnaware) assert(isListed(last, op), `A ${field} was overwritten without a word`);
    standing.set(op.entityId, { ...op, field, value });
  }
  for (const [id, { field, value }] of standing) {
    const record = findFinding(stored, id) ?? rowOf(stored, id) ?? stored.site;
    assert.equal(record[field], value, `The winning ${field} is not the stored one`);
  }
}

async function photosAreWhole({ witness, api }, stored, applied) {
  const photos = applied.filter(({ entity }) => entity === 'photo');
  const removed = photos.filter(({ op }) => op === 'delete').map(({ entityId }) => entityId);
  for (const { entityId, payload } of photos.filter((op) => !removed.includes(op.entityId))) {
    const photo = findFinding(stored, payload.deficiencyId).photos.find(
      ({ id }) => id === entityId,
    );
    assert(photo?.remoteKey, 'A photo never arrived');
    const { body } = await api.get(`/photos/${photo.remoteKey}`);
    const { info } = await sharp(body).raw().toBuffer({ resolveWithObject: true });
    assert.equal(info.width, witness.photoWidths.get(entityId), "A photo has another's picture");
  }
}

function onlyThoseWhoSawAHighUnblock(stored, applied) {
  const callsItHigh = ({ payload, finding, sawHigh }) =>
    payload.priority === 'high' ||
    payload.review === 'restored' ||
    (payload.recheck === 'worse' && sawHigh && !finding.needsReview) ||
    (payload.status === 'open' &&
      finding.priority === 'high' &&
      finding.status !== 'repair_scheduled');
  const endsIt = ({ payload, finding, sawHigh }) =>
    finding?.needsReview
      ? payload.review === 'confirmed'
      : sawHigh &&
        (['repaired', 'dismissed'].includes(payload.status) ||
          ['medium', 'low'].includes(payload.priority));

  for (const { id, bayId } of findingsOf(stored)) {
    // By itself, so that another High in the same bay hides nothing.
    const alone = new Map([[id, contentOf(stored, bayId).findings.get(id)]]);
    const row = rowOf(stored, bayId);
    const bay = bayIndexOf(bayId);
    if (rowSafety(alone).blockedBy.has(bay) && !row.deleted && bay <= row.bayCount) continue;
    const edits = applied.filter(({ entityId }) => entityId === id);
    edits.forEach((alarm, at) => {
      const knewOfIt = ({ save, finding }) =>
        at === 0 ||
        save.user === alarm.save.user ||
        finding.history.some((entry) => entry.id === alarm.id);
      const isAnswered = edits.slice(at + 1).some((later) => endsIt(later) && knewOfIt(later));
      assert(
        isAnswered || !callsItHigh(alarm),
        `${id} was unblocked by someone who had not seen its High`,
      );
    });
  }
}

async function devicesEqualServer({ devices, siteId, readServer }) {
  const comparable = (data) => ({
    ...data,
    contents: [...data.rows.keys()].sort().map((key) => contentOf(data, key)),
  });
  for (const device of devices) {
    device.tablet.setNetwork(false);
    // Rejected work shows on its device alone. Without the queue, the stored copy is what remains.
    for (const store of device.tablet.stores.values()) {
      for (const key of store.keys()) if (key.startsWith('save:')) store.delete(key);
    }
    const expected = comparable(await readServer(device.user));
    if (device.state.queue.length === 0)
      assert.deepEqual(comparable(device.state.siteData[siteId]), expected);
    await device.relaunch();
    await device.workspace.copies.open(siteId);
    assert.deepEqual(comparable(device.state.siteData[siteId]), expected);
  }
}
