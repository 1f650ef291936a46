import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { setServerUrl } from './expoModules';

/** The real server for a test file, in a process outside Jest's React Native environment. */
export function serverForThisFile() {
  let child: ChildProcess;
  let exited: Promise<unknown>;

  beforeAll(() => {
    child = fork(require.resolve('./serverMain'), { execArgv: ['--import', 'tsx'] });
    exited = once(child, 'exit');
  });
  afterAll(async () => {
    child.disconnect();
    await exited;
  });

  async function ask(question: string, detail?: string) {
    child.send([question, detail]);
    const [answer] = await once(child, 'message');
    return answer;
  }

  return {
    /** An inspector with a one-row site. The app is pointed at the server. */
    async newCustomer() {
      const customer = await ask('newCustomer');
      setServerUrl(customer.url);
      return customer;
    },
    mailedCode: (email: string) => ask('mailedCode', email),
  };
}
