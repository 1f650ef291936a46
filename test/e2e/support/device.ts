import { expect, type Browser, type BrowserContext, type Page } from '@playwright/test';

import { latestSignInCode } from '../../../dev/mailCatcher';
import type { ProductionServer } from './productionServer';

export const VIEWPORTS = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

export interface DeviceOptions {
  viewport?: keyof typeof VIEWPORTS;
  /** False is a refused camera permission. */
  camera?: boolean;
  colorScheme?: 'light' | 'dark';
  locale?: string;
}

/** One tablet: a browser context with storage, a service worker and a network of its own. */
export class Device {
  static async open(
    browser: Pick<Browser, 'newContext'>,
    server: ProductionServer,
    options: DeviceOptions = {},
  ) {
    const { viewport = 'landscape', camera = true, colorScheme, locale = 'en-US' } = options;
    const context = await browser.newContext({
      baseURL: server.url,
      viewport: VIEWPORTS[viewport],
      permissions: camera ? ['camera'] : [],
      hasTouch: true,
      colorScheme,
      locale,
    });
    const problems = await watchForProblems(context, server.url);
    const device = new Device(context, await context.newPage(), server, problems);
    await device.page.goto('/');
    return device;
  }

  private constructor(
    readonly context: BrowserContext,
    public page: Page,
    private readonly server: ProductionServer,
    /** Page errors, content policy violations and requests to other hosts. */
    readonly problems: string[],
  ) {}

  /** Goes through the sign-in screen, in any language. */
  async signIn({ email }: { email: string }) {
    const emailField = this.page.locator('input[autocomplete="email"]');
    const codeField = this.page.locator('input[autocomplete="one-time-code"]');
    await emailField.fill(email);
    await emailField.press('Enter');
    await codeField.waitFor();
    await codeField.fill(latestSignInCode(this.server.mails, email));
    await this.page.keyboard.press('Enter');
    await expect(codeField).toBeHidden();
  }

  /** Airplane mode. It first waits until the app can open without a network. */
  async goOffline() {
    const isInstalled = async () =>
      (await navigator.serviceWorker.getRegistration())?.active?.state === 'activated';
    await expect.poll(() => this.page.evaluate(isInstalled), { timeout: 60_000 }).toBe(true);
    await this.context.setOffline(true);
  }

  async goOnline() {
    await this.context.setOffline(false);
  }

  /** Closes the app without warning and opens it again, in a new page. */
  async reopen(path = '/') {
    await this.page.close();
    this.page = await this.context.newPage();
    await this.page.goto(path);
    return this.page;
  }
}

async function watchForProblems(context: BrowserContext, serverUrl: string) {
  const problems: string[] = [];
  context.on('weberror', (event) => problems.push(event.error().stack || String(event.error())));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== new URL(serverUrl).hostname) {
      problems.push(`Request to another host: ${request.url()}`);
    }
  });
  await context.exposeFunction('reportViolation', (text: string) => problems.push(text));
  await context.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', (event) => {
      const { effectiveDirective, blockedURI, sourceFile, lineNumber } = event;
      window.reportViolation(
        `Content policy: ${effectiveDirective} blocked ${blockedURI} at ${sourceFile}:${lineNumber}`,
      );
    });
  });
  return problems;
}
