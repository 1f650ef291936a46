import type { Clock } from '@/types/adapters';
import {
  meReplySchema,
  userReplySchema,
  usersReplySchema,
  type Invitation,
  type Organization,
  type User,
  type UserEdit,
} from '@shared/schema/accounts';
import { healthReplySchema } from '@shared/schema/errors';
import { inspectionHistorySchema, type InspectionHistory } from '@shared/schema/inspectionHistory';
import type { Operation } from '@shared/schema/operations';
import {
  bundleSchema,
  photoUploadReplySchema,
  pullReplySchema,
  pushReplySchema,
  sitesReplySchema,
  type Bundle,
  type PullReply,
  type PushResult,
  type SiteCard,
} from '@shared/schema/sync';

import type { Credentials } from './credentials';
import { asJpeg, asJson, type Call, type Http } from './http';
import { hasCode } from './problem';

const HEALTH_TIMEOUT_MS = 8_000;
const TRANSFER_TIMEOUT_MS = 120_000;

export type PhotoSize = 'thumb' | 'full';

interface Connection {
  http: Http;
  credentials: Credentials;
  clock: Clock;
  deviceId: string;
  onSignInExpired(): void;
}

/** The server's routes, as one signed-in user. */
export class Api {
  constructor(private readonly connection: Connection) {}

  async checkHealth(): Promise<void> {
    const read = asJson(healthReplySchema);
    await this.connection.http.send({ path: '/health', timeoutMs: HEALTH_TIMEOUT_MS, read });
  }

  me(): Promise<{ user: User; organization: Organization }> {
    return this.send({ path: '/me', read: asJson(meReplySchema) });
  }

  async listSites(): Promise<SiteCard[]> {
    return (await this.send({ path: '/sites', read: asJson(sitesReplySchema) })).sites;
  }

  bundle(siteId: string): Promise<Bundle> {
    const path = `/sites/${encodeURIComponent(siteId)}/bundle`;
    return this.send({ path, timeoutMs: TRANSFER_TIMEOUT_MS, read: asJson(bundleSchema) });
  }

  getInspectionHistory(siteId: string, beforeId: string | undefined): Promise<InspectionHistory> {
    const query = beforeId ? `?before=${beforeId}` : '';
    const path = `/sites/${encodeURIComponent(siteId)}/inspections${query}`;
    return this.send({ path, read: asJson(inspectionHistorySchema) });
  }

  /** Gives one result per operation, in their order. */
  async push(operations: Operation[]): Promise<PushResult[]> {
    const answersAll = pushReplySchema.refine(({ results }) =>
      operations.every(({ id }, at) => results[at]?.id === id),
    );
    const reply = await this.send({
      method: 'POST',
      path: '/sync/push',
      json: operations,
      headers: { Prefer: 'return=minimal' },
      read: asJson(answersAll),
    });
    return reply.results;
  }

  pull(cursor: string): Promise<PullReply> {
    const path = `/sync/pull?cursor=${encodeURIComponent(cursor)}`;
    return this.send({ path, read: asJson(pullReplySchema) });
  }

  async uploadPhoto(id: string, deficiencyId: string, file: Blob): Promise<void> {
    const form = new FormData();
    form.append('id', id);
    form.append('deficiencyId', deficiencyId);
    form.append('file', file, 'photo.jpg');
    const read = asJson(photoUploadReplySchema);
    await this.send({
      method: 'POST',
      path: '/photos',
      form,
      timeoutMs: TRANSFER_TIMEOUT_MS,
      read,
    });
  }

  photo(remoteKey: string, size: PhotoSize): Promise<Uint8Array> {
    const path = `/photos/${encodeURIComponent(remoteKey)}${size === 'thumb' ? '?size=thumb' : ''}`;
    return this.send({ path, read: asJpeg });
  }

  async listUsers(): Promise<User[]> {
    return (await this.send({ path: '/users', read: asJson(usersReplySchema) })).users;
  }

  async inviteUser(json: Invitation): Promise<User> {
    const read = asJson(userReplySchema);
    return (await this.send({ method: 'POST', path: '/users', json, read })).user;
  }

  async editUser(id: string, json: UserEdit): Promise<User> {
    const read = asJson(userReplySchema);
    return (await this.send({ method: 'PATCH', path: `/users/${id}`, json, read })).user;
  }

  private async send<Reply>(call: Call<Reply>): Promise<Reply> {
    const { credentials, http, onSignInExpired } = this.connection;
    try {
      const tokens = await credentials.read();
      return await this.sendWith(tokens.accessToken, call).catch(async (error: unknown) => {
        if (!hasCode(error, 'unauthorized')) throw error;
        await credentials.refresh(http, tokens);
        return this.sendWith((await credentials.read()).accessToken, call);
      });
    } catch (error) {
      if (hasCode(error, 'unauthorized')) onSignInExpired();
      throw error;
    }
  }

  private sendWith<Reply>(accessToken: string, call: Call<Reply>): Promise<Reply> {
    const { http, deviceId, clock } = this.connection;
    const headers = {
      ...call.headers,
      Authorization: `Bearer ${accessToken}`,
      'X-Device-Id': deviceId,
      'X-Device-Time': new Date(clock.now()).toISOString(),
    };
    return http.send({ ...call, headers });
  }
}
