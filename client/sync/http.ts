import type { z } from 'zod';

import type { EngineAdapters } from '@/types/adapters';
import type { ProblemCode } from '@/types/engine';
import { errorReplySchema } from '@shared/schema/errors';

import { hasCode, ProblemError } from './problem';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface Call<Reply> {
  method?: 'POST' | 'PATCH';
  path: string;
  json?: unknown;
  form?: FormData;
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** Throws when a successful reply is not what our server sends. */
  read(response: Response): Promise<Reply>;
}

export function asJson<Reply>(schema: z.ZodType<Reply>): Call<Reply>['read'] {
  return async (response) => schema.parse(await response.json());
}

export function asStatus(status: number): Call<void>['read'] {
  return async (response) => {
    if (response.status !== status) throw new Error(`Expected status ${status}`);
  };
}

export async function asJpeg(response: Response): Promise<Uint8Array> {
  if (response.headers.get('Content-Type') !== 'image/jpeg') throw new Error('Expected a JPEG');
  return new Uint8Array(await response.arrayBuffer());
}

/** Calls the server. A reply that is not ours, such as a Wi-Fi portal's page, counts as none. */
export class Http {
  private readonly inFlight = new Set<AbortController>();
  private isClosed = false;

  constructor(
    private readonly adapters: EngineAdapters,
    private readonly onReachable: (isReachable: boolean) => void = () => {},
  ) {}

  async send<Reply>(call: Call<Reply>): Promise<Reply> {
    this.requireNetwork();
    const request = new AbortController();
    const timeoutMs = call.timeoutMs ?? DEFAULT_TIMEOUT_MS;
    const cancelTimeout = this.adapters.clock.after(timeoutMs, () => request.abort());
    this.inFlight.add(request);
    try {
      const reply = await this.exchange(call, request.signal);
      this.onReachable(true);
      return reply;
    } catch (error) {
      this.requireNetwork();
      const isOurs = error instanceof ProblemError;
      this.onReachable(isOurs && !hasCode(error, 'unavailable'));
      throw isOurs ? error : new ProblemError('unreachable', 'The server did not answer');
    } finally {
      cancelTimeout();
      this.inFlight.delete(request);
    }
  }

  abortAll(): void {
    for (const request of this.inFlight) request.abort();
  }

  close(): void {
    this.isClosed = true;
    this.abortAll();
  }

  private requireNetwork(): void {
    if (this.isClosed || !this.adapters.connectivity.hasNetwork()) {
      throw new ProblemError('offline', 'The device has no network');
    }
  }

  private async exchange<Reply>(call: Call<Reply>, signal: AbortSignal): Promise<Reply> {
    const hasJson = call.json !== undefined;
    const response = await this.adapters.fetch(this.adapters.serverUrl + call.path, {
      method: call.method ?? 'GET',
      headers: { ...(hasJson && { 'Content-Type': 'application/json' }), ...call.headers },
      body: hasJson ? JSON.stringify(call.json) : call.form,
      signal,
    });
    if (response.ok) return call.read(response);
    // A proxy's size limit answers in its own words, and only a smaller request gets past it.
    if (response.status === 413) throw new ProblemError('too_large', 'The request is too large');
    const { error } = errorReplySchema.parse(await response.json());
    throw new ProblemError(error.code as ProblemCode, error.message);
  }
}
