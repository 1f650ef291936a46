import { expect, it } from 'vitest';

import { selectUnfinishedForms } from '@/store/findingForms';
import { viewLocation } from '@shared/rules/capacity';
import { checkResultOf } from '@shared/rules/inspections';
import { standingRows } from '@shared/rules/layout';
import { contentOf } from '@shared/rules/siteData';

import fixture from '../fixtures/device-format-1.json';
import { testDevice } from '../support/testDevice';
import { refusal } from './warehouse';

async function storedDevice() {
  const device = await testDevice({ serverUrl: fixture.serverUrl, fetch: undefined });
  const { tablet } = device;
  const mapOf = (object, convert = (value) => value) =>
    new Map(Object.entries(object).map(([key, value]) => [key, convert(value)]));
  tablet.stores = mapOf(fixture.stores, mapOf);
  tablet.secrets = mapOf(fixture.secrets);
  tablet.files = mapOf(fixture.files, (text) => Buffer.from(text, 'base64'));
  tablet.hasNetwork = false;
  await device.relaunch();
  return device;
}

it('opens a device of format 1 whole', async () => {
  const { state, workspace, queue } = await storedDevice();
  expect(state).toMatchObject({
    account: { user: { role: 'admin' } },
    preferences: { language: 'fr', photoQuality: 'high' },
    sites: [{ card: { name: 'North Hall', openCounts: { high: 1, medium: 1 } } }],
    conflicts: [{ conflict: { kept: { value: 'Replace' }, lost: { value: 'Monitor' } } }],
  });
  const [form] = selectUnfinishedForms({ engine: state, findingForms: {} });
  expect(form.values.edits).toMatchObject({ componentType: 'upright', description: 'Half typed' });
  expect(queue()).toEqual(['rejected: row_code_taken', 'pending', 'pending', 'pending']);

  const [data] = Object.values(state.siteData);
  const [row] = standingRows(data.rows);
  const content = contentOf(data, row.id);
  const findings = [...content.findings.values()];
  expect(
    findings.map(({ description, status, history }) => [description, status, history.length]),
  ).toEqual([
    ['Lisse déformée 🔧', 'repair_scheduled', 2],
    ['Unsent and torn', 'open', 0],
  ]);
  expect(viewLocation(row, content, { bay: 4, level: 2, position: 1 }).utilization).toBe(105.1);
  expect(checkResultOf(content, [...data.inspections.keys()][0], 3)).toBe('ok');

  const photos = [...findings, form].flatMap((owner) => owner.photos);
  const shown = await Promise.all(photos.map((photo) => workspace.photos.show(photo, 'full')));
  expect(shown.map(Boolean)).toEqual([true, true, true, true]);
});

it("sends a format 1 device's unsent work with its stored sign-in", async () => {
  const device = await storedDevice();
  const sent = [];
  device.intercept(({ path, init: { body, headers } }) => {
    if (headers.Authorization !== 'Bearer stored-access' || !body) return refusal(500, 'internal');
    if (path === '/photos') return Response.json({ remoteKey: String(sent.push('file')) });
    const operations = JSON.parse(body);
    sent.push(...operations.map(({ entity }) => entity));
    return Response.json({ results: operations.map(({ id }) => ({ id, result: 'applied' })) });
  });
  await device.setNetwork(true);
  expect(sent).toEqual(['rackRow', 'deficiency', 'photo', 'photo', 'file', 'file']);
});
