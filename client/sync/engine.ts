import pLimit from 'p-limit';

import { DEFAULT_PREFERENCES, DeviceStore } from '@/storage/deviceStore';
import type { EngineAdapters, SubscriptionStatus, Unsubscribe } from '@/types/adapters';
import type { Account, EngineState, Preferences, Problem, Publish } from '@/types/engine';
import { signInMethodsSchema, signInReplySchema } from '@shared/schema/accounts';

import { Credentials } from './credentials';
import { asJson, asStatus, Http } from './http';
import { ProblemError, problemOf } from './problem';
import { Workspace } from './workspace';

const NOBODY: Omit<EngineState, 'phase' | 'problem' | 'preferences'> = {
  account: null,
  sites: null,
  siteData: {},
  downloads: {},
  queue: [],
  sentCount: 0,
  conflicts: [],
  drafts: {},
  sync: { hasNetwork: true, isReachable: true, isRunning: false, lastSyncAt: null, retry: null },
};

export const STARTING_STATE: EngineState = {
  ...NOBODY,
  phase: 'starting',
  problem: null,
  preferences: DEFAULT_PREFERENCES,
};

/** The app without its screens: who is signed in, and that user's workspace. */
export class Engine {
  state = STARTING_STATE;
  private current: Workspace | null = null;
  private readonly listeners = new Set<(state: EngineState) => void>();
  private readonly inTurn = pLimit(1);
  private readonly device: DeviceStore;
  private readonly http: Http;

  constructor(
    readonly adapters: EngineAdapters,
    private readonly subscription?: SubscriptionStatus,
  ) {
    this.device = new DeviceStore(adapters);
    this.http = new Http(adapters);
  }

  get workspace(): Workspace {
    if (!this.current) throw new ProblemError('unauthorized', 'Nobody is signed in');
    return this.current;
  }

  subscribe(listener: (state: EngineState) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Storage that cannot be read is left as it is, and `start` can be tried again. */
  start(): Promise<void> {
    return this.inTurn(async () => {
      if (this.current) return;
      try {
        const [preferences, account] = await Promise.all([
          this.device.readPreferences(),
          this.device.readAccount(),
        ]);
        this.publish({ preferences });
        if (account) await this.enter(account);
        else this.publish({ phase: 'signedOut', problem: null });
      } catch (error) {
        this.publish({ phase: 'unreadable', problem: problemOf(error) });
      }
    });
  }

  stop(): Promise<void> {
    return this.inTurn(() => this.leave());
  }

  setPreferences(changes: Partial<Preferences>): Promise<void> {
    return this.inTurn(async () => {
      const preferences = { ...this.state.preferences, ...changes };
      await this.device.writePreferences(preferences);
      this.publish({ preferences });
    });
  }

  async offersSso(): Promise<boolean> {
    return (await this.http.send({ path: '/auth/methods', read: asJson(signInMethodsSchema) })).sso;
  }

  requestCode(email: string): Promise<void> {
    const path = '/auth/code/request';
    return this.http.send({ method: 'POST', path, json: { email }, read: asStatus(202) });
  }

  signInWithCode(email: string, code: string): Promise<void> {
    return this.signIn('/auth/code/verify', { email, code });
  }

  async signInWithSso(): Promise<void> {
    const { ssoBrowser, serverUrl } = this.adapters;
    const returned = await ssoBrowser.authorize(`${serverUrl}/auth/sso/start`).catch(() => ({
      error: 'sso_failed',
    }));
    if (returned && 'error' in returned) {
      const code = returned.error === 'sso_not_invited' ? returned.error : 'sso_failed';
      throw new ProblemError(code, 'Single sign-on did not succeed');
    }
    if (returned) await this.signIn('/auth/sso/finish', returned);
  }

  /** The user's unsent work stays on the device for their return. */
  signOut(problem: Problem | null = null): Promise<void> {
    const workspace = this.current;
    return this.inTurn(async () => {
      if (!workspace || workspace !== this.current) return;
      await this.device.writeAccount(null);
      await this.leave();
      this.publish({ ...NOBODY, phase: 'signedOut', problem });
      await workspace.credentials.revoke(this.http);
    });
  }

  private async signIn(path: string, json: object): Promise<void> {
    const read = asJson(signInReplySchema);
    const reply = await this.http.send({ method: 'POST', path, json, read });
    const account = { user: reply.user, subscription: reply.subscriptionStatus };
    await this.inTurn(async () => {
      await new Credentials(this.adapters, account.user.id).keep(reply);
      await this.device.writeAccount(account);
      await this.enter(account);
    });
  }

  private async enter(account: Account): Promise<void> {
    await this.leave();
    const expired: Problem = { code: 'unauthorized', message: 'Your sign-in has expired' };
    const workspace: Workspace = await Workspace.open(
      {
        adapters: this.adapters,
        subscription: this.subscription,
        state: () => this.state,
        publish: this.publish,
        updateAccount: (changes) => this.updateAccount(workspace, changes),
        // If this cannot be stored, the next refused request tries again.
        onSignInExpired: () => void this.signOut(expired).catch(() => {}),
      },
      account.user,
    );
    this.current = workspace;
    this.publish({ ...NOBODY, ...workspace.view(), phase: 'signedIn', problem: null, account });
    workspace.start();
  }

  private async leave(): Promise<void> {
    await this.current?.close();
    this.current = null;
  }

  private updateAccount(workspace: Workspace, changes: Partial<Account>): Promise<void> {
    return this.inTurn(async () => {
      if (workspace !== this.current || !this.state.account) return;
      const account = { ...this.state.account, ...changes };
      if (JSON.stringify(account) === JSON.stringify(this.state.account)) return;
      await this.device.writeAccount(account);
      this.publish({ account });
    });
  }

  private readonly publish: Publish = (patch) => {
    this.state = { ...this.state, ...patch };
    for (const listener of this.listeners) listener(this.state);
  };
}
