import { expect } from '@playwright/test';
import sharp from 'sharp';

import { bayIdOf } from '@shared/rules/ids';
import type { Invitation, Role, Subscription, User } from '@shared/schema/accounts';

import { latestSignInCode } from '../../../dev/mailCatcher';
import { newDeficiency, newPhoto, newRow, newSite } from '../../support/intents';
import { apiClient, uniqueEmail } from '../../support/testServer';
import type { ProductionServer } from './productionServer';

export type Organization = Awaited<ReturnType<typeof createOrganization>>;
export type TestSite = Awaited<ReturnType<Organization['addSite']>>;

const ROW_PITCH_M = 4;

/** Sets data up through the API, as one user. */
async function actAs(server: ProductionServer, email: string) {
  const anonymous = apiClient(server.url);
  await anonymous.post('/auth/code/request', { email });
  const code = latestSignInCode(server.mails, email);
  const { body: session } = await anonymous.post('/auth/code/verify', { email, code });
  const api = apiClient(server.url, session.accessToken);

  async function push(...operations: object[]) {
    const { body } = await api.post('/sync/push', operations);
    expect(body).toMatchObject({ results: operations.map(() => expect.anything()) });
    expect(body.results.filter(({ result }) => result !== 'applied')).toEqual([]);
  }

  return {
    user: session.user as User,
    api,
    push,
    async addSite({ rows = [{}], ...fields }: { rows?: object[]; [field: string]: unknown } = {}) {
      const site = newSite(fields);
      const newRows = rows.map((row, index) =>
        newRow(site.entityId, {
          code: String.fromCharCode(65 + index),
          y: 2 + index * ROW_PITCH_M,
          ...row,
        }),
      );
      await push(site, ...newRows);
      const rowIds = new Map(newRows.map((row) => [row.payload.code, row.entityId]));
      return {
        id: site.entityId as string,
        name: site.payload.name as string,
        rowId: (rowCode: string): string => rowIds.get(rowCode),
        bayId: (rowCode: string, bay: number) => bayIdOf(rowIds.get(rowCode), bay),
      };
    },
    async addDeficiency(siteId: string, bayId: string, fields = {}): Promise<string> {
      const deficiency = newDeficiency(siteId, bayId, fields);
      await push(deficiency);
      return deficiency.entityId;
    },
    async addPhoto(deficiencyId: string, fields = {}): Promise<string> {
      const photo = newPhoto(deficiencyId, fields);
      await push(photo);
      const { width, height } = photo.payload;
      const picture = sharp({ create: { width, height, channels: 3, background: 'darkorange' } });
      const form = new FormData();
      form.append('id', photo.entityId);
      form.append('deficiencyId', deficiencyId);
      form.append('file', new Blob([await picture.jpeg().toBuffer()], { type: 'image/jpeg' }));
      expect((await api.post('/photos', form)).body).toHaveProperty('remoteKey');
      return photo.entityId;
    },
  };
}

export async function createOrganization(server: ProductionServer) {
  const email = uniqueEmail('admin');
  const id = await server.operator(
    'create-org',
    '--name=Test Logistics',
    `--admin-email=${email}`,
    '--admin-name=Test admin',
  );
  const { user: admin, ...asAdmin } = await actAs(server, email);

  return {
    ...asAdmin,
    id,
    admin,
    as: (user: User) => actAs(server, user.email),
    async invite(role: Role, fields: Partial<Invitation> = {}): Promise<User> {
      const invitation = { email: uniqueEmail(role), name: `Test ${role}`, role, ...fields };
      const { body } = await asAdmin.api.post('/users', invitation);
      expect(body).toHaveProperty('user');
      return body.user;
    },
    setSubscription: (status: Subscription) =>
      server.operator('set-subscription', '--org', id, '--status', status),
  };
}
