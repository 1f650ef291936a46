import { setImmediate as settle } from 'node:timers/promises';
import sharp from 'sharp';

import { effectivePriority, isUnresolved } from '@shared/rules/lifecycle';
import { unpackSite } from '@shared/rules/packing';
import { Refusal } from '@shared/rules/refusals';
import { findFinding } from '@shared/rules/siteData';
import { ROLES } from '@shared/schema/accounts';

import { fakeClock } from '../support/fakeClock';
import { newRow, newSite } from '../support/intents';
import { testDevice } from '../support/testDevice';
import { actionsOn, WORK_BY_ROLE } from './actions';
import { seededDice } from './dice';
import { checkGuarantees } from './guarantees';
import { heldNetwork } from './network';
import { createWitness } from './witness';

const SAVES_PER_SEED = 200;
const START = Date.parse('2027-01-04T08:00:00Z');
const MINUTE = 60_000;
const CLOCK_ERRORS_MS = [0, 0, 7 * MINUTE, -90 * MINUTE, 525_600 * MINUTE, -525_600 * MINUTE];

/** Told apart by their width, which is their index plus one. */
const pictures = Array.from({ length: 40 }, (_, at) =>
  sharp({ create: { width: at + 1, height: 8, channels: 3, background: 'orange' } })
    .jpeg()
    .toBuffer(),
);

/** Three or four devices work on one site through faults. Throws when a guarantee is broken. */
export async function simulate(server, seed) {
  const dice = seededDice(seed);
  const clock = (server.clock = fakeClock(START));
  const jpegs = await Promise.all(pictures);
  const siteId = dice.uuid();
  const org = await server.steady.createOrganization();
  const rows = ['A', 'B', 'C'].map((code) => ({
    ...newRow(siteId, { code }),
    entityId: dice.uuid(),
  }));
  await org.admin.post('/sync/push', [{ ...newSite(), entityId: siteId }, ...rows]);

  const apiAs = (user = org.admin.user) => server.steady.signIn(user);
  const readServer = async (user?) =>
    unpackSite((await (await apiAs(user)).get(`/sites/${siteId}/bundle`)).body);
  const witness = createWitness(() => server.changeCountOf(siteId));
  const network = heldNetwork(server, dice, witness);

  const devices = [];
  for (const role of dice.chance(25) ? [...ROLES, dice.pick(ROLES)] : ROLES) {
    const fetch = network.fetchFor(devices.length);
    const nextIds = [];
    const newId = () => nextIds.shift() ?? dice.uuid();
    const device = await testDevice({ serverUrl: server.url, fetch, clock, newId });
    await device.signIn(await org.addUser(role, { siteIds: [siteId] }));
    await Promise.all([device.workspace.copies.open(siteId), network.deliverAll()]);
    devices.push(Object.assign(device, { nextIds, user: device.state.account.user, form: null }));
  }

  async function work(device) {
    const { user, tablet } = device;
    // A form can stay open while pulls change the records behind it.
    const seen = device.form ?? device.state.siteData[siteId];
    async function photograph(deficiencyId, kind) {
      const width = dice.between(1, jpegs.length);
      const intent = await device.photograph(siteId, deficiencyId, jpegs[width - 1], kind);
      witness.photoWidths.set(intent.entityId, width);
      return intent;
    }
    const now = new Date(clock.now() + tablet.clockErrorMs).toISOString();
    const actions = actionsOn(seen, { dice, role: user.role, now, photograph });
    const intents = (await actions[dice.weighted(WORK_BY_ROLE[user.role])]?.()) ?? [];
    if (intents.length === 0) return;

    const save = { user, isAcknowledged: false, ids: intents.map(dice.uuid) };
    intents.forEach((intent, at) => {
      const finding = findFinding(seen, intent.entityId);
      const sawHigh = !!finding && isUnresolved(finding) && effectivePriority(finding) === 'high';
      witness.saves.set(save.ids[at], { ...intent, id: save.ids[at], save, finding, sawHigh });
    });
    device.nextIds.push(...save.ids);
    await device.save(siteId, ...intents);
    save.isAcknowledged = true;
    witness.counts.saves += 1;
  }

  const mishaps = {
    none() {},
    loseSignal: (tablet) => tablet.setNetwork(false),
    findSignal: (tablet) => tablet.hasNetwork || tablet.setNetwork(true),
    setClock: (tablet) => (tablet.clockErrorMs = dice.pick(CLOCK_ERRORS_MS)),
    expireTokens: () => clock.advance(16 * MINUTE),
    dieAtAWrite(tablet) {
      let left = dice.between(1, 6);
      const countDown = () => (left -= 1) === 0 && tablet.kill();
      if (dice.chance(50)) tablet.afterWrite = countDown;
      else tablet.beforeAccess = (kind) => kind !== 'read' && countDown();
    },
  };

  async function reviveDead() {
    for (const device of devices.filter(({ tablet }) => !tablet.isAlive())) {
      witness.counts.deaths += 1;
      spare(device.tablet);
      await device.relaunch();
      await device.workspace.copies.open(siteId);
    }
  }

  const linkSpeed = dice.between(2, 4);
  let fault;
  while (witness.counts.saves < SAVES_PER_SEED) {
    const device = dice.pick(devices);
    const mishap = {
      none: 55,
      findSignal: 25,
      loseSignal: 7,
      dieAtAWrite: 9,
      setClock: 3,
      expireTokens: 1,
    };
    await mishaps[dice.weighted(mishap)](device.tablet);
    // Not awaited: on a device that dies, it never ends.
    work(device).catch((error) => (fault ??= error instanceof Refusal ? undefined : error));
    await settle();
    if (fault) throw fault;
    device.nextIds.length = 0;
    await reviveDead();
    device.form = dice.chance(25) ? device.state.siteData[siteId] : null;
    for (let moves = dice.between(0, linkSpeed); moves > 0; moves -= 1)
      await network.moveOneBadly();
    await clock.advance(dice.between(1, 3000));
    await reviveDead();
  }

  for (const { tablet } of devices) {
    spare(tablet);
    mishaps.findSignal(tablet);
  }
  await network.deliverAll();
  await clock.advance(11 * MINUTE, network.deliverAll);

  await checkGuarantees({ devices, siteId, witness, readServer, api: await apiAs() });
  return { ...witness.counts, trace: witness.trace() };
}

function spare(tablet) {
  tablet.afterWrite = tablet.beforeAccess = () => {};
}
