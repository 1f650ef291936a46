import { latestSignInCode } from '../../../dev/mailCatcher';
import { createWarehouse } from '../../support/syncApi';
import { startTestServer } from '../../support/testServer';

const starting = startTestServer();

const answers = {
  async newCustomer() {
    const server = await starting;
    const { inspector, siteId, bay } = await createWarehouse(server);
    return { url: server.url, email: inspector.user.email, siteId, bayId: bay(1) };
  },
  mailedCode: async (email: string) => latestSignInCode((await starting).mails, email),
};

process.on('message', async ([question, detail]) => process.send(await answers[question](detail)));
process.on('disconnect', async () => (await starting).stop());
