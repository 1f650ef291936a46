import { test as base, expect } from '@playwright/test';

import { Device, type DeviceOptions } from './device';
import { createOrganization, type Organization } from './organization';
import { startProductionServer, type ProductionServer } from './productionServer';

export { expect };
export { expectAccessible } from './accessibility';
export { VIEWPORTS, type Device } from './device';
export type { Organization, TestSite } from './organization';

interface TestFixtures {
  org: Organization;
  /** Opens the app on a new device, signed in unless the user is null. */
  device(user: { email: string } | null, options?: DeviceOptions): Promise<Device>;
}

interface WorkerFixtures {
  /** Whether the server has an OpenID provider. */
  sso: boolean;
  server: ProductionServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  sso: [false, { option: true, scope: 'worker' }],

  server: [
    async ({ sso }, provide) => {
      const server = await startProductionServer({ sso });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  org: async ({ server }, provide) => provide(await createOrganization(server)),

  device: async ({ browser, server }, provide) => {
    const devices: Device[] = [];
    await provide(async (user, options) => {
      const device = await Device.open(browser, server, options);
      devices.push(device);
      if (user) await device.signIn(user);
      return device;
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(devices.flatMap(({ problems }) => problems)).toEqual([]);
  },
});
