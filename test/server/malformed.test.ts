// As in server/index.ts, so that malformed input meets the compiled schemas.
import 'zod/compile';

import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';

import { payloadSchemas } from '@shared/schema/operations';

import {
  change,
  newCheck,
  newDeficiency,
  newInspection,
  newPhoto,
  newRow,
  newSite,
} from '../support/intents';
import {
  catchUp,
  createWarehouse,
  download,
  photoForm,
  plainImage,
  push,
  pushAll,
} from '../support/syncApi';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, inspector, siteId, rowId, bay, location } = await createWarehouse(server);
const finding = newDeficiency(siteId, bay(1));
const inspection = newInspection(siteId);
await pushAll(admin, [finding, inspection]);
const start = await download(admin, siteId);
const jpeg = await plainImage(64, 48).toBuffer();

const check = (arbitrary, numRuns, test) =>
  fc.assert(fc.asyncProperty(arbitrary, test), { seed: 7, numRuns });

const awkward = fc.constantFrom(
  ...[
    '',
    ' ',
    '\u0000',
    'a\u0000bc',
    'abc\ud800',
    'x'.repeat(3000),
    '../..',
    '__proto__',
    'a\u0000@example.com',
  ],
  ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '2025-02-30T00:00:00Z'],
  ...[0, -1, 1.5, 5e-324, 2 ** 31 - 1, 2 ** 31, 1e308, null, true, [], {}, { toString: 1 }],
  ...[
    siteId,
    rowId,
    bay(1),
    bay(0),
    bay(255),
    location(1),
    finding.entityId,
    inspection.entityId,
    inspector.user.id,
  ],
);
const anything = fc.oneof({ arbitrary: awkward, weight: 3 }, fc.jsonValue({ maxDepth: 2 }));

/** A good value with up to two of its fields, or of the given ones, replaced or missing. */
function spoiled(good, fields = Object.keys(good)) {
  const faults = fc.dictionary(
    fc.constantFrom(...fields),
    fc.option(anything, { nil: undefined }),
    { maxKeys: 2 },
  );
  return faults.map((bad) => ({ ...good, ...bad }));
}

const user = {
  email: 'new@example.com',
  name: 'New',
  role: 'inspector',
  siteIds: [siteId],
  disabled: false,
};

it.each([
  ['POST', '/auth/code/request', { email: user.email }],
  ['POST', '/auth/code/verify', { email: user.email, code: '123456' }],
  ['POST', '/auth/refresh', { refreshToken: 'a.b.c' }],
  ['POST', '/auth/logout', { refreshToken: 'a.b.c' }],
  ['POST', '/auth/sso/finish', { code: 'abc', codeVerifier: 'v'.repeat(43) }],
  ['POST', '/users', user],
  ['PATCH', '/users/:id', user],
  ['POST', '/sync/push', finding],
  ['POST', '/photos', { id: siteId, deficiencyId: finding.entityId }],
])('%s %s never fails on a malformed body', async (method, route, good) => {
  const caller = route.startsWith('/auth') ? server : admin;
  const bodies = fc.oneof(
    { arbitrary: spoiled(good), weight: 4 },
    anything,
    fc.array(anything),
    fc.uint8Array(),
  );
  await check(bodies, 80, async (body) => {
    const { status } = await caller.send(method, route.replace(':id', inspector.user.id), body);
    expect(status).toBeLessThan(500);
  });
});

it.each([
  '/health?*',
  '/auth/methods?*',
  '/auth/sso/start?redirect_uri=*&state=*&code_challenge=*',
  '/auth/sso/callback?state=*&code=*',
  '/me?*',
  '/users?*',
  '/sites?*',
  '/sites/*/bundle',
  '/sites/*/inspections?before=*',
  '/sync/pull?cursor=*&cursor=*',
  '/sync/pull?cursor=*.1.*',
  '/photos/*',
  '/photos/*?size=*',
  '/app/*',
])('GET %s never fails on a malformed address', async (route) => {
  await check(fc.oneof(awkward, fc.string({ unit: 'binary' })), 30, async (value) => {
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    const escaped = new URLSearchParams({ '': text }).toString().slice(1);
    expect((await admin.get(route.replaceAll('*', escaped))).status).toBeLessThan(500);
  });
});

it('answers every malformed operation, and stores nothing that a device cannot read', async () => {
  const good = [
    newSite(),
    newRow(siteId, { code: 'B' }),
    change('rackRow', rowId, { x: 1 }),
    change('bay', bay(1), { levelCount: 4 }),
    change('palletLocation', location(1), { declaredLoadKg: 1 }),
    newInspection(siteId, { state: 'completed', skippedReason: 'Shut' }),
    newCheck(inspection.entityId, bay(2)),
    newDeficiency(siteId, bay(2)),
    change('deficiency', finding.entityId, { priority: 'high' }),
    newPhoto(finding.entityId),
  ];
  const operations = good.flatMap((operation) => [
    spoiled(operation),
    spoiled(operation.payload, Object.keys(payloadSchemas[operation.entity].shape)).chain(
      (payload) =>
        fc
          .record({ id: fc.uuid(), op: fc.constantFrom('upsert', 'upsert', 'delete') })
          .map(({ id, op }) => {
            const entityId = operation.baseVersion === 0 ? id : operation.entityId;
            return { ...operation, id, op, entityId, payload };
          }),
    ),
  ]);
  const clocks = fc.constantFrom(
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '2025-01-01T00:00:00Z',
  );
  const batches = fc.array(fc.oneof(...operations), { minLength: 20, maxLength: 40 });
  await check(fc.tuple(batches, clocks), 120, async ([batch, clock]) => {
    expect(await push(admin, batch, { 'X-Device-Time': clock })).toHaveLength(batch.length);
  });
  expect((await catchUp(admin, start)).data).toEqual((await download(admin, siteId)).data);
});

it('never fails on an upload with damaged bytes or a missing end', async () => {
  const damage = fc.array(fc.tuple(fc.nat(700), fc.nat(255)), { maxLength: 3 });
  await check(
    fc.tuple(damage, fc.option(fc.nat(700), { nil: undefined, freq: 2 })),
    150,
    async ([faults, end]) => {
      const photo = newPhoto(finding.entityId);
      await pushAll(admin, [photo]);
      const form = new Response(photoForm(photo, jpeg));
      const body = new Uint8Array(await form.arrayBuffer());
      for (const [at, byte] of faults) body[at] = byte;
      const { status } = await admin.post('/photos', body.subarray(0, end), {
        'Content-Type': form.headers.get('Content-Type'),
      });
      expect(status).toBeLessThan(500);
    },
  );
});
