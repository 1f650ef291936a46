import { bayIdOf } from '@shared/rules/ids';

import { latestSignInCode } from '../../../dev/mailCatcher';
import { newRow, newSite } from '../../support/intents';
import { startTestServer } from '../../support/testServer';

const starting = startTestServer();

const answers = {
  async newCustomer() {
    const server = await starting;
    const { admin } = await server.createOrganization();
    const site = newSite();
    const row = newRow(site.entityId);
    await admin.post('/sync/push', [site, row]);
    const place = { siteId: site.entityId, bayId: bayIdOf(row.entityId, 1) };
    return { url: server.url, email: admin.user.email, accessToken: admin.accessToken, ...place };
  },
  mailedCode: async (email: string) => latestSignInCode((await starting).mails, email),
};

process.on('message', async ([question, detail]) => process.send(await answers[question](detail)));
process.on('disconnect', async () => (await starting).stop());
