import { partitionName } from '@/storage/partition';
import type { EngineAdapters } from '@/types/adapters';
import { signInReplySchema, type SignInReply } from '@shared/schema/accounts';

import { asJson, asStatus, type Http } from './http';
import { ProblemError } from './problem';

type Tokens = Pick<SignInReply, 'accessToken' | 'refreshToken'>;

/** One user's tokens. A secret store that fails is a passing problem, never a sign-out. */
export class Credentials {
  private readonly key: string;
  private tokens: Tokens | null = null;
  private refreshing: Promise<void> | null = null;

  constructor(
    private readonly adapters: EngineAdapters,
    userId: string,
  ) {
    this.key = partitionName(adapters.serverUrl, userId);
  }

  async read(): Promise<Tokens> {
    if (!this.tokens) {
      const stored = await this.adapters.secrets.get(this.key);
      this.tokens ??= JSON.parse(stored ?? 'null') as Tokens | null;
    }
    if (!this.tokens) throw new ProblemError('unauthorized', 'Sign in again');
    return this.tokens;
  }

  async keep({ accessToken, refreshToken }: Tokens): Promise<void> {
    await this.adapters.secrets.set(this.key, JSON.stringify({ accessToken, refreshToken }));
    this.tokens = { accessToken, refreshToken };
  }

  /** Requests that were refused together share one refresh. */
  async refresh(http: Http, refused: Tokens): Promise<void> {
    if (this.tokens !== refused) return;
    this.refreshing ??= http
      .send({
        method: 'POST',
        path: '/auth/refresh',
        json: { refreshToken: refused.refreshToken },
        read: asJson(signInReplySchema),
      })
      .then((reply) => this.keep(reply))
      .finally(() => (this.refreshing = null));
    await this.refreshing;
  }

  /** Does not wait for the server: without its answer, the tokens lapse by themselves. */
  async revoke(http: Http): Promise<void> {
    const tokens = await this.read().catch(() => null);
    await this.adapters.secrets.remove(this.key);
    if (!tokens) return;
    const json = { refreshToken: tokens.refreshToken };
    http.send({ method: 'POST', path: '/auth/logout', json, read: asStatus(200) }).catch(() => {});
  }
}
