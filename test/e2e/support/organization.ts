import { bayIdOf } from '@shared/rules/ids';
import {
  userReplySchema,
  type Invitation,
  type Role,
  type Subscription,
  type User,
} from '@shared/schema/accounts';

import { latestSignInCode } from '../../../dev/mailCatcher';
import { newDeficiency, newPhoto, newRow, newSite } from '../../support/intents';
import { bodyOf, photoForm, plainImage, pushAll } from '../../support/syncApi';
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
  const push = (...operations: object[]) => pushAll(api, operations);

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
      const bytes = await plainImage(photo.payload.width, photo.payload.height).toBuffer();
      bodyOf(await api.post('/photos', photoForm(photo, bytes)));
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
      return userReplySchema.parse((await asAdmin.api.post('/users', invitation)).body).user;
    },
    setSubscription: (status: Subscription) =>
      server.operator('set-subscription', '--org', id, '--status', status),
  };
}
