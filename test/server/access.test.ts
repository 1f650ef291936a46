/** Every route and entity, against every kind of caller. */
import { afterAll, describe, expect, it } from 'vitest';

import { payloadSchemas } from '@shared/schema/operations';

import {
  change,
  newCheck,
  newDeficiency,
  newInspection,
  newPhoto,
  newRow,
  newSite,
  removal,
} from '../support/intents';
import {
  createWarehouse,
  download,
  photoForm,
  plainImage,
  pullPath,
  push,
  pushAll,
  verdicts,
} from '../support/syncApi';
import { startTestServer, uniqueEmail } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const jpeg = await plainImage().toBuffer();
const other = await createWarehouse(server);

const ADMINS = ['admin'];
const MANAGERS = [...ADMINS, 'manager'];
const MEMBERS = [...MANAGERS, 'inspector'];
const OUTSIDERS = [
  'unassigned inspector',
  'admin of another organization',
  'inspector of another organization',
];

/** One of everything, all recorded by `author`. */
async function createScene() {
  const warehouse = await createWarehouse(server);
  const { org, admin, manager, inspector, siteId, bay } = warehouse;
  const [emptySite, emptyRow] = [newSite(), newRow(siteId, { code: 'B' })];
  await pushAll(admin, [emptySite, emptyRow]);
  await admin.patch(`/users/${inspector.user.id}`, { siteIds: [siteId, emptySite.entityId] });

  const author = await org.addUser('inspector', { siteIds: [siteId] });
  const finding = newDeficiency(siteId, bay(1));
  const inspection = newInspection(siteId);
  const [photo, unsentPhoto] = [newPhoto(finding.entityId), newPhoto(finding.entityId)];
  const check = newCheck(inspection.entityId, bay(2));
  const edit = (fields) => change('deficiency', finding.entityId, fields);
  await pushAll(author, [
    finding,
    inspection,
    photo,
    unsentPhoto,
    check,
    edit({ description: 'One' }),
  ]);
  await pushAll(author, [edit({ description: 'Two' })]);
  await author.post('/photos', photoForm(photo, jpeg));
  const { cursor, data } = await download(author, siteId);
  return {
    ...warehouse,
    emptySite,
    emptyRow,
    author,
    finding,
    inspection,
    photo,
    unsentPhoto,
    check,
    edit,
    cursor,
    conflictId: [...data.conflicts.keys()][0],
    callers: {
      admin,
      manager,
      inspector,
      'unassigned inspector': await org.addUser('inspector'),
      'admin of another organization': other.admin,
      'inspector of another organization': other.inspector,
    },
  };
}

async function everythingStored() {
  const { rows } = await server.db.$client.query('select id, commit_id from sites order by id');
  return rows;
}

const WRITES = [
  ['rename the site', ADMINS, (s) => change('site', s.siteId, { name: 'Mine' })],
  ['delete a site', ADMINS, (s) => removal('site', s.emptySite.entityId)],
  ['add a row', ADMINS, (s) => newRow(s.siteId, { code: 'C' })],
  ['move a row', ADMINS, (s) => change('rackRow', s.rowId, { x: 9 })],
  ['delete a row', ADMINS, (s) => removal('rackRow', s.emptyRow.entityId)],
  ['add a level', ADMINS, (s) => change('bay', s.bay(1), { levelCount: 5 })],
  ['rate a row', MANAGERS, (s) => change('rackRow', s.rowId, { ratedCapacityKg: 900 })],
  ['rate a bay', MANAGERS, (s) => change('bay', s.bay(1), { ratedCapacityKg: 900 })],
  [
    'declare a load',
    MANAGERS,
    (s) => change('palletLocation', s.location(1), { declaredLoadKg: 5 }),
  ],
  ['start an inspection', MEMBERS, (s) => newInspection(s.siteId)],
  ['check a bay', MEMBERS, (s) => newCheck(s.inspection.entityId, s.bay(3))],
  ['undo a check', MEMBERS, (s) => removal('bayCheck', s.check.entityId)],
  [
    'complete an inspection',
    MEMBERS,
    (s) =>
      change('inspection', s.inspection.entityId, { state: 'completed', skippedReason: 'Shut' }),
  ],
  ['record a deficiency', MEMBERS, (s) => newDeficiency(undefined, s.bay(2))],
  ['edit a deficiency', MEMBERS, (s) => s.edit({ priority: 'low' })],
  [
    'dismiss a deficiency',
    MANAGERS,
    (s) => s.edit({ status: 'dismissed', dismissReason: 'Paint' }),
  ],
  ['add a photo', MEMBERS, (s) => newPhoto(s.finding.entityId)],
  ["remove someone's photo", MANAGERS, (s) => removal('photo', s.photo.entityId)],
  ["clear someone's conflict", [], (s) => removal('conflict', s.conflictId)],
];

const CALLS = [
  ['download the site', MEMBERS, (caller, s) => caller.get(`/sites/${s.siteId}/bundle`)],
  ['list past inspections', MEMBERS, (caller, s) => caller.get(`/sites/${s.siteId}/inspections`)],
  ['pull with nothing new', MEMBERS, (caller, s) => caller.get(pullPath(s.cursor))],
  [
    'pull changes',
    MEMBERS,
    (caller, s) => caller.get(pullPath(s.cursor.replace(/\.\d+\./, '.0.'))),
  ],
  ['view a photo', MEMBERS, (caller, s) => caller.get(`/photos/${s.photo.entityId}`)],
  [
    'view a thumbnail',
    MEMBERS,
    (caller, s) => caller.get(`/photos/${s.photo.entityId}?size=thumb`),
  ],
  [
    "supply someone's photo",
    [],
    (caller, s) => caller.post('/photos', photoForm(s.unsentPhoto, jpeg)),
  ],
  [
    'edit a user',
    ADMINS,
    (caller, s) => caller.patch(`/users/${s.author.user.id}`, { name: 'Sam' }),
  ],
];

it('has a write for every entity', async () => {
  const scene = await createScene();
  const covered = new Set(WRITES.map(([, , word]) => word(scene).entity));
  expect(covered).toEqual(new Set(Object.keys(payloadSchemas)));
});

describe.each([...MEMBERS, ...OUTSIDERS])('the %s', async (who) => {
  const scene = await createScene();
  const caller = scene.callers[who];
  const isOutsider = OUTSIDERS.includes(who);
  const cases = (table, isAllowed) =>
    table.filter(([, allowed]) => allowed.includes(who) === isAllowed);

  it.each(cases(CALLS, true))('may %s', async (_name, _allowed, call) => {
    expect((await call(caller, scene)).status).toBe(200);
  });

  it.each(cases(CALLS, false))('may not %s', async (_name, _allowed, call) => {
    const before = await everythingStored();
    const { status, body } = await call(caller, scene);
    expect(status).toBeOneOf([403, 404]);
    expect(Object.keys(body)).toEqual(['error']);
    expect(await everythingStored()).toEqual(before);
  });

  it(`${isOutsider ? 'does not find' : 'finds'} the site in the list`, async () => {
    const { sites } = (await caller.get('/sites')).body;
    expect(sites.some(({ id }) => id === scene.siteId)).toBe(!isOutsider);
  });

  it("lists, invites and creates only as an admin, and in the admin's own organization", async () => {
    const { role, orgId } = caller.user;
    const expected = role === 'admin' ? orgId : undefined;
    const invitation = {
      email: uniqueEmail('new'),
      name: 'New',
      role: 'admin',
      orgId: scene.org.id,
    };
    const { users = [{}] } = (await caller.get('/users')).body;
    expect(new Set(users.map((user) => user.orgId))).toEqual(new Set([expected]));
    expect((await caller.post('/users', invitation)).body.user?.orgId).toBe(expected);
    expect((await push(caller, [newSite({ orgId: scene.org.id })]))[0].record?.orgId).toBe(
      expected,
    );
  });

  it.each(cases(WRITES, false))('may not %s', async (_name, _allowed, word) => {
    const before = await everythingStored();
    const [{ code, record }] = await push(caller, [word(scene)]);
    expect([code, record]).toEqual([isOutsider ? 'site_forbidden' : 'forbidden', undefined]);
    expect(await everythingStored()).toEqual(before);
  });

  it.each(cases(WRITES, true))('may %s', async (_name, _allowed, word) => {
    expect(await verdicts(caller, [word(scene)])).toEqual(['applied']);
  });
});

describe("another organization's record", async () => {
  const scene = await createScene();
  const aimed = WRITES.filter(([, , word]) => !word(scene).payload.siteId);

  it.each(aimed)(
    'is out of reach for whoever names a site of their own to %s',
    async (_name, _allowed, word) => {
      const before = await everythingStored();
      for (const baseVersion of [0, 1]) {
        const operation = { ...word(scene), baseVersion };
        operation.payload.siteId = other.siteId;
        expect((await push(other.admin, [operation]))[0].record).toBeUndefined();
      }
      expect(await everythingStored()).toEqual(before);
    },
  );

  it('is not returned for a replayed operation id', async () => {
    const own = newInspection(other.siteId);
    await pushAll(other.admin, [own]);
    const results = await push(
      other.admin,
      aimed.map(([, , word]) => ({ ...word(scene), id: own.id })),
    );
    expect(results).toEqual(aimed.map(() => ({ id: own.id, result: 'applied' })));
  });

  it("cannot be the parent of one's own", async () => {
    const own = newDeficiency(other.siteId, other.bay(1));
    const ownInspection = newInspection(other.siteId);
    await pushAll(other.admin, [own, ownInspection]);
    const attempts = [
      newDeficiency(other.siteId, other.bay(1), { inspectionId: scene.inspection.entityId }),
      change('deficiency', own.entityId, { bayId: scene.bay(1) }),
      change('deficiency', own.entityId, { locationId: scene.location(1) }),
      newCheck(scene.inspection.entityId, other.bay(1)),
    ];
    expect(await verdicts(other.admin, attempts)).toEqual(attempts.map(() => 'not_found'));
    expect(await verdicts(other.admin, [newCheck(ownInspection.entityId, scene.bay(1))])).toEqual([
      'site_forbidden',
    ]);
  });
});

it('refuses everything without a token', async () => {
  const scene = await createScene();
  const replies = await Promise.all([
    ...CALLS.map(([, , call]) => call(server, scene)),
    ...['/me', '/sites', '/users'].map((path) => server.get(path)),
    ...['/users', '/sync/push'].map((path) => server.post(path, [])),
  ]);
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([401]));
});

it('gives no site data while the subscription is inactive, but takes a waiting photo', async () => {
  const scene = await createScene();
  const { org, author, unsentPhoto } = scene;
  await org.setSubscription('inactive');
  const reads = CALLS.filter(([, allowed]) => allowed === MEMBERS).map(([, , call]) =>
    call(author, scene),
  );
  for (const { body } of await Promise.all([author.get('/sites'), ...reads])) {
    expect(body.error.code).toBe('subscription_inactive');
  }
  expect((await author.post('/photos', photoForm(unsentPhoto, jpeg))).status).toBe(200);
});
